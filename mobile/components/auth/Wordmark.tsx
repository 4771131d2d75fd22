import { logo } from '@tinwire/theme';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStyles, radius, spacing, usePalette } from '../../constants/theme';
import { Text } from '../ui';

export function Wordmark() {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.wordmark}>
      <View aria-hidden style={styles.logo}>
        <Svg width={28} height={28} viewBox={logo.viewBox}>
          <Path
            d={logo.path}
            fill="none"
            stroke={palette.onAccent}
            strokeWidth={logo.strokeWidth}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text role="heading" variant="largeTitle" allowFontScaling={false}>
        Tinwire
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  wordmark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  logo: { padding: spacing.xs + 2, borderRadius: radius.md, backgroundColor: palette.accent },
}));
