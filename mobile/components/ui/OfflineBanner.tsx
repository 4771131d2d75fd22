import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../lib/stores/connection';
import { Banner } from './Banner';

/** Goes directly under a screen's header, and renders nothing while the server is reachable. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={message ?? t('offline.banner')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
