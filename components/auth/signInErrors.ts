import { t } from '@/i18n/i18n';
import { getApiFailure } from '@/services/api/apiFailure';

export function describeSignInError(error: unknown): string {
  const { code, retryAfterSeconds = 60 } = getApiFailure(error);
  switch (code) {
    case 'invalid_credentials':
    case 'validation_failed':
      return t('auth.errors.invalidCredentials');
    case 'network_failure':
      return t('auth.errors.offline');
    case 'rate_limited':
      return t('auth.errors.rateLimited', { count: Math.ceil(retryAfterSeconds / 60) });
    default:
      return t('auth.errors.failed');
  }
}
