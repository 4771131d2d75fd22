import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDevices } from '../../lib/api/devices';
import { usePushPermission } from '../../lib/push/usePushPermission';
import { usePushStatus } from '../../lib/push/usePushStatus';
import { Button, ListGroup, ListRow, Sheet } from '../ui';

/** Gives the reason for notifications once, when the account has a board and set-up is over. */
export function PushPermissionPrompt() {
  const { t } = useTranslation('alerts');
  const { permission, enableNotifications, postponeRequest } = usePushPermission();
  const status = usePushStatus();
  const device = useDevices().data?.find(({ status }) => status !== 'provisioning');
  const isOnDeviceScreen = usePathname().startsWith('/devices');

  if (permission !== 'undetermined' || status !== 'notAsked' || !device || !isOnDeviceScreen) {
    return null;
  }
  return (
    <Sheet title={t('permission.title')} message={t('permission.reason')} onClose={postponeRequest}>
      <ListGroup title={t('permission.exampleTitle')}>
        <ListRow icon="notifications" title={device.name} subtitle={t('permission.example')} />
      </ListGroup>
      <View style={styles.buttons}>
        <Button label={t('permission.allow')} onPress={enableNotifications} />
        <Button variant="plain" label={t('permission.postpone')} onPress={postponeRequest} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.xs } });
