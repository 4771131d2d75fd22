import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../../lib/api/queryClient';
import { useIsOnline } from '../../lib/stores/connection';
import { Button, EdgeToEdgeScreen, EmptyState } from '../ui';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function renderAgain() {
    // Cached data may be the cause. It is dropped only when it can be fetched again.
    if (isOnline) {
      queryClient.clear();
    }
    void retry();
  }

  return (
    <EdgeToEdgeScreen>
      <EmptyState
        icon="construct-outline"
        color="statusError"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button icon="refresh" label={t('actions.retry')} onPress={renderAgain} />
      </EmptyState>
    </EdgeToEdgeScreen>
  );
}
