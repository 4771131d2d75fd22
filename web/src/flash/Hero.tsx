import { drawScene, ILLUSTRATION_VIEW_BOX, type SceneName } from '@tinwire/flasher';
import { palettes } from '@tinwire/theme';
import styles from './Hero.module.css';

/** Draws the scene once for each colour scheme; the style sheet shows one of them. */
export function Hero({ scene }: { scene: SceneName }) {
  return (
    <svg aria-hidden className={styles.hero} viewBox={ILLUSTRATION_VIEW_BOX}>
      {Object.entries(palettes).map(([scheme, palette]) => (
        <g key={scheme} className={styles[scheme]}>
          {drawScene(scene, palette).map((pathProps, index) => (
            <path key={index} {...pathProps} />
          ))}
        </g>
      ))}
    </svg>
  );
}
