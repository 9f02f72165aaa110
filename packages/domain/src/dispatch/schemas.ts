import * as z from 'zod';
import { idSchema, instantSchema, noteSchema, pageQuerySchema } from '../common';
import { commandActions, commandStatuses, targetPctSchema } from '../gates';

export const planStatuses = ['running', 'planned', 'finished', 'cancelled'] as const;
export type PlanStatus = (typeof planStatuses)[number];

const endActions = ['none', 'close'] as const;
export type EndAction = (typeof endActions)[number];

/** The two points of a plan at which an action can fall due. */
const planPhases = ['start', 'end'] as const;
export type PlanPhase = (typeof planPhases)[number];

const actionOutcomes = [...commandStatuses, 'missed', 'skipped'] as const;
export type ActionOutcome = (typeof actionOutcomes)[number];

/** Reasons for which a due action is not sent. */
const omissionReasons = ['paused', 'late', 'manualCommand', 'gateFault', 'nextPlan'] as const;
export type OmissionReason = (typeof omissionReasons)[number];

/** The fields that a lead chooses. */
const planValuesSchema = z.object({
  gateId: z.string(),
  targetPct: z.number(),
  startAt: z.string(),
  endAt: z.string(),
  endAction: z.enum(endActions),
  note: z.string().nullable(),
});
export type PlanValues = z.infer<typeof planValuesSchema>;

export const planSchema = planValuesSchema.extend({
  id: z.string(),
  districtId: z.string(),
  gateName: z.string(),
  status: z.enum(planStatuses),
  issuedBy: z.string(),
  issuedByName: z.string(),
  version: z.number(),
  startOutcome: z.enum(actionOutcomes).nullable(),
  endOutcome: z.enum(actionOutcomes).nullable(),
  /** Set when the gate acknowledged one of this plan's commands and did not reach the target. */
  travelError: z.string().nullable(),
  overriddenAt: z.string().nullable(),
  overriddenBy: z.string().nullable(),
  cancelledAt: z.string().nullable(),
});
export type DispatchPlan = z.infer<typeof planSchema>;

const phaseSchema = z.enum(planPhases);

const planChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('created'), newValues: planValuesSchema }),
  z.object({ type: z.literal('edited'), oldValues: planValuesSchema, newValues: planValuesSchema }),
  z.object({ type: z.literal('cancelled') }),
  z.object({ type: z.literal('commandSent'), phase: phaseSchema, commandId: z.string() }),
  z.object({
    type: z.literal('commandSettled'),
    phase: phaseSchema,
    status: z.enum(commandStatuses).exclude(['pending']),
    error: z.string().nullable(),
  }),
  z.object({ type: z.literal('actionOmitted'), phase: phaseSchema, reason: z.enum(omissionReasons) }),
  z.object({ type: z.literal('travelFailed'), error: z.string() }),
  z.object({
    type: z.enum(['overridden', 'manualCommand']),
    action: z.enum(commandActions),
    targetPct: z.number().nullable(),
  }),
]);
export type PlanChange = z.infer<typeof planChangeSchema>;

const planHistoryEntrySchema = z.object({
  id: z.number(),
  at: z.string(),
  /** Null for the scheduler's and the controller's entries. */
  userId: z.string().nullable(),
  userName: z.string().nullable(),
  change: planChangeSchema,
});
export type PlanHistoryEntry = z.infer<typeof planHistoryEntrySchema>;

/** `history` is oldest first. */
export const planDetailSchema = planSchema.extend({ history: z.array(planHistoryEntrySchema) });
export type PlanDetail = z.infer<typeof planDetailSchema>;

export const planCreateSchema = z.object({
  id: idSchema.optional(),
  gateId: idSchema,
  targetPct: targetPctSchema,
  startAt: instantSchema,
  endAt: instantSchema,
  endAction: z.enum(endActions).optional(),
  note: noteSchema.nullish(),
});
export type PlanCreate = z.infer<typeof planCreateSchema>;

export const planUpdateSchema = planCreateSchema.omit({ id: true }).partial().extend({ version: z.int32() });
export type PlanUpdate = z.infer<typeof planUpdateSchema>;

export const planQuerySchema = pageQuerySchema.extend({
  gateId: idSchema.optional(),
  /** One status, or several separated by commas. */
  status: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(z.enum(planStatuses)).max(planStatuses.length))
    .optional(),
  from: instantSchema.optional(),
  to: instantSchema.optional(),
  /** Only plans that start at or after this instant. */
  startFrom: instantSchema.optional(),
});
export type PlanQuery = z.infer<typeof planQuerySchema>;

export const dispatchSummarySchema = z.object({
  runningCount: z.number(),
  plannedCount: z.number(),
  /** The planned item that starts first. */
  nextPlan: planSchema.nullable(),
  /** Earliest time at which a count changes without an edit. */
  nextChangeAt: z.string().nullable(),
});
export type DispatchSummary = z.infer<typeof dispatchSummarySchema>;
