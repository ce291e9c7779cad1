import { isAnyOf } from '@reduxjs/toolkit';
import { getApiFailure } from '@/services/api/apiFailure';
import type { OutboxItem } from '@/services/outbox/outboxItem';
import { decideRetry, type RetryDecision } from '@/services/outbox/retryPolicy';
import { api } from '../api/api';
import { appForegrounded, connectionRestored, selectIsOnline } from '../deviceStatusSlice';
import { occupanciesEnded } from '../properties/propertiesSlice';
import { startSessionTask } from '../session/sessionTasks';
import type { ListenerApi, RootState, StartListening } from '../types';
import { waitForDelay } from '../waitForDelay';
import { reportDraftRemoved, selectReportDrafts } from './draftsSlice';
import { commitChange, restoreOutbox } from './outboxPersistence';
import {
  itemFailed,
  itemRemoved,
  itemRetried,
  selectInterruptionCount,
  selectNextItem,
  sendingChanged,
  submissionStored,
} from './outboxSlice';
import { sendStep } from './sendStep';

const isSendTrigger = isAnyOf(submissionStored, itemRetried, itemRemoved, appForegrounded, connectionRestored);

function selectSendableItem(state: RootState): OutboxItem | undefined {
  return selectIsOnline(state) ? selectNextItem(state) : undefined;
}

async function applyDecision(listenerApi: ListenerApi, item: OutboxItem, decision: RetryDecision): Promise<void> {
  const { dispatch } = listenerApi;
  const { clientId } = item;
  if (decision.kind === 'postpone') return waitForDelay(listenerApi, decision.delayMs);

  if (decision.kind === 'reject') {
    // A 404 may mean that the occupancy has ended.
    if (decision.reason === 'not_found') dispatch(api.util.invalidateTags(['Properties']));
    await dispatch(commitChange(itemFailed({ clientId, changes: { rejection: decision.reason } })));
    return;
  }

  await Promise.all([
    dispatch(commitChange(itemFailed({ clientId, changes: { attempts: item.attempts + 1 } }))),
    decision.kind === 'backOff' && waitForDelay(listenerApi, decision.delayMs, isSendTrigger),
  ]);
}

async function attemptStep(listenerApi: ListenerApi, item: OutboxItem): Promise<void> {
  const { dispatch, getState, throwIfCancelled } = listenerApi;
  const interruptionCount = selectInterruptionCount(getState());
  dispatch(sendingChanged(item.clientId));
  try {
    await sendStep(listenerApi, item);
  } catch (error) {
    throwIfCancelled();
    dispatch(sendingChanged(undefined));
    const decision = decideRetry({
      failure: getApiFailure(error),
      attempts: item.attempts,
      wasInterrupted: selectInterruptionCount(getState()) !== interruptionCount,
      jitter: Math.random(),
    });
    await applyDecision(listenerApi, item, decision);
  }
}

/** The only sender: one loop for each session, with one request in flight at a time. */
async function runSender(listenerApi: ListenerApi, residentId: string): Promise<void> {
  const { dispatch, getState, condition, signal } = listenerApi;
  await restoreOutbox(listenerApi, residentId);
  while (!signal.aborted) {
    const item = selectSendableItem(getState());
    if (item) {
      await attemptStep(listenerApi, item);
    } else {
      dispatch(sendingChanged(undefined));
      await condition((_action, state) => selectSendableItem(state) !== undefined);
    }
  }
}

export function startOutbox(startListening: StartListening): void {
  startSessionTask(startListening, runSender);

  // No screen can open the drafts of an ended occupancy. Its submitted items stay until the resident discards them.
  startListening({
    actionCreator: occupanciesEnded,
    effect: ({ payload: endedProperties }, { dispatch, getState }) => {
      for (const { id, propertyId } of Object.values(selectReportDrafts(getState()))) {
        const hasEnded = endedProperties.some((property) => property.id === propertyId);
        if (hasEnded) void dispatch(commitChange(reportDraftRemoved(id)));
      }
    },
  });
}
