import { describe, expect, vi } from 'vitest';
import { FlashError } from '../flashError';
import { getCredentials, NETWORKS, test } from '../testing/setupBench';

function isFlashBlank({ flash }) {
  return flash.bytes.equals(Buffer.alloc(flash.bytes.length, 0xff));
}

function waitForScriptState({ api }, scriptState) {
  return vi.waitFor(
    async () => expect(await api.request('listDevices')).toMatchObject([{ scriptState }]),
    { timeout: 10_000 },
  );
}

function replaceBuildList({ api }, builds) {
  const sendRequest = api.request.bind(api);
  vi.spyOn(api, 'request').mockImplementation(async (name, ...request) =>
    name === 'listFirmwareBuilds' ? builds : sendRequest(name, ...request),
  );
}

function cancelInPhase(setup, phase) {
  const unsubscribe = setup.store.subscribe((job) => {
    if (job.phase !== phase) return;
    unsubscribe();
    setTimeout(() => setup.cancel());
  });
}

describe.concurrent('a new board', () => {
  test('passes through the states of a FlashJob in order', async ({ bench }) => {
    const setup = bench.createSetup();
    const states = new Set();
    setup.store.subscribe(({ state }) => states.add(state));

    await setup.connect();
    await setup.install();
    await setup.joinNetwork(getCredentials(NETWORKS.home));

    expect([...states]).toEqual(['detecting', 'flashing', 'provisioning', 'done']);
  });

  test('is not reset when the server has no firmware', async ({ bench }) => {
    replaceBuildList(bench, []);
    const setSignals = vi.spyOn(bench.board, 'setSignals');

    const setup = await bench.connectBoard();

    expect(setup.store.getState().error).toBe('no-firmware');
    expect(setSignals).not.toHaveBeenCalled();
  });

  test('is not written when the server has no build for its chip', async ({ bench }) => {
    replaceBuildList(bench, [{ name: 'c3' }]);

    const setup = await bench.connectBoard();

    expect(setup.store.getState()).toMatchObject({ phase: 'detecting', error: 'no-firmware' });
    expect(isFlashBlank(bench.board)).toBe(true);
  });

  test('is not written when a download fails its SHA-256 check', async ({ bench }) => {
    vi.spyOn(bench.api, 'download').mockResolvedValueOnce(Buffer.from('truncated'));

    const setup = await bench.flashBoard();

    expect(setup.store.getState().error).toBe('download-corrupt');
    expect(isFlashBlank(bench.board)).toBe(true);
  });

  test('is not flashed twice when the cable is pulled at the Wi-Fi step', async ({ bench }) => {
    const setup = await bench.flashBoard();
    bench.board.unplug();
    await setup.scanNetworks();
    expect(setup.store.getState().error).toBe('disconnected');

    await setup.connect();

    expect(setup.store.getState().phase).toBe('choosingNetwork');
  });
});

describe.concurrent('a known board', () => {
  test('keeps its record', async ({ bench }) => {
    const { id, name } = await bench.completeSetup();

    await bench.completeSetup();

    expect(await bench.api.request('listDevices')).toMatchObject([{ id, name }]);
  });

  test('keeps its network', async ({ bench }) => {
    await bench.completeSetup();
    const setup = await bench.flashBoard();

    await setup.keepNetwork();

    expect(setup.store.getState().state).toBe('done');
  });

  test('keeps its files', async ({ bench }) => {
    const device = await bench.completeSetup();
    const file = { params: { deviceId: device.id }, query: { path: 'notes.txt' } };
    await bench.api.uploadFile({ ...file, body: Buffer.from('calibrated') });

    const setup = await bench.flashBoard();
    await setup.keepNetwork();

    const content = await bench.api.download('downloadFile', file);
    expect(Buffer.from(content).toString()).toBe('calibrated');
  });

  test('has its script stopped on request', async ({ bench }) => {
    await bench.completeSetup();
    await waitForScriptState(bench, 'running');

    const setup = await bench.connectBoard();
    await setup.install({ shouldStopScript: true });

    await waitForScriptState(bench, 'stopped');
  });

  test('has its script stopped also by a retry after flashing', async ({ bench }) => {
    await bench.completeSetup();
    await waitForScriptState(bench, 'running');
    const setup = await bench.connectBoard();
    vi.spyOn(bench.flasher, 'setServer').mockRejectedValueOnce(new FlashError('disconnected'));
    await setup.install({ shouldStopScript: true });

    await setup.connect();

    await waitForScriptState(bench, 'stopped');
  });

  test('is refused when the user chose another board', async ({ bench }) => {
    const body = { mac: 'A0B1C2D3E4F5', chip: 'C3', flashMb: 4, psramMb: 0 };
    const { device } = await bench.api.request('registerDevice', { body });

    const setup = await bench.connectBoard({ deviceId: device.id });

    expect(setup.store.getState().error).toBe('different-board');
  });
});

describe.concurrent('leaving halfway', () => {
  test('before flashing adds no device', async ({ bench }) => {
    const setup = await bench.connectBoard();
    await setup.cancel();
    expect(await bench.api.request('listDevices')).toEqual([]);
  });

  test('during the download adds no device', async ({ bench }) => {
    const setup = await bench.connectBoard();
    await Promise.all([setup.install(), setup.cancel()]);
    expect(await bench.api.request('listDevices')).toEqual([]);
  });

  test('after flashing leaves a device from which to resume', async ({ bench }) => {
    await (await bench.flashBoard()).cancel();
    const [device] = await bench.api.request('listDevices');
    expect(device.status).toBe('provisioning');

    const setup = await bench.connectBoard({ deviceId: device.id });
    await setup.skipInstall();
    await setup.joinNetwork(getCredentials(NETWORKS.home));

    expect(setup.store.getState().device).toMatchObject({ id: device.id, status: 'online' });
  });

  test.for(['downloading', 'writing', 'choosingNetwork'])(
    'in phase %s lets a known board reconnect',
    async (phase, { bench }) => {
      const { connectedAt } = await bench.completeSetup();
      const setup = bench.createSetup();
      cancelInPhase(setup, phase);

      await setup.connect();
      await setup.install();

      await vi.waitFor(
        async () => {
          const [device] = await bench.api.request('listDevices');
          expect(device.connectedAt).not.toBe(connectedAt);
        },
        { timeout: 10_000 },
      );
    },
  );
});
