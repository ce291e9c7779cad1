import http2, { type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text as readText } from 'node:stream/consumers';
import jwt from 'jsonwebtoken';
import type { ApnsSettings } from './pushSettings';
import {
  getCollapseKey,
  getTimeToLiveSeconds,
  isTransientStatus,
  SEND_TIMEOUT_MS,
  type PushDevice,
  type PushSender,
  type SendResult,
} from './pushSender';
import type { PushMessage } from './schemas';

// APNs refuses a provider token older than 60 minutes, and one renewed more often than every 20.
const PROVIDER_TOKEN_LIFETIME_MS = 40 * 60_000;

interface ApnsResponse {
  status: number;
  body: string;
}

export class ApnsSender implements PushSender {
  private session?: ClientHttp2Session;
  private providerToken?: { value: string; expiresAt: number };

  constructor(
    private readonly settings: ApnsSettings,
    private readonly timeoutMs = SEND_TIMEOUT_MS,
  ) {}

  async send({ token }: PushDevice, { title, body, target }: PushMessage): Promise<SendResult> {
    const providerToken = this.getProviderToken();
    const headers = {
      ':method': 'POST',
      ':path': `/3/device/${encodeURIComponent(token)}`,
      authorization: `bearer ${providerToken}`,
      'apns-topic': this.settings.bundleId,
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-collapse-id': getCollapseKey(target),
      'apns-expiration': Math.floor(Date.now() / 1000) + getTimeToLiveSeconds(target),
    };
    // expo-notifications reads the app's data from the top-level `body`.
    const payload = { aps: { alert: { title, body }, sound: 'default', 'thread-id': target.kind }, body: target };
    const response = await this.sendRequest(headers, JSON.stringify(payload));

    if (response.status === 200) return { outcome: 'sent' };
    if (response.status === 410) return { outcome: 'unregistered' };
    const errorCode = /"reason"\s*:\s*"(\w+)"/.exec(response.body)?.[1];
    const isTokenExpired = errorCode === 'ExpiredProviderToken';
    if (isTokenExpired && this.providerToken?.value === providerToken) this.providerToken = undefined;
    const reason = `APNs answered ${response.status} ${errorCode ?? ''}`.trim();
    return { outcome: isTokenExpired || isTransientStatus(response.status) ? 'retry' : 'rejected', reason };
  }

  close(): void {
    this.session?.close();
  }

  private getProviderToken(): string {
    if (!this.providerToken || Date.now() >= this.providerToken.expiresAt) {
      const { privateKey, keyId, teamId } = this.settings;
      const value = jwt.sign({}, privateKey, { algorithm: 'ES256', keyid: keyId, issuer: teamId });
      this.providerToken = { value, expiresAt: Date.now() + PROVIDER_TOKEN_LIFETIME_MS };
    }
    return this.providerToken.value;
  }

  /** APNs expects one long-lived connection, and treats frequent reconnection as an attack. */
  private getSession(): ClientHttp2Session {
    if (!this.session || this.session.closed || this.session.destroyed) {
      // A session error also fails each open stream, which is where it is reported.
      this.session = http2.connect(this.settings.url).on('error', () => undefined);
    }
    return this.session;
  }

  private async sendRequest(headers: OutgoingHttpHeaders, payload: string): Promise<ApnsResponse> {
    const session = this.getSession();
    const signal = AbortSignal.timeout(this.timeoutMs);
    try {
      let status: number | undefined;
      const stream = session.request(headers, { signal }).end(payload);
      stream.on('response', (responseHeaders) => (status = responseHeaders[':status']));
      const body = await readText(stream);
      if (status === undefined) throw new Error('APNs closed the stream without a response');
      return { status, body };
    } catch (error) {
      // The connection may be dead. Its other streams finish, and the next request opens a new one.
      session.close();
      throw error;
    }
  }
}
