import type { ApiFailure } from '../api/apiFailure';
import type { OutboxItem, RejectionReason } from './outboxItem';

export const MAX_ATTEMPTS = 5;

// The four delays total 85 to 170 s, which outlasts the 60 s that NetInfo may need to notice a dead connection.
const FIRST_BACKOFF_MS = 2_000;
const BACKOFF_FACTOR = 4;
const DEFAULT_RETRY_AFTER_SECONDS = 30;
const UNAUTHENTICATED_DELAY_MS = 5_000;

export type RetryDecision =
  /** Uses one attempt. Any of the sender's triggers ends the delay early. */
  | { kind: 'backOff'; delayMs: number }
  /** Uses the last attempt. */
  | { kind: 'exhaust' }
  /** Uses no attempt, and waits for the whole delay. */
  | { kind: 'postpone'; delayMs: number }
  | { kind: 'reject'; reason: RejectionReason };

interface FailedRequest {
  failure: ApiFailure;
  /** The item's failed attempts before this request. */
  attempts: number;
  /** The phone went offline, or the app to the background, during the request. */
  wasInterrupted: boolean;
  /** A random number from 0 to 1. */
  jitter: number;
}

export function decideRetry({ failure, attempts, wasInterrupted, jitter }: FailedRequest): RetryDecision {
  const { code, status = 0, retryAfterSeconds = DEFAULT_RETRY_AFTER_SECONDS } = failure;
  if (code === 'network_failure' && wasInterrupted) return { kind: 'postpone', delayMs: 0 };
  if (status === 401) return { kind: 'postpone', delayMs: UNAUTHENTICATED_DELAY_MS };
  if (status === 429) return { kind: 'postpone', delayMs: retryAfterSeconds * 1000 };
  // 408 is a proxy's timeout.
  if (status >= 400 && status < 500 && status !== 408) return { kind: 'reject', reason: code };
  if (attempts + 1 >= MAX_ATTEMPTS) return { kind: 'exhaust' };
  return { kind: 'backOff', delayMs: (FIRST_BACKOFF_MS * BACKOFF_FACTOR ** attempts * (1 + jitter)) / 2 };
}

export function isExhausted(item: OutboxItem): boolean {
  return item.attempts >= MAX_ATTEMPTS;
}

/** True if the item stays until the resident retries, edits or discards it. */
export function isStalled(item: OutboxItem): boolean {
  return isExhausted(item) || item.rejection !== undefined;
}

/** A comment depends on its issue, and on that issue's earlier comments unless they were rejected. */
function isBlocked(item: OutboxItem, earlierItems: OutboxItem[]): boolean {
  if (item.kind === 'issue') return false;
  if (!item.issueId) return true;
  return earlierItems.some((other) => other.kind === 'comment' && other.issueId === item.issueId && !other.rejection);
}

export function findNextItem(items: OutboxItem[]): OutboxItem | undefined {
  return items.find((item, index) => !isStalled(item) && !isBlocked(item, items.slice(0, index)));
}

/** True if the failure concerns one photo's content, so that the report's other photos can still be sent. */
export function isPhotoRejection({ code, status }: ApiFailure): boolean {
  return code.startsWith('photo_') || status === 413;
}
