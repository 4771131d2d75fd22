import type { Device } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { DeviceSettingToggle } from '../devices/DeviceSettingToggle';
import { Text } from '../ui';

export function MuteToggle({ device }: { device: Device }) {
  const { t } = useTranslation('alerts');
  return (
    <>
      <Text aria-hidden variant="caption" color="textSecondary">
        {t('mute')}
      </Text>
      <DeviceSettingToggle
        device={device}
        setting="alertsMuted"
        label={t('muteBoard', { name: device.name })}
      />
    </>
  );
}
