import type { Step } from '@tinwire/flasher';
import { checkmark, close } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Icon } from '../shared/ui/Icon';
import { Spinner } from '../shared/ui/Spinner';
import list from './List.module.css';
import { RowTexts } from './RowTexts';
import styles from './StepList.module.css';

const STATUS_ICONS = { pending: null, active: null, done: checkmark, failed: close };

export function StepList({ steps }: { steps: Step[] }) {
  const { t } = useTranslation('flash');
  return (
    <ol className={list.list}>
      {steps.map(({ number, status, title, detail, progress, isBusy }) => (
        <li key={number} className={styles.step} data-status={status}>
          <span role="img" aria-label={t(`status.${status}`)} className={styles.marker}>
            {STATUS_ICONS[status] ? <Icon icon={STATUS_ICONS[status]} size={16} /> : number}
          </span>
          <RowTexts title={title} subtitle={detail}>
            {progress !== undefined && <progress aria-label={title} max={100} value={progress} />}
          </RowTexts>
          {isBusy && <Spinner />}
        </li>
      ))}
    </ol>
  );
}
