import { drawScene, ILLUSTRATION_VIEW_BOX, type SceneName } from '@tinwire/flasher';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { applyOpacity, createStyles, radius, usePalette } from '../../constants/theme';

/** In a lower window, the full picture would push the current step off the screen. */
const MIN_TALL_WINDOW_HEIGHT = 740;

export function Hero({ scene }: { scene: SceneName }) {
  const styles = useStyles();
  const palette = usePalette();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_TALL_WINDOW_HEIGHT;
  return (
    <View aria-hidden style={[styles.hero, isCompact && styles.compact]}>
      <Svg width="100%" height="100%" viewBox={ILLUSTRATION_VIEW_BOX}>
        {drawScene(scene, palette).map((pathProps, index) => (
          <Path key={index} {...pathProps} />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  hero: {
    height: 150,
    borderRadius: radius.xl,
    overflow: 'hidden',
    backgroundColor: applyOpacity(palette.accent),
  },
  compact: { height: 92 },
}));
