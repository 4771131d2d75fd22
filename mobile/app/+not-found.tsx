import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, EdgeToEdgeScreen, EmptyState } from '../components/ui';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <EdgeToEdgeScreen>
      <EmptyState
        icon="compass-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
      >
        <Button label={t('notFound.action')} onPress={() => router.replace('/')} />
      </EmptyState>
    </EdgeToEdgeScreen>
  );
}
