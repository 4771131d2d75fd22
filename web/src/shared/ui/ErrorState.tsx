import { alertCircleOutline, refresh } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { describeError } from '../describeError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={alertCircleOutline}
      title={t('errors.title')}
      description={describeError(error)}
    >
      <Button icon={refresh} label={t('retry')} onClick={onRetry} />
    </EmptyState>
  );
}
