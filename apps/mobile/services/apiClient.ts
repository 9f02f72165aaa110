import { collectPages, errorBodySchema, type Page, SERVER_TIME_HEADER } from '@headgate/domain';
import axios, { type AxiosResponse } from 'axios';
import { isOfflineStore } from './connection';
import { RequestError } from './requestError';
import { syncServerClock } from './serverClock';

declare module 'axios' {
  interface AxiosRequestConfig {
    startedAtMs?: number;
  }
}

export const REQUEST_TIMEOUT_MS = 15_000;

interface ApiSession {
  token: string;
  districtId: string | null;
  onUnauthenticated: () => void;
}

let session: ApiSession | null = null;

/** The app's only HTTP client. It rejects with `RequestError`. */
export const api = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(url: string): void {
  api.defaults.baseURL = url.replace(/\/+$/, '');
}

export function getApiUrl(path = ''): string {
  return `${api.defaults.baseURL}${path}`;
}

export function setApiSession(newSession: ApiSession | null): void {
  session = newSession;
}

/** Returns the headers for `path`, also for requests that bypass `api`, such as images and the event stream. */
export function getApiHeaders(path = ''): Record<string, string> {
  if (!session) return {};
  const districtId = /^\/districts\/([^/]+)/.exec(path)?.[1] ?? session.districtId;
  return { Authorization: `Bearer ${session.token}`, ...(districtId && { 'X-District': districtId }) };
}

function recordResponse({ headers, config }: AxiosResponse): void {
  const serverTimeMs = Number(headers[SERVER_TIME_HEADER]);
  isOfflineStore.setValue(!serverTimeMs);
  if (serverTimeMs && config.startedAtMs) syncServerClock(serverTimeMs, config.startedAtMs);
}

api.interceptors.request.use((config) => {
  config.headers.set(getApiHeaders(config.url), false);
  config.startedAtMs = Date.now();
  return config;
});

api.interceptors.response.use(
  (response) => {
    recordResponse(response);
    // A captive portal responds with 200 and its own page.
    if (isOfflineStore.getValue()) throw new RequestError();
    return response;
  },
  (error: unknown) => {
    if (!axios.isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
    const { response } = error;
    if (response) recordResponse(response);
    else isOfflineStore.setValue(true);
    // A late 401 for an earlier token must not end the current session.
    if (response?.status === 401 && response.config.headers.Authorization === getApiHeaders().Authorization) {
      session?.onUnauthenticated();
    }
    throw new RequestError(response?.status, errorBodySchema.safeParse(response?.data).data);
  },
);

export async function fetchPage<Item>(path: string, params?: object): Promise<Page<Item>> {
  return (await api.get<Page<Item>>(path, { params })).data;
}

export function fetchAllPages<Item>(path: string, params?: object): Promise<Item[]> {
  return collectPages((query) => fetchPage(path, { ...params, ...query }));
}
