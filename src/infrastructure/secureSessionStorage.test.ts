import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureSessionStorage } from './secureSessionStorage';
import { buildTokens } from '../../dev/fakeServer/auth';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => items.set(key, value),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

const session = buildTokens('business-1');

it('loads the saved session', async () => {
  await secureSessionStorage.saveSession(session);

  expect(await secureSessionStorage.loadSession()).toEqual(session);
});

it('ignores the session of a previous installation', async () => {
  await secureSessionStorage.saveSession(session);

  await AsyncStorage.clear();

  expect(await secureSessionStorage.loadSession()).toBeNull();
});

it('loads null after the session is cleared', async () => {
  await secureSessionStorage.saveSession(session);

  await secureSessionStorage.clearSession();

  expect(await secureSessionStorage.loadSession()).toBeNull();
});
