import { queryClient } from './queryClient';

const TOKEN_KEY = 'headgate.console.token';

export const PROFILE_QUERY_KEY = 'profile';

export function getToken(): string | null {
  return localStorage.getItem(TOKEN_KEY);
}

export function storeToken(token: string): void {
  localStorage.setItem(TOKEN_KEY, token);
}

/** Removes the token and every cached response, which shows the sign-in page. */
export function clearSession(): void {
  localStorage.removeItem(TOKEN_KEY);
  queryClient.setQueryData([PROFILE_QUERY_KEY], null);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== PROFILE_QUERY_KEY });
}
