import { memo } from 'react';
import styles from './Icon.module.css';

interface IconProps {
  /** An export of `ionicons/icons`: SVG markup in a data URL. */
  icon: string;
  size?: number;
}

/** Memoized, because each render would make the browser parse and paint the markup again. */
export const Icon = memo(function Icon({ icon, size = 18 }: IconProps) {
  const markup = icon.slice(icon.indexOf('<svg'));
  return (
    <span
      aria-hidden
      className={styles.icon}
      style={{ width: size, height: size }}
      dangerouslySetInnerHTML={{ __html: markup }}
    />
  );
});
