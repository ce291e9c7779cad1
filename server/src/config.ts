import { z } from 'zod';

export class StartupError extends Error {}

const LOOPBACK_HOST_PATTERN = /^(localhost|::1|127(\.\d{1,3}){3})$/;

const environmentSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(1, 65535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be a pino log level').default('info'),
  SHUTDOWN_TIMEOUT_SECONDS: createIntegerSchema(1, 600).default(25),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: createIntegerSchema(1, 10).optional(),
  APNS_URL: z.string().optional(),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  FCM_URL: z.string().optional(),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
});

export type Config = z.infer<typeof environmentSchema>;

function createIntegerSchema(minimum: number, maximum: number): z.ZodCoercedNumber {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return z.coerce.number(message).int(message).min(minimum, message).max(maximum, message);
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    // DATABASE_URL may hold a password.
    return name === 'DATABASE_URL' ? `${name} ${message}` : `${name} ${message}, received "${environment[name]}"`;
  });
  throw new StartupError(messages.join('\n'));
}

/** Rejects a configuration that would serve plain HTTP beyond the loopback interface. */
export function assertEncryptedTransport({ HOST, TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY }: Config): void {
  if (Boolean(TLS_CERT_FILE) !== Boolean(TLS_KEY_FILE)) {
    throw new StartupError('TLS_CERT_FILE and TLS_KEY_FILE must be set together');
  }
  if (LOOPBACK_HOST_PATTERN.test(HOST) || TLS_CERT_FILE || TRUST_PROXY) return;
  throw new StartupError(
    `HOST "${HOST}" is not a loopback address: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY`,
  );
}
