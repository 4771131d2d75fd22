import { OFFLINE_ALERT_DELAY_MS, type Device } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../lib/format/useFormatters';
import { ListGroup, ListRow, type IconName } from '../ui';
import { DeviceSettingToggle, type DeviceSettingProps } from './DeviceSettingToggle';

export function AlertSettingsSection({ device }: { device: Device }) {
  const { t } = useTranslation('devices', { keyPrefix: 'settings' });
  return (
    <ListGroup title={t('alerts')}>
      <SettingRow device={device} setting="alertsMuted" icon="notifications-off-outline" />
      <SettingRow device={device} setting="offlineAlertsEnabled" icon="flash-off-outline" />
    </ListGroup>
  );
}

function SettingRow({ device, setting, icon }: DeviceSettingProps & { icon: IconName }) {
  const { t } = useTranslation('devices', { keyPrefix: 'settings' });
  const { formatDuration } = useFormatters();
  const title = t(`${setting}.title`);
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={t(`${setting}.hint`, { duration: formatDuration(OFFLINE_ALERT_DELAY_MS) })}
      trailing={<DeviceSettingToggle device={device} setting={setting} label={title} />}
    />
  );
}
