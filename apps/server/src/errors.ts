import type { ErrorBody, ErrorCode } from '@headgate/domain';
import { DrizzleQueryError } from 'drizzle-orm';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorBody['details'],
  ) {
    super(message);
  }
}

/** `fieldMessage` is user-facing text that clients show at `field`. */
export function createFieldError(field: string, fieldMessage: string): ApiError {
  return new ApiError('VALIDATION_FAILED', `${field}: ${fieldMessage}`, {
    fields: { [field]: fieldMessage },
  });
}

export function requireFound<Row>(row: Row | undefined, resourceName: string, id: string): Row {
  if (row === undefined) throw new ApiError('NOT_FOUND', `${resourceName} ${id} does not exist`);
  return row;
}

/** Returns the driver's error; Drizzle's wrapper has the query parameters in its message. */
export function unwrapQueryError(error: unknown): Error & { code?: string; constraint?: string } {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? cause : new Error(String(cause));
}

/** Returns one line without query parameters. A refused dual-stack connection has only a code. */
export function describeError(error: unknown): string {
  const { message, code, name } = unwrapQueryError(error);
  return message || (code ?? name);
}
