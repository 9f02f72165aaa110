import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';

/** Leaves connections of the pool free for requests while a job has a backlog. */
const JOB_CONCURRENCY = 5;

/** Periodic work. It must be safe to run on several instances at once. */
export interface Job {
  name: string;
  intervalMs: number;
  run: (context: ServerContext) => Promise<void>;
}

export interface JobRunner {
  /** Runs each job in its own loop, so that a slow job delays no other. */
  start: () => void;
  /** Runs every job once, in order, and propagates errors. */
  runOnce: () => Promise<void>;
  /** Resolves when the running iterations have finished. */
  stop: () => Promise<void>;
}

export function createJobRunner(context: ServerContext, jobs: readonly Job[]): JobRunner {
  const signal = context.shutdownSignal;
  let loops: Promise<void>[] = [];

  async function runLoop(job: Job): Promise<void> {
    while (!signal.aborted) {
      await job
        .run(context)
        .catch((error: unknown) => context.logger.error({ err: error, job: job.name }, 'job failed'));
      // `sleep` rejects only when `signal` aborts, which ends the loop.
      await Promise.allSettled([sleep(job.intervalMs, undefined, { signal })]);
    }
  }

  return {
    start() {
      loops = jobs.map(runLoop);
    },
    async runOnce() {
      for (const job of jobs) await job.run(context);
    },
    async stop() {
      await Promise.all(loops);
    },
  };
}

/** Processes every item even if some fail, then throws the first error. */
export async function processConcurrently<Item>(
  items: readonly Item[],
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const limit = pLimit(JOB_CONCURRENCY);
  const results = await Promise.allSettled(items.map((item) => limit(processItem, item)));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
