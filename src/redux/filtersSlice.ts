import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { businessSelected, permissionsLoaded, sessionEnded } from './sessionSlice';
import type { IsoDate, Period } from '../domain/periods';

/** The Dashboard's filters, shared by its sub-tabs. */
export interface Filters {
  period: Period;
  /** Null follows the current business date. */
  date: IsoDate | null;
  branchId: string | null;
}

const initialState: Filters = { period: 'day', date: null, branchId: null };

export const filtersSlice = createSlice({
  name: 'filters',
  initialState,
  reducers: {
    filtersChanged: (state, action: PayloadAction<Partial<Filters>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(
      isAnyOf(businessSelected, permissionsLoaded, sessionEnded),
      () => initialState,
    );
  },
});

export const { filtersChanged } = filtersSlice.actions;
