import { CHIP_NAMES, type Device } from '@tinwire/protocol';
import { hardwareChipOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Icon } from '../shared/ui/Icon';
import styles from './Sidebar.module.css';

interface DeviceListProps {
  devices: Device[];
  selectedId: string;
  onSelect: (deviceId: string) => void;
}

export function DeviceList({ devices, selectedId, onSelect }: DeviceListProps) {
  const { t } = useTranslation();
  return (
    <nav aria-label={t('boards.title')} className={styles.devices}>
      <header>
        <h2>{t('boards.title')}</h2>
      </header>
      {devices.map(({ id, name, chip, status }) => (
        <button
          key={id}
          type="button"
          aria-current={id === selectedId}
          onClick={() => onSelect(id)}
        >
          <span className={styles.disc}>
            <Icon icon={hardwareChipOutline} />
          </span>
          <span className={styles.name}>
            {name}
            <span className={styles.state} data-on={status === 'online'}>
              {t(`boards.${status}`)} · {CHIP_NAMES[chip]}
            </span>
          </span>
        </button>
      ))}
    </nav>
  );
}
