import { t } from '@/i18n/i18n';
import type { Schemas } from '@/services/api/types';
import type { PushKind, PushTarget } from '@/services/device/pushMessage';
import { api, type TAG_TYPES } from '../api/api';
import { propertiesApi } from '../api/propertiesApi';
import { selectIsForeground } from '../deviceStatusSlice';
import { selectActiveProperty, selectProperties } from '../properties/propertySelectors';
import { switchProperty } from '../properties/propertyThunks';
import { selectResidentId } from '../session/sessionSlice';
import { toastShown } from '../toastSlice';
import type { AppThunk, ListenerApi, RootState, StartListening } from '../types';
import { messageReceived, notificationOpened, targetResolved } from './pushSlice';

const TAGS_BY_KIND: Record<PushKind, (typeof TAG_TYPES)[number][]> = {
  statement: ['Statements', 'Account', 'Levies'],
  notice: ['Notices'],
  issue: ['Issues'],
  reminder: ['Account', 'Levies'],
  sos: ['Sos'],
};

/** Returns the function that unsubscribes. */
export function subscribeToPushMessages(): AppThunk<() => void> {
  return (dispatch, getState, { pushGateway }) => {
    const unsubscribeMessages = pushGateway.onMessage((message) => {
      if (!selectResidentId(getState()) || !selectIsForeground(getState())) return;
      dispatch(messageReceived(message));
      dispatch(api.util.invalidateTags(TAGS_BY_KIND[message.target.kind]));
    });
    const unsubscribeOpens = pushGateway.onOpen((target) => dispatch(notificationOpened(target)));
    return () => {
      unsubscribeMessages();
      unsubscribeOpens();
    };
  };
}

/** A notice belongs to the whole estate, so the active property is kept if it is in that estate. */
function selectTargetProperty(state: RootState, target: PushTarget): Schemas['Property'] | undefined {
  const candidates = [selectActiveProperty(state), ...(selectProperties(state) ?? [])];
  return candidates.find((property) =>
    target.kind === 'notice' ? property?.estateId === target.estateId : property?.id === target.propertyId,
  );
}

function selectHasProperties(state: RootState): boolean {
  return selectResidentId(state) !== undefined && selectProperties(state) !== undefined;
}

/** Waits for a session, since the tap may have launched the app or the resident may have to sign in first. */
async function resolveTarget(listenerApi: ListenerApi, target: PushTarget): Promise<void> {
  const { dispatch, getState, condition, pause } = listenerApi;
  if (!selectHasProperties(getState())) await condition((_action, state) => selectHasProperties(state));

  if (!selectTargetProperty(getState(), target)) {
    // The property may have been linked since the list was cached.
    const options = { subscribe: false, forceRefetch: true };
    const { error } = await pause(dispatch(propertiesApi.endpoints.listProperties.initiate(undefined, options)));
    if (error) return void dispatch(toastShown({ message: t('push.openFailed'), tone: 'error' }));
  }
  const property = selectTargetProperty(getState(), target);
  // An SOS alert stays visible to its sender after its occupancy has ended.
  if (!property && target.kind !== 'sos') {
    return void dispatch(toastShown({ message: t('push.propertyGone'), tone: 'info' }));
  }

  if (property && property.id !== selectActiveProperty(getState())?.id) {
    void dispatch(switchProperty(property.id));
    dispatch(toastShown({ message: t('push.propertySwitched', { unitLabel: property.unitLabel }), tone: 'info' }));
  }
  dispatch(api.util.invalidateTags(TAGS_BY_KIND[target.kind]));
  // Without any property there is no navigator, and the one screen already shows the alert.
  if (selectActiveProperty(getState())) dispatch(targetResolved(target));
}

export function startNotificationOpening(startListening: StartListening): void {
  startListening({
    actionCreator: notificationOpened,
    effect: ({ payload: target }, listenerApi) => {
      listenerApi.cancelActiveListeners();
      return resolveTarget(listenerApi, target);
    },
  });
}
