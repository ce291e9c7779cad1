import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionState } from '@/services/device/permissions';

interface PushState {
  /** Undefined until it has been read from the phone. */
  permission?: PermissionState;
}

const initialState: PushState = {};

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    permissionRead: (state, action: PayloadAction<PermissionState>) => {
      state.permission = action.payload;
    },
  },
  selectors: {
    selectNotificationPermission: (state) => state.permission,
  },
});

export const { permissionRead } = pushSlice.actions;
export const { selectNotificationPermission } = pushSlice.selectors;
