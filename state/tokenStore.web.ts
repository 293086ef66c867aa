const KEY = 'skyweft.token';

/** A browser has no keychain. */
export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token: string) => localStorage.setItem(KEY, token),
  erase: async () => localStorage.removeItem(KEY),
};
