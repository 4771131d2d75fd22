import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { usePushPermission } from '../../lib/push/usePushPermission';
import { usePushStatus } from '../../lib/push/usePushStatus';
import { Banner } from '../ui';

export function NotificationsOffBanner() {
  const { t } = useTranslation('alerts');
  const { enableNotifications } = usePushPermission();
  const status = usePushStatus();
  if (status !== 'notAsked' && status !== 'denied') return null;
  return (
    <Banner
      tone="info"
      icon="notifications-off-outline"
      message={t('permission.banner')}
      action={{ label: t('permission.turnOn'), onPress: enableNotifications }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
