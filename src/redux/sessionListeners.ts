import { isAnyOf } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import { addTagTypes, api } from '../api/generated';
import { clearOfflineCache } from '../api/offlineCache';
import { i18n } from '../i18n';
import {
  accessDenied,
  accountLoaded,
  businessSelected,
  permissionsLoaded,
  sessionEnded,
} from './sessionSlice';
import type { StartListening } from './store';
import { showErrorToast } from '../services/feedback';

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(businessSelected, sessionEnded),
    effect: (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { extra }) => {
      await clearOfflineCache();
      extra.fileSharing.deleteSharedFiles();
    },
  });

  startListening({
    predicate: (_action, state, previous) =>
      state.session.tokens?.businessId !== previous.session.tokens?.businessId,
    effect: (_action, listener) =>
      listener.extra.crashReporter.setBusinessId(
        listener.getState().session.tokens?.businessId ?? null,
      ),
  });

  startListening({
    actionCreator: accessDenied,
    effect: (_action, { dispatch }) => {
      showErrorToast(i18n.t('errors.forbidden'));
      dispatch(api.util.invalidateTags(['permissions']));
    },
  });

  startListening({
    matcher: api.endpoints.getAccount.matchFulfilled,
    effect: ({ payload }, listener) => {
      if (!isEqual(payload, listener.getState().session.account)) {
        listener.dispatch(accountLoaded(payload));
      }
    },
  });

  startListening({
    matcher: api.endpoints.listPermissions.matchFulfilled,
    effect: ({ payload }, listener) => {
      const previousPermissions = listener.getState().session.permissions;
      if (isEqual(payload.items, previousPermissions)) {
        return;
      }
      listener.dispatch(permissionsLoaded(payload.items));
      if (previousPermissions) {
        // Cached responses can contain data that the new permissions exclude.
        void clearOfflineCache();
        listener.dispatch(api.util.invalidateTags([...addTagTypes]));
      }
    },
  });
}
