import { selectActiveProperty, selectProperties } from '@/store/properties/propertySelectors';
import { selectResidentId } from '@/store/session/sessionSlice';
import type { RootState } from '@/store/types';

/** Decides which screens exist and which comes first. */
export type NavigationPhase = 'signedOut' | 'noProperties' | 'choosingProperty' | 'propertyActive';

export function selectNavigationPhase(state: RootState): NavigationPhase {
  if (!selectResidentId(state)) return 'signedOut';
  if (selectActiveProperty(state)) return 'propertyActive';
  return selectProperties(state)?.length === 0 ? 'noProperties' : 'choosingProperty';
}
