import type { AppThunk } from './store';
import { api } from '../api/generated';
import { clearOfflineCache } from '../api/offlineCache';

/** Reports a render error and drops all responses, because one of them can be its cause. */
export function recoverFromCrash(error: unknown): AppThunk {
  return (dispatch, _getState, { crashReporter }) => {
    crashReporter.reportError(error);
    dispatch(api.util.resetApiState());
    void clearOfflineCache();
  };
}
