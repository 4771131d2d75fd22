import { hasErrorCode, isNetworkError } from '@tinwire/client';
import { t } from 'i18next';

/** Says why a request failed, in the user's language. */
export function describeError(error: unknown): string {
  if (isNetworkError(error)) return t('errors.network');
  if (hasErrorCode(error, 'device-offline')) return t('errors.deviceOffline');
  if (hasErrorCode(error, 'device-timeout')) return t('errors.deviceTimeout');
  if (hasErrorCode(error, 'rate-limited')) return t('errors.rateLimited');
  return t('errors.server');
}
