// Each acknowledgement goes into the response cache, so that nothing vanishes from a screen when its outbox item is
// removed, even if the connection drops before the next refetch.
import { createNextState } from '@reduxjs/toolkit';
import type { Schemas } from '@/services/api/types';
import { issuesApi } from '../api/issuesApi';
import type { AppThunk } from '../types';
import { getPhotoUrl } from './photoSources';

const { updateQueryData, upsertQueryEntries } = issuesApi.util;

function hasRecord(records: { id: string }[], { id }: { id: string }): boolean {
  return records.some((record) => record.id === id);
}

/** Supersedes a fetch in flight, whose response may predate the acknowledgement. */
export function cacheIssue(issue: Schemas['IssueDetail']): AppThunk<void> {
  return (dispatch) =>
    void dispatch(
      upsertQueryEntries([{ endpointName: 'getIssue', arg: issue.id, value: issue }], { ignoreEarlierFetches: true }),
    );
}

function updateCachedIssue(issueId: string, update: (issue: Schemas['IssueDetail']) => void): AppThunk<void> {
  return (dispatch, getState) => {
    const { data: issue } = issuesApi.endpoints.getIssue.select(issueId)(getState());
    if (issue) dispatch(cacheIssue(createNextState(issue, update)));
  };
}

export function cacheNewIssue(issue: Schemas['IssueDetail']): AppThunk<void> {
  return (dispatch) => {
    dispatch(cacheIssue(issue));
    dispatch(
      updateQueryData('listIssues', { propertyId: issue.propertyId, state: 'open' }, ({ pages: [firstPage] }) => {
        if (!firstPage || hasRecord(firstPage.items, issue)) return;
        firstPage.items.unshift(issue);
        firstPage.openCount += 1;
      }),
    );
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
