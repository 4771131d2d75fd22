import type { ComponentProps } from 'react';
import styles from './Button.module.css';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

interface ButtonProps extends Omit<ComponentProps<'button'>, 'children' | 'className'> {
  label: string;
  variant?: 'primary' | 'secondary' | 'plain' | 'destructive';
  icon?: string;
  /** Shows only the icon; `label` becomes the tooltip and the accessible name. */
  isLabelHidden?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  icon,
  isLabelHidden = false,
  isLoading = false,
  disabled,
  ...buttonProps
}: ButtonProps) {
  return (
    <button
      type="button"
      className={isLabelHidden ? styles.iconButton : styles.button}
      data-variant={variant}
      title={isLabelHidden ? label : undefined}
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      {...buttonProps}
    >
      {isLoading ? <Spinner /> : icon && <Icon icon={icon} />}
      {!isLabelHidden && label}
    </button>
  );
}
