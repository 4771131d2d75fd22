import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../ui';

export function NoDevicesState() {
  const { t } = useTranslation('alerts', { keyPrefix: 'noBoards' });
  return (
    <EmptyState icon="notifications-outline" title={t('title')} message={t('message')}>
      <Button label={t('action')} onPress={() => router.push('/onboarding')} />
    </EmptyState>
  );
}
