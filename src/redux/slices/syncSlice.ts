import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { SyncStatus } from '../../services/sync/SyncStatus';

const initialState: { status: SyncStatus } = { status: 'syncing' };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged(state, action: PayloadAction<SyncStatus>) {
      state.status = action.payload;
    },
  },
});

export const { syncStatusChanged } = syncSlice.actions;
