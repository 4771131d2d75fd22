import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StackLayout } from '../../../components/app/StackLayout';
import {
  Button,
  EdgeToEdgeScreen,
  EmptyState,
  QueryState,
  SkeletonList,
  StackHeader,
} from '../../../components/ui';
import { useDevice } from '../../../lib/api/devices';
import { CurrentDeviceContext } from '../../../lib/devices/currentDevice';

export const unstable_settings = { anchor: '(sections)' };

export default function DeviceLayout() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const deviceQuery = useDevice(id);

  if (deviceQuery.data) {
    return (
      <CurrentDeviceContext value={deviceQuery.data}>
        <StackLayout />
      </CurrentDeviceContext>
    );
  }
  return (
    <EdgeToEdgeScreen header={<StackHeader />}>
      <QueryState query={deviceQuery}>
        {/* The cached list may predate a board that was just added. */}
        {() => (deviceQuery.isFetching ? <SkeletonList /> : <DeletedDevice />)}
      </QueryState>
    </EdgeToEdgeScreen>
  );
}

function DeletedDevice() {
  const { t } = useTranslation('devices');
  return (
    <EmptyState
      icon="hardware-chip-outline"
      color="textSecondary"
      title={t('deleted.title')}
      message={t('deleted.message')}
    >
      <Button label={t('deleted.action')} onPress={() => router.dismissTo('/devices')} />
    </EmptyState>
  );
}
