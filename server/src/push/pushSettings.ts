import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { StartupError, type Config } from '../config';

export interface ApnsSettings {
  url: string;
  privateKey: KeyObject;
  keyId: string;
  teamId: string;
  bundleId: string;
}

export interface FcmSettings {
  url: string;
  privateKey: KeyObject;
  projectId: string;
  clientEmail: string;
  tokenUrl: string;
}

const APNS_VARIABLES = ['APNS_URL', 'APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'] as const;
const FCM_VARIABLES = ['FCM_URL', 'FCM_SERVICE_ACCOUNT_FILE'] as const;
const ENCRYPTED_OR_LOOPBACK_URL_PATTERN = /^(https:\/\/|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/|$))/;

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.string(),
});

/** Returns undefined if none of `names` is set, and throws if only some are. */
function readVariableGroup<Name extends keyof Config>(
  config: Config,
  names: readonly Name[],
): Record<Name, string> | undefined {
  const missingNames = names.filter((name) => !config[name]);
  if (missingNames.length === names.length) return undefined;
  if (missingNames.length === 0) return config as Record<Name, string>;
  throw new StartupError(`${names.join(', ')} must be set together; missing ${missingNames.join(', ')}`);
}

function requireEncryptedUrl(name: string, url: string): string {
  if (URL.canParse(url) && ENCRYPTED_OR_LOOPBACK_URL_PATTERN.test(url)) return url;
  throw new StartupError(`${name} must be an https:// URL, received "${url}"`);
}

/** A parser's own message may quote the key, so the error names only the variable and the path. */
function parseKeyFile<Result>(name: string, filePath: string, format: string, parse: (text: string) => Result): Result {
  try {
    return parse(readFileSync(filePath, 'utf8'));
  } catch {
    throw new StartupError(`${name} must be a readable ${format}, received "${filePath}"`);
  }
}

function parsePrivateKey(pem: string, expectedType: 'ec' | 'rsa'): KeyObject {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyType !== expectedType) throw new Error(`asymmetricKeyType must be "${expectedType}"`);
  return key;
}

export function readApnsSettings(config: Config): ApnsSettings | undefined {
  const variables = readVariableGroup(config, APNS_VARIABLES);
  if (!variables) return undefined;
  return {
    url: requireEncryptedUrl('APNS_URL', variables.APNS_URL),
    privateKey: parseKeyFile('APNS_KEY_FILE', variables.APNS_KEY_FILE, '.p8 key', (pem) => parsePrivateKey(pem, 'ec')),
    keyId: variables.APNS_KEY_ID,
    teamId: variables.APNS_TEAM_ID,
    bundleId: variables.APNS_BUNDLE_ID,
  };
}

export function readFcmSettings(config: Config): FcmSettings | undefined {
  const variables = readVariableGroup(config, FCM_VARIABLES);
  if (!variables) return undefined;
  const filePath = variables.FCM_SERVICE_ACCOUNT_FILE;
  const account = parseKeyFile('FCM_SERVICE_ACCOUNT_FILE', filePath, 'service account key in JSON', (text) => {
    const fields = serviceAccountSchema.parse(JSON.parse(text));
    return { ...fields, privateKey: parsePrivateKey(fields.private_key, 'rsa') };
  });
  return {
    url: requireEncryptedUrl('FCM_URL', variables.FCM_URL),
    privateKey: account.privateKey,
    projectId: account.project_id,
    clientEmail: account.client_email,
    tokenUrl: requireEncryptedUrl('token_uri of FCM_SERVICE_ACCOUNT_FILE', account.token_uri),
  };
}
