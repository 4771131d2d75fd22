import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Api } from '@tinwire/client';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';
import { getServerTime } from '../clock';
import { coarsenHistory, type RangeHistory } from '../history/buckets';
import { resolvePeriod, type Period, type TimeRange } from '../history/period';
import type { VariableAddress } from '../stores/readings';
import { useClient } from './client';
import { getDeviceKey } from './devices';
import { TRANSIENT_QUERY_OPTIONS } from './queryClient';

// The socket delivers new values. A refetch drops the oldest and adds those that arrived late.
export const HISTORY_REFETCH_INTERVAL_MS = millisecondsInMinute;
export const TRACK_REFETCH_INTERVAL_MS = 5 * millisecondsInMinute;

/** The recent history is saved for offline use, and a sparkline needs at most 200 buckets. */
const RECENT_COARSENING_FACTOR = 5;

export const LAST_DAY: Period = { durationMs: millisecondsInDay, endTs: null };

function getTelemetryKey({ deviceId, key }: VariableAddress, ...resource: unknown[]): unknown[] {
  return getDeviceKey(deviceId, 'telemetry', key, ...resource);
}

function createRequest({ deviceId, key }: VariableAddress, range: TimeRange, signal: AbortSignal) {
  return { params: { deviceId }, query: { key, ...range }, signal };
}

async function fetchHistory(
  api: Api,
  variable: VariableAddress,
  range: TimeRange,
  signal: AbortSignal,
): Promise<RangeHistory> {
  return { ...range, ...(await api.request('getHistory', createRequest(variable, range, signal))) };
}

function useHistoryOptions(variable: VariableAddress, period: Period | null) {
  const { api } = useClient();
  const isLive = period?.endTs === null;
  return queryOptions({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: getTelemetryKey(variable, 'history', period),
    queryFn: period
      ? async ({ signal }) => {
          const range = resolvePeriod(period, getServerTime());
          return { ...(await fetchHistory(api, variable, range, signal)), isLive };
        }
      : skipToken,
    staleTime: 0,
    refetchInterval: isLive && HISTORY_REFETCH_INTERVAL_MS,
  });
}

/** The last `durationMs`. While the last day loads, and offline, a chart tile's data stands in. */
export function useHistory(variable: VariableAddress, durationMs: number) {
  const queryClient = useQueryClient();
  const placeholderData = useMemo(() => {
    const recent = queryClient.getQueryData<RangeHistory>(getTelemetryKey(variable, 'recent'));
    if (!recent || durationMs !== LAST_DAY.durationMs) return undefined;
    return { ...recent, startTs: recent.endTs - durationMs, isLive: true };
  }, [queryClient, variable, durationMs]);
  return useQuery({ ...useHistoryOptions(variable, { durationMs, endTs: null }), placeholderData });
}

/** Fetches nothing without a `period`. The data of the previous one stays until the next has loaded. */
export function useHistoryDetail(variable: VariableAddress, period: Period | null) {
  return useQuery({ ...useHistoryOptions(variable, period), placeholderData: keepPreviousData });
}

/** The last day. If values fill less than half of it, only the time since the first, in more detail. */
export function useRecentHistory(variable: VariableAddress) {
  const { api } = useClient();
  return useQuery({
    queryKey: getTelemetryKey(variable, 'recent'),
    async queryFn({ signal }) {
      const range = resolvePeriod(LAST_DAY, getServerTime());
      let history = await fetchHistory(api, variable, range, signal);
      const startTs = history.buckets[0]?.ts ?? range.endTs - millisecondsInMinute;
      const filledMs = range.endTs - startTs;
      if (filledMs > 0 && filledMs < LAST_DAY.durationMs / 2) {
        history = await fetchHistory(api, variable, { ...range, startTs }, signal);
      }
      return coarsenHistory(history, RECENT_COARSENING_FACTOR);
    },
    staleTime: 0,
    refetchInterval: HISTORY_REFETCH_INTERVAL_MS,
  });
}

export function useTrack(variable: VariableAddress, period: Period) {
  const { api } = useClient();
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: getTelemetryKey(variable, 'track', period),
    queryFn({ signal }) {
      const range = resolvePeriod(period, getServerTime());
      return api.request('getTrack', createRequest(variable, range, signal));
    },
    refetchInterval: TRACK_REFETCH_INTERVAL_MS,
  });
}
