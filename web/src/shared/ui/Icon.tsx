import styles from './Icon.module.css';

interface IconProps {
  /** An export of `ionicons/icons`: SVG markup in a data URL. */
  icon: string;
  size?: number;
}

export function Icon({ icon, size = 18 }: IconProps) {
  const markup = icon.slice(icon.indexOf('<svg'));
  return (
    <span
      aria-hidden
      className={styles.icon}
      style={{ width: size, height: size }}
      dangerouslySetInnerHTML={{ __html: markup }}
    />
  );
}
