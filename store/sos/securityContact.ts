import { shallowEqual } from 'react-redux';
import { createStoredValue } from '@/services/storage/storedValues';
import { selectActiveProperty, selectProperties } from '../properties/propertySelectors';
import { selectResidentId, selectSessionEndReason } from '../session/sessionSlice';
import type { AppThunk, RootState, StartListening } from '../types';
import { securityContactChanged, selectSecurityContact, type SecurityContact } from './securityContactSlice';
import { selectUnsentPropertyId } from './sosSlice';

const storedContact = createStoredValue<SecurityContact>('securityContact');

export function restoreSecurityContact(): AppThunk {
  return async (dispatch) => {
    dispatch(securityContactChanged(await storedContact.load()));
  };
}

/** The estate of the unsent alert, else of the active property, else of the first. */
function selectExpectedContact(state: RootState): SecurityContact | undefined {
  const endReason = selectSessionEndReason(state);
  if (endReason && endReason !== 'expired') return undefined;

  const properties = selectProperties(state);
  if (!selectResidentId(state) || !properties) return selectSecurityContact(state);

  const unsentPropertyId = selectUnsentPropertyId(state);
  const hasUnsentAlert = unsentPropertyId !== undefined;
  const property = hasUnsentAlert
    ? properties.find(({ id }) => id === unsentPropertyId)
    : (selectActiveProperty(state) ?? properties[0]);
  // A resident whose occupancy ended before their alert was delivered still needs that estate's number.
  if (!property) return hasUnsentAlert ? selectSecurityContact(state) : undefined;
  return { estateName: property.estate.name, phoneNumber: property.estate.securityPhone, hasUnsentAlert };
}

export function startSecurityContactListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => !shallowEqual(selectExpectedContact(state), selectSecurityContact(state)),
    effect: async (_action, { dispatch, getState }) => {
      const contact = selectExpectedContact(getState());
      dispatch(securityContactChanged(contact));
      await Promise.allSettled([contact ? storedContact.save(contact) : storedContact.remove()]);
    },
  });
}
