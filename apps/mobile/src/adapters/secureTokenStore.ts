import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '@/services/TokenStore';

const TOKEN_KEY = 'apiToken';
/** A playlist loads its next lesson while the screen is locked, so the token must be readable then. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
