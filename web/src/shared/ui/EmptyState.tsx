import type { ReactNode } from 'react';
import styles from './EmptyState.module.css';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: string;
  title: string;
  description: string;
  /** Buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, children }: EmptyStateProps) {
  return (
    <div className={styles.emptyState}>
      <span className={styles.disc}>
        <Icon icon={icon} size={32} />
      </span>
      <h2>{title}</h2>
      <p>{description}</p>
      <div className={styles.actions}>{children}</div>
    </div>
  );
}
