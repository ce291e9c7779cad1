import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, connectionRestored } from '../deviceStatusSlice';
import type { AppThunk, StartListening } from '../types';
import { launchCompleted, sessionStarted } from './sessionSlice';

/** Keeps the stored session's refresh token until the server has ended that session. */
export function queueLogout(): AppThunk {
  return async (_dispatch, _getState, { tokenStorage }) => {
    const tokens = await tokenStorage.load();
    if (!tokens) return;
    const refreshTokens = (await tokenStorage.pendingLogouts.load()) ?? [];
    await tokenStorage.pendingLogouts.save([...new Set([...refreshTokens, tokens.refreshToken])]);
  };
}

/** Ends each signed-out session on the server, which unregisters its device too. A token that fails stays queued. */
export function sendPendingLogouts(): AppThunk {
  return async (_dispatch, _getState, { apiClient, tokenStorage: { pendingLogouts } }) => {
    try {
      for (const refreshToken of (await pendingLogouts.load()) ?? []) {
        await apiClient.requestPublic({ method: 'post', url: '/auth/logout', data: { refreshToken } });
        // Loaded again, because another sign-out may have added a token during the request.
        const remainingTokens = (await pendingLogouts.load())?.filter((token) => token !== refreshToken) ?? [];
        await (remainingTokens.length > 0 ? pendingLogouts.save(remainingTokens) : pendingLogouts.remove());
      }
    } catch {
      // startLogoutRetries sends the rest at the next opportunity.
    }
  };
}

export function startLogoutRetries(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(launchCompleted, connectionRestored, appForegrounded, sessionStarted),
    effect: (_action, { dispatch }) => dispatch(sendPendingLogouts()),
  });
}
