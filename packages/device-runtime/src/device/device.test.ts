import { startTestBench } from '@tinwire/simulator/testing';
import { expect, test, vi } from 'vitest';

const THERMOSTAT = `
control target = create_slider(20, min: 10, max: 30, step: 1)
on change target
  print("target is {target}")
end`;

async function startThermostat() {
  const bench = await startTestBench();
  await bench.deployScript(THERMOSTAT);
  return bench;
}

test('echoes a set command with its commandId', async () => {
  const bench = await startThermostat();
  await bench.setControl('target', 25, 'tap-7');
  expect(bench.server.getFrames('echo')).toEqual([
    { type: 'echo', key: 'target', value: 25, commandId: 'tap-7' },
  ]);
});

test('passes a set command to the script', async () => {
  const bench = await startThermostat();
  await bench.setControl('target', 25);
  expect(bench.getLines().at(-1).text).toBe('target is 25');
});

test('echoes the value that the control really took', async () => {
  const bench = await startThermostat();
  await bench.setControl('target', 99);
  expect(bench.server.getFrames('echo')).toMatchObject([{ value: 30 }]);
});

test('accepts a text of 256 emoji, which the server counts as 256 characters', async () => {
  const bench = await startTestBench();
  const value = '🌱'.repeat(256);
  await bench.deployScript('control text = create_text_input()');
  await bench.setControl('text', value);
  expect(bench.server.getFrames('echo')).toMatchObject([{ value }]);
});

test('sends no echo for an unknown control', async () => {
  const bench = await startThermostat();
  await bench.setControl('pump', true);
  expect(bench.server.getFrames('echo')).toEqual([]);
});

test('discards a set command that a stalled connection delivers late', async () => {
  const bench = await startThermostat();
  bench.board.network.stall();
  await bench.setControl('target', 25);
  await bench.advanceBy(6_000);
  await bench.restoreNetwork();
  expect(await bench.evaluateLine('target')).toMatchObject({ text: '20' });
});

test('republishes an untouched control every 30 seconds', async () => {
  const bench = await startThermostat();
  await bench.advanceBy(60_000);
  const [first, ...repeats] = bench.getPoints('target');
  expect(repeats.map(({ ts }) => Math.round((ts - first.ts) / 1_000))).toEqual([30, 60]);
});

test('keeps a control value through a power cut', async () => {
  const bench = await startThermostat();
  await bench.setControl('target', 25);
  await bench.cyclePower();
  expect(await bench.evaluateLine('target')).toMatchObject({ text: '25' });
});

test('reports a crash in the terminal', async () => {
  const bench = await startTestBench();
  await bench.crashBoard();
  expect(bench.getMessages('board-crashed')).toHaveLength(1);
});

test('applies a change of time zone at once', async () => {
  const bench = await startTestBench();
  bench.server.sendFrame({ type: 'utc_offsets', utcOffsets: [{ startTs: 0, offsetMinutes: 120 }] });
  expect(await bench.evaluateLine('get_hour()')).toMatchObject({ text: '2' });
});

test('follows a daylight saving transition while offline', async () => {
  const bench = await startTestBench();
  const utcOffsets = [
    { startTs: 0, offsetMinutes: 60 },
    { startTs: bench.server.getTime() + 90_000, offsetMinutes: 120 },
  ];
  bench.server.sendFrame({ type: 'utc_offsets', utcOffsets });
  await bench.deployScript('every 2min\n publish_value("hour", get_hour())\nend');
  bench.board.network.cut();
  await bench.advanceBy(121_000);
  await bench.restoreNetwork();
  expect(bench.getPoints('hour').map(({ value }) => value)).toEqual([1, 2]);
});

test('stays reachable for 30 seconds between the reboots of a script that reboots at once', async () => {
  const bench = await startTestBench();
  await bench.deployScript('reboot_device()');
  await bench.advanceBy(40_000);
  const [, second, third] = bench.server.connectionAttempts;
  expect(third.ts - second.ts).toBeGreaterThanOrEqual(30_000);
});

test('puts the outputs in their safe state before a reboot that a script asks for at once', async () => {
  const bench = await startTestBench();
  const { io } = bench.board;
  await bench.deployScript(
    'config\npump = relay(pin: 4)\nend\npump.set_state(true)\nreboot_device()',
  );
  const levels = [io.getPinLevel(4)];
  vi.spyOn(io, 'reset').mockImplementationOnce(() => levels.push(io.getPinLevel(4)));
  await bench.advanceBy(1_000);
  expect(levels).toEqual([1, 0]);
});

test('limits the values of a script to half of the free memory', async () => {
  const bench = await startTestBench({ chip: 'C3' });
  await bench.deployScript('let data = []\nwhile true\ndata = [data]\nend');
  await bench.advanceBy(1_000);
  const { error } = bench.server.getFrames('deploy').at(-1).failure;
  expect(error).toMatchObject({ code: 'out-of-memory', parameters: { maxKb: 48 } });
});

test('answers a request that it does not know with an error', async () => {
  const bench = await startTestBench();
  const response = await bench.sendRequest({ type: 'future_request' });
  expect(response.error.code).toBe('unsupported-request');
});
