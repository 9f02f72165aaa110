import type { Profile } from '@headgate/domain';
import { queryClient } from './queryClient';

const TOKEN_KEY = 'headgate.console.token';

export const SESSION_QUERY_KEY = 'session';

export interface Session {
  profile: Profile;
  /** True if the session ended without a sign-out. */
  isExpired: boolean;
}

export function getToken(): string | null {
  return localStorage.getItem(TOKEN_KEY);
}

export function storeToken(token: string): void {
  localStorage.setItem(TOKEN_KEY, token);
}

export function getSession(): Session | null {
  return queryClient.getQueryData<Session>([SESSION_QUERY_KEY]) ?? null;
}

export function setSession(session: Session | null): void {
  queryClient.setQueryData([SESSION_QUERY_KEY], session);
}

/** Removes the token and the cached lists, and shows the sign-in page. */
export function endSession(cause: 'signOut' | 'expiry'): void {
  const session = getSession();
  localStorage.removeItem(TOKEN_KEY);
  setSession(session && cause === 'expiry' ? { ...session, isExpired: true } : null);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_QUERY_KEY });
}
