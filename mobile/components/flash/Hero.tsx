import { drawScene, ILLUSTRATION_VIEW_BOX, type SceneName } from '@tinwire/flasher';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { applyOpacity, createStyles, radius, usePalette } from '../../constants/theme';

export function Hero({ scene }: { scene: SceneName }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.hero}>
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
}));
