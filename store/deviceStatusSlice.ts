import { createSlice } from '@reduxjs/toolkit';
import { api } from './api/api';
import type { AppThunk } from './types';

// RTK Query pauses polling by these actions, so the rest of the app listens for the same ones.
export const {
  onOnline: connectionRestored,
  onOffline: connectionLost,
  onFocus: appForegrounded,
  onFocusLost: appBackgrounded,
} = api.internalActions;

export const deviceStatusSlice = createSlice({
  name: 'deviceStatus',
  initialState: { isOnline: true, isForeground: true },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(connectionRestored, (state) => ({ ...state, isOnline: true }))
      .addCase(connectionLost, (state) => ({ ...state, isOnline: false }))
      .addCase(appForegrounded, (state) => ({ ...state, isForeground: true }))
      .addCase(appBackgrounded, (state) => ({ ...state, isForeground: false })),
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const { selectIsOnline, selectIsForeground } = deviceStatusSlice.selectors;

/** Returns the function that stops monitoring. */
export function monitorDeviceStatus(): AppThunk<() => void> {
  return (dispatch, getState, { connectivity, foreground }) => {
    const unsubscribeConnectivity = connectivity.subscribe((isOnline) => {
      if (isOnline !== selectIsOnline(getState())) dispatch(isOnline ? connectionRestored() : connectionLost());
    });
    const unsubscribeForeground = foreground.subscribe((isForeground) => {
      if (isForeground !== selectIsForeground(getState()))
        dispatch(isForeground ? appForegrounded() : appBackgrounded());
    });
    return () => {
      unsubscribeConnectivity();
      unsubscribeForeground();
    };
  };
}
