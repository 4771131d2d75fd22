import type { Variable } from '@tinwire/protocol';
import { useMemo } from 'react';
import { HISTORY_REFETCH_INTERVAL_MS, useHistoryDetail } from '../api/telemetry';
import { appendReadings, summarizeRange, type RangeHistory } from './buckets';
import { resolvePeriod, type Period } from './period';
import { buildSeries } from './series';
import { useLiveReadings } from './useLiveReadings';
import { addPanMargin } from './viewport';

const VISIBLE_POINT_COUNT = 150;

export type ChartData = ReturnType<typeof useChartData>;

/** Combines the history of the chosen range, finer data for a `zoom` into it, and live values. */
export function useChartData(variable: Variable, overview: RangeHistory, zoom: Period | null) {
  const { staleAfterMs } = variable;
  const readings = useLiveReadings(variable, HISTORY_REFETCH_INTERVAL_MS);
  const detailQuery = useHistoryDetail(variable, zoom && addPanMargin(zoom));
  const detail = zoom && detailQuery.data;

  const data = useMemo(() => {
    const liveOverview = appendReadings(overview, readings);
    const wholePeriod = { durationMs: overview.endTs - overview.startTs, endTs: null };
    const bounds = resolvePeriod(wholePeriod, liveOverview.endTs);
    const viewport = resolvePeriod(zoom ?? wholePeriod, bounds.endTs);
    const drawnRange = resolvePeriod(addPanMargin(zoom ?? wholePeriod), bounds.endTs);

    let history = liveOverview;
    if (detail && detail.bucketMs < overview.bucketMs && detail.startTs <= viewport.startTs) {
      if (detail.isLive) history = appendReadings(detail, readings);
      else if (detail.endTs >= viewport.endTs) history = detail;
    }

    const resolutionMs = (viewport.endTs - viewport.startTs) / VISIBLE_POINT_COUNT;
    const summary = summarizeRange(history, viewport);
    return {
      bounds,
      viewport,
      drawnRange,
      series: buildSeries(history, { resolutionMs, staleAfterMs }),
      summary,
      // A line can cross a viewport that lies between two values.
      extremes: summary ?? summarizeRange(history, drawnRange),
    };
  }, [overview, detail, readings, zoom, staleAfterMs]);

  return { ...data, detailQuery };
}
