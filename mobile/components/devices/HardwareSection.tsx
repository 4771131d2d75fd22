import { CHIP_NAMES, type Device } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../ui';

export function HardwareSection({ device }: { device: Device }) {
  const { t } = useTranslation('devices', { keyPrefix: 'settings' });
  const { chip, flashMb, psramMb, mac, firmwareVersion } = device;
  return (
    <ListGroup title={t('hardware')}>
      <ListRow title={t('chip')} value={CHIP_NAMES[chip]} />
      <ListRow title={t('flash')} value={t('megabytes', { size: flashMb })} />
      <ListRow
        title={t('psram')}
        value={psramMb > 0 ? t('megabytes', { size: psramMb }) : t('noPsram')}
      />
      <ListRow title={t('mac')} value={mac.match(/../g)?.join(':')} />
      {firmwareVersion !== '' && <ListRow title={t('firmware')} value={firmwareVersion} />}
    </ListGroup>
  );
}
