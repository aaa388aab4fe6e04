import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SessionTokens } from '../api/generated';
import type { SessionStorage } from '../services/AppServices';

const SESSION_KEY = 'session';
// The iOS keychain outlives the app, so a session counts only if this installation saved it.
const INSTALLATION_MARKER_KEY = 'hasSavedSession';
// A token refresh can run in the background, while the device is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureSessionStorage: SessionStorage = {
  async loadSession() {
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      return null;
    }
    const json = await SecureStore.getItemAsync(SESSION_KEY, STORE_OPTIONS);
    return json === null ? null : (JSON.parse(json) as SessionTokens);
  },
  async saveSession(session) {
    await SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), STORE_OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
  clearSession: () => SecureStore.deleteItemAsync(SESSION_KEY, STORE_OPTIONS),
};
