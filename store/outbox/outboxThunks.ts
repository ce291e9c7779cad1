import type { UnknownAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import type { OutboxComment, OutboxItem, OutboxReport } from '@/services/outbox/outboxItem';
import { convertToFields, convertToValues } from '@/services/outbox/reportRules';
import { normalizeText } from '@/utils/text';
import { selectResidentId } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import {
  commentDraftChanged,
  reportDraftChanged,
  selectCommentDraft,
  selectReportDraft,
  type ReportDraft,
} from './draftsSlice';
import { commitChange } from './outboxPersistence';
import {
  itemRemoved,
  itemSubmitted,
  selectCreatedIssueId,
  selectOutboxItem,
  selectOutboxItems,
  submissionFailed,
  submissionStored,
} from './outboxSlice';

// Keeps the stored entry below the 2 MB that Android can read back.
const MAX_ITEM_COUNT = 200;

export type CommentTarget = Pick<OutboxComment, 'propertyId' | 'issueId' | 'issueClientId' | 'issueTitle'>;

/** Resolves to whether the item was stored. If it was not, `draftRestoration` puts its draft back. */
function submitItem(item: OutboxItem, draftId: string, draftRestoration: UnknownAction): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const residentId = selectResidentId(getState());
    const previousItem = selectOutboxItem(getState(), item.clientId);
    if (!previousItem && selectOutboxItems(getState()).length >= MAX_ITEM_COUNT) return false;

    const isStored = await dispatch(commitChange(itemSubmitted({ item, draftId })));
    if (!residentId || selectResidentId(getState()) !== residentId) return isStored;
    if (isStored) {
      dispatch(submissionStored());
    } else {
      dispatch(draftRestoration);
      await dispatch(commitChange(submissionFailed({ clientId: item.clientId, previousItem })));
    }
    return isStored;
  };
}

/** Moves a valid draft to the outbox. Resolves to the report's clientId, or to undefined if it was not stored. */
export function submitReport(draft: ReportDraft): AppThunk<Promise<string | undefined>> {
  return async (dispatch, getState) => {
    const rejectedReport = selectOutboxItem(getState(), draft.id);
    const report: OutboxReport = {
      kind: 'issue',
      clientId: rejectedReport?.clientId ?? randomUUID(),
      issueId: rejectedReport?.issueId,
      propertyId: draft.propertyId,
      createdAt: Date.now(),
      attempts: 0,
      fields: convertToFields(draft.values),
      photos: draft.photos,
    };
    return (await dispatch(submitItem(report, draft.id, reportDraftChanged(draft)))) ? report.clientId : undefined;
  };
}

/** Moves the issue's comment draft, if it has one, to the outbox. Resolves to false if it was not stored. */
export function submitComment(target: CommentTarget): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { issueClientId } = target;
    const text = selectCommentDraft(getState(), issueClientId);
    if (!normalizeText(text)) return true;

    const comment: OutboxComment = {
      ...target,
      kind: 'comment',
      clientId: randomUUID(),
      issueId: target.issueId ?? selectCreatedIssueId(getState(), issueClientId),
      createdAt: Date.now(),
      attempts: 0,
      text: normalizeText(text),
    };
    return dispatch(submitItem(comment, issueClientId, commentDraftChanged({ issueClientId, text })));
  };
}

/** Prepares a draft, whose id is the report's clientId, without its rejected photos. The report stays until it is resent. */
export function editReport({ clientId, propertyId, fields, photos }: OutboxReport): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectReportDraft(getState(), clientId)) return;
    const usablePhotos = photos.filter(({ rejection }) => !rejection);
    const draft = { id: clientId, propertyId, values: convertToValues(fields), photos: usablePhotos };
    void dispatch(commitChange(reportDraftChanged(draft)));
  };
}

/** Moves the comment's text back to its issue's comment draft. */
export function editComment({ clientId, issueClientId, text }: OutboxComment): AppThunk<void> {
  return (dispatch, getState) => {
    const draftText = [text, selectCommentDraft(getState(), issueClientId)].filter(Boolean).join('\n');
    dispatch(commentDraftChanged({ issueClientId, text: draftText }));
    void dispatch(commitChange(itemRemoved(clientId)));
  };
}
