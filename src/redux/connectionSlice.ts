import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type RealtimeMode = 'connecting' | 'connected' | 'polling';

interface ConnectionState {
  isOffline: boolean;
  realtimeMode: RealtimeMode;
}

const initialState: ConnectionState = { isOffline: false, realtimeMode: 'connecting' };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(state, action: PayloadAction<{ isOffline: boolean }>) {
      state.isOffline = action.payload.isOffline;
    },
    realtimeModeChanged(state, action: PayloadAction<RealtimeMode>) {
      state.realtimeMode = action.payload;
    },
  },
});

export const { connectionChanged, realtimeModeChanged } = connectionSlice.actions;
