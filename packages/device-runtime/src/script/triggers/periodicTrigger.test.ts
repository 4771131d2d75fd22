import { getFirstError, getOutput, ScriptSimulation, startSimulation } from '@tinwire/simulator';
import { expect, test } from 'vitest';

const PRINT_EACH_SECOND = 'every 1s\nprint(get_uptime())\nend';

test('every runs on each period from uptime 0', async () => {
  expect(await getOutput(PRINT_EACH_SECOND, { durationMs: 2_000 })).toEqual(['0', '1000', '2000']);
});

test('late timers do not add up to drift', async () => {
  const simulation = new ScriptSimulation();
  const setTimeout = simulation.clock.setTimeout.bind(simulation.clock);
  simulation.clock.setTimeout = (callback, delayMs) => setTimeout(callback, delayMs + 7);
  simulation.runScript(PRINT_EACH_SECOND);
  await simulation.advanceBy(1_000_500);
  expect(simulation.getPrintedTexts()[1_000]).toBe('1000007');
});

test('a tick that falls into the previous run is skipped', async () => {
  const source = 'every 1s\nprint(get_uptime())\nsleep(2500ms)\nend';
  expect(await getOutput(source, { durationMs: 6_000 })).toEqual(['0', '3000', '6000']);
});

test('return ends one run of a handler', async () => {
  const source = 'every 1s\nprint("before")\nreturn\nprint("after")\nend';
  expect(await getOutput(source, { durationMs: 1_000 })).toEqual(['before', 'before']);
});

test('a period follows its control without waiting for the old period', async () => {
  const simulation = await startSimulation(`
    control seconds = create_slider(60, min: 1)
    every seconds * 1s
      print(get_uptime())
    end`);
  simulation.script.setControl('seconds', 2);
  await simulation.advanceBy(4_000);
  expect(simulation.getPrintedTexts()).toEqual(['0', '2000', '4000']);
});

test('a period of zero fails the start', async () => {
  expect(await getFirstError('\nevery 0s\nend')).toMatchObject({
    code: 'period-too-short',
    line: 2,
  });
});

test('a period that waits for a sensor fails the start', async () => {
  const source = 'config\nprobe = ds18b20(pin: 4)\nend\nevery probe.read_temperature() * 1s\nend';
  const { script } = await startSimulation(source);
  expect(await script.started).toMatchObject({ code: 'trigger-not-immediate', line: 4 });
});
