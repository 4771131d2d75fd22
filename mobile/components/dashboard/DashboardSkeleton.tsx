import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { TILE_GAP } from '../../lib/dashboard/tileLayout';
import { Card, Skeleton } from '../ui';

const TILE_WIDTHS = ['100%', '40%', '40%', '100%', '40%', '40%'] as const;

export function DashboardSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.grid}>
      {TILE_WIDTHS.map((flexBasis, index) => (
        <Card key={index} style={[styles.tile, { flexBasis }]}>
          <View style={styles.header}>
            <Skeleton width={30} height={30} style={styles.disc} />
            <Skeleton width={64} height={12} />
          </View>
          <Skeleton width={88} height={26} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP, paddingHorizontal: spacing.lg },
  tile: { flexGrow: 1, gap: spacing.xl, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  disc: { borderRadius: radius.full },
});
