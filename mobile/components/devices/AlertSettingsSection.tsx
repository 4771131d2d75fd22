import { OFFLINE_ALERT_DELAY_MS, type Device } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { useUpdateDevice } from '../../lib/api/devices';
import { describeError } from '../../lib/errors';
import { useFormatters } from '../../lib/format/useFormatters';
import { ListGroup, ListRow, showToast, Toggle, type IconName } from '../ui';

export function AlertSettingsSection({ device }: { device: Device }) {
  const { t } = useTranslation('devices', { keyPrefix: 'settings' });
  return (
    <ListGroup title={t('alerts')}>
      <SettingRow device={device} setting="alertsMuted" icon="notifications-off-outline" />
      <SettingRow device={device} setting="offlineAlertsEnabled" icon="flash-off-outline" />
    </ListGroup>
  );
}

interface SettingRowProps {
  device: Device;
  setting: 'alertsMuted' | 'offlineAlertsEnabled';
  icon: IconName;
}

function SettingRow({ device, setting, icon }: SettingRowProps) {
  const { t } = useTranslation('devices', { keyPrefix: 'settings' });
  const { formatDuration } = useFormatters();
  const update = useUpdateDevice(device.id);
  const pendingValue = update.isPending ? update.variables[setting] : undefined;
  const title = t(`${setting}.title`);

  function saveSetting(value: boolean): void {
    update.mutate(
      { [setting]: value },
      { onError: (error) => showToast(describeError(error), 'error') },
    );
  }

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={t(`${setting}.hint`, { duration: formatDuration(OFFLINE_ALERT_DELAY_MS) })}
      trailing={
        <Toggle label={title} value={pendingValue ?? device[setting]} onChange={saveSetting} />
      }
    />
  );
}
