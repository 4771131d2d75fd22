import type { Device } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { useUpdateDevice } from '../../lib/api/devices';
import { describeError } from '../../lib/errors';
import { showToast, Text, Toggle } from '../ui';

export function MuteToggle({ device }: { device: Device }) {
  const { t } = useTranslation('alerts');
  const update = useUpdateDevice(device.id);
  const pendingValue = update.isPending ? update.variables.alertsMuted : undefined;

  function setMuted(alertsMuted: boolean): void {
    update.mutate(
      { alertsMuted },
      { onError: (error) => showToast(describeError(error), 'error') },
    );
  }

  return (
    <>
      <Text aria-hidden variant="caption" color="textSecondary">
        {t('mute')}
      </Text>
      <Toggle
        label={t('muteBoard', { name: device.name })}
        value={pendingValue ?? device.alertsMuted}
        onChange={setMuted}
      />
    </>
  );
}
