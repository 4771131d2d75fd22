import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DeviceList } from '../../../components/devices/DeviceList';
import {
  Button,
  EmptyState,
  FloatingActionButton,
  LargeTitleHeader,
  OfflineBanner,
  QueryState,
  Screen,
} from '../../../components/ui';
import { useDevices } from '../../../lib/api/devices';

export default function DevicesScreen() {
  const { t } = useTranslation(['devices', 'common']);
  const devicesQuery = useDevices();

  return (
    <Screen header={<LargeTitleHeader title={t('common:tabs.devices')} />}>
      {devicesQuery.data && <OfflineBanner />}
      <QueryState query={devicesQuery}>
        {(devices) =>
          devices.length === 0 ? (
            <EmptyState
              icon="hardware-chip-outline"
              title={t('empty.title')}
              message={t('empty.message')}
            >
              <Button label={t('empty.action')} onPress={() => router.push('/onboarding')} />
            </EmptyState>
          ) : (
            <>
              <DeviceList devices={devices} onRefresh={devicesQuery.refetch} />
              <FloatingActionButton
                icon="add"
                label={t('add')}
                onPress={() => router.push('/flash')}
              />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
