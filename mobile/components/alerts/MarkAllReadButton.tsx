import { useTranslation } from 'react-i18next';
import { useMarkAlertsRead, useUnreadAlertCount } from '../../lib/api/alerts';
import { describeError } from '../../lib/errors';
import { IconButton, showToast } from '../ui';

export function MarkAllReadButton() {
  const { t } = useTranslation('alerts');
  const unreadCount = useUnreadAlertCount();
  const markRead = useMarkAlertsRead();
  if (unreadCount === 0) return null;

  function markAllRead(): void {
    markRead.mutate({}, { onError: (error) => showToast(describeError(error), 'error') });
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
