import { filterTrackNoise } from '@tinwire/protocol';
import { useMemo } from 'react';
import { TRACK_REFETCH_INTERVAL_MS, useTrack } from '../api/telemetry';
import { getServerTime } from '../clock';
import { resolvePeriod, type Period } from '../history/period';
import { useLiveReadings } from '../history/useLiveReadings';
import type { VariableAddress } from '../stores/readings';

/** The fetched track of `period` and the positions that arrived since, without noise. */
export function useLiveTrack(variable: VariableAddress, period: Period) {
  const query = useTrack(variable, period);
  const readings = useLiveReadings(variable, TRACK_REFETCH_INTERVAL_MS);

  const track = useMemo(() => {
    const fetchedPoints = query.data ?? [];
    const afterTs = fetchedPoints.at(-1)?.ts ?? resolvePeriod(period, getServerTime()).startTs;
    const livePoints = readings
      .filter(({ ts }) => ts > afterTs && ts <= (period.endTs ?? Infinity))
      .flatMap(({ value, ts }) => (typeof value === 'object' ? { ...value, ts } : []));
    return filterTrackNoise([...fetchedPoints, ...livePoints]);
  }, [query.data, readings, period]);

  return { query, track };
}
