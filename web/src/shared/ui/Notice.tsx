import {
  alertCircle,
  checkmarkCircle,
  ellipseOutline,
  informationCircle,
  warning,
} from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import styles from './Notice.module.css';

const TONE_ICONS = {
  neutral: ellipseOutline,
  info: informationCircle,
  success: checkmarkCircle,
  warning,
  error: alertCircle,
};

interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  title: string;
  description?: string;
  /** Buttons, shown at the end of the row. */
  children?: ReactNode;
}

export function Notice({ tone, title, description, children }: NoticeProps) {
  return (
    <div role={tone === 'error' ? 'alert' : 'status'} className={styles.notice} data-tone={tone}>
      <Icon icon={TONE_ICONS[tone]} size={20} />
      <p>
        <strong>{title}</strong> {description}
      </p>
      {children}
    </div>
  );
}
