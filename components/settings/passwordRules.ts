import { t } from '@/i18n/i18n';
import { getApiFailure } from '@/services/api/apiFailure';
import type { Schemas } from '@/services/api/types';

// The server enforces the same limits, on the password in Unicode's composed form.
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_BYTE_COUNT = 72;

/** Returns the error message, or true for a valid password. */
export function validateNewPassword(value: string, { currentPassword }: Schemas['PasswordChange']): string | true {
  const password = value.normalize('NFC');
  if (Array.from(password).length < MIN_PASSWORD_LENGTH) {
    return t('settings.password.errors.tooShort', { count: MIN_PASSWORD_LENGTH });
  }
  if (new TextEncoder().encode(password).length > MAX_PASSWORD_BYTE_COUNT) {
    return t('settings.password.errors.tooLong', { count: MAX_PASSWORD_BYTE_COUNT });
  }
  return password !== currentPassword.normalize('NFC') || t('settings.password.errors.unchanged');
}

export function describePasswordChangeError(error: unknown): { field: 'currentPassword' | 'root'; message: string } {
  const { code, fieldErrors, retryAfterSeconds = 60 } = getApiFailure(error);
  if (fieldErrors?.some(({ field }) => field === 'currentPassword')) {
    return { field: 'currentPassword', message: t('settings.password.errors.currentIncorrect') };
  }
  if (code === 'rate_limited') {
    return { field: 'root', message: t('auth.errors.rateLimited', { count: Math.ceil(retryAfterSeconds / 60) }) };
  }
  return { field: 'root', message: t(`settings.password.errors.${code === 'network_failure' ? 'offline' : 'failed'}`) };
}
