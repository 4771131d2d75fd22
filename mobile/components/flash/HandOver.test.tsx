import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createSampleClient } from '../../testing/createSampleClient';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { HandOver } from './HandOver';

jest.spyOn(router, 'dismissTo').mockImplementation();
jest.useFakeTimers();

const UNFINISHED = { id: 'device', name: 'Greenhouse', status: 'provisioning', connectedAt: null };
const ONLINE = { ...UNFINISHED, status: 'online', connectedAt: 1_000 };

const listDevices = jest.fn();

async function renderHandOver(mode, device) {
  listDevices.mockResolvedValue([device]);
  renderWithProviders(<HandOver mode={mode} deviceId={device.id} />, {
    client: createSampleClient({ listDevices }),
    services: { serverUrl: 'https://tinwire.example' },
  });
  await screen.findByText('Continue on a computer');
}

async function refetchDevice(device) {
  listDevices.mockResolvedValue([device]);
  focusManager.onFocus();
  await act(() => jest.runOnlyPendingTimersAsync());
}

beforeEach(() => jest.clearAllMocks());

test('a resumed set-up ends when its board comes online', async () => {
  await renderHandOver('flash', UNFINISHED);

  await refetchDevice(ONLINE);

  expect(router.dismissTo).toHaveBeenCalledWith('/devices');
});

test.each(['wifi', 'flash'])('mode %s stays open when a working board reconnects', async (mode) => {
  await renderHandOver(mode, ONLINE);

  await refetchDevice({ ...ONLINE, connectedAt: 2_000 });

  expect(router.dismissTo).not.toHaveBeenCalled();
});

test('Done ends the Wi-Fi change of a working board', async () => {
  await renderHandOver('wifi', ONLINE);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(router.dismissTo).toHaveBeenCalledWith('/devices');
});
