import * as z from 'zod';
import { idSchema, instantSchema, MINUTE_MS, pageQuerySchema, parseInstant } from '../common';
import { type Metric, metricDefinitions } from './schemas';

export const MAX_READINGS_PER_REQUEST = 5000;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
/** The one logger code for "no value" that lies inside a plausible range. */
const MISSING_VALUE_CODE = -999;

export const readingSchema = z.object({
  id: z.string(),
  stationId: z.string(),
  at: z.string(),
  flowM3s: z.number().nullable(),
  levelM: z.number().nullable(),
});
export type Reading = z.infer<typeof readingSchema>;

export const readingQuerySchema = pageQuerySchema.extend({
  stationId: idSchema.optional(),
  from: instantSchema.optional(),
  to: instantSchema.optional(),
});
export type ReadingQuery = z.infer<typeof readingQuerySchema>;

/** Items are validated one by one in `parseReadingBatch`, so that an invalid item does not fail its batch. */
export const readingBatchSchema = z.object({
  readings: z
    .array(z.unknown().describe('{at, flowM3s?, levelM?}'))
    .max(MAX_READINGS_PER_REQUEST, `Send at most ${MAX_READINGS_PER_REQUEST} readings per request`),
});

const rejectedReadingSchema = z.object({
  index: z.number(),
  code: z.enum(['NO_VALUE', 'FUTURE_TIMESTAMP', 'INVALID_READING']),
});
type RejectedReading = z.infer<typeof rejectedReadingSchema>;

export const ingestResultSchema = z.object({
  acceptedCount: z.number(),
  duplicateCount: z.number(),
  rejectedReadings: z.array(rejectedReadingSchema),
});
export type IngestResult = z.infer<typeof ingestResultSchema>;

/** Peak value per fixed-width bucket from `startAt`; null where a bucket has no reading. */
export const sparklineSchema = z.object({
  startAt: z.string(),
  bucketSeconds: z.number(),
  flow: z.array(z.number().nullable()),
  level: z.array(z.number().nullable()),
});
export type Sparkline = z.infer<typeof sparklineSchema>;

export interface Sample {
  atMs: number;
  flowM3s: number | null;
  levelM: number | null;
}

/** Returns null for a missing value and undefined for a malformed one. */
function parseMetricValue(input: unknown, metric: Metric): number | null | undefined {
  if (input === undefined || input === null) return null;
  if (typeof input === 'string') {
    if (/^(nan|[+-]?inf)?$/i.test(input)) return null;
    return /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i.test(input)
      ? parseMetricValue(Number(input), metric)
      : undefined;
  }
  if (typeof input !== 'number') return undefined;
  const { min, max } = metricDefinitions[metric];
  if (input === MISSING_VALUE_CODE || !(input >= min && input <= max)) return null;
  // PostgreSQL raises an underflow error on arithmetic with subnormal numbers.
  return Math.abs(input) < 1e-12 ? 0 : input;
}

function parseReading(input: unknown, nowMs: number): Sample | RejectedReading['code'] {
  if (typeof input !== 'object' || input === null) return 'INVALID_READING';
  const fields: { at?: unknown; flowM3s?: unknown; levelM?: unknown } = input;
  const atMs = typeof fields.at === 'string' ? parseInstant(fields.at) : NaN;
  const flowM3s = parseMetricValue(fields.flowM3s, 'flow');
  const levelM = parseMetricValue(fields.levelM, 'level');
  if (!(atMs >= 0) || flowM3s === undefined || levelM === undefined) return 'INVALID_READING';
  if (atMs > nowMs + MAX_CLOCK_SKEW_MS) return 'FUTURE_TIMESTAMP';
  return flowM3s === null && levelM === null ? 'NO_VALUE' : { atMs, flowM3s, levelM };
}

/** Returns one sample per timestamp, oldest first. A repeated timestamp only fills missing values. */
export function parseReadingBatch(
  readings: readonly unknown[],
  nowMs: number,
): { samples: Sample[]; rejectedReadings: RejectedReading[] } {
  const parsedSamples: Sample[] = [];
  const rejectedReadings: RejectedReading[] = [];
  readings.forEach((input, index) => {
    const result = parseReading(input, nowMs);
    if (typeof result === 'string') rejectedReadings.push({ index, code: result });
    else parsedSamples.push(result);
  });

  const samples: Sample[] = [];
  for (const sample of parsedSamples.sort((first, second) => first.atMs - second.atMs)) {
    const previous = samples.at(-1);
    if (previous?.atMs === sample.atMs) {
      previous.flowM3s ??= sample.flowM3s;
      previous.levelM ??= sample.levelM;
    } else samples.push(sample);
  }
  return { samples, rejectedReadings };
}

/**
 * Returns what `samples` add to `storedSamples`, whose values are never overwritten. `additions` is `newSamples`
 * and `fills` together, in the order of `samples`; a fill holds only the values that its stored reading lacks.
 */
export function findAdditions(
  samples: readonly Sample[],
  storedSamples: readonly Sample[],
): Record<'additions' | 'newSamples' | 'fills', Sample[]> {
  const storedByTime = new Map(storedSamples.map((sample) => [sample.atMs, sample]));
  const result: ReturnType<typeof findAdditions> = { additions: [], newSamples: [], fills: [] };
  for (const sample of samples) {
    const stored = storedByTime.get(sample.atMs);
    const addition = stored
      ? {
          atMs: sample.atMs,
          flowM3s: stored.flowM3s === null ? sample.flowM3s : null,
          levelM: stored.levelM === null ? sample.levelM : null,
        }
      : sample;
    if (addition.flowM3s === null && addition.levelM === null) continue;
    result.additions.push(addition);
    (stored ? result.fills : result.newSamples).push(addition);
  }
  return result;
}
