import { describeErrorBody, type ErrorBody } from '@headgate/domain';

export const NEEDS_CONNECTION_MESSAGE = 'Needs connection';

/** A failed API request. `message` is user-facing text. */
export class RequestError extends Error {
  /** Undefined if no response arrived, in which case the server may or may not have acted. */
  readonly status: number | undefined;
  /** Undefined if the response did not come from the API, for example a proxy's error page. */
  readonly body: ErrorBody | undefined;

  constructor(status?: number, body?: ErrorBody) {
    const fallbackCode = status === 413 ? 'PAYLOAD_TOO_LARGE' : 'SERVICE_UNAVAILABLE';
    super(status ? describeErrorBody(body ?? { code: fallbackCode, message: '' }) : NEEDS_CONNECTION_MESSAGE);
    this.status = status;
    this.body = body;
  }
}

export function getErrorBody(error: unknown): ErrorBody | undefined {
  return error instanceof RequestError ? error.body : undefined;
}

/** True unless the API itself refused the request. */
export function isOutcomeUnknown(error: unknown): boolean {
  return error instanceof RequestError && (!error.body || (error.status ?? 0) >= 500);
}
