import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import { describeError } from '../../lib/errors';
import { useFormatters } from '../../lib/format/useFormatters';
import type { ChartData } from '../../lib/history/useChartData';
import { Banner, Chip, Text } from '../ui';

interface ChartFooterProps {
  data: ChartData;
  isZoomed: boolean;
  onResetZoom: () => void;
}

export function ChartFooter({ data, isZoomed, onResetZoom }: ChartFooterProps) {
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatTimeRange } = useFormatters();
  const { viewport, detailQuery } = data;

  return (
    <>
      <View style={styles.footer}>
        <Text
          variant="caption"
          color="textSecondary"
          align={isZoomed ? undefined : 'center'}
          style={styles.caption}
        >
          {isZoomed ? formatTimeRange(viewport.startTs, viewport.endTs) : t('chart.hint')}
        </Text>
        {isZoomed && (
          <Chip icon="contract-outline" label={t('chart.resetZoom')} onPress={onResetZoom} />
        )}
      </View>
      {detailQuery.isError && (
        <Banner
          tone="error"
          message={describeError(detailQuery.error)}
          action={{ label: t('common:actions.retry'), onPress: () => void detailQuery.refetch() }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  caption: { flex: 1, paddingHorizontal: spacing.xs },
});
