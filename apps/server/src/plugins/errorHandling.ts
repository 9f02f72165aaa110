import { type ErrorBody, errorStatuses } from '@headgate/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { HttpServer } from '../context';
import { ApiError, unwrapQueryError } from '../errors';
import { MAX_JSON_BODY_BYTES } from './http';

const MAX_REPORTED_FIELD_COUNT = 20;
/** Socket errors and the SQLSTATE classes for connection failure, exhausted resources and shutdown. */
const UNAVAILABLE_CODE_PATTERN = /^(ECONN|EPIPE|ETIMEDOUT|08|53|57P)/;
/** `pg` raises these without a code. */
const UNAVAILABLE_MESSAGE_PATTERN = /^Connection terminated|not queryable|trying to connect$/;

/** Log serializer. Omits `detail` and the query parameters, which can contain credentials. */
export function serializeError(error: unknown): {
  type: string;
  message: string;
  stack: string;
  code?: string;
} {
  const { name, message, stack = '', code } = unwrapQueryError(error);
  return { type: name, message, stack, code };
}

function toErrorBody(error: FastifyError | ApiError): ErrorBody {
  if (error instanceof ApiError) return { code: error.code, message: error.message, details: error.details };
  if (error.validation) {
    const entries = error.validation
      .slice(0, MAX_REPORTED_FIELD_COUNT)
      .map(({ instancePath, message = '' }): [string, string] => [
        instancePath.slice(1).replaceAll('/', '.') || String(error.validationContext),
        message,
      ]);
    const message = entries.map((entry) => entry.join(': ')).join('; ');
    return { code: 'VALIDATION_FAILED', message, details: { fields: Object.fromEntries(entries) } };
  }
  if (error.statusCode === 413) {
    return {
      code: 'PAYLOAD_TOO_LARGE',
      message: `request body exceeds the limit of 1 MB (${MAX_JSON_BODY_BYTES} bytes)`,
    };
  }
  if (error.statusCode === 415) {
    return {
      code: 'VALIDATION_FAILED',
      message: 'Content-Type must be application/json, or multipart/form-data for an image upload',
    };
  }
  if (error.statusCode && error.statusCode < 500)
    return { code: 'VALIDATION_FAILED', message: error.message };

  const { code = '', message } = unwrapQueryError(error);
  return UNAVAILABLE_CODE_PATTERN.test(code) || UNAVAILABLE_MESSAGE_PATTERN.test(message)
    ? { code: 'SERVICE_UNAVAILABLE', message: 'the database is unavailable' }
    : { code: 'INTERNAL_ERROR', message: 'unexpected error; see the server log' };
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = toErrorBody(error);
  const status = errorStatuses[body.code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  reply.code(status).send(body);
}

export function registerErrorHandling(app: HttpServer): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('NOT_FOUND', `route ${request.method} ${request.url} does not exist`);
  });
}
