import type { Device } from '@tinwire/protocol';
import { memo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { FLOATING_BUTTON_CLEARANCE, PullToRefresh } from '../ui';
import { DeleteDeviceSheet } from './DeleteDeviceSheet';
import { DeviceCard } from './DeviceCard';
import { ProvisioningCard } from './ProvisioningCard';
import { RenameDeviceSheet } from './RenameDeviceSheet';

interface DeviceListProps {
  devices: Device[];
  onRefresh: () => Promise<unknown>;
}

export function DeviceList({ devices, onRefresh }: DeviceListProps) {
  return (
    <FlatList
      data={devices}
      renderItem={({ item }) => <DeviceItem device={item} />}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
    />
  );
}

const DeviceItem = memo(function DeviceItem({ device }: { device: Device }) {
  const [sheet, setSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = () => setSheet(null);
  return (
    <>
      {device.status === 'provisioning' ? (
        <ProvisioningCard device={device} onDelete={() => setSheet('delete')} />
      ) : (
        <DeviceCard
          device={device}
          onRename={() => setSheet('rename')}
          onDelete={() => setSheet('delete')}
        />
      )}
      {sheet === 'rename' && <RenameDeviceSheet device={device} onClose={closeSheet} />}
      {sheet === 'delete' && <DeleteDeviceSheet device={device} onClose={closeSheet} />}
    </>
  );
});

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
