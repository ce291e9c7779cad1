import { EventEmitter, once } from 'node:events';
import type { PushDevice, PushSender, SendResult } from '../../src/push/pushSender';
import type { PushMessage } from '../../src/push/schemas';

// A token whose app never polls again keeps only its latest messages.
const MAX_PENDING_COUNT = 20;

/** Stands in for APNs and FCM: holds each token's messages in memory until the app's FakePushGateway takes them. */
export class FakePushSender implements PushSender {
  private readonly pendingMessages = new Map<string, PushMessage[]>();
  private readonly arrivals = new EventEmitter();

  async send({ token }: PushDevice, message: PushMessage): Promise<SendResult> {
    this.pendingMessages.set(token, [...this.takeMessages(token), message].slice(-MAX_PENDING_COUNT));
    this.arrivals.emit(`message:${token}`);
    return { outcome: 'sent' };
  }

  takeMessages(token: string): PushMessage[] {
    const messages = this.pendingMessages.get(token) ?? [];
    this.pendingMessages.delete(token);
    return messages;
  }

  /** Resolves when `token` has a pending message or `signal` aborts. */
  async waitForMessage(token: string, signal: AbortSignal): Promise<void> {
    if (this.pendingMessages.has(token)) return;
    await once(this.arrivals, `message:${token}`, { signal }).catch(() => undefined);
  }

  close(): void {
    this.pendingMessages.clear();
  }
}
