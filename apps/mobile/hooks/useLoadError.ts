import { isOfflineStore } from '@/services/connection';
import { RequestError } from '@/services/requestError';
import { useStore } from '@/utils/store';

const CONNECTION_ERROR = new RequestError();

/** Returns why `query` has no data, or null. Its own `error` is cleared during each attempt to reconnect. */
export function useLoadError({ data, error }: { data: unknown; error: Error | null }): Error | null {
  const isOffline = useStore(isOfflineStore);
  if (data !== undefined) return null;
  return isOffline ? CONNECTION_ERROR : error;
}
