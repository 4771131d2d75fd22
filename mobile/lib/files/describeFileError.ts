import { hasErrorCode } from '@tinwire/client';
import { MAX_SCRIPT_BYTES } from '@tinwire/protocol';
import { formatMessage } from '@tinwire/reference';
import { t } from 'i18next';
import { describeError } from '../errors';
import { getLocale } from '../i18n/locale';

/** Refusals that come from the board, and so have a board message with the same code. */
const DEVICE_ERROR_CODES = [
  'disk-full',
  'file-exists',
  'invalid-path',
  'limit-reached',
  'script-active',
  'transfer-failed',
] as const;

/** Says why an operation on the file `path` failed, in the user's language. */
export function describeFileError(error: unknown, path: string): string {
  const code = DEVICE_ERROR_CODES.find((candidate) => hasErrorCode(error, candidate));
  if (code) return formatMessage({ code, parameters: { path } }, getLocale());
  if (hasErrorCode(error, 'script-has-errors')) return t('files:activation.hasErrors', { path });
  if (hasErrorCode(error, 'not-text')) return t('files:viewer.notText');
  if (hasErrorCode(error, 'too-large')) {
    return t('editor:rejections.too-large', { maxKilobytes: MAX_SCRIPT_BYTES / 1024 });
  }
  return describeError(error);
}
