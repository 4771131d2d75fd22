import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AlertSettingsSection } from '../../../components/devices/AlertSettingsSection';
import { DeleteDeviceSheet } from '../../../components/devices/DeleteDeviceSheet';
import { DeviceSummary } from '../../../components/devices/DeviceSummary';
import { HardwareSection } from '../../../components/devices/HardwareSection';
import { RenameDeviceSheet } from '../../../components/devices/RenameDeviceSheet';
import { FirmwareUpdateCard } from '../../../components/firmware/FirmwareUpdateCard';
import {
  ListGroup,
  ListRow,
  OfflineBanner,
  ScrollScreen,
  StackHeader,
} from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useCurrentDevice } from '../../../lib/devices/currentDevice';

export default function DeviceSettingsScreen() {
  const { t } = useTranslation('devices');
  const device = useCurrentDevice();
  const [sheet, setSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = () => setSheet(null);
  const header = (
    <>
      <StackHeader title={t('settings.title')} />
      <OfflineBanner />
    </>
  );

  return (
    <ScrollScreen header={header}>
      <ListGroup>
        <View style={styles.summary}>
          <DeviceSummary device={device} />
        </View>
        <ListRow
          icon="pencil-outline"
          title={t('rename.title')}
          onPress={() => setSheet('rename')}
          chevron
        />
      </ListGroup>
      <FirmwareUpdateCard device={device} />
      <AlertSettingsSection device={device} />
      <HardwareSection device={device} />
      <ListGroup title={t('settings.usb')} footer={t('settings.usbHint')}>
        <ListRow
          icon="wifi-outline"
          title={t('settings.changeWifi')}
          onPress={() => router.push(`/flash?deviceId=${device.id}&mode=wifi`)}
          chevron
        />
        <ListRow
          icon="download-outline"
          title={t('settings.reflash')}
          onPress={() => router.push(`/flash?deviceId=${device.id}`)}
          chevron
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="trash-outline"
          title={t('delete.action')}
          onPress={() => setSheet('delete')}
          destructive
        />
      </ListGroup>
      {sheet === 'rename' && <RenameDeviceSheet device={device} onClose={closeSheet} />}
      {sheet === 'delete' && (
        <DeleteDeviceSheet
          device={device}
          onDeleted={() => router.dismissTo('/devices')}
          onClose={closeSheet}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg },
});
