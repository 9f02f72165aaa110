import {
  type Credentials,
  hasPermission,
  type LoginResult,
  type PasswordChange,
  type Profile,
} from '@headgate/domain';
import { api } from './apiClient';
import { queryClient } from './queryClient';
import { clearSession, getToken, PROFILE_QUERY_KEY, storeToken } from './session';

/** Signs this browser out even if the server cannot be reached to revoke the token. */
export async function signOut(): Promise<void> {
  await api.post('/auth/logout').then(clearSession, clearSession);
}

/** Returns null unless an administrator is signed in. Any other user's session is revoked. */
export async function fetchProfile(): Promise<Profile | null> {
  if (!getToken()) return null;
  const { data: profile } = await api.get<Profile>('/me');
  if (!hasPermission(profile.role, 'system:administer')) await signOut();
  return getToken() ? profile : null;
}

export async function signIn(credentials: Credentials): Promise<void> {
  storeToken((await api.post<LoginResult>('/auth/login', credentials)).data.token);
  const profile = await fetchProfile();
  if (!profile)
    throw new Error('The console is for administrators. Your account works in the Headgate phone app.');
  queryClient.setQueryData([PROFILE_QUERY_KEY], profile);
}

export async function changePassword(change: PasswordChange): Promise<void> {
  await api.put('/me/password', change);
}
