import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../platform/NotificationScheduler';

/** `permission` is `null` until it has been read from the system. */
const initialState: { permission: NotificationPermission | null } = { permission: null };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionChanged(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
  },
});

export const { permissionChanged } = notificationsSlice.actions;
