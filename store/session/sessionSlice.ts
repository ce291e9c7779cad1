import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionEndCause } from '@/services/api/apiClient';

export type SessionEndReason = SessionEndCause | 'signedOut';

interface SessionState {
  /** False until the stored session and theme have been read at launch. */
  isRestored: boolean;
  residentId?: string;
  endReason?: SessionEndReason;
}

const initialState: SessionState = { isRestored: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    launchCompleted: (state) => ({ ...state, isRestored: true }),
    sessionStarted: (state, action: PayloadAction<{ residentId: string }>) => ({
      isRestored: state.isRestored,
      residentId: action.payload.residentId,
    }),
    sessionEnded: (_state, action: PayloadAction<SessionEndReason>) => ({
      isRestored: true,
      endReason: action.payload,
    }),
    deletionNoticeRestored: (state) => {
      state.endReason = 'accountDeleted';
    },
    deletionAcknowledged: (state) => {
      state.endReason = undefined;
    },
  },
  selectors: {
    selectIsRestored: (state) => state.isRestored,
    selectResidentId: (state) => state.residentId,
    selectSessionEndReason: (state) => state.endReason,
  },
});

export const { launchCompleted, sessionStarted, sessionEnded, deletionNoticeRestored, deletionAcknowledged } =
  sessionSlice.actions;
export const { selectIsRestored, selectResidentId, selectSessionEndReason } = sessionSlice.selectors;

/** For code that runs only while a resident is signed in. */
export function requireResidentId(state: { session: SessionState }): string {
  const residentId = selectResidentId(state);
  if (!residentId) throw new Error('session.residentId is undefined: no resident is signed in');
  return residentId;
}
