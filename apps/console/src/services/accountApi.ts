import {
  type Credentials,
  hasPermission,
  type LoginResult,
  type PasswordChange,
  type Profile,
} from '@headgate/domain';
import { api } from './apiClient';
import { endSession, getSession, getToken, type Session, setSession, storeToken } from './session';

/** Without it, another tab would treat a sign-out as an expiry, and keep its page hidden in the DOM. */
const signOutChannel = new BroadcastChannel('headgate.console.signOut');
signOutChannel.addEventListener('message', () => endSession('signOut'));

/** Signs this browser out even if the server cannot be reached to revoke the token. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([api.post('/auth/logout')]);
  endSession('signOut');
  signOutChannel.postMessage(null);
}

/** Returns null unless an administrator has signed in. Any other user's session is revoked. */
export async function fetchSession(): Promise<Session | null> {
  if (!getToken()) {
    // Another tab may have removed the token.
    endSession('expiry');
    return getSession();
  }
  const { data: profile } = await api.get<Profile>('/me');
  if (!hasPermission(profile.role, 'system:administer')) await signOut();
  return getToken() ? { profile, isExpired: false } : getSession();
}

export async function signIn(credentials: Credentials): Promise<void> {
  const { token, user, districts } = (await api.post<LoginResult>('/auth/login', credentials)).data;
  if (!hasPermission(user.role, 'system:administer')) {
    await api.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } });
    throw new Error('The console is for administrators. Your account works in the Headgate phone app.');
  }
  storeToken(token);
  setSession({ profile: { ...user, districts }, isExpired: false });
}

export async function changePassword(change: PasswordChange): Promise<void> {
  await api.put('/me/password', change);
}
