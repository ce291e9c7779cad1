import axios, { type AxiosRequestConfig } from 'axios';
import type { TokenStorage } from '../device/tokenStorage';
import { ApiError, getApiFailure, SESSION_ENDED_FAILURE } from './apiFailure';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;
// Below the SOS retry interval, because an SOS attempt may wait for a refresh.
const REFRESH_TIMEOUT_MS = 8_000;

type TokenPair = Schemas['TokenPair'];
export type SessionEndCause = 'expired' | 'accountDeleted';

export interface ApiClient {
  baseUrl: string;
  /**
   * Sends the access token, and refreshes it once if it has expired. Rejects with an ApiError, also when the response
   * arrives after its session has ended.
   */
  request: <Result>(config: AxiosRequestConfig) => Promise<Result>;
  requestPublic: <Result>(config: AxiosRequestConfig) => Promise<Result>;
  /** For transfers that bypass axios: file downloads, images and the event stream. */
  getAuthorizationHeader: () => { Authorization: string };
  /** Returns a signal that aborts when the current session ends. Throws an ApiError if there is no session. */
  getSessionSignal: () => AbortSignal;
  /** Refreshes the access token if it has expired. Call it after a transfer that bypasses axios has failed. */
  ensureAccessToken: () => Promise<void>;
  /** Loads the stored tokens, and resolves to whether there were any. */
  restoreTokens: () => Promise<boolean>;
  saveTokens: (tokens: TokenPair) => Promise<void>;
  clearTokens: () => Promise<void>;
}

interface ApiClientOptions {
  baseUrl: string;
  tokenStorage: TokenStorage;
  onSessionEnd: (cause: SessionEndCause) => void;
}

/** One sign-in. A request keeps the session that it started with, so it is never resent as another resident. */
interface Session {
  tokens: TokenPair;
  controller: AbortController;
  pendingRefresh?: Promise<void>;
}

function createAuthorizationHeader(session: Session | undefined): { Authorization: string } {
  return { Authorization: `Bearer ${session?.tokens.accessToken ?? ''}` };
}

export function createApiClient({ baseUrl, tokenStorage, onSessionEnd }: ApiClientOptions): ApiClient {
  const http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  let currentSession: Session | undefined;

  async function requestPublic<Result>(config: AxiosRequestConfig): Promise<Result> {
    const response = await http.request<Result>(config).catch((error: unknown) => {
      throw new ApiError(getApiFailure(error));
    });
    // A captive portal answers 200 with its own page.
    const isApiResponse = response.status === 204 || String(response.headers['content-type']).includes('json');
    if (!isApiResponse) throw new ApiError({ code: 'network_failure' });
    return response.data;
  }

  function replaceSession(tokens: TokenPair | undefined): void {
    currentSession?.controller.abort();
    currentSession = tokens && { tokens, controller: new AbortController() };
  }

  function requireSession(): Session {
    if (!currentSession) throw new ApiError(SESSION_ENDED_FAILURE);
    return currentSession;
  }

  function reportSessionEnd(session: Session, cause: SessionEndCause): void {
    if (session !== currentSession) return;
    replaceSession(undefined);
    onSessionEnd(cause);
  }

  async function refreshTokens(session: Session): Promise<void> {
    try {
      const data = { refreshToken: session.tokens.refreshToken };
      session.tokens = await requestPublic<TokenPair>({
        method: 'post',
        url: '/auth/refresh',
        data,
        timeout: REFRESH_TIMEOUT_MS,
      });
      if (session === currentSession) await tokenStorage.save(session.tokens);
    } catch (error) {
      if (getApiFailure(error).code === 'invalid_token') reportSessionEnd(session, 'expired');
      throw error;
    } finally {
      session.pendingRefresh = undefined;
    }
  }

  async function requestWithRefresh<Result>(session: Session, config: AxiosRequestConfig): Promise<Result> {
    const sendRequest = (): Promise<Result> =>
      requestPublic({ ...config, headers: { ...config.headers, ...createAuthorizationHeader(session) } });
    const sentTokens = session.tokens;
    try {
      return await sendRequest();
    } catch (error) {
      if (getApiFailure(error).code !== 'invalid_token' || session !== currentSession) throw error;
      if (session.tokens === sentTokens) await (session.pendingRefresh ??= refreshTokens(session));
      return sendRequest();
    }
  }

  async function request<Result>(config: AxiosRequestConfig): Promise<Result> {
    const session = requireSession();
    try {
      const result = await requestWithRefresh<Result>(session, config);
      if (session !== currentSession) throw new ApiError(SESSION_ENDED_FAILURE);
      return result;
    } catch (error) {
      if (getApiFailure(error).code === 'account_deleted') reportSessionEnd(session, 'accountDeleted');
      throw error;
    }
  }

  return {
    baseUrl,
    request,
    requestPublic,
    getAuthorizationHeader: () => createAuthorizationHeader(currentSession),
    getSessionSignal: () => requireSession().controller.signal,
    ensureAccessToken: () => request({ url: '/me' }),
    restoreTokens: async () => {
      const tokens = await tokenStorage.load();
      replaceSession(tokens);
      return tokens !== undefined;
    },
    saveTokens: async (tokens) => {
      await tokenStorage.save(tokens);
      replaceSession(tokens);
    },
    clearTokens: async () => {
      replaceSession(undefined);
      await tokenStorage.clear();
    },
  };
}
