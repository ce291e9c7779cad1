import { createParser } from 'eventsource-parser';
import type { ApiClient } from '../api/apiClient';
import type { Schemas } from '../api/types';

/** The server sends a heartbeat every 20 s, so this tolerates one that is lost. */
export const IDLE_TIMEOUT_MS = 45_000;

export interface EventStreamOptions {
  apiClient: Pick<ApiClient, 'baseUrl' | 'getAuthorizationHeader' | 'ensureAccessToken'>;
  signal: AbortSignal;
  onReady: () => void;
  onChange: (event: Schemas['ChangeEvent']) => void;
}

/**
 * Reads `GET /events` until it ends, and resolves to the reconnection delay that the server asked for, in milliseconds.
 * Rejects if the connection fails, is idle for IDLE_TIMEOUT_MS, or is aborted by `signal`.
 */
export async function readEventStream({ apiClient, signal, onReady, onChange }: EventStreamOptions): Promise<number> {
  let reconnectDelayMs = 0;
  const parser = createParser({
    onRetry: (delayMs) => (reconnectDelayMs = delayMs),
    onEvent: ({ event, data }) => {
      if (event === 'ready') onReady();
      if (event === 'change') onChange(JSON.parse(data) as Schemas['ChangeEvent']);
    },
  });

  const controller = new AbortController();
  let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  function abortRequest(): void {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', abortRequest);
    controller.abort();
  }
  signal.addEventListener('abort', abortRequest);

  try {
    // Expo installs its own fetch as the global one. Unlike axios, it streams the response.
    const response = await fetch(`${apiClient.baseUrl}/events`, {
      headers: { Accept: 'text/event-stream', ...apiClient.getAuthorizationHeader() },
      signal: controller.signal,
    });
    if (response.status === 401) await apiClient.ensureAccessToken();
    if (!response.ok || !response.body) throw new Error(`GET /events answered with status ${response.status}`);

    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
    return reconnectDelayMs;
  } finally {
    abortRequest();
  }
}
