import { View } from 'react-native';
import { applyOpacity, createStyles, radius } from '../../constants/theme';

export const MARKER_SIZE = 34;

export function PositionMarker() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  halo: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    padding: 8,
    borderRadius: radius.full,
    backgroundColor: applyOpacity(palette.chartBlue, 0.22),
  },
  dot: {
    flex: 1,
    borderWidth: 3,
    borderColor: palette.thumb,
    borderRadius: radius.full,
    backgroundColor: palette.chartBlue,
  },
}));
