import { profileSchema } from '@headgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import type { TokenStore } from '@/adapters';

const ACCOUNT_KEY = 'headgate.account';

const storedAccountSchema = z.object({ profile: profileSchema, districtId: z.string().nullable() });

/** The profile is stored beside the token, so that the app opens without a connection. */
export type Session = z.infer<typeof storedAccountSchema> & { token: string };

export async function loadSession(tokenStore: TokenStore): Promise<Session | null> {
  const [token, json] = await Promise.all([tokenStore.readToken(), AsyncStorage.getItem(ACCOUNT_KEY)]);
  return token && json ? { ...storedAccountSchema.parse(JSON.parse(json)), token } : null;
}

export async function saveSession(tokenStore: TokenStore, session: Session | null): Promise<void> {
  if (!session) {
    await Promise.all([tokenStore.deleteToken(), AsyncStorage.removeItem(ACCOUNT_KEY)]);
    return;
  }
  const { token, ...account } = session;
  await tokenStore.writeToken(token);
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}
