import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

/** `newerFormat`: a later version of the app wrote the data. */
export type LoadFailure = 'readFailed' | 'newerFormat';

interface StorageState {
  loadStatus: 'loading' | 'loaded' | LoadFailure;
  /** The number of unreadable reminders to report; 0 once the user has dismissed the notice. */
  unreadableCount: number;
  hasFailedWrite: boolean;
}

const initialState: StorageState = {
  loadStatus: 'loading',
  unreadableCount: 0,
  hasFailedWrite: false,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageLoadStarted(state) {
      state.loadStatus = 'loading';
    },
    storageLoaded(state, action: PayloadAction<{ unreadableCount: number }>) {
      state.loadStatus = 'loaded';
      state.unreadableCount = action.payload.unreadableCount;
    },
    storageLoadFailed(state, action: PayloadAction<LoadFailure>) {
      state.loadStatus = action.payload;
    },
    writeFinished(state, action: PayloadAction<{ isPersisted: boolean }>) {
      state.hasFailedWrite = !action.payload.isPersisted;
    },
    unreadableNoticeDismissed(state) {
      state.unreadableCount = 0;
    },
  },
});

export const {
  storageLoadStarted,
  storageLoaded,
  storageLoadFailed,
  writeFinished,
  unreadableNoticeDismissed,
} = storageSlice.actions;
