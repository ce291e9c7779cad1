import type { DevicePlatform } from '../database/schema.generated';
import type { PushMessage, PushTarget } from './schemas';

export const SEND_TIMEOUT_MS = 10_000;

export interface PushDevice {
  token: string;
  platform: DevicePlatform;
}

export type SendResult =
  | { outcome: 'sent' }
  /** No keys are configured for the device's platform. */
  | { outcome: 'skipped' }
  /** The token will never work again. */
  | { outcome: 'unregistered' }
  /** Repeating the request would fail in the same way. */
  | { outcome: 'rejected'; reason: string }
  | { outcome: 'retry'; reason: string; retryAfterSeconds?: number };

export interface PushSender {
  /** Rejects if no response arrives, which counts as `retry`. */
  send: (device: PushDevice, message: PushMessage) => Promise<SendResult>;
  close: () => void;
}

/** A later message about the same record replaces the earlier one on the phone. At most 64 bytes, for APNs. */
export function getCollapseKey({ kind, recordId }: PushTarget): string {
  return `${kind}:${recordId}`;
}

/** How long APNs or FCM keeps a message for a phone that is offline. A reminder counts days, so it dates quickly. */
export function getTimeToLiveSeconds({ kind }: PushTarget): number {
  return (kind === 'reminder' || kind === 'sos' ? 12 : 72) * 3600;
}

export function isTransientStatus(status: number): boolean {
  return status === 429 || status >= 500;
}
