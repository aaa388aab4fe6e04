import { type Preferences, preferencesChanged } from './preferencesSlice';
import { type SessionProfile, sessionRestored } from './sessionSlice';
import type { AppThunk, StartListening } from './store';
import { clearOfflineCache } from '../api/offlineCache';
import { readJson, writeJson } from '../services/jsonStorage';

const PREFERENCES_KEY = 'preferences';
const PROFILE_KEY = 'profile';

/** Loads the preferences and the session from the device, once. */
export function restoreState(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sessionStorage }) => {
    // An unreadable value counts as absent: the user signs in again instead of being blocked.
    const [preferences, profile, tokens] = await Promise.all([
      readJson<Preferences>(PREFERENCES_KEY).catch(() => null),
      readJson<SessionProfile>(PROFILE_KEY).catch(() => null),
      sessionStorage.loadSession().catch(() => null),
    ]);
    if (getState().session.isRestored) {
      return;
    }
    dispatch(preferencesChanged(preferences ?? {}));
    dispatch(sessionRestored(tokens ? { ...profile, tokens } : {}));
    if (!tokens) {
      await clearOfflineCache();
    }
  };
}

export function addPersistenceListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previous) => state.preferences !== previous.preferences,
    effect: (_action, api) => writeJson(PREFERENCES_KEY, api.getState().preferences),
  });

  startListening({
    predicate: (_action, state, previous) => state.session.tokens !== previous.session.tokens,
    effect: (_action, api) => {
      const { tokens } = api.getState().session;
      const { sessionStorage } = api.extra;
      return tokens ? sessionStorage.saveSession(tokens) : sessionStorage.clearSession();
    },
  });

  startListening({
    predicate: (_action, { session }, { session: previous }) =>
      session.account !== previous.account || session.permissions !== previous.permissions,
    effect: (_action, api) => {
      const { account, permissions } = api.getState().session;
      return writeJson(PROFILE_KEY, { account, permissions });
    },
  });
}
