import * as z from 'zod';
import { getDayDifference, idSchema, localDateSchema, supportedYearCheck } from '../common';
import { metrics } from '../stations';

const MAX_STATISTICS_DAYS = 90;
export const MAX_STATISTICS_STATIONS = 4;

/** Returns the user-facing reason why the local days `from` to `to` are not a valid range, or null. */
export function validateStatisticsRange({ from, to }: { from: string; to: string }): string | null {
  const dayCount = getDayDifference(from, to) + 1;
  if (dayCount < 1) return 'The last day cannot be before the first day.';
  return dayCount > MAX_STATISTICS_DAYS
    ? `This range has ${dayCount} days. The maximum is ${MAX_STATISTICS_DAYS} days.`
    : null;
}

export const statisticsQuerySchema = z
  .object({
    stationIds: z
      .string()
      .describe('Comma-separated')
      .transform((text) => text.split(',').map((id) => id.trim()))
      .pipe(
        z.array(idSchema).max(MAX_STATISTICS_STATIONS, `Choose at most ${MAX_STATISTICS_STATIONS} stations`),
      ),
    metric: z.enum(metrics),
    from: localDateSchema,
    to: localDateSchema,
  })
  .superRefine((range, context) => {
    const message = validateStatisticsRange(range);
    if (message) context.addIssue({ code: 'custom', path: ['to'], message });
  });
export type StatisticsQuery = z.infer<typeof statisticsQuerySchema>;

const seriesSchema = z.object({
  stationId: z.string(),
  resolution: z.enum(['raw', 'hour']),
  /** Epoch seconds, ascending and parallel to `values`; for `hour`, the start of each hour with a reading. */
  timestamps: z.array(z.number()),
  values: z.array(z.number()),
  /** Omits days without a reading. */
  dailyAverages: z.array(z.object({ date: z.string(), value: z.number() })),
  min: z.number().nullable(),
  max: z.number().nullable(),
  avg: z.number().nullable(),
});
export type Series = z.infer<typeof seriesSchema>;

export const statisticsSchema = z.object({ series: z.array(seriesSchema) });
export type Statistics = z.infer<typeof statisticsSchema>;

export const usageQuerySchema = z.object({
  period: z
    .string()
    .regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/, {
      error: 'Use a year such as 2027 or a month such as 2027-06',
      abort: true,
    })
    .check(supportedYearCheck),
  stationId: idSchema.optional(),
});
export type UsageQuery = z.infer<typeof usageQuerySchema>;

const meteredVolumeSchema = z.object({
  /** Net of `reverseVolumeM3`. */
  volumeM3: z.number(),
  reverseVolumeM3: z.number(),
  incomplete: z.boolean(),
});
export type MeteredVolume = z.infer<typeof meteredVolumeSchema>;

const stationUsageSchema = meteredVolumeSchema.extend({
  stationId: z.string(),
  name: z.string(),
  archived: z.boolean(),
  /** Null if the station is not billable. */
  fee: z.string().nullable(),
});
export type StationUsage = z.infer<typeof stationUsageSchema>;

const usageBucketSchema = meteredVolumeSchema.extend({
  period: z.string(),
  /** Only a month has a fee and a rate. */
  fee: z.string().optional(),
  feeRatePerM3: z.string().optional(),
});

export const usageSchema = z.object({
  period: z.string(),
  currency: z.string(),
  /** For a year, the rate of its latest month that has begun. */
  feeRatePerM3: z.string(),
  totalVolumeM3: z.number(),
  totalFee: z.string(),
  /** `totalFee` minus the sum of the stations' fees. */
  roundingAdjustment: z.string(),
  /** Month of the earliest flow reading, whatever `period` is. */
  firstMonth: z.string().nullable(),
  stations: z.array(stationUsageSchema),
  /** The billable stations together; with `stationId`, that station even if it is not billable. */
  buckets: z.array(usageBucketSchema),
});
export type Usage = z.infer<typeof usageSchema>;
