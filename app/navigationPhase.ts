import { selectIsOnboardingComplete } from '@/store/onboardingSlice';
import { selectActiveProperty, selectProperties } from '@/store/properties/propertySelectors';
import { selectResidentId, selectSessionEndReason } from '@/store/session/sessionSlice';
import type { RootState } from '@/store/types';

/** Decides which screens exist and which comes first. */
export type NavigationPhase =
  'signedOut' | 'accountDeleted' | 'noProperties' | 'choosingProperty' | 'onboarding' | 'propertyActive';

export function selectNavigationPhase(state: RootState): NavigationPhase {
  if (selectSessionEndReason(state) === 'accountDeleted') return 'accountDeleted';
  if (!selectResidentId(state)) return 'signedOut';
  if (selectActiveProperty(state)) return selectIsOnboardingComplete(state) ? 'propertyActive' : 'onboarding';
  return selectProperties(state)?.length === 0 ? 'noProperties' : 'choosingProperty';
}
