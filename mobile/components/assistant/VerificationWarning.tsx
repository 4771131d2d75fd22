import { formatMessage } from '@tinwire/reference';
import type { Verification } from '@tinwire/reference/answers';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../lib/i18n/locale';
import { Banner } from '../ui';

/** Names the unknown commands, or else the first error. Renders nothing for a verified answer. */
export function VerificationWarning({ unknownCommands, errors }: Verification) {
  const { t } = useTranslation('assistant', { keyPrefix: 'answer' });
  const locale = useLocale();
  const [firstError] = errors;

  if (unknownCommands.length > 0) {
    const values = { count: unknownCommands.length, names: unknownCommands.join(', ') };
    return <Banner tone="warning" message={t('unknownCommands', values)} />;
  }
  if (!firstError) return null;
  const values = { line: firstError.line, message: formatMessage(firstError, locale) };
  return <Banner tone="warning" message={t('errors', { count: errors.length, ...values })} />;
}
