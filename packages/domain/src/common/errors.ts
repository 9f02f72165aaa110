import * as z from 'zod';

/** HTTP status of each API error code. */
export const errorStatuses = {
  VALIDATION_FAILED: 400,
  UNAUTHENTICATED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  ID_CONFLICT: 409,
  EMAIL_IN_USE: 409,
  LAST_ADMINISTRATOR: 409,
  RESOURCE_IN_USE: 409,
  COMMAND_PENDING: 409,
  COMMAND_EXPIRED: 409,
  PLAN_OVERLAP: 409,
  PLAN_NOT_EDITABLE: 409,
  VERSION_CONFLICT: 409,
  INVALID_TRANSITION: 409,
  CHECK_INS_MISSING: 409,
  DISTANCE_EXCEEDED: 409,
  ACCURACY_INSUFFICIENT: 409,
  DUPLICATE_CHECK_IN: 409,
  ORDER_NOT_ACCEPTED: 409,
  PTZ_UNSUPPORTED: 409,
  CAMERA_UNREACHABLE: 409,
  PAYLOAD_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
  message: z.string(),
  details: z
    .looseObject({
      /** For `VALIDATION_FAILED`: user-facing text per field path. */
      fields: z.record(z.string(), z.string()).optional(),
    })
    .optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** User-facing text for each `details.cause` of `RESOURCE_IN_USE`. */
const deletionBlockerMessages = {
  pendingCommand: 'A gate command is still pending. Try again in a minute.',
  activePlan: 'A planned or running dispatch plan uses it. Cancel the plan or wait until it ends.',
  openWorkOrder: 'An open work order includes it. The order must be submitted or cancelled first.',
} as const;
export type DeletionBlocker = keyof typeof deletionBlockerMessages;

const errorMessages: Record<ErrorCode, string> = {
  VALIDATION_FAILED: 'Check what you entered and try again.',
  UNAUTHENTICATED: 'Sign in again to continue.',
  FORBIDDEN: 'Not allowed',
  NOT_FOUND: 'This no longer exists.',
  ID_CONFLICT: 'An earlier version of this was already saved.',
  EMAIL_IN_USE: 'Another account uses this e-mail address.',
  LAST_ADMINISTRATOR: 'There must be at least one active administrator.',
  RESOURCE_IN_USE: 'This is still in use.',
  COMMAND_PENDING: 'Not sent: another command for this gate is still pending.',
  COMMAND_EXPIRED: 'Not sent: the request took too long to reach the server.',
  PLAN_OVERLAP: 'This overlaps another plan for the same gate.',
  PLAN_NOT_EDITABLE: 'This plan has started or was cancelled, so it can no longer be changed.',
  VERSION_CONFLICT: 'Someone else changed this plan while you were editing it.',
  INVALID_TRANSITION: 'This order has changed, so that is no longer possible.',
  CHECK_INS_MISSING: 'Check in at every point before you submit.',
  DISTANCE_EXCEEDED: 'This position is more than 100 m from the point.',
  ACCURACY_INSUFFICIENT: 'GPS accuracy must be 50 m or better.',
  DUPLICATE_CHECK_IN: 'This point is already checked in.',
  ORDER_NOT_ACCEPTED: 'This order is not open for check-ins.',
  PTZ_UNSUPPORTED: 'Steering is not set up for this camera.',
  CAMERA_UNREACHABLE: 'The camera did not respond.',
  PAYLOAD_TOO_LARGE: 'This is too large to send.',
  RATE_LIMITED: 'Too many attempts. Wait 15 minutes and try again.',
  INTERNAL_ERROR: 'The server had a problem. Try again.',
  SERVICE_UNAVAILABLE: 'The server is not available right now. Try again.',
};

/** Returns the user-facing text for an API error; `body.message` is technical and never shown. */
export function describeErrorBody({ code, details }: ErrorBody): string {
  const blockerMessages: Partial<Record<string, string>> = deletionBlockerMessages;
  return (
    blockerMessages[String(details?.cause)] ?? Object.values(details?.fields ?? {})[0] ?? errorMessages[code]
  );
}
