import type { TokenStore } from '@/adapters';

const TOKEN_KEY = 'preview.token';

export const localTokenStore: TokenStore = {
  readToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  writeToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};
