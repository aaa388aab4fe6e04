import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { businessSelected, permissionsLoaded, sessionEnded } from './sessionSlice';
import type { DateSelection } from '../domain/datePresets';
import type { IsoDate, Period } from '../domain/periods';

/** The filters that all reports share. */
export interface ReportScope {
  dates: DateSelection;
  branchId: string | null;
}

/** The filters that several screens share. All but `reportScope` are the Dashboard's. */
export interface Filters {
  period: Period;
  /** Null follows the current business date. */
  date: IsoDate | null;
  branchId: string | null;
  reportScope: ReportScope;
}

const initialState: Filters = {
  period: 'day',
  date: null,
  branchId: null,
  reportScope: { dates: 'last30Days', branchId: null },
};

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
