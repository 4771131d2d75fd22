import { useTranslation } from 'react-i18next';
import { useMarkAlertsRead, useUnreadAlertCount } from '../../lib/api/alerts';
import { showErrorToast } from '../../lib/errors';
import { IconButton } from '../ui';

export function MarkAllReadButton() {
  const { t } = useTranslation('alerts');
  const unreadCount = useUnreadAlertCount();
  const markRead = useMarkAlertsRead();
  if (unreadCount === 0) return null;

  function markAllRead(): void {
    markRead.mutate({}, { onError: showErrorToast });
  }

  return (
    <IconButton
      icon="checkmark-done"
      label={t('markAllRead')}
      loading={markRead.isPending}
      onPress={markAllRead}
    />
  );
}
