import * as z from 'zod';
import {
  createRangeSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  pageQuerySchema,
} from '../common';

const gateStates = ['idle', 'moving', 'fault'] as const;
export type GateState = (typeof gateStates)[number];

export const commandActions = ['open', 'close', 'stop', 'set'] as const;
export type CommandAction = (typeof commandActions)[number];

export const commandStatuses = ['pending', 'done', 'failed', 'timeout'] as const;
export type CommandStatus = (typeof commandStatuses)[number];

export const targetPctSchema = createRangeSchema(0, 100).int('Enter a whole number');

export const gateCommandSchema = z.object({
  id: z.string(),
  gateId: z.string(),
  /** For a plan's command, the lead who issued the plan. */
  userId: z.string(),
  userName: z.string(),
  planId: z.string().nullable(),
  action: z.enum(commandActions),
  targetPct: z.number().nullable(),
  status: z.enum(commandStatuses),
  sentAt: z.string(),
  ackAt: z.string().nullable(),
  error: z.string().nullable(),
});
export type GateCommand = z.infer<typeof gateCommandSchema>;

export const gateSchema = z.object({
  id: z.string(),
  districtId: z.string(),
  stationId: z.string(),
  name: z.string(),
  /** As last reported by the controller; null until the first report. */
  openingPct: z.number().nullable(),
  state: z.enum(gateStates),
  reportedAt: z.string().nullable(),
  /** Time of the controller's last poll or report. */
  controllerSeenAt: z.string().nullable(),
  faultMessage: z.string().nullable(),
  /** Set when the last acknowledged target was not reached. */
  travelError: z.string().nullable(),
  schedulePaused: z.boolean(),
  lastCommandId: z.string().nullable(),
  lastCommand: gateCommandSchema.nullable(),
});
export type Gate = z.infer<typeof gateSchema>;

export const gateCreateSchema = z.object({ stationId: idSchema, name: nameSchema });
export type GateCreate = z.infer<typeof gateCreateSchema>;

export const gateUpdateSchema = gateCreateSchema.partial();
export type GateUpdate = z.infer<typeof gateUpdateSchema>;

export const commandRequestSchema = z
  .object({
    id: idSchema.optional(),
    action: z.enum(commandActions),
    targetPct: targetPctSchema.nullish(),
    pauseSchedule: z.boolean().optional(),
    /** The server refuses a request that arrives later, so that a delayed packet cannot move the gate. */
    validUntil: instantSchema.optional(),
  })
  .refine(({ action, targetPct }) => (action === 'set') === (typeof targetPct === 'number'), {
    path: ['targetPct'],
    message: 'targetPct is required with action "set" and not allowed with other actions',
  });
export type CommandRequest = z.infer<typeof commandRequestSchema>;

export const commandQuerySchema = pageQuerySchema.extend({ gateId: idSchema.optional() });
export type CommandQuery = z.infer<typeof commandQuerySchema>;

export const deviceCommandSchema = gateCommandSchema
  .pick({ id: true, gateId: true, action: true, targetPct: true })
  .extend({ expiresAt: z.string(), expiresInSeconds: z.number() });
export type DeviceCommand = z.infer<typeof deviceCommandSchema>;

export const positionReportSchema = z.object({
  state: z.enum(gateStates),
  openingPct: createRangeSchema(0, 100),
  error: noteSchema.nullish(),
});
export type PositionReport = z.infer<typeof positionReportSchema>;

export const commandAckSchema = z.discriminatedUnion('ok', [
  positionReportSchema.extend({ ok: z.literal(true) }),
  z.object({ ok: z.literal(false), error: noteSchema }),
]);
export type CommandAck = z.infer<typeof commandAckSchema>;
