import { getOutput, startSimulation } from '@tinwire/simulator';
import { describe, expect, test } from 'vitest';

const HEATER = 'config\nheater = relay(pin: 4)\nend';

test('top-level code runs first, then each on change, then each every', async () => {
  const source = `
    control light = create_switch()
    every 1h
      print("every")
    end
    print("first")
    on change light
      print("change")
    end
    sleep(100ms)
    print("second")`;
  expect(await getOutput(source)).toEqual(['first', 'second', 'change', 'every']);
});

test('an error in the top-level code fails the start with its line', async () => {
  const { script } = await startSimulation('print(1)\nsleep(null)');
  expect(await script.started).toMatchObject({ code: 'null-argument', line: 2 });
});

test('no handler runs after a failed start', async () => {
  const simulation = await startSimulation('every 1s\nprint(1)\nend\nsleep(null)', {
    durationMs: 5_000,
  });
  expect(simulation.getPrintedTexts()).toEqual([]);
});

test('top-level code that is still running after a second counts as started', async () => {
  const { script } = await startSimulation('sleep(1h)', { durationMs: 1_000 });
  expect(await script.started).toBeNull();
});

test.each(['0s', '5s'])('a start that fails after %s leaves the outputs safe', async (delay) => {
  const source = `${HEATER}\nheater.set_state(true)\nsleep(${delay})\nsleep(null)`;
  const simulation = await startSimulation(source, { durationMs: 6_000 });
  expect(simulation.getEvents('pin').map(({ level }) => level)).toEqual([0, 1, 0]);
});

describe('a runtime error in a handler', () => {
  const SOURCE = 'every 1s\nprint("before")\nsleep(null)\nprint("after")\nend';

  test('is reported with its line', async () => {
    const simulation = await startSimulation(SOURCE);
    expect(simulation.getEvents('error')).toMatchObject([{ code: 'null-argument', line: 3 }]);
  });

  test('ends only that run', async () => {
    const simulation = await startSimulation(SOURCE, { durationMs: 1_000 });
    expect(simulation.getPrintedTexts()).toEqual(['before', 'before']);
  });
});
