import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { createStyles, radius, spacing } from '../../constants/theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing block that stands where content will appear. */
export function Skeleton({ width, height, style }: SkeletonProps) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return <Animated.View style={[styles.block, { width, height, opacity }, style]} />;
}

/** The loading state of a list. It brings the screen's side margins with it. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={40} height={40} style={styles.disc} />
          <View style={styles.lines}>
            <Skeleton width="50%" height={14} />
            <Skeleton width="80%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  block: { borderRadius: radius.sm, backgroundColor: palette.border },
  list: { gap: spacing.md, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disc: { borderRadius: radius.full },
  lines: { flex: 1, gap: spacing.sm },
}));
