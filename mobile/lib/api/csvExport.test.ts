import { act, renderHook } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createProviders } from '../../testing/createProviders';
import { shareFile } from '../services/shareFile';
import { useCsvExport } from './csvExport';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const downloadFile = jest.spyOn(File, 'downloadFileAsync');

/** The access token has expired, and any request of the client refreshes it. */
async function exportCsv() {
  let accessToken = 'expired';
  const client = {
    api: { request: async () => (accessToken = 'refreshed') },
    auth: { getAccessToken: async () => accessToken },
  };
  const services = { serverUrl: 'https://tinwire.example', shareFile };
  const { result } = renderHook(() => useCsvExport({ deviceId: 'device', key: 'in&out' }), {
    wrapper: createProviders({ client, services }),
  });
  await act(() => result.current.mutateAsync({ durationMs: 1000, endTs: 5000 }));
}

beforeEach(() => jest.clearAllMocks());

test('has the system download the period', async () => {
  await exportCsv();

  const [url] = downloadFile.mock.lastCall;
  expect(url).toBe(
    'https://tinwire.example/devices/device/telemetry.csv?key=in%26out&startTs=4000&endTs=5000',
  );
});

test('refreshes an expired access token before the download', async () => {
  await exportCsv();

  const [, , { headers }] = downloadFile.mock.lastCall;
  expect(headers).toEqual({ Authorization: 'Bearer refreshed' });
});

test('shares the downloaded file', async () => {
  await exportCsv();

  const [, file] = downloadFile.mock.lastCall;
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'text/csv' });
});

test('reports an interrupted download instead of sharing a part of it', async () => {
  downloadFile.mockRejectedValueOnce(new Error('unexpected end of stream'));

  await expect(exportCsv()).rejects.toThrow('The download failed');
  expect(shareAsync).not.toHaveBeenCalled();
});
