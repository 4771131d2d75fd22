import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { ALERT_PAGE_SIZE } from '@tinwire/protocol';
import { useClient } from './client';

export const ALERTS_KEY = ['alerts'];

export function useAlertSummaries() {
  const { api } = useClient();
  return useQuery({
    queryKey: [...ALERTS_KEY, 'summaries'],
    queryFn: ({ signal }) => api.request('listAlertSummaries', { signal }),
  });
}

export function useUnreadAlertCount(): number {
  const { data: summaries = [] } = useAlertSummaries();
  return summaries.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}

/** The loaded pages of one device's alerts as one list, newest first. */
export function useAlertHistory(deviceId: string) {
  const { api } = useClient();
  return useInfiniteQuery({
    queryKey: [...ALERTS_KEY, 'history', deviceId],
    queryFn: ({ pageParam: beforeId, signal }) =>
      api.request('listAlerts', { query: { deviceId, beforeId }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page[ALERT_PAGE_SIZE - 1]?.id,
    select: ({ pages }) => pages.flat(),
  });
}

/** Marks every alert read when `alertIds` is absent. */
export function useMarkAlertsRead() {
  const { api } = useClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: { alertIds?: string[] }) => api.request('markAlertsRead', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ALERTS_KEY }),
  });
}
