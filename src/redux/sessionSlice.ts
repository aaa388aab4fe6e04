import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account, LoginResponse, Permission, SessionTokens } from '../api/generated';

/** The part of the session that the navigators need before the server answers. */
export interface SessionProfile {
  account: Account | null;
  permissions: Permission[] | null;
}

export interface SessionState extends SessionProfile {
  isRestored: boolean;
  tokens: SessionTokens | null;
  /** True when the server ended the last session, rather than the user. */
  hasExpired: boolean;
}

const initialState: SessionState = {
  isRestored: false,
  tokens: null,
  account: null,
  permissions: null,
  hasExpired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (state, action: PayloadAction<Partial<SessionState>>) => ({
      ...state,
      ...action.payload,
      isRestored: true,
    }),
    signedIn(state, action: PayloadAction<LoginResponse>) {
      const { session, ...account } = action.payload;
      state.tokens = session;
      state.account = account;
    },
    businessSelected(state, action: PayloadAction<SessionTokens>) {
      state.tokens = action.payload;
      state.permissions = null;
      state.hasExpired = false;
    },
    tokensRefreshed(state, action: PayloadAction<SessionTokens>) {
      state.tokens = action.payload;
    },
    accountLoaded(state, action: PayloadAction<Account>) {
      state.account = action.payload;
    },
    permissionsLoaded(state, action: PayloadAction<Permission[]>) {
      state.permissions = action.payload;
    },
    sessionEnded: (_state, action: PayloadAction<{ hasExpired: boolean }>) => ({
      ...initialState,
      ...action.payload,
      isRestored: true,
    }),
  },
  selectors: {
    selectCacheNamespace: ({ tokens }) => tokens && `${tokens.userId}:${tokens.businessId ?? ''}`,
    selectBusiness: ({ account, tokens }) =>
      account?.businesses.find((business) => business.id === tokens?.businessId),
  },
});

/** The server answered 403. */
export const accessDenied = createAction('session/accessDenied');

export const {
  accountLoaded,
  businessSelected,
  permissionsLoaded,
  sessionEnded,
  sessionRestored,
  signedIn,
  tokensRefreshed,
} = sessionSlice.actions;
export const { selectBusiness, selectCacheNamespace } = sessionSlice.selectors;
