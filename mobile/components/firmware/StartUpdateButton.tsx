import type { Device } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { useStartFirmwareUpdate } from '../../lib/api/firmware';
import { describeError } from '../../lib/errors';
import { Banner, Button } from '../ui';

export function StartUpdateButton({ device, isRetry }: { device: Device; isRetry: boolean }) {
  const { t } = useTranslation(['firmware', 'common']);
  const { mutate: startUpdate, isPending, error } = useStartFirmwareUpdate(device.id);
  if (device.status !== 'online') return <Banner tone="info" message={t('offline')} />;
  return (
    <>
      {error && <Banner tone="error" message={describeError(error)} />}
      <Button
        label={isRetry ? t('common:actions.retry') : t('start')}
        variant={isRetry ? 'secondary' : 'primary'}
        loading={isPending}
        onPress={() => startUpdate()}
      />
    </>
  );
}
