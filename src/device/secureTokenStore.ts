import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './storage';

const STORAGE_KEY = 'credentials';

// Excluded from backups, and readable when iOS prewarms the app on a locked phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS),
  write: (value) => SecureStore.setItemAsync(STORAGE_KEY, value, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
