import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '@/adapters';

const TOKEN_KEY = 'headgate.token';
/** Background tasks read the token while the phone is locked. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
