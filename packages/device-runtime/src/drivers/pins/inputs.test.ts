import { PERIPHERALS } from '@tinwire/language';
import { startSimulation, wirePeripherals } from '@tinwire/simulator';
import { describe, expect, test } from 'vitest';

/** Holds pin 4 at each `[level, durationMs]` in turn, and returns the events that the script gets. */
async function listEvents(type, options, steps) {
  const handlers = PERIPHERALS[type].events.map((name) => `on part.${name}\nprint("${name}")\nend`);
  const config = `config\npart = ${type}(pin: 4${options})\nend`;
  const simulation = await startSimulation([config, ...handlers].join('\n'));
  for (const [level, durationMs] of steps) {
    simulation.io.setInputLevel(4, level);
    await simulation.advanceBy(durationMs);
  }
  return simulation.getPrintedTexts();
}

const holdLow = (durationMs) => [0, durationMs];
const holdHigh = (durationMs) => [1, durationMs];

describe('button', () => {
  test('is pressed while its pin is at ground', async () => {
    expect(await listEvents('button', '', [holdLow(100), holdHigh(2000)])).toEqual([
      'press',
      'release',
    ]);
  });

  test('is pressed while its pin is high when inverted', async () => {
    expect(await listEvents('button', ', inverted: true', [holdHigh(100)])).toEqual(['press']);
  });

  test('gives one press for a bouncing contact', async () => {
    const steps = [holdLow(2), holdHigh(3), holdLow(1), holdHigh(4), holdLow(100)];
    expect(await listEvents('button', '', steps)).toEqual(['press']);
  });

  test('gives one long_press when it is held', async () => {
    expect(await listEvents('button', '', [holdLow(5000)])).toEqual(['press', 'long_press']);
  });
});

describe('input', () => {
  test('is active while its pin is high', async () => {
    expect(await listEvents('input', '', [holdHigh(100), holdLow(100)])).toEqual([
      'activate',
      'deactivate',
    ]);
  });

  test('ignores a pulse shorter than its debounce', async () => {
    expect(await listEvents('input', ', debounce: 1s', [holdHigh(900), holdLow(2000)])).toEqual([]);
  });

  test('read_state is true for a low pin when inverted', async () => {
    const bench = wirePeripherals('door = input(pin: 4, pull: "up", inverted: true)');
    bench.io.setInputLevel(4, 0);
    await bench.advanceBy(100);
    expect(await bench.runLine('door.read_state()')).toBe('true');
  });
});

describe('counter', () => {
  async function countPulses(frequencyHz, durationMs) {
    const bench = wirePeripherals('flow = counter(pin: 4)');
    bench.io.setReading('flow', 'frequency', frequencyHz);
    await bench.advanceBy(durationMs);
    return bench;
  }

  test('read_count gives the pulses since the start', async () => {
    const bench = await countPulses(10, 2000);
    await bench.runLine('flow.read_count()');
    await bench.advanceBy(1000);
    expect(await bench.readValue('flow.read_count()')).toBe(30);
  });

  test('reset_count starts again from zero', async () => {
    const bench = await countPulses(10, 2000);
    await bench.runLine('flow.reset_count()');
    await bench.advanceBy(1000);
    expect(await bench.readValue('flow.read_count()')).toBe(10);
  });

  test('read_frequency covers the time since its previous call', async () => {
    const bench = await countPulses(10, 2000);
    await bench.runLine('flow.read_frequency()');
    bench.io.setReading('flow', 'frequency', 50);
    await bench.advanceBy(2000);
    expect(await bench.readValue('flow.read_frequency()')).toBeCloseTo(50, 1);
  });

  test('read_frequency is null before there was time to count', async () => {
    const bench = await countPulses(10, 100);
    expect(await bench.readValue('flow.read_frequency()')).toBeNull();
  });
});

describe('analog', () => {
  test('read_voltage averages noisy samples', async () => {
    const bench = wirePeripherals('knob = analog(pin: 4)');
    let sampleCount = 0;
    const getVoltage = () => (sampleCount++ % 2 ? 1.1 : 0.9);
    bench.io.attachPart('knob', { kind: 'analog', pin: 4, getVoltage });
    expect(await bench.readValue('knob.read_voltage()')).toBeCloseTo(1);
  });

  test('read_level is a percentage of 3.3 V', async () => {
    const bench = wirePeripherals('knob = analog(pin: 4)');
    bench.io.setReading('knob', 'pinVoltage', 1.65);
    expect(await bench.readValue('knob.read_level()')).toBeCloseTo(50);
  });
});
