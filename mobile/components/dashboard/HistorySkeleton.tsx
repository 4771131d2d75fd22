import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { Skeleton } from '../ui';

/** Stands for a chart or a map with its statistics. */
export function HistorySkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.blocks}>
      <Skeleton height={240} style={[styles.block, styles.mainBlock]} />
      <Skeleton height={70} style={styles.block} />
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { flexGrow: 1, gap: spacing.md },
  block: { borderRadius: radius.lg },
  mainBlock: { flexGrow: 1 },
});
