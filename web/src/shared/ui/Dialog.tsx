import { close } from 'ionicons/icons';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import styles from './Dialog.module.css';

interface DialogProps {
  title: string;
  description?: string;
  isWide?: boolean;
  actions?: ReactNode;
  children?: ReactNode;
  onClose: () => void;
}

/** A modal dialog that is open for as long as it is mounted. */
export function Dialog({ title, description, isWide, actions, children, onClose }: DialogProps) {
  const { t } = useTranslation('common');
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [opener] = useState(document.activeElement);

  useEffect(() => {
    dialogRef.current?.showModal();
    // The browser restores the focus when a dialog is closed, but not when it is removed.
    return () => {
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, [opener]);

  return (
    <dialog
      ref={dialogRef}
      aria-label={title}
      className={styles.dialog}
      data-wide={isWide}
      onClose={onClose}
    >
      <header>
        <h2>{title}</h2>
        {description && <p>{description}</p>}
      </header>
      {children}
      {actions && <footer>{actions}</footer>}
      <div className={styles.close}>
        <Button variant="plain" icon={close} label={t('close')} isLabelHidden onClick={onClose} />
      </div>
    </dialog>
  );
}
