import { createSlice } from '@reduxjs/toolkit';
import { createStoredValue } from '@/services/storage/storedValues';
import type { AppThunk } from './types';

/** Permissions belong to the phone, so onboarding is shown once per phone, not once per resident. */
export const storedOnboardingCompletion = createStoredValue<boolean>('isOnboardingComplete');

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: { isComplete: false },
  reducers: { onboardingCompleted: () => ({ isComplete: true }) },
  selectors: { selectIsOnboardingComplete: (state) => state.isComplete },
});

export const { selectIsOnboardingComplete } = onboardingSlice.selectors;

export function restoreOnboarding(): AppThunk {
  return async (dispatch) => {
    if (await storedOnboardingCompletion.load()) dispatch(onboardingSlice.actions.onboardingCompleted());
  };
}

export function completeOnboarding(): AppThunk {
  return async (dispatch) => {
    dispatch(onboardingSlice.actions.onboardingCompleted());
    // If the phone's storage is full, onboarding is shown again at the next launch.
    await Promise.allSettled([storedOnboardingCompletion.save(true)]);
  };
}
