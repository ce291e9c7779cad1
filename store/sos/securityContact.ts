import { shallowEqual } from 'react-redux';
import { createStoredValue } from '@/services/storage/storedValues';
import { selectActiveProperty, selectProperties } from '../properties/propertySelectors';
import { selectResidentId, selectSessionEndReason } from '../session/sessionSlice';
import type { AppThunk, RootState, StartListening } from '../types';
import { securityContactChanged, selectSecurityContact, type SecurityContact } from './securityContactSlice';
import { selectSosStatus } from './sosSelectors';
import { selectCountdown, selectHasUnsentSos } from './sosSlice';

const storedContact = createStoredValue<SecurityContact>('securityContact');

export function restoreSecurityContact(): AppThunk {
  return async (dispatch) => {
    dispatch(securityContactChanged(await storedContact.load()));
  };
}

/** The estate of the alert or countdown on screen, else of the active property, else of the first. */
function selectExpectedContact(state: RootState): SecurityContact | undefined {
  const endReason = selectSessionEndReason(state);
  if (endReason && endReason !== 'expired') return undefined;

  const properties = selectProperties(state);
  const currentContact = selectSecurityContact(state);
  if (!selectResidentId(state) || !properties) return currentContact;

  const status = selectSosStatus(state);
  const hasUnsentAlert = selectHasUnsentSos(state) || status?.phase === 'refused';
  const alertPropertyId = (status ?? selectCountdown(state))?.propertyId;
  const property = alertPropertyId
    ? properties.find(({ id }) => id === alertPropertyId)
    : (selectActiveProperty(state) ?? properties[0]);
  // A resident whose occupancy ends during an alert still needs that estate's number.
  if (!property) return alertPropertyId && currentContact ? { ...currentContact, hasUnsentAlert } : undefined;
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
