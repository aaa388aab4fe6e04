import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { FIXTURE_TIME } from '../fakeServer/businesses';

// Each mock below is published by its library.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);
jest.mock('react-native-reanimated', () =>
  jest.requireActual<object>('react-native-reanimated/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// The published mock of randomUUID returns undefined.
jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual<{ randomUUID: () => string }>('node:crypto').randomUUID,
}));

const consoleError = jest.spyOn(console, 'error');

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(FIXTURE_TIME) });
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});

afterEach(() => {
  expect(consoleError).not.toHaveBeenCalled();
});
