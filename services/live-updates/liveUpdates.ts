import type { Schemas } from '../api/types';
import { waitForDelay } from '../device/clock';
import { readEventStream, type EventStreamOptions } from './eventStream';

const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
/** A stream that ends sooner counts as a failure, so that a proxy that cuts streams short causes no refetch loop. */
const STABLE_STREAM_MS = 10_000;

export interface LiveUpdateOptions extends Pick<EventStreamOptions, 'apiClient' | 'signal'> {
  /** Called whenever the stream opens. A change before that moment was missed. */
  onConnect: () => void;
  onChange: (topics: Schemas['ChangeTopic'][]) => void;
}

/** Exponential, with jitter so that the phones of an estate do not reconnect together. */
function getBackoffMs(failureCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS) * (0.5 + Math.random() / 2);
}

/** Keeps the event stream open, reconnecting with backoff, until `signal` aborts. */
export async function runLiveUpdates({ apiClient, signal, onConnect, onChange }: LiveUpdateOptions): Promise<void> {
  async function reportChange({ topics, refetchDelayMs }: Schemas['ChangeEvent']): Promise<void> {
    await waitForDelay(refetchDelayMs, signal);
    if (!signal.aborted) onChange(topics);
  }

  for (let failureCount = 0; !signal.aborted; failureCount++) {
    let readyTime = Infinity;
    const reconnectDelayMs = await readEventStream({
      apiClient,
      signal,
      onReady: () => {
        readyTime = Date.now();
        onConnect();
      },
      onChange: reportChange,
    }).catch(() => 0);

    if (Date.now() - readyTime >= STABLE_STREAM_MS) failureCount = 0;
    await waitForDelay(reconnectDelayMs + getBackoffMs(failureCount), signal);
  }
}
