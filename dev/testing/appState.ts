import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { flushRequests } from './renderApp';

/** Moves the app to `appState` and calls the listeners that are still subscribed. */
export async function changeAppState(appState: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState).addEventListener.mock;
  const activeCalls = calls.filter(([eventName], index) => {
    const subscription = results[index]?.value as { remove: jest.Mock };
    return eventName === 'change' && subscription.remove.mock.calls.length === 0;
  });
  AppState.currentState = appState;
  await act(async () => activeCalls.forEach(([, listener]) => listener(appState)));
  await flushRequests();
}
