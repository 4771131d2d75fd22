import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, spacing } from '../../constants/theme';
import { Skeleton } from '../ui';

/** The widths of the lines inside each block, in percent. */
const BLOCKS = [
  [64, 52, 46],
  [70, 78, 40, 58],
];

export function CodeSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.page}>
      {BLOCKS.map((widths, index) => (
        <View key={index} style={styles.block}>
          <Skeleton width="22%" height={11} />
          {widths.map((width) => (
            <Skeleton key={width} width={`${width}%`} height={11} style={styles.indented} />
          ))}
          <Skeleton width="10%" height={11} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  page: { flex: 1, gap: spacing.xxl, padding: spacing.lg, backgroundColor: palette.surface },
  block: { gap: 10 },
  indented: { marginLeft: spacing.lg },
}));
