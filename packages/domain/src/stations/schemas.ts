import * as z from 'zod';
import { createRangeSchema, decimalTextSchema, latitudeSchema, longitudeSchema, nameSchema } from '../common';

export const metrics = ['flow', 'level'] as const;
export type Metric = (typeof metrics)[number];

/** Field names, display text and the physically plausible range of each metric. */
export const metricDefinitions = {
  flow: {
    label: 'Flow',
    unit: 'm³/s',
    valueKey: 'flowM3s',
    timeKey: 'flowAt',
    limitKey: 'flowMax',
    min: -5000,
    max: 5000,
  },
  level: {
    label: 'Level',
    unit: 'm',
    valueKey: 'levelM',
    timeKey: 'levelAt',
    limitKey: 'levelMax',
    min: -500,
    max: 6000,
  },
} as const;

export const stationKinds = ['combined', 'flow', 'level'] as const;
export type StationKind = (typeof stationKinds)[number];

export const stationKindLabels: Record<StationKind, string> = {
  combined: 'Flow and level',
  flow: 'Flow',
  level: 'Level',
};

export function getStationMetrics(kind: StationKind): readonly [Metric, ...Metric[]] {
  return kind === 'combined' ? metrics : [kind];
}

/** In descending order of severity. */
export const stationStatuses = ['alarm', 'offline', 'online'] as const;
export type StationStatus = (typeof stationStatuses)[number];

export const stationSchema = z.object({
  id: z.string(),
  districtId: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  kind: z.enum(stationKinds),
  status: z.enum(stationStatuses),
  levelMax: z.number().nullable(),
  flowMax: z.number().nullable(),
  billable: z.boolean(),
  lastReadingAt: z.string().nullable(),
  flowM3s: z.number().nullable(),
  flowAt: z.string().nullable(),
  levelM: z.number().nullable(),
  levelAt: z.string().nullable(),
  hasDeviceKey: z.boolean(),
});
export type Station = z.infer<typeof stationSchema>;

const flowLimitSchema = createRangeSchema(metricDefinitions.flow.min, metricDefinitions.flow.max).nullable();
const levelLimitSchema = createRangeSchema(
  metricDefinitions.level.min,
  metricDefinitions.level.max,
).nullable();

export const stationCreateSchema = z.object({
  name: nameSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  kind: z.enum(stationKinds),
  levelMax: levelLimitSchema.optional(),
  flowMax: flowLimitSchema.optional(),
  billable: z.boolean().optional(),
});
export type StationCreate = z.infer<typeof stationCreateSchema>;

export const stationUpdateSchema = stationCreateSchema.partial();
export type StationUpdate = z.infer<typeof stationUpdateSchema>;

const degreesTextSchema = z
  .string()
  .overwrite((text) => text.replace(/°\s*$/, ''))
  .regex(/^[^°'′NSEW]*$/i, 'Use decimal degrees, such as -114.25')
  .pipe(decimalTextSchema);

export const coordinateFieldsSchema = z.object({
  lat: degreesTextSchema.pipe(latitudeSchema),
  lng: degreesTextSchema.pipe(longitudeSchema),
});

const stationFieldsSchema = stationCreateSchema.extend({
  ...coordinateFieldsSchema.shape,
  levelMax: decimalTextSchema.pipe(levelLimitSchema),
  flowMax: decimalTextSchema.pipe(flowLimitSchema),
  billable: z.boolean(),
});
export type StationFormValues = z.input<typeof stationFieldsSchema>;

/** `stationCreateSchema` with its numbers as typed text. The hidden limit of a metric that is not measured is cleared. */
export const stationFormSchema = z
  .transform((values: StationFormValues) => ({
    ...values,
    ...(values.kind === 'flow' && { levelMax: '' }),
    ...(values.kind === 'level' && { flowMax: '' }),
  }))
  .pipe(stationFieldsSchema);

export function toStationFormValues(station?: Station): StationFormValues {
  return {
    name: station?.name ?? '',
    lat: String(station?.lat ?? ''),
    lng: String(station?.lng ?? ''),
    kind: station?.kind ?? 'combined',
    levelMax: String(station?.levelMax ?? ''),
    flowMax: String(station?.flowMax ?? ''),
    billable: station?.billable ?? true,
  };
}
