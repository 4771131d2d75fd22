import type { Device } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { useDeleteDevice } from '../../lib/api/devices';
import { ConfirmSheet, showToast } from '../ui';

interface DeleteDeviceSheetProps {
  device: Device;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteDeviceSheet({ device, onDeleted, onClose }: DeleteDeviceSheetProps) {
  const { t } = useTranslation('devices', { keyPrefix: 'delete' });
  const deletion = useDeleteDevice(device.id);
  const { name } = device;

  async function deleteDevice(): Promise<void> {
    await deletion.mutateAsync();
    showToast(t('done', { name }));
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      title={t('title', { name })}
      message={t('message')}
      confirmLabel={t('action')}
      destructive
      onConfirm={deleteDevice}
      onClose={onClose}
    />
  );
}
