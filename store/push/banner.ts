import { issuesApi } from '../api/issuesApi';
import { selectResidentId } from '../session/sessionSlice';
import type { AppThunk, StartListening } from '../types';
import { bannerDismissed, bannerShown, messageReceived, selectBannerMessage } from './pushSlice';

const BANNER_TIMEOUT_MS = 8000;
const ISSUE_REFETCH_TIMEOUT_MS = 3000;

function refetchIssue(issueId: string): AppThunk {
  return async (dispatch) => {
    // A new request would join one in flight, whose response may predate the change.
    await dispatch(issuesApi.util.getRunningQueryThunk('getIssue', issueId));
    await dispatch(issuesApi.endpoints.getIssue.initiate(issueId, { subscribe: false, forceRefetch: true }));
  };
}

export function startBannerListeners(startListening: StartListening): void {
  startListening({
    actionCreator: messageReceived,
    effect: async ({ payload: message }, { dispatch, extra, getState, signal }) => {
      const residentId = selectResidentId(getState());
      // The detail screen opens from the cache, which would contradict a banner that names the new status.
      if (message.target.kind === 'issue') {
        const timeout = extra.clock.wait(ISSUE_REFETCH_TIMEOUT_MS, signal);
        await Promise.race([dispatch(refetchIssue(message.target.recordId)), timeout]);
      }
      if (selectResidentId(getState()) === residentId) dispatch(bannerShown(message));
    },
  });

  startListening({
    predicate: (_action, state, previousState) => selectBannerMessage(state) !== selectBannerMessage(previousState),
    effect: async (_action, { cancelActiveListeners, dispatch, extra, getState, pause, signal }) => {
      cancelActiveListeners();
      if (!selectBannerMessage(getState())) return;
      await pause(extra.clock.wait(BANNER_TIMEOUT_MS, signal));
      dispatch(bannerDismissed());
    },
  });
}
