import type { ChatMessage } from '@tinwire/protocol';
import { formatMessage } from '@tinwire/reference';
import { verifyAnswer } from '@tinwire/reference/answers';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../lib/i18n/locale';
import { Badge, Banner } from '../ui';

/** Verifies `answer` against the bundled reference, whatever the server has stored about it. */
export function VerificationStatus({ answer }: { answer: ChatMessage }) {
  const { t } = useTranslation('assistant', { keyPrefix: 'answer' });
  const locale = useLocale();
  const { unknownCommands, errors } = useMemo(() => verifyAnswer(answer, answer.chip), [answer]);
  const [firstError] = errors;

  if (unknownCommands.length > 0) {
    const names = unknownCommands.join(', ');
    return (
      <Banner
        tone="warning"
        message={t('unknownCommands', { count: unknownCommands.length, names })}
      />
    );
  }
  if (firstError) {
    const values = { line: firstError.line, message: formatMessage(firstError, locale) };
    return <Banner tone="warning" message={t('errors', { count: errors.length, ...values })} />;
  }
  return <Badge color="statusSuccess" icon="shield-checkmark" label={t('verified')} />;
}
