import type { Variable } from '@tinwire/protocol';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../lib/api/telemetry';
import { useFormatters } from '../../lib/format/useFormatters';
import type { RangeHistory } from '../../lib/history/buckets';
import type { Period } from '../../lib/history/period';
import { HistorySkeleton } from '../dashboard/HistorySkeleton';
import { VariableScreen } from '../dashboard/VariableScreen';
import { QueryState, SegmentedControl } from '../ui';
import { ChartHeadline, type HeldPoint } from './ChartHeadline';
import { HistoryChart } from './HistoryChart';

const RANGES_MS = [1, 6, 24, 7 * 24, 30 * 24].map((hours) => hours * millisecondsInHour);

/** 24 hours, or the shortest range that holds all values of a board that started recently. */
function fitRange({ buckets: [firstBucket], startTs, endTs }: RangeHistory): number {
  const filledMs = endTs - Math.max(firstBucket?.ts ?? startTs, startTs);
  return RANGES_MS.find((rangeMs) => rangeMs >= filledMs) ?? millisecondsInDay;
}

export function ChartView({ variable }: { variable: Variable }) {
  const { t } = useTranslation('dashboard');
  const { formatDuration } = useFormatters();
  // Null until the last day has loaded, which decides the first range.
  const [rangeMs, setRangeMs] = useState<number | null>(null);
  const [zoom, setZoom] = useState<Period | null>(null);
  const [heldPoint, setHeldPoint] = useState<HeldPoint>();
  const period = { durationMs: rangeMs ?? millisecondsInDay, endTs: null };
  const historyQuery = useHistory(variable, period.durationMs);
  if (rangeMs === null && historyQuery.data && !historyQuery.isPlaceholderData) {
    chooseRange(fitRange(historyQuery.data));
  }

  function chooseRange(newRangeMs: number): void {
    setRangeMs(newRangeMs);
    setZoom(null);
  }

  return (
    <VariableScreen variable={variable} period={zoom ?? period}>
      <ChartHeadline variable={variable} heldPoint={heldPoint} />
      <SegmentedControl
        label={t('period.label')}
        options={RANGES_MS.map((value) => ({ value, label: formatDuration(value) }))}
        value={period.durationMs}
        onChange={chooseRange}
      />
      <QueryState query={historyQuery} skeleton={<HistorySkeleton />}>
        {(history) => (
          <HistoryChart
            variable={variable}
            history={history}
            zoom={zoom}
            heldPoint={heldPoint}
            onZoom={setZoom}
            onHoldPoint={setHeldPoint}
          />
        )}
      </QueryState>
    </VariableScreen>
  );
}
