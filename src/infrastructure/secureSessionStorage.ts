import * as SecureStore from 'expo-secure-store';

import type { SessionTokens } from '../api/generated';
import type { SessionStorage } from '../services/AppServices';

const SESSION_KEY = 'session';
// A token refresh can run in the background, while the device is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureSessionStorage: SessionStorage = {
  async loadSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, STORE_OPTIONS);
    return json === null ? null : (JSON.parse(json) as SessionTokens);
  },
  saveSession: (session) =>
    SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), STORE_OPTIONS),
  clearSession: () => SecureStore.deleteItemAsync(SESSION_KEY, STORE_OPTIONS),
};
