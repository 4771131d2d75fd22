import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFirmwareUpdate } from '../../lib/api/firmware';
import { Dot, IconButton } from '../ui';

/** Opens a board's settings, and has a dot while an update there waits for the user. */
export function DeviceSettingsButton({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation(['firmware', 'devices']);
  const state = useFirmwareUpdate(deviceId).data?.state;
  const hasNotice = state === 'available' || state === 'failed' || state === 'rolled_back';
  const title = t('devices:settings.title');
  return (
    <View>
      <IconButton
        icon="ellipsis-horizontal"
        label={hasNotice ? `${title}, ${t(`${state}.title`)}` : title}
        onPress={() => router.push(`/devices/${deviceId}/settings`)}
      />
      {hasNotice && (
        <View style={styles.dot}>
          <Dot color={state === 'available' ? 'accent' : 'statusWarning'} size={8} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', top: spacing.sm, right: spacing.xs, pointerEvents: 'none' },
});
