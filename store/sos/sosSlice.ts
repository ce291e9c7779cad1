import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiFailure } from '@/services/api/apiFailure';
import type { Schemas } from '@/services/api/types';
import type { LocationAvailability, LocationFix } from '@/services/device/locationProvider';
import { sessionEnded } from '../session/sessionSlice';

export const COUNTDOWN_SECONDS = 5;

export interface Countdown {
  clientId: string;
  propertyId: string;
  remainingSeconds: number;
  isLocating: boolean;
  fix?: LocationFix;
}

export interface LocationUpdate {
  clientId: string;
  fix: LocationFix;
}

/** What the server has not yet accepted. It is stored on the phone, apart from the outbox. */
export interface SosQueue {
  request?: Schemas['SosRequest'];
  cancelledClientIds: string[];
  locationUpdate?: LocationUpdate;
  /** The property of a request that was refused because its occupancy has ended, until the resident dismisses that. */
  refusedPropertyId?: string;
}

interface SosState {
  countdown?: Countdown;
  queue: SosQueue;
  /** Why the last attempt at the head of the queue failed. */
  failureCode?: ApiFailure['code'];
  /** A request that the resident cancelled before the server had confirmed it. */
  withdrawnRequest?: Schemas['SosRequest'];
  /** The closed alert whose summary the resident has dismissed. */
  dismissedAlertId?: string;
  locationAvailability?: LocationAvailability;
}

const initialState: SosState = { queue: { cancelledClientIds: [] } };

export const sosSlice = createSlice({
  name: 'sos',
  initialState,
  reducers: {
    countdownStarted: (state, { payload }: PayloadAction<{ clientId: string; propertyId: string }>) => {
      state.countdown = { ...payload, remainingSeconds: COUNTDOWN_SECONDS, isLocating: true };
    },
    countdownTicked: (state, { payload }: PayloadAction<number>) => {
      if (state.countdown) state.countdown.remainingSeconds = payload;
    },
    countdownCancelled: (state) => {
      state.countdown = undefined;
    },
    countdownFixAcquired: (state, { payload }: PayloadAction<LocationFix>) => {
      if (state.countdown) state.countdown.fix = payload;
    },
    locatingFinished: (state, { payload: clientId }: PayloadAction<string>) => {
      if (state.countdown?.clientId === clientId) state.countdown.isLocating = false;
    },
    locationAvailabilityRead: (state, { payload }: PayloadAction<LocationAvailability>) => {
      state.locationAvailability = payload;
    },
    queueRestored: (state, { payload }: PayloadAction<SosQueue>) => {
      state.queue = payload;
    },
    requestQueued: (state, { payload }: PayloadAction<Schemas['SosRequest']>) => ({
      queue: { request: payload, cancelledClientIds: state.queue.cancelledClientIds },
      locationAvailability: state.locationAvailability,
    }),
    // The request carried the earlier cancellations, and has replaced those requests on the server.
    requestDelivered: (state, { payload: clientId }: PayloadAction<string>) => {
      state.queue.request = undefined;
      state.queue.cancelledClientIds = state.queue.cancelledClientIds.filter((id) => id === clientId);
      state.failureCode = undefined;
    },
    requestRefused: (state) => {
      const { request, cancelledClientIds } = state.queue;
      state.queue = { cancelledClientIds, refusedPropertyId: request?.propertyId };
      state.failureCode = undefined;
    },
    cancellationQueued: (state, { payload: clientIds }: PayloadAction<string[]>) => {
      state.withdrawnRequest = state.queue.request;
      state.queue = { cancelledClientIds: [...new Set([...state.queue.cancelledClientIds, ...clientIds])] };
    },
    cancellationDelivered: (state, { payload: clientId }: PayloadAction<string>) => {
      state.queue.cancelledClientIds = state.queue.cancelledClientIds.filter((id) => id !== clientId);
      state.failureCode = undefined;
    },
    // The request gets the fix too, but the update stays: if an attempt has arrived, its repeat changes nothing.
    locationQueued: (state, { payload }: PayloadAction<LocationUpdate>) => {
      state.queue.locationUpdate = payload;
      if (state.queue.request) Object.assign(state.queue.request, payload.fix);
    },
    locationDelivered: (state, { payload }: PayloadAction<LocationFix>) => {
      if (state.queue.locationUpdate?.fix.locatedAt === payload.locatedAt) state.queue.locationUpdate = undefined;
      state.failureCode = undefined;
    },
    attemptFailed: (state, { payload }: PayloadAction<ApiFailure['code']>) => {
      state.failureCode = payload;
    },
    summaryDismissed: (state, { payload: alertId }: PayloadAction<string | undefined>) => {
      state.withdrawnRequest = undefined;
      state.queue.refusedPropertyId = undefined;
      state.dismissedAlertId = alertId;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectCountdown: (state) => state.countdown,
    selectSosQueue: (state) => state.queue,
    selectHasUnsentSos: (state) => Boolean(state.countdown ?? state.queue.request),
    selectHasUnsentCancellation: (state) => !state.queue.request && state.queue.cancelledClientIds.length > 0,
    selectLocationAvailability: (state) => state.locationAvailability,
  },
});

export const {
  attemptFailed,
  cancellationDelivered,
  cancellationQueued,
  countdownCancelled,
  countdownFixAcquired,
  countdownStarted,
  countdownTicked,
  locatingFinished,
  locationAvailabilityRead,
  locationDelivered,
  locationQueued,
  queueRestored,
  requestDelivered,
  requestQueued,
  requestRefused,
  summaryDismissed,
} = sosSlice.actions;
export const {
  selectCountdown,
  selectHasUnsentCancellation,
  selectHasUnsentSos,
  selectLocationAvailability,
  selectSosQueue,
} = sosSlice.selectors;
