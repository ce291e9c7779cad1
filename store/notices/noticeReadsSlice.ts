import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from '../session/sessionSlice';

const MAX_SENT_READ_COUNT = 200;

/** The notices opened on this phone. */
export interface NoticeReads {
  unsentIds: string[];
  /** Kept because a cached response, or one in flight, may still report these notices as unread. */
  sentIds: string[];
}

const initialState: NoticeReads = { unsentIds: [], sentIds: [] };

export const noticeReadsSlice = createSlice({
  name: 'noticeReads',
  initialState,
  reducers: {
    noticeReadsRestored: (state, action: PayloadAction<NoticeReads>) => ({
      unsentIds: [...action.payload.unsentIds, ...state.unsentIds],
      sentIds: [...action.payload.sentIds, ...state.sentIds],
    }),
    noticeOpened: (state, { payload: noticeId }: PayloadAction<string>) => {
      if (!state.unsentIds.includes(noticeId)) state.unsentIds.push(noticeId);
    },
    noticeReadSent: (state, { payload: noticeId }: PayloadAction<string>) => ({
      unsentIds: state.unsentIds.filter((id) => id !== noticeId),
      sentIds: [...state.sentIds, noticeId].slice(-MAX_SENT_READ_COUNT),
    }),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: { selectNoticeReads: (state) => state },
});

export const { noticeReadsRestored, noticeOpened, noticeReadSent } = noticeReadsSlice.actions;
export const { selectNoticeReads } = noticeReadsSlice.selectors;
