import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxItem, OutboxPhoto } from '@/services/outbox/outboxItem';
import { findNextItem } from '@/services/outbox/retryPolicy';
import { appBackgrounded, connectionLost } from '../deviceStatusSlice';
import { sessionEnded } from '../session/sessionSlice';

interface OutboxState {
  /** False until the stored items have been read. A write before that would overwrite them. */
  isRestored: boolean;
  /** In the order of submission. */
  items: OutboxItem[];
  /** Submissions whose write to the phone's storage has not finished. The sender waits for them. */
  unstoredCount: number;
  sendingClientId?: string;
  /** The server's id of each acknowledged report, by clientId. It outlives the report's item. */
  issueIds: Record<string, string>;
  /** Grows whenever the phone goes offline or the app to the background. */
  interruptionCount: number;
}

interface ItemUpdate {
  clientId: string;
  changes: Partial<Pick<OutboxItem, 'attempts' | 'rejection'>>;
}

const initialState: OutboxState = {
  isRestored: false,
  items: [],
  unstoredCount: 0,
  issueIds: {},
  interruptionCount: 0,
};

/** Adds the item, or replaces the one with its clientId, and removes the draft that it came from. */
export const itemSubmitted = createAction<{ item: OutboxItem; draftId: string }>('outbox/itemSubmitted');

function findItem(state: OutboxState, clientId: string): OutboxItem | undefined {
  return state.items.find((item) => item.clientId === clientId);
}

function saveItem(state: OutboxState, item: OutboxItem): void {
  const index = state.items.findIndex(({ clientId }) => clientId === item.clientId);
  if (index === -1) state.items.push(item);
  else state.items[index] = item;
}

/** True for the item with `clientId`, and for a comment that cannot be sent without it. */
function isItemOrDependent(item: OutboxItem, clientId: string): boolean {
  return item.clientId === clientId || (item.kind === 'comment' && item.issueClientId === clientId && !item.issueId);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemsRestored: (state, action: PayloadAction<OutboxItem[]>) => {
      state.items = action.payload;
      state.isRestored = true;
      for (const { kind, clientId, issueId } of action.payload) {
        if (kind === 'issue' && issueId) state.issueIds[clientId] = issueId;
      }
    },
    submissionStored: (state) => {
      state.unstoredCount -= 1;
    },
    submissionFailed: (state, { payload }: PayloadAction<{ clientId: string; previousItem?: OutboxItem }>) => {
      state.unstoredCount -= 1;
      if (payload.previousItem) saveItem(state, payload.previousItem);
      else state.items = state.items.filter(({ clientId }) => clientId !== payload.clientId);
    },
    sendingChanged: (state, action: PayloadAction<string | undefined>) => {
      state.sendingClientId = action.payload;
    },
    issueCreated: (state, { payload }: PayloadAction<{ clientId: string; issueId: string }>) => {
      state.issueIds[payload.clientId] = payload.issueId;
      for (const item of state.items.filter((item) => isItemOrDependent(item, payload.clientId))) {
        item.issueId = payload.issueId;
        item.attempts = 0;
      }
    },
    photoSettled: (state, { payload }: PayloadAction<{ clientId: string; photo: OutboxPhoto }>) => {
      const report = findItem(state, payload.clientId);
      if (report?.kind !== 'issue') return;
      report.photos = report.photos.map((photo) => (photo.clientId === payload.photo.clientId ? payload.photo : photo));
      report.attempts = 0;
    },
    itemFailed: (state, { payload }: PayloadAction<ItemUpdate>) => {
      const item = findItem(state, payload.clientId);
      if (item) Object.assign(item, payload.changes);
    },
    itemRetried: (state, action: PayloadAction<string>) => {
      const item = findItem(state, action.payload);
      if (item) item.attempts = 0;
    },
    itemRemoved: (state, action: PayloadAction<string>) => {
      state.items = state.items.filter((item) => !isItemOrDependent(item, action.payload));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(itemSubmitted, (state, action) => {
        saveItem(state, action.payload.item);
        state.unstoredCount += 1;
      })
      .addCase(sessionEnded, () => initialState)
      .addMatcher(isAnyOf(connectionLost, appBackgrounded), (state) => {
        state.interruptionCount += 1;
      }),
  selectors: {
    selectIsOutboxRestored: (state) => state.isRestored,
    selectOutboxItems: (state) => state.items,
    selectOutboxItem: findItem,
    /** Reports and comments, of every property, that have not fully reached the server. */
    selectUnsentItemCount: (state) => state.items.length,
    selectNextItem: (state) => (state.unstoredCount === 0 ? findNextItem(state.items) : undefined),
    selectSendingClientId: (state) => state.sendingClientId,
    selectCreatedIssueId: (state, clientId: string): string | undefined => state.issueIds[clientId],
    selectInterruptionCount: (state) => state.interruptionCount,
  },
});

export const {
  itemsRestored,
  submissionStored,
  submissionFailed,
  sendingChanged,
  issueCreated,
  photoSettled,
  itemFailed,
  itemRetried,
  itemRemoved,
} = outboxSlice.actions;

export const {
  selectIsOutboxRestored,
  selectOutboxItems,
  selectOutboxItem,
  selectUnsentItemCount,
  selectNextItem,
  selectSendingClientId,
  selectCreatedIssueId,
  selectInterruptionCount,
} = outboxSlice.selectors;
