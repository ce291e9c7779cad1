import type { PermissionState } from '@/services/device/permissions';
import type { PushGateway, PushRegistration } from '@/services/device/pushGateway';
import type { PushKind, PushMessage, PushTarget } from '@/services/device/pushMessage';
import { createStoredValue } from '@/services/storage/storedValues';
import { createScriptedMessage } from './scriptedMessages';

const RECONNECT_DELAY_MS = 2000;

function createToken(): string {
  return `fake-${Math.random().toString(36).slice(2)}${Date.now().toString(36)}`;
}

/** Stands in for APNs and FCM. It emits scripted messages and, once connected, what the dev server sends. */
export class FakePushGateway implements PushGateway {
  /** The phone's notification centre. */
  deliveredMessages: PushMessage[] = [];
  /** What the resident answers at the system prompt. */
  promptResult: PermissionState = 'granted';
  token = createToken();

  private readonly storedPermission = createStoredValue<PermissionState>('fake-notification-permission');
  private readonly messageListeners = new Set<(message: PushMessage) => void>();
  private readonly openListeners = new Set<(target: PushTarget) => void>();
  private launchTarget?: PushTarget;
  private serverUrl?: string;
  private connection?: AbortController;

  constructor(private readonly initialPermission: PermissionState = 'granted') {}

  async getPermission(): Promise<PermissionState> {
    return (await this.storedPermission.load()) ?? this.initialPermission;
  }

  /** Changes the permission, as the resident does in the phone's settings. */
  setPermission(permission: PermissionState): Promise<void> {
    return this.storedPermission.save(permission);
  }

  async requestPermission(): Promise<PermissionState> {
    const permission = await this.getPermission();
    if (permission === 'undetermined' || permission === 'denied') await this.setPermission(this.promptResult);
    return this.getPermission();
  }

  async register(): Promise<PushRegistration | undefined> {
    return (await this.getPermission()) === 'granted' ? { token: this.token, platform: 'ios' } : undefined;
  }

  async unregister(): Promise<void> {
    this.deliveredMessages = [];
    this.token = createToken();
    if (this.serverUrl) this.connect(this.serverUrl);
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    this.messageListeners.add(listener);
    return () => void this.messageListeners.delete(listener);
  }

  onOpen(listener: (target: PushTarget) => void): () => void {
    this.openListeners.add(listener);
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = undefined;
    return () => void this.openListeners.delete(listener);
  }

  emitMessage(message: PushMessage): void {
    this.deliveredMessages.push(message);
    this.messageListeners.forEach((listener) => listener(message));
  }

  /** Taps a notification. While the app is not running, the tap is reported at its next launch. */
  openMessage({ target }: PushMessage): void {
    if (this.openListeners.size === 0) this.launchTarget = target;
    this.openListeners.forEach((listener) => listener(target));
  }

  /** Emits a sample message about the signed-in resident's latest record of `kind`. */
  async emitScriptedMessage(kind: PushKind): Promise<void> {
    const response = await fetch(`${this.serverUrl}/dev/push/${this.token}/targets/${kind}`);
    if (!response.ok) throw new Error(`No record of kind "${kind}": sign in, allow notifications and create one`);
    this.emitMessage(createScriptedMessage(await response.json()));
  }

  /** Receives what the dev server's FakePushSender sends to this token, until `disconnect`. */
  connect(serverUrl: string): void {
    this.disconnect();
    this.serverUrl = serverUrl;
    this.connection = new AbortController();
    void this.pollMessages(`${serverUrl}/dev/push/${this.token}/messages`, this.connection.signal);
  }

  disconnect(): void {
    this.connection?.abort();
    this.serverUrl = undefined;
  }

  private async pollMessages(url: string, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      try {
        const messages: PushMessage[] = await (await fetch(url, { signal })).json();
        messages.forEach((message) => this.emitMessage(message));
      } catch {
        if (!signal.aborted) await new Promise((resolve) => setTimeout(resolve, RECONNECT_DELAY_MS));
      }
    }
  }
}
