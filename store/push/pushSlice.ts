import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Schemas } from '@/services/api/types';
import type { PermissionState } from '@/services/device/permissions';
import type { PushMessage, PushTarget } from '@/services/device/pushMessage';
import { sessionEnded } from '../session/sessionSlice';

export type NotificationPreferences = Schemas['NotificationPreferences'];

interface PushState {
  /** Undefined until it has been read from the phone. */
  permission?: PermissionState;
  preferences: NotificationPreferences;
  /** Whether the server has the resident's latest change to `preferences`. */
  syncStatus: 'synced' | 'pending' | 'failed';
  bannerMessage?: PushMessage;
  /** The record to show next. It waits here because switching property restarts the navigator. */
  pendingTarget?: PushTarget;
}

const initialState: PushState = {
  preferences: { statements: true, notices: true, issues: true, reminders: true },
  syncStatus: 'synced',
};

/** A push message has arrived while the app is in the foreground. */
export const messageReceived = createAction<PushMessage>('push/messageReceived');

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    permissionRead: (state, action: PayloadAction<PermissionState>) => {
      state.permission = action.payload;
    },
    preferencesRestored: (state, action: PayloadAction<NotificationPreferences>) => {
      state.preferences = action.payload;
    },
    preferencesChanged: (state, action: PayloadAction<Partial<NotificationPreferences>>) => {
      Object.assign(state.preferences, action.payload);
      if (state.syncStatus === 'synced') state.syncStatus = 'pending';
    },
    preferencesSynced: (state, action: PayloadAction<NotificationPreferences>) => {
      if (shallowEqual(state.preferences, action.payload)) state.syncStatus = 'synced';
    },
    syncFailed: (state) => {
      if (state.syncStatus === 'pending') state.syncStatus = 'failed';
    },
    bannerShown: (state, action: PayloadAction<PushMessage>) => {
      const wouldHideSos = state.bannerMessage?.target.kind === 'sos' && action.payload.target.kind !== 'sos';
      if (!wouldHideSos) state.bannerMessage = action.payload;
    },
    bannerDismissed: (state) => {
      state.bannerMessage = undefined;
    },
    notificationOpened: (state, _action: PayloadAction<PushTarget>) => {
      state.bannerMessage = undefined;
    },
    targetResolved: (state, action: PayloadAction<PushTarget>) => {
      state.pendingTarget = action.payload;
    },
    targetShown: (state) => {
      state.pendingTarget = undefined;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, ({ permission }) => ({ ...initialState, permission })),
  selectors: {
    selectNotificationPermission: (state) => state.permission,
    selectNotificationPreferences: (state) => state.preferences,
    selectHasSyncFailed: (state) => state.syncStatus === 'failed',
    selectBannerMessage: (state) => state.bannerMessage,
    selectPendingTarget: (state) => state.pendingTarget,
  },
});

export const {
  permissionRead,
  preferencesRestored,
  preferencesChanged,
  preferencesSynced,
  syncFailed,
  bannerShown,
  bannerDismissed,
  notificationOpened,
  targetResolved,
  targetShown,
} = pushSlice.actions;

export const {
  selectNotificationPermission,
  selectNotificationPreferences,
  selectHasSyncFailed,
  selectBannerMessage,
  selectPendingTarget,
} = pushSlice.selectors;
