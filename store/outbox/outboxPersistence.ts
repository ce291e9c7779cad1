import type { UnknownAction } from '@reduxjs/toolkit';
import type { OutboxItem } from '@/services/outbox/outboxItem';
import { getResidentPath } from '@/services/storage/residentStorage';
import { createStoredValue, type StoredValue } from '@/services/storage/storedValues';
import { selectResidentId } from '../session/sessionSlice';
import type { AppThunk, ListenerApi, RootState } from '../types';
import { draftsRestored, selectDrafts, type Drafts } from './draftsSlice';
import { itemsRestored, selectIsOutboxRestored, selectOutboxItems } from './outboxSlice';

/** One entry, so that a draft becomes an item in a single write. */
interface StoredOutbox {
  items: OutboxItem[];
  drafts: Drafts;
}

function getStoredOutbox(residentId: string): StoredValue<StoredOutbox> {
  return createStoredValue(getResidentPath(residentId, 'outbox'));
}

function listPhotoPaths(state: RootState): string[] {
  const reports = selectOutboxItems(state).filter((item) => item.kind === 'issue');
  const drafts = Object.values(selectDrafts(state).reports);
  return [...reports, ...drafts].flatMap(({ photos }) => photos.map(({ path }) => path));
}

export async function restoreOutbox({ dispatch, pause }: ListenerApi, residentId: string): Promise<void> {
  const stored = await pause(getStoredOutbox(residentId).load());
  if (stored) dispatch(draftsRestored(stored.drafts));
  dispatch(itemsRestored(stored?.items ?? []));
}

/**
 * Dispatches `action`, stores the resulting items and drafts, and deletes the photo files that they no longer name.
 * Resolves to false if nothing was stored: the change then lasts in memory until the next write.
 */
export function commitChange(action: UnknownAction): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { fileStorage }) => {
    const residentId = selectResidentId(getState());
    if (!residentId) return false;
    const previousPaths = listPhotoPaths(getState());
    dispatch(action);

    const state = getState();
    if (!selectIsOutboxRestored(state)) return false;
    try {
      await getStoredOutbox(residentId).save({ items: selectOutboxItems(state), drafts: selectDrafts(state) });
    } catch {
      return false;
    }

    const currentPaths = listPhotoPaths(state);
    const unusedPaths = previousPaths.filter((path) => !currentPaths.includes(path));
    await Promise.allSettled(unusedPaths.map((path) => fileStorage.deleteFile(path)));
    return true;
  };
}
