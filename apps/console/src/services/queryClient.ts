import { SECOND_MS } from '@headgate/domain';
import { QueryClient } from '@tanstack/react-query';

/** Polling keeps statuses current and doubles as the retry after a failure. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      refetchInterval: 10 * SECOND_MS,
      staleTime: 2 * SECOND_MS,
      retry: false,
      networkMode: 'always',
    },
    // A write fails at once without a connection; it is never sent later, unattended.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
