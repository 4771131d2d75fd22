import { deviceNameSchema, MAX_DEVICE_NAME_LENGTH, type Device } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { useUpdateDevice } from '../../lib/api/devices';
import { PromptSheet } from '../ui';

export function RenameDeviceSheet({ device, onClose }: { device: Device; onClose: () => void }) {
  const { t } = useTranslation('devices', { keyPrefix: 'rename' });
  const update = useUpdateDevice(device.id);

  function validateName(name: string): string | undefined {
    if (deviceNameSchema.safeParse(name).success) return undefined;
    return t('error', { maxLength: MAX_DEVICE_NAME_LENGTH });
  }

  return (
    <PromptSheet
      title={t('title')}
      label={t('label')}
      initialValue={device.name}
      inputProps={{ selectTextOnFocus: true }}
      validate={validateName}
      onSubmit={(name) => update.mutateAsync({ name })}
      onClose={onClose}
    />
  );
}
