import type { Variable } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { useValueFormatter } from '../../lib/format/useValueFormatter';
import { roundMean, type Summary } from '../../lib/history/buckets';
import { StatisticsCard } from '../ui';

interface ChartStatisticsProps {
  variable: Variable;
  summary: Summary | null;
}

/** Lowest, average and highest for a number, and the share of each state for a bool. */
export function ChartStatistics({ variable, summary }: ChartStatisticsProps) {
  const { t } = useTranslation('dashboard', { keyPrefix: 'chart' });
  const formatValue = useValueFormatter(variable);
  const isBool = variable.type === 'bool';
  const unit = summary && (isBool ? '%' : variable.unit);
  const createStatistic = (label: string, getValue: (summary: Summary) => number) => ({
    label,
    value: formatValue(summary ? getValue(summary) : undefined),
    unit,
  });

  const statistics = isBool
    ? [
        createStatistic(formatValue(true), ({ mean }) => Math.round(100 * mean)),
        createStatistic(formatValue(false), ({ mean }) => 100 - Math.round(100 * mean)),
      ]
    : [
        createStatistic(t('lowest'), ({ min }) => min),
        createStatistic(t('average'), roundMean),
        createStatistic(t('highest'), ({ max }) => max),
      ];
  return <StatisticsCard statistics={statistics} />;
}
