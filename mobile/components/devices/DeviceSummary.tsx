import { CHIP_NAMES, type Device } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDeviceStatus } from '../../lib/devices/useDeviceStatus';
import { Badge, IconDisc, Text } from '../ui';

/** The icon, name, status, chip and script of a device. */
export function DeviceSummary({ device }: { device: Device }) {
  const { t } = useTranslation('devices');
  const { status, color } = useDeviceStatus(device);
  return (
    <View style={styles.summary}>
      <IconDisc
        icon="hardware-chip-outline"
        color={status === 'online' ? 'accent' : 'textSecondary'}
        size={40}
      />
      <View style={styles.titles}>
        <View style={styles.nameRow}>
          <Text variant="headline" style={styles.name}>
            {device.name}
          </Text>
          <Badge dot color={color} label={t(`status.${status}`)} />
        </View>
        <Text variant="caption" color="textSecondary">
          {CHIP_NAMES[device.chip]} · {device.scriptName ?? t('card.noScript')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
});
