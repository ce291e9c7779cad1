import jwt from 'jsonwebtoken';
import { z } from 'zod';
import type { FcmSettings } from './pushSettings';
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

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const RENEWAL_MARGIN_SECONDS = 300;
// FCM asks for at least a minute after a 429 that has no Retry-After.
const QUOTA_RETRY_SECONDS = 60;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

function createPayload({ token }: PushDevice, { title, body, target }: PushMessage): object {
  return {
    message: {
      token,
      notification: { title, body },
      data: target,
      android: {
        priority: 'HIGH',
        ttl: `${getTimeToLiveSeconds(target)}s`,
        notification: { channel_id: target.kind, tag: getCollapseKey(target) },
      },
    },
  };
}

/** Retry-After holds either seconds or an HTTP date. */
function getRetryAfterSeconds({ headers, status }: Response): number | undefined {
  const value = headers.get('retry-after') ?? '';
  const seconds = /^\d+$/.test(value) ? Number(value) : Math.ceil((Date.parse(value) - Date.now()) / 1000);
  if (seconds > 0) return seconds;
  return status === 429 ? QUOTA_RETRY_SECONDS : undefined;
}

export class FcmSender implements PushSender {
  private accessToken?: { value: string; expiresAt: number };
  private pendingRenewal?: Promise<string>;

  constructor(private readonly settings: FcmSettings) {}

  async send(device: PushDevice, message: PushMessage): Promise<SendResult> {
    const accessToken = await this.getAccessToken();
    const response = await fetch(new URL(`/v1/projects/${this.settings.projectId}/messages:send`, this.settings.url), {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify(createPayload(device, message)),
      signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
    });
    const errorCode = /"errorCode"\s*:\s*"(\w+)"/.exec(await response.text())?.[1];

    if (response.ok) return { outcome: 'sent' };
    if (errorCode === 'UNREGISTERED') return { outcome: 'unregistered' };
    const isTokenExpired = response.status === 401;
    if (isTokenExpired && this.accessToken?.value === accessToken) this.accessToken = undefined;
    const reason = `FCM answered ${response.status} ${errorCode ?? ''}`.trim();
    if (!isTokenExpired && !isTransientStatus(response.status)) return { outcome: 'rejected', reason };
    return { outcome: 'retry', reason, retryAfterSeconds: getRetryAfterSeconds(response) };
  }

  close(): void {
    // fetch closes its own idle connections.
  }

  private async getAccessToken(): Promise<string> {
    if (this.accessToken && Date.now() < this.accessToken.expiresAt) return this.accessToken.value;
    this.pendingRenewal ??= this.renewAccessToken().finally(() => (this.pendingRenewal = undefined));
    return this.pendingRenewal;
  }

  private async renewAccessToken(): Promise<string> {
    const { privateKey, clientEmail, tokenUrl } = this.settings;
    const assertion = jwt.sign({ scope: MESSAGING_SCOPE }, privateKey, {
      algorithm: 'RS256',
      issuer: clientEmail,
      audience: tokenUrl,
      expiresIn: '1h',
    });
    const response = await fetch(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
    });
    const responseBody = await response.text();
    if (!response.ok) throw new Error(`token_uri of FCM_SERVICE_ACCOUNT_FILE answered ${response.status}`);

    const { access_token: value, expires_in: lifetimeSeconds } = tokenResponseSchema.parse(JSON.parse(responseBody));
    this.accessToken = { value, expiresAt: Date.now() + (lifetimeSeconds - RENEWAL_MARGIN_SECONDS) * 1000 };
    return value;
  }
}
