import { startTestBench } from '@tinwire/simulator/testing';
import { ImprovSerial } from 'improv-wifi-serial-sdk/dist/serial.js';
import { expect, onTestFinished, test } from 'vitest';
import { ImprovCommand, ImprovError, ImprovState, STOP_SCRIPT_FLAG } from './packets';

const SERVER_URL = 'https://tinwire.test';
const SILENT_LOGGER = { log() {}, debug() {}, error() {} };
const NETWORKS = [
  { ssid: 'Home', password: 'correct horse', rssi: -70 },
  { ssid: 'Home', password: 'correct horse', rssi: -45 },
  { ssid: ' Café “2” 🌱', password: ' pä$$ "wörd"\\ ' },
  { ssid: 'Hotel', password: '', hasInternet: false },
  { ssid: 'Attic', password: 'top secret', isHidden: true },
];

/** Connects the reference client of Improv to a board that is not set up, unless `options` say so. */
async function connectClient(options = { serverUrl: undefined }) {
  const bench = await startTestBench({ chip: 'C3', wifiNetworks: NETWORKS, ...options });
  const { serial } = bench.board;
  const port = {
    readable: new ReadableStream({
      start: (controller) => serial.setListener((bytes) => controller.enqueue(bytes)),
    }),
    writable: new WritableStream({ write: (bytes) => serial.write(bytes) }),
  };
  const client = new ImprovSerial(port, SILENT_LOGGER);
  onTestFinished(() => client.close());
  await client.initialize();

  /** Lets virtual time pass for a command, and returns the board's error code. */
  async function getErrorCode(command) {
    await Promise.allSettled([command, bench.advanceBy(25_000)]);
    return client.error;
  }
  function setServer(...texts) {
    const data = texts.flatMap((text) => [text.length, ...Buffer.from(text)]);
    return getErrorCode(client._sendRPCWithResponse(ImprovCommand.setServer, data));
  }
  const provision = (ssid, password) => getErrorCode(client.provision(ssid, password));
  return { bench, client, getErrorCode, setServer, provision };
}

async function connectClientWithServer() {
  const setup = await connectClient();
  await setup.setServer(SERVER_URL, 'new-token');
  return setup;
}

test('identifies its firmware and build', async () => {
  const { client } = await connectClient();
  expect(client.info).toMatchObject({ firmware: 'Tinwire', version: '1.0.0', name: 'c3' });
});

test('is ready for set-up when new', async () => {
  expect((await connectClient()).client.state).toBe(ImprovState.ready);
});

test('lists each visible network once, with its strongest signal', async () => {
  const { bench, client } = await connectClient();
  const [networks] = await Promise.all([client.scan(), bench.advanceBy(1_000)]);
  expect(networks).toEqual([
    { name: ' Café “2” 🌱', rssi: -58, secured: true },
    { name: 'Home', rssi: -45, secured: true },
    { name: 'Hotel', rssi: -58, secured: false },
  ]);
});

test.each([
  ['an ordinary network', NETWORKS[0]],
  ['a network whose name and password have spaces and symbols', NETWORKS[2]],
  ['a hidden network', NETWORKS[4]],
])('joins %s', async (_description, { ssid, password }) => {
  const { client, provision } = await connectClientWithServer();
  await provision(ssid, password);
  expect(client.state).toBe(ImprovState.provisioned);
});

test('connects with the given address and token, also after a power cut', async () => {
  const { bench, provision } = await connectClientWithServer();
  await provision('Home', 'correct horse');
  await bench.cyclePower();
  const expected = {
    url: 'wss://tinwire.test/ws/device',
    headers: { Authorization: 'Bearer new-token' },
  };
  expect(bench.server.connectionAttempts).toMatchObject([expected, expected]);
});

test('never tells the server the network or its password', async () => {
  const { bench, provision } = await connectClientWithServer();
  await provision('Home', 'correct horse');
  await bench.evaluateLine('get_status()');
  expect(JSON.stringify(bench.server.frames)).not.toMatch(/Home|correct horse/);
});

test.each([
  ['wrongPassword', 'Home', 'wrong horse'],
  ['networkNotFound', 'Home 5G', 'correct horse'],
  ['serverUnreachable', 'Hotel', ''],
  ['invalidPacket', 'x'.repeat(33), ''],
])('reports %s for the network "%s"', async (errorName, ssid, password) => {
  const { provision } = await connectClientWithServer();
  expect(await provision(ssid, password)).toBe(ImprovError[errorName]);
});

test('accepts another attempt after a failure', async () => {
  const { provision } = await connectClientWithServer();
  await provision('Home', 'wrong horse');
  expect(await provision('Home', 'correct horse')).toBe(ImprovError.none);
});

test('changes the Wi-Fi of a board that is set up', async () => {
  const { provision } = await connectClient({ serverUrl: SERVER_URL });
  expect(await provision('Attic', 'top secret')).toBe(ImprovError.none);
});

test('returns to its previous network when a change fails', async () => {
  const { bench, provision } = await connectClient({ serverUrl: SERVER_URL });
  await provision('Hotel', '');
  expect(bench.server.getFrames('hello')).toHaveLength(2);
});

test.each([
  ['an address that is not HTTP', 'ftp://tinwire.test', 'token'],
  ['a token with a line break', SERVER_URL, 'token\r\nHost: other'],
])('refuses %s', async (_description, serverUrl, deviceToken) => {
  const { setServer } = await connectClient();
  expect(await setServer(serverUrl, deviceToken)).toBe(ImprovError.invalidPacket);
});

test('stops its script when set-up asks for it', async () => {
  const { bench, setServer } = await connectClient({ serverUrl: SERVER_URL });
  await bench.deployScript('print(1)');
  await setServer(SERVER_URL, 'new-token', String.fromCharCode(STOP_SCRIPT_FLAG));
  expect(bench.getScriptStatus().state).toBe('stopped');
});

test('reports a command that it does not know', async () => {
  const { client, getErrorCode } = await connectClient();
  expect(await getErrorCode(client.getHostname())).toBe(ImprovError.unknownCommand);
});
