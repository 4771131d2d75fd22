import type { Device } from '@tinwire/protocol';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAge } from '../../lib/format/useAge';
import { useIsOnline } from '../../lib/stores/connection';
import { ScriptStateBanner } from '../devices/ScriptStateBanner';
import { Banner, OfflineBanner } from '../ui';

/** Names the first reason why the values are not live: the phone, the board, or its script. */
export function DashboardBanner({ device }: { device: Device }) {
  const { t } = useTranslation('dashboard');
  const isOnline = useIsOnline();
  const age = useAge(device.status === 'offline' ? device.lastSeenAt : null);

  if (!isOnline) {
    return <OfflineBanner />;
  }
  if (device.status === 'offline') {
    return (
      <Banner
        tone="warning"
        icon="flash-off-outline"
        message={t('boardOffline', { age })}
        style={styles.banner}
      />
    );
  }
  return (
    <ScriptStateBanner
      scriptState={device.scriptState}
      action={{
        label: t('openTerminal'),
        onPress: () => router.navigate(`/devices/${device.id}/terminal`),
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
