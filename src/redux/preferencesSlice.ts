import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { businessSelected } from './sessionSlice';

export type Appearance = 'system' | 'light' | 'dark';

/** Device settings. They are persisted and survive sign-out. */
export interface Preferences {
  appearance: Appearance;
  isAppLockEnabled: boolean;
  lastBusinessId: string | null;
}

const initialState: Preferences = {
  appearance: 'system',
  isAppLockEnabled: false,
  lastBusinessId: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(businessSelected, (state, action) => {
      state.lastBusinessId = action.payload.businessId;
    });
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
