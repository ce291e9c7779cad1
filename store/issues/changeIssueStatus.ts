import { getApiFailure } from '@/services/api/apiFailure';
import type { Schemas } from '@/services/api/types';
import { issuesApi } from '../api/issuesApi';
import { selectResidentId } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { cacheIssue } from './issueCache';

const TARGET_STATUSES = { withdraw: 'withdrawn', reopen: 'in_progress' } as const;

export type IssueAction = keyof typeof TARGET_STATUSES;

export type StatusChangeResult =
  | { outcome: 'changed' | 'offline' | 'failed' }
  /** Staff changed the issue first, or the time to reopen it has passed. */
  | { outcome: 'conflict'; status: Schemas['IssueStatus'] };

/** Withdraws or reopens the issue. These need the server's verdict, so they do not go through the outbox. */
export function changeIssueStatus(issueId: string, action: IssueAction): AppThunk<Promise<StatusChangeResult>> {
  return async (dispatch, getState, { apiClient }) => {
    const url = `/issues/${issueId}`;
    try {
      const issue = await apiClient
        .request<Schemas['IssueDetail']>({ method: 'post', url: `${url}/${action}` })
        .catch((error: unknown) => {
          if (getApiFailure(error).code !== 'issue_status_conflict') throw error;
          return apiClient.request<Schemas['IssueDetail']>({ url });
        });
      if (selectResidentId(getState()) === issue.reporterId) dispatch(cacheIssue(issue));
      // A 409 with the target status is the repeat of a request whose response was lost.
      const { status } = issue;
      return status === TARGET_STATUSES[action] ? { outcome: 'changed' } : { outcome: 'conflict', status };
    } catch (error) {
      return { outcome: getApiFailure(error).code === 'network_failure' ? 'offline' : 'failed' };
    } finally {
      dispatch(issuesApi.util.invalidateTags(['Issues']));
    }
  };
}
