import { issuesApi, type IssueListState } from '../api/issuesApi';
import { selectResidentId } from '../session/sessionSlice';
import type { StartListening } from '../types';

const OFFLINE_ISSUE_COUNTS: Record<IssueListState, number> = { open: 50, closed: 10 };

/** Fetches the details of the latest issues that are not cached or have changed, so that they open offline. */
export function startIssuePrefetch(startListening: StartListening): void {
  const { listIssues, getIssue } = issuesApi.endpoints;
  startListening({
    matcher: listIssues.matchFulfilled,
    effect: async (action, { dispatch, getState, pause }) => {
      const issueCount = OFFLINE_ISSUE_COUNTS[action.meta.arg.originalArgs.state];
      const latestIssues = action.payload.pages[0]?.items.slice(0, issueCount) ?? [];

      // One at a time, so that the resident's own requests are not queued behind them.
      for (const { id, reporterId, updatedAt, photoCount } of latestIssues) {
        if (selectResidentId(getState()) !== reporterId) return;
        const cached = getIssue.select(id)(getState()).data;
        if (cached?.updatedAt === updatedAt && cached.photoCount === photoCount) continue;
        const { isError } = await pause(dispatch(getIssue.initiate(id, { subscribe: false, forceRefetch: true })));
        if (isError) return;
      }
    },
  });
}
