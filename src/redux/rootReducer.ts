import { combineReducers } from '@reduxjs/toolkit';
import type { Dispatch } from '@reduxjs/toolkit';
import { editorSlice } from './slices/editorSlice';
import { listSlice } from './slices/listSlice';
import { notificationsSlice } from './slices/notificationsSlice';
import { remindersReducer } from './slices/remindersSlice';
import { settingsSlice } from './slices/settingsSlice';
import { storageSlice } from './slices/storageSlice';
import { syncSlice } from './slices/syncSlice';
import { systemSlice } from './slices/systemSlice';
import { transferSlice } from './slices/transferSlice';
import { undoSlice } from './slices/undoSlice';

export const rootReducer = combineReducers({
  editor: editorSlice.reducer,
  list: listSlice.reducer,
  notifications: notificationsSlice.reducer,
  reminders: remindersReducer,
  settings: settingsSlice.reducer,
  storage: storageSlice.reducer,
  sync: syncSlice.reducer,
  system: systemSlice.reducer,
  transfer: transferSlice.reducer,
  undo: undoSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

export interface StoreApi {
  getState: () => RootState;
  dispatch: Dispatch;
}
