import type { Variable } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsStale } from '../../lib/dashboard/staleness';
import { useAge } from '../../lib/format/useAge';
import { useFormatters } from '../../lib/format/useFormatters';
import { useValueFormatter } from '../../lib/format/useValueFormatter';
import { roundMean } from '../../lib/history/buckets';
import type { ChartPoint } from '../../lib/history/series';
import { useReading } from '../../lib/stores/readings';
import { Quantity, Text } from '../ui';

export interface HeldPoint extends ChartPoint {
  showsSeconds: boolean;
}

interface ChartHeadlineProps {
  variable: Variable;
  heldPoint: HeldPoint | undefined;
}

/** The current value, or the one under the finger. */
export function ChartHeadline({ variable, heldPoint }: ChartHeadlineProps) {
  const { t } = useTranslation('dashboard');
  const { formatDay, formatTime, formatTimeWithSeconds } = useFormatters();
  const formatValue = useValueFormatter(variable);
  const reading = useReading(variable);
  const isStale = useIsStale(variable, reading);
  const age = useAge(reading?.ts ?? null);
  const isBool = variable.type === 'bool';

  function describePoint({ ts, min, max, showsSeconds }: HeldPoint): string {
    const time = `${formatDay(ts)} ${showsSeconds ? formatTimeWithSeconds(ts) : formatTime(ts)}`;
    if (isBool || min === max) return time;
    return `${time} · ${t('valueRange', { min: formatValue(min), max: formatValue(max) })}`;
  }

  const heldValue = heldPoint && (isBool ? heldPoint.mean >= 0.5 : roundMean(heldPoint));
  const ageText = reading ? t('chart.updated', { age }) : t('tile.noValue');
  return (
    <View accessible>
      <Quantity
        value={formatValue(heldValue ?? reading?.value)}
        unit={variable.unit}
        size="hero"
        muted={isStale && !heldPoint}
      />
      <Text variant="caption" color="textSecondary">
        {heldPoint ? describePoint(heldPoint) : ageText}
      </Text>
    </View>
  );
}
