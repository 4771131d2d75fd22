import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, usePalette } from '../../constants/theme';
import { HISTORY_REFETCH_INTERVAL_MS, useRecentHistory } from '../../lib/api/telemetry';
import { useFormatters } from '../../lib/format/useFormatters';
import { appendReadings, summarizeRange, type RangeHistory } from '../../lib/history/buckets';
import { buildSeries } from '../../lib/history/series';
import { useLiveReadings } from '../../lib/history/useLiveReadings';
import { Sparkline } from '../chart/Sparkline';
import { Skeleton, Text } from '../ui';
import { tileStyles } from './tileStyles';
import { TileValue } from './TileValue';
import type { TileBodyProps } from './useTileState';

const SPARKLINE_HEIGHT = 64;
const SPARKLINE_POINT_COUNT = 72;

export function ChartBody({ state, width }: TileBodyProps) {
  const { variable } = state;
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatDuration, formatMeasurement } = useFormatters();
  const color = usePalette()[state.color];
  const query = useRecentHistory(variable);
  const readings = useLiveReadings(variable, HISTORY_REFETCH_INTERVAL_MS);
  const history = query.data && appendReadings(query.data, readings);
  const isBool = variable.type === 'bool';

  function describeHistory(loadedHistory: RangeHistory): string {
    const summary = summarizeRange(loadedHistory, loadedHistory);
    if (!summary) return '';
    const duration = formatDuration(loadedHistory.endTs - loadedHistory.startTs);
    if (isBool || summary.min === summary.max) return duration;
    const extremes = { min: formatMeasurement(summary.min), max: formatMeasurement(summary.max) };
    return `${duration} · ${t('valueRange', extremes)}`;
  }

  return (
    <View style={tileStyles.content}>
      <View style={styles.values}>
        <View aria-hidden>
          <TileValue state={state} availableWidth={width - 2 * spacing.md} />
        </View>
        <Text variant="caption" color="textSecondary">
          {history ? describeHistory(history) : query.isError && t('common:states.errorTitle')}
        </Text>
      </View>
      <View aria-hidden style={styles.sparkline}>
        {query.isLoading && <Skeleton height={SPARKLINE_HEIGHT - 20} style={styles.skeleton} />}
        {history && (
          <Sparkline
            series={buildSeries(history, {
              resolutionMs: (history.endTs - history.startTs) / SPARKLINE_POINT_COUNT,
              staleAfterMs: variable.staleAfterMs,
            })}
            range={history}
            isStepped={isBool}
            color={color}
            width={width}
            height={SPARKLINE_HEIGHT}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  sparkline: { height: SPARKLINE_HEIGHT },
  skeleton: { marginTop: spacing.sm, marginHorizontal: spacing.md },
});
