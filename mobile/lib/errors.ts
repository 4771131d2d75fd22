import { ApiError } from '@tinwire/client';
import { t } from 'i18next';
import common from '../locales/en/common.json';
import { showToast } from './stores/toast';

function hasMessage(code: string): code is keyof typeof common.errors {
  return code in common.errors;
}

/** An error whose `message` is already translated. `describeError` passes it through. */
export class TranslatedError extends Error {}

/** Says why an action failed, in the user's language. */
export function describeError(error: unknown): string {
  if (error instanceof TranslatedError) {
    return error.message;
  }
  const code = error instanceof ApiError && hasMessage(error.code) ? error.code : 'unknown';
  return t(`errors.${code}`);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}
