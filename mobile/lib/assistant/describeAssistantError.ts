import { ApiError } from '@tinwire/client';
import { t } from 'i18next';
import { describeError } from '../errors';

export function describeAssistantError(error: unknown): string {
  switch (error instanceof ApiError && error.code) {
    case 'timeout':
    case 'assistant-timeout':
      return t('assistant:errors.timeout');
    case 'assistant-refused':
      return t('assistant:errors.refused');
    case 'assistant-unavailable':
      return t('assistant:errors.unavailable');
    case 'rate-limited':
      return t('assistant:errors.rateLimited');
    case 'too-large':
      return t('assistant:errors.tooLong');
    default:
      return describeError(error);
  }
}
