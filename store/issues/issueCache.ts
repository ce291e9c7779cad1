// Each acknowledgement goes into the response cache, so that nothing vanishes from a screen when its outbox item is
// removed, even if the connection drops before the next refetch.
import { createNextState } from '@reduxjs/toolkit';
import type { Schemas } from '@/services/api/types';
import { WRITE_RESULT_OPTIONS } from '../api/api';
import { issuesApi } from '../api/issuesApi';
import type { AppThunk } from '../types';
import { getPhotoUrl } from './photoSources';

const { upsertQueryEntries } = issuesApi.util;

function hasRecord(records: { id: string }[], { id }: { id: string }): boolean {
  return records.some((record) => record.id === id);
}

export function cacheIssue(issue: Schemas['IssueDetail']): AppThunk<void> {
  return (dispatch) =>
    void dispatch(
      upsertQueryEntries([{ endpointName: 'getIssue', arg: issue.id, value: issue }], WRITE_RESULT_OPTIONS),
    );
}

function updateCachedIssue(issueId: string, update: (issue: Schemas['IssueDetail']) => void): AppThunk<void> {
  return (dispatch, getState) => {
    const { data: issue } = issuesApi.endpoints.getIssue.select(issueId)(getState());
    if (issue) dispatch(cacheIssue(createNextState(issue, update)));
  };
}

export function cacheNewIssue(issue: Schemas['IssueDetail']): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(cacheIssue(issue));

    const listArguments = { propertyId: issue.propertyId, state: 'open' } as const;
    const { data: list } = issuesApi.endpoints.listIssues.select(listArguments)(getState());
    if (!list) return;
    const value = createNextState(list, ({ pages: [firstPage] }) => {
      if (!firstPage || hasRecord(firstPage.items, issue)) return;
      firstPage.items.unshift(issue);
      firstPage.openCount += 1;
    });
    // The rest of the list is as old as it was, so it keeps its "Last updated" time.
    const options = { ...WRITE_RESULT_OPTIONS, keepRequestState: true };
    dispatch(upsertQueryEntries([{ endpointName: 'listIssues', arg: listArguments, value }], options));
  };
}

/** Also copies the uploaded file at `path` to the image cache, so that the photo displays offline. */
export function cachePhoto(photo: Schemas['IssuePhoto'], path: string): AppThunk {
  return async (dispatch, _getState, { fileStorage, imageCache }) => {
    dispatch(
      updateCachedIssue(photo.issueId, (issue) => {
        if (!hasRecord(issue.photos, photo)) issue.photoCount = issue.photos.push(photo);
      }),
    );
    // If the copy fails, the photo loads from the server instead.
    await Promise.allSettled([imageCache.storeImage(fileStorage.getUri(path), getPhotoUrl(photo))]);
  };
}

export function cacheComment(comment: Schemas['IssueEvent']): AppThunk<void> {
  return (dispatch) => {
    dispatch(
      updateCachedIssue(comment.issueId, ({ events }) => {
        if (!hasRecord(events, comment)) events.push(comment);
      }),
    );
  };
}
