import { useTranslation } from 'react-i18next';
import { describeError } from '../../lib/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="statusError"
      title={t('states.errorTitle')}
      message={describeError(error)}
    >
      <Button variant="secondary" icon="refresh" label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
