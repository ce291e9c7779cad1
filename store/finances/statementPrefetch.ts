import { financesApi } from '../api/financesApi';
import type { StartListening } from '../types';

const OFFLINE_STATEMENT_COUNT = 12;

/** Fetches the lines of the latest statements that are not cached yet, so that they open offline. */
export function startStatementPrefetch(startListening: StartListening): void {
  const { listStatements, getStatement } = financesApi.endpoints;
  startListening({
    matcher: listStatements.matchFulfilled,
    effect: async (action, { dispatch, getState, cancelActiveListeners, pause }) => {
      cancelActiveListeners();
      const latestStatements = action.payload.pages[0]?.items.slice(0, OFFLINE_STATEMENT_COUNT) ?? [];

      // One at a time, so that the resident's own requests are not queued behind them.
      for (const { id, closingBalance, pdfKey } of latestStatements) {
        const cached = getStatement.select(id)(getState()).data;
        if (cached?.closingBalance === closingBalance && cached.pdfKey === pdfKey) continue;
        const { isError } = await pause(dispatch(getStatement.initiate(id, { subscribe: false, forceRefetch: true })));
        if (isError) return;
      }
    },
  });
}
