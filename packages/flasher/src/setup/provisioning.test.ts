import { describe, expect, vi } from 'vitest';
import { getCredentials, NETWORKS, test } from '../testing/setupBench';
import { encodeUtf8 } from '../utf8';

describe.concurrent('provisioning', () => {
  test('offers the visible networks of the board’s own scan', async ({ bench }) => {
    const setup = await bench.flashBoard();

    expect(setup.store.getState().networks).toEqual([
      { ssid: encodeUtf8('Home'), rssi: -40, isSecured: true },
      { ssid: encodeUtf8(NETWORKS.unicode.ssid), rssi: -50, isSecured: true },
      { ssid: encodeUtf8('Hotel'), rssi: -80, isSecured: false },
    ]);
  });

  test.for([
    ['wrong-password', { ...NETWORKS.home, password: 'Correct horse' }],
    ['network-not-found', { ...NETWORKS.home, ssid: 'Home 5G' }],
    ['server-unreachable', NETWORKS.withoutInternet],
  ])('returns to the network choice after %s', async ([wifiError, network], { bench }) => {
    const setup = await bench.flashBoard();

    await setup.joinNetwork(getCredentials(network));

    expect(setup.store.getState()).toMatchObject({ phase: 'choosingNetwork', wifiError });
  });

  test('joins after a wrong password without another write', async ({ bench }) => {
    const setup = await bench.flashBoard();
    const writeFlash = vi.spyOn(bench.board.flash, 'write');
    await setup.joinNetwork(getCredentials({ ...NETWORKS.home, password: 'wrong' }));

    await setup.joinNetwork(getCredentials(NETWORKS.home));

    expect(setup.store.getState().state).toBe('done');
    expect(writeFlash).not.toHaveBeenCalled();
  });

  test('joins a hidden network', async ({ bench }) => {
    const setup = await bench.flashBoard();
    await setup.joinNetwork(getCredentials(NETWORKS.hidden));
    expect(setup.store.getState().state).toBe('done');
  });

  test('passes spaces, quotes and combining marks byte for byte', async ({ bench }) => {
    const setup = await bench.flashBoard();
    await setup.joinNetwork(getCredentials(NETWORKS.unicode));
    expect(setup.store.getState().state).toBe('done');
  });

  test('changes the Wi-Fi of a known board without a write', async ({ bench }) => {
    const device = await bench.completeSetup();
    const writeFlash = vi.spyOn(bench.board.flash, 'write');

    const setup = await bench.connectBoard({ mode: 'wifi', deviceId: device.id });
    await setup.joinNetwork(getCredentials(NETWORKS.hidden));

    expect(setup.store.getState().state).toBe('done');
    expect(writeFlash).not.toHaveBeenCalled();
  });
});

test('sends neither the SSID nor the password to the server', async ({ bench, onTestFinished }) => {
  const fetchSpy = vi.spyOn(globalThis, 'fetch');
  onTestFinished(() => fetchSpy.mockRestore());

  await bench.completeSetup();

  const requests = fetchSpy.mock.calls.map(([url, { body }]) => `${url} ${body}`).join('\n');
  expect(requests).toContain('"mac"');
  expect(requests).not.toMatch(/Home|horse/);
});
