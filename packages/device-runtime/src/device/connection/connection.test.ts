import { startTestBench } from '@tinwire/simulator/testing';
import { expect, test } from 'vitest';

test('opens /ws/device with its token in a header', async () => {
  const { server } = await startTestBench({ serverUrl: 'https://a.test', deviceToken: 'secret' });
  expect(server.connectionAttempts).toMatchObject([
    { url: 'wss://a.test/ws/device', headers: { Authorization: 'Bearer secret' } },
  ]);
});

test('sends hello first, with its firmware version and build', async () => {
  const { server } = await startTestBench({ chip: 'C3', firmwareVersion: '1.2.3' });
  expect(server.frames[0]).toEqual({
    type: 'hello',
    protocolVersion: 1,
    firmwareVersion: '1.2.3',
    firmwareBuild: 'c3',
  });
});

test('makes no connection before it is set up', async () => {
  const { server } = await startTestBench({ serverUrl: undefined });
  expect(server.connectionAttempts).toEqual([]);
});

test('sends a heartbeat every 15 seconds', async () => {
  const bench = await startTestBench();
  await bench.advanceBy(60_000);
  expect(bench.server.getFrames('heartbeat')).toHaveLength(4);
});

test('reconnects when Wi-Fi returns', async () => {
  const bench = await startTestBench();
  bench.board.network.cut();
  await bench.advanceBy(600_000);
  await bench.restoreNetwork();
  expect(bench.server.getFrames('hello')).toHaveLength(2);
});

test('replaces a socket that stops answering', async () => {
  const bench = await startTestBench();
  bench.board.network.stall();
  await bench.advanceBy(50_000);
  expect(bench.server.connectionAttempts).toHaveLength(2);
});

test('backs off to between 15 and 30 seconds while the server is down', async () => {
  const bench = await startTestBench();
  bench.server.isAcceptingConnections = false;
  await bench.cyclePower();
  await bench.advanceBy(300_000);
  const [previous, latest] = bench.server.connectionAttempts.slice(-2);
  expect(latest.ts - previous.ts).toBeGreaterThanOrEqual(15_000);
  expect(latest.ts - previous.ts).toBeLessThan(30_100);
});

test('keeps its script running, without a reboot, through a long outage', async () => {
  const bench = await startTestBench();
  await bench.deployScript('let ticks = 0\nevery 10min\n ticks = ticks + 1\nend');
  bench.board.network.cut();
  await bench.advanceBy(3_600_000);
  await bench.restoreNetwork();
  expect(await bench.evaluateLine('ticks')).toMatchObject({ text: '7' });
});

test('replaces a NUL, which the server would refuse', async () => {
  const bench = await startTestBench({ files: { 'raw.txt': 'a\0b' } });
  expect(await bench.evaluateLine('print(read_file("raw.txt"))')).toMatchObject({
    text: 'a\uFFFDb',
  });
});
