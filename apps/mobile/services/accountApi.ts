import type { Credentials, LoginResult, PasswordChange, Profile } from '@headgate/domain';
import { api } from './apiClient';

export async function logIn(credentials: Credentials): Promise<LoginResult> {
  return (await api.post<LoginResult>('/auth/login', credentials)).data;
}

export async function logOut(token: string): Promise<void> {
  await api.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } });
}

export async function fetchProfile(): Promise<Profile> {
  return (await api.get<Profile>('/me')).data;
}

export async function changePassword(change: PasswordChange): Promise<void> {
  await api.put('/me/password', change);
}
