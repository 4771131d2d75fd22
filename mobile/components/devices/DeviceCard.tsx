import type { Device } from '@tinwire/protocol';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { usePrefetchTiles } from '../../lib/api/tiles';
import { useDeviceStatus } from '../../lib/devices/useDeviceStatus';
import { useAge } from '../../lib/format/useAge';
import { SwipeableCard, Text } from '../ui';
import { DeviceSummary } from './DeviceSummary';
import { PreviewValue } from './PreviewValue';
import { ScriptStateBanner } from './ScriptStateBanner';

interface DeviceCardProps {
  device: Device;
  onRename: () => void;
  onDelete: () => void;
}

export function DeviceCard({ device, onRename, onDelete }: DeviceCardProps) {
  const { t } = useTranslation();
  const isDeviceOnline = useDeviceStatus(device).status === 'online';
  usePrefetchTiles(device.id);

  return (
    <SwipeableCard
      onPress={() => router.navigate(`/devices/${device.id}`)}
      actions={[
        { label: t('actions.rename'), icon: 'pencil', color: 'chartBlue', onPress: onRename },
        { label: t('actions.delete'), icon: 'trash', color: 'statusError', onPress: onDelete },
      ]}
    >
      <DeviceSummary device={device} />
      <ScriptStateBanner scriptState={device.scriptState} />
      <View style={styles.values}>
        {device.previewVariables.map((variable) => (
          <PreviewValue key={variable.key} variable={variable} isDeviceOnline={isDeviceOnline} />
        ))}
        {device.lastSeenAt !== null && <LastSeen ts={device.lastSeenAt} />}
      </View>
    </SwipeableCard>
  );
}

function LastSeen({ ts }: { ts: number }) {
  const { t } = useTranslation('devices');
  return (
    <Text variant="footnote" color="textSecondary" align="right" style={styles.lastSeen}>
      {t('card.seen', { age: useAge(ts) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg + spacing.xs,
    rowGap: spacing.xs,
  },
  // A fixed basis keeps the row from wrapping differently as the text changes.
  lastSeen: {
    alignSelf: 'flex-end',
    flexGrow: 1,
    flexBasis: 76,
    paddingBottom: 2,
    fontVariant: ['tabular-nums'],
  },
});
