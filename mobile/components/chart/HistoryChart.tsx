import type { Variable } from '@tinwire/protocol';
import { formatVariableLabel } from '@tinwire/reference';
import { millisecondsInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { RangeHistory } from '../../lib/history/buckets';
import type { Period } from '../../lib/history/period';
import { findNearestPoint } from '../../lib/history/series';
import { useChartData } from '../../lib/history/useChartData';
import { convertToZoom } from '../../lib/history/viewport';
import { useLayoutSize } from '../../lib/useLayoutSize';
import { Card, EmptyState, Text } from '../ui';
import { ChartFooter } from './ChartFooter';
import type { HeldPoint } from './ChartHeadline';
import { ChartStatistics } from './ChartStatistics';
import { Plot } from './Plot';

interface HistoryChartProps {
  variable: Variable;
  history: RangeHistory;
  /** Null shows all of `history`. */
  zoom: Period | null;
  heldPoint: HeldPoint | undefined;
  onZoom: (zoom: Period | null) => void;
  onHoldPoint: (point: HeldPoint | undefined) => void;
}

export function HistoryChart(props: HistoryChartProps) {
  const { variable, history, zoom, heldPoint, onZoom, onHoldPoint } = props;
  const { t } = useTranslation('dashboard', { keyPrefix: 'chart' });
  const { size, onLayout } = useLayoutSize();
  const data = useChartData(variable, history, zoom);
  const { series, summary, viewport, bounds } = data;

  function holdNearestPoint(ts: number | null): void {
    const point = ts === null ? undefined : findNearestPoint(series, ts, viewport);
    const showsSeconds = viewport.endTs - viewport.startTs <= millisecondsInHour;
    onHoldPoint(point && { ...point, showsSeconds });
  }

  if (!summary && !zoom) {
    return (
      <EmptyState icon="analytics-outline" title={t('empty.title')} message={t('empty.message')} />
    );
  }
  return (
    <>
      <Card style={[styles.card, variable.type === 'bool' && styles.boolCard]}>
        <View
          accessible
          role="img"
          aria-label={t('label', { name: formatVariableLabel(variable.key) })}
          onLayout={onLayout}
          style={styles.plot}
        >
          {!data.extremes && (
            <Text color="textSecondary" align="center">
              {t('empty.title')}
            </Text>
          )}
          {size && (
            <Plot
              variable={variable}
              data={data}
              size={size}
              heldPoint={heldPoint}
              onViewportChange={(newViewport) => onZoom(convertToZoom(newViewport, bounds))}
              onHold={holdNearestPoint}
            />
          )}
        </View>
      </Card>
      <ChartStatistics variable={variable} summary={summary} />
      <ChartFooter data={data} isZoomed={zoom !== null} onResetZoom={() => onZoom(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    height: 240,
    maxHeight: 430,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  boolCard: { flexGrow: 0 },
  plot: { flex: 1, justifyContent: 'center' },
});
