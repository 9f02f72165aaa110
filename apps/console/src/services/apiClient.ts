import {
  describeErrorBody,
  type ErrorBody,
  errorBodySchema,
  SECOND_MS,
  SERVER_TIME_HEADER,
} from '@headgate/domain';
import axios, { type AxiosError } from 'axios';
import { endSession, getToken } from './session';

let clockOffsetMs = 0;

/** The console's only HTTP client. The `message` of its errors is user-facing text. */
export const api = axios.create({ timeout: 15 * SECOND_MS });

/** Converts a time of the browser's clock, which may be wrong, to the server's. */
export function getServerTimeMs(browserTimeMs = Date.now()): number {
  return browserTimeMs + clockOffsetMs;
}

/** Returns undefined unless the API itself responded; a proxy's error page has no such body. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  return axios.isAxiosError(error) ? errorBodySchema.safeParse(error.response?.data).data : undefined;
}

function describeRequestError(error: AxiosError): string {
  if (!error.response) return 'The server cannot be reached. Check your connection and try again.';
  // The user reads this after signing in again.
  if (error.status === 401) return 'Your session had ended, so nothing was changed. Try again.';
  return describeErrorBody(getErrorBody(error) ?? { code: 'SERVICE_UNAVAILABLE', message: error.message });
}

api.interceptors.request.use((config) => {
  const token = getToken();
  if (token) config.headers.Authorization ??= `Bearer ${token}`;
  return config;
});

api.interceptors.response.use(
  (response) => {
    const serverTimeMs = Number(response.headers[SERVER_TIME_HEADER]);
    if (serverTimeMs) clockOffsetMs = serverTimeMs - Date.now();
    return response;
  },
  (error: unknown) => {
    if (!axios.isAxiosError(error)) throw error;
    const token = getToken();
    const hasNewerToken = token !== null && error.config?.headers.Authorization !== `Bearer ${token}`;
    if (error.status === 401 && !hasNewerToken) endSession('expiry');
    error.message = describeRequestError(error);
    throw error;
  },
);
