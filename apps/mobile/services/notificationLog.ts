import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { getServerTimeMs } from './serverClock';

const LOG_KEY = 'headgate.notificationLog';

const logSchema = z.object({
  userId: z.string(),
  /** Earlier events are not fetched: they precede the sign-in or were already handled. */
  fromMs: z.number(),
  /** Time of each handled event, by id. */
  eventTimesMs: z.record(z.string(), z.number()),
});

/** The events that this phone has handled. It exists from sign-in to sign-out. */
type NotificationLog = z.infer<typeof logSchema>;

let lastOperation: Promise<unknown> = Promise.resolve();

/** The stream, a catch-up and a relayed push can bring the same event at the same moment. */
function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

/** A log that cannot be read counts as absent. */
function readLog(userId: string): Promise<NotificationLog | null> {
  return AsyncStorage.getItem(LOG_KEY)
    .then((json) => logSchema.parse(JSON.parse(json ?? '')))
    .then(
      (log) => (log.userId === userId ? log : null),
      () => null,
    );
}

/** Keeps the user's existing log. A new one starts now, so that a sign-in raises no old notifications. */
export function ensureNotificationLog(userId: string): Promise<void> {
  const newLog: NotificationLog = { userId, fromMs: getServerTimeMs(), eventTimesMs: {} };
  return runExclusively(async () => {
    if (!(await readLog(userId))) await AsyncStorage.setItem(LOG_KEY, JSON.stringify(newLog));
  });
}

/** Stores the changes that `update` makes to the log. Resolves to null, without calling it, after sign-out. */
export function updateNotificationLog<Result>(
  userId: string,
  update: (log: NotificationLog) => Result | Promise<Result>,
): Promise<Result | null> {
  return runExclusively(async () => {
    const log = await readLog(userId);
    if (!log) return null;
    const result = await update(log);
    await AsyncStorage.setItem(LOG_KEY, JSON.stringify(log));
    return result;
  });
}

export function deleteNotificationLog(): Promise<void> {
  return runExclusively(() => AsyncStorage.removeItem(LOG_KEY));
}
