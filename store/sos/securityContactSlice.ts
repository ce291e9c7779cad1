import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What Sign-in and the recovery screen need to offer a call. It names no resident. */
export interface SecurityContact {
  estateName: string;
  phoneNumber: string;
  hasUnsentAlert: boolean;
}

const initialState: { current?: SecurityContact } = {};

// Unlike the rest of a session's state, this outlives an expired session.
export const securityContactSlice = createSlice({
  name: 'securityContact',
  initialState,
  reducers: {
    securityContactChanged: (_state, action: PayloadAction<SecurityContact | undefined>) => ({
      current: action.payload,
    }),
  },
  selectors: { selectSecurityContact: (state) => state.current },
});

export const { securityContactChanged } = securityContactSlice.actions;
export const { selectSecurityContact } = securityContactSlice.selectors;
