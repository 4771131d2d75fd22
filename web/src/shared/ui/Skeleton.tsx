import { useTranslation } from 'react-i18next';
import styles from './Skeleton.module.css';

export function Skeleton() {
  const { t } = useTranslation();
  return (
    <div role="progressbar" aria-label={t('loading')} className={styles.skeleton}>
      <span />
      <span />
      <span />
      <span />
    </div>
  );
}
