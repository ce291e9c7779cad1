import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxPhoto } from '@/services/outbox/outboxItem';
import type { ReportValues } from '@/services/outbox/reportRules';
import { sessionEnded } from '../session/sessionSlice';
import { itemRemoved, itemSubmitted } from './outboxSlice';

export interface ReportDraft {
  /** The id of what the form was opened for: the property, a queried charge or a rejected report. */
  id: string;
  propertyId: string;
  values: ReportValues;
  photos: OutboxPhoto[];
  /** Still true at launch if the system destroyed the app while the gallery was open. */
  isPickerOpen?: boolean;
}

export interface Drafts {
  reports: Record<string, ReportDraft>;
  /** By the clientId of the issue. */
  comments: Record<string, string>;
}

const initialState: Drafts = { reports: {}, comments: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsRestored: (_state, action: PayloadAction<Drafts>) => action.payload,
    /** Creates the draft if it does not exist. Omitted fields keep their values. */
    reportDraftChanged: (
      state,
      { payload }: PayloadAction<Pick<ReportDraft, 'id' | 'propertyId' | 'values'> & Partial<ReportDraft>>,
    ) => {
      state.reports[payload.id] = { photos: [], ...state.reports[payload.id], ...payload };
    },
    draftPhotosChanged: (state, { payload }: PayloadAction<{ draftId: string; photos: OutboxPhoto[] }>) => {
      const draft = state.reports[payload.draftId];
      if (draft) draft.photos = payload.photos;
    },
    pickerToggled: (state, { payload }: PayloadAction<{ draftId: string; isOpen: boolean }>) => {
      const draft = state.reports[payload.draftId];
      if (draft) draft.isPickerOpen = payload.isOpen;
    },
    reportDraftRemoved: (state, action: PayloadAction<string>) => {
      delete state.reports[action.payload];
    },
    commentDraftChanged: (state, { payload }: PayloadAction<{ issueClientId: string; text: string }>) => {
      if (payload.text) state.comments[payload.issueClientId] = payload.text;
      else delete state.comments[payload.issueClientId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(itemSubmitted, (state, { payload: { item, draftId } }) => {
        if (item.kind === 'issue') delete state.reports[draftId];
        else delete state.comments[draftId];
      })
      .addCase(itemRemoved, (state, action) => {
        delete state.reports[action.payload];
      })
      .addCase(sessionEnded, () => initialState),
  selectors: {
    selectDrafts: (state) => state,
    selectReportDrafts: (state) => state.reports,
    selectReportDraft: (state, draftId: string): ReportDraft | undefined => state.reports[draftId],
    selectCommentDraft: (state, issueClientId: string) => state.comments[issueClientId] ?? '',
  },
});

export const {
  draftsRestored,
  reportDraftChanged,
  draftPhotosChanged,
  pickerToggled,
  reportDraftRemoved,
  commentDraftChanged,
} = draftsSlice.actions;

export const { selectDrafts, selectReportDrafts, selectReportDraft, selectCommentDraft } = draftsSlice.selectors;

export function hasContent({ values, photos }: ReportDraft): boolean {
  return photos.length > 0 || [values.commonArea, values.title, values.description].some((text) => text.trim());
}
