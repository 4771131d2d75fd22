import { startSimulation, wirePeripherals } from '@tinwire/simulator';
import { expect, test } from 'vitest';

const PUMP = 'pump = relay(pin: 4, max_on_duration: 10s)';
const WHEEL = 'wheel = motor(in1: 4, in2: 5, max_on_duration: 10s)';

test('a motor stops after max_on_duration', async () => {
  const bench = wirePeripherals(WHEEL);
  await bench.runLine('wheel.set_speed(50)');
  await bench.advanceBy(20_000);
  expect(bench.getEvents('pin').at(-1)).toMatchObject({ pin: 4, level: 0, uptimeMs: 10_000 });
});

test('reversing a motor does not restart its max_on_duration', async () => {
  const bench = wirePeripherals(WHEEL);
  await bench.runLine('wheel.set_speed(50)');
  await bench.advanceBy(6_000);
  await bench.runLine('wheel.set_speed(-50)');
  await bench.advanceBy(6_000);
  expect(bench.getEvents('pin').at(-1)).toMatchObject({ pin: 5, level: 0, uptimeMs: 10_000 });
});

test('each switching on gets the whole max_on_duration', async () => {
  const source = `config\n${PUMP}\nend\nevery 9s\npump.toggle_state()\nend`;
  const simulation = await startSimulation(source, { durationMs: 60_000 });
  expect(simulation.getEvents('alert')).toEqual([]);
});

test('get_state is false while the output is held off', async () => {
  const bench = wirePeripherals(PUMP);
  await bench.runLine('pump.set_state(true)');
  await bench.advanceBy(10_000);
  expect(await bench.runLine('pump.get_state()')).toBe('false');
});

test('a runtime error does not end the hold', async () => {
  const bench = wirePeripherals(PUMP);
  await bench.runLine('pump.set_state(true)');
  await bench.advanceBy(10_000);
  await expect(bench.runLine('pump.set_state(null)')).rejects.toThrow('null-argument');
  await bench.runLine('pump.set_state(true)');
  expect(bench.io.getPinLevel(4)).toBe(0);
});

test('on timeout runs once for each hold', async () => {
  const source = `config\n${PUMP}\nend
    every 1s\npump.set_state(true)\nend
    on pump.timeout\nprint("timeout")\nend`;
  const simulation = await startSimulation(source, { durationMs: 60_000 });
  expect(simulation.getPrintedTexts()).toEqual(['timeout']);
});
