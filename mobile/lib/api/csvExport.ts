import { useMutation } from '@tanstack/react-query';
import { endpoints } from '@tinwire/protocol';
import { lightFormat } from 'date-fns';
import { getServerTime } from '../clock';
import { resolvePeriod, type Period } from '../history/period';
import { useServices } from '../services/services';
import type { VariableAddress } from '../stores/readings';
import { useClient } from './client';

/**
 * Opens the share sheet with the raw points of a period. They can be millions of rows, so the
 * system downloads them instead of `api`, which would hold them in memory.
 */
export function useCsvExport({ deviceId, key }: VariableAddress) {
  const { api, auth } = useClient();
  const { serverUrl, shareFile } = useServices();
  return useMutation({
    async mutationFn(period: Period) {
      const { startTs, endTs } = resolvePeriod(period, getServerTime());
      const path = endpoints.exportHistory.path.replace(':deviceId', deviceId);
      const query = new URLSearchParams({ key, startTs: String(startTs), endTs: String(endTs) });
      const baseName = key.replace(/[\s./\\:*?"<>|#%]+/g, '_');

      // This request refreshes an expired access token, which the system's download cannot do.
      await api.request('getDevice', { params: { deviceId } });
      await shareFile({
        filename: `${baseName}-${lightFormat(endTs, 'yyyy-MM-dd')}.csv`,
        mimeType: 'text/csv',
        content: {
          url: `${serverUrl}${path}?${query.toString()}`,
          headers: { Authorization: `Bearer ${await auth.getAccessToken()}` },
        },
      });
    },
  });
}
