import { useTranslation } from 'react-i18next';
import { usePushPermission } from '../../lib/push/usePushPermission';
import { usePushStatus } from '../../lib/push/usePushStatus';
import { ListGroup, ListRow } from '../ui';

export function NotificationsSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
  const { enableNotifications } = usePushPermission();
  const status = usePushStatus();
  if (status === undefined) return null;

  const isOn = status === 'on';
  return (
    <ListGroup title={t('title')} footer={t(`explanations.${status}`)}>
      <ListRow
        icon={isOn ? 'notifications-outline' : 'notifications-off-outline'}
        iconColor={isOn ? 'statusSuccess' : 'statusWarning'}
        title={t('push')}
        value={t(`statuses.${status}`)}
      />
      {(status === 'notAsked' || status === 'denied') && (
        <ListRow
          icon={status === 'denied' ? 'open-outline' : 'checkmark-circle-outline'}
          title={t(`actions.${status}`)}
          onPress={enableNotifications}
          chevron
        />
      )}
    </ListGroup>
  );
}
