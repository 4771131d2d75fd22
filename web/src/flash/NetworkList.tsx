import type { WifiForm } from '@tinwire/flasher';
import { chevronForward, eyeOffOutline, search, wifi } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Icon } from '../shared/ui/Icon';
import { Spinner } from '../shared/ui/Spinner';
import list from './List.module.css';
import { RowTexts } from './RowTexts';

export function NetworkList({ form, isScanning }: { form: WifiForm; isScanning: boolean }) {
  const { t } = useTranslation('flash');
  if (isScanning) {
    return (
      <div role="status" className={list.list}>
        <div className={list.row}>
          <Spinner />
          <RowTexts title={t('wifi.scanning')} subtitle={t('wifi.bandNote')} />
        </div>
      </div>
    );
  }
  return (
    <div className={list.group}>
      <ul aria-label={t('wifi.networks')} className={list.list}>
        {form.choices.length === 0 && (
          <li className={list.row}>
            <Icon icon={search} size={20} />
            <RowTexts title={t('wifi.empty')} subtitle={t('wifi.emptyHint')} />
          </li>
        )}
        {form.choices.map(({ key, name, description, select }) => (
          <NetworkRow key={key} icon={wifi} title={name} subtitle={description} onClick={select} />
        ))}
        <NetworkRow
          icon={eyeOffOutline}
          title={t('wifi.hidden')}
          onClick={form.selectHiddenNetwork}
        />
      </ul>
      <p className={list.caption}>{t('wifi.bandNote')}</p>
    </div>
  );
}

interface NetworkRowProps {
  icon: string;
  title: string;
  subtitle?: string;
  onClick: () => void;
}

function NetworkRow({ icon, onClick, ...texts }: NetworkRowProps) {
  return (
    <li>
      <button type="button" className={list.row} onClick={onClick}>
        <Icon icon={icon} size={20} />
        <RowTexts {...texts} />
        <Icon icon={chevronForward} />
      </button>
    </li>
  );
}
