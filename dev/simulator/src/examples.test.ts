import { checkScript } from '@tinwire/language';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { startSimulation } from './scriptSimulation';

const EXAMPLES_DIRECTORY = new URL('../../../examples/', import.meta.url);
const INDEX = JSON.parse(readFileSync(new URL('index.json', EXAMPLES_DIRECTORY), 'utf8'));
const MINUTE_MS = 60_000;
const FORECAST = { current: { temperature_2m: -1.5, wind_speed_10m: 12.3 } };

const readExample = (id) => readFileSync(new URL(`${id}.tin`, EXAMPLES_DIRECTORY), 'utf8');

function startExample(id, durationMs = 0) {
  const http = { sendRequest: async () => ({ status: 200, body: JSON.stringify(FORECAST) }) };
  return startSimulation(readExample(id), { durationMs, http });
}

test('the index lists every example', () => {
  const filenames = readdirSync(EXAMPLES_DIRECTORY).filter((name) => name.endsWith('.tin'));
  expect(INDEX.map(({ id }) => `${id}.tin`).sort()).toEqual(filenames.sort());
});

describe.each(INDEX)('$id', ({ id, chip }) => {
  test('has no diagnostics for its chip', () => {
    expect(checkScript(readExample(id), chip)).toEqual([]);
  });

  test('publishes a value within a minute', async () => {
    const simulation = await startExample(id, MINUTE_MS);
    expect(simulation.getEvents('publish')).not.toEqual([]);
  });

  test('runs without a failure at the boundary values of each control', async () => {
    const simulation = await startExample(id, MINUTE_MS);
    for (const { declaration } of simulation.getEvents('declare')) {
      const { key, type, min, max, writable } = declaration;
      const boundaryValues = {
        number: [min, max],
        bool: [false, true],
        string: ['', 'Ü'.repeat(256)],
      };
      for (const value of writable ? boundaryValues[type] : []) {
        simulation.script.setControl(key, value);
        await simulation.advanceBy(10_000);
      }
    }
    expect([...simulation.getEvents('error'), ...simulation.getEvents('warning')]).toEqual([]);
  });
});

describe.each([
  { id: 'greenhouse', key: 'watering', value: true, pins: [6], limitMs: 5 * MINUTE_MS },
  { id: 'robot', key: 'speed', value: -100, pins: [5, 7], limitMs: 30_000 },
  { id: 'robot', key: 'steering', value: 50, pins: [4, 7], limitMs: 30_000 },
])('the output that $key drives in $id', ({ id, key, value, pins, limitMs }) => {
  const countHighPins = ({ io }) => pins.filter((pin) => io.getPinLevel(pin) === 1).length;

  async function startOutputs() {
    const simulation = await startExample(id);
    simulation.script.setControl(key, value);
    await simulation.advanceBy(2000);
    expect(countHighPins(simulation)).toBe(pins.length);
    return simulation;
  }

  test('stops after its max_on_duration', async () => {
    const simulation = await startOutputs();
    await simulation.advanceBy(limitMs);
    expect(countHighPins(simulation)).toBe(0);
  });

  test('stays off after a restart', async () => {
    const simulation = await startOutputs();
    simulation.runScript(readExample(id));
    await simulation.advanceBy(2000);
    expect(countHighPins(simulation)).toBe(0);
  });
});

describe('the thermostat', () => {
  const HEATER_PIN = 4;

  async function startHeating() {
    const simulation = await startExample('thermostat');
    simulation.io.setReading('air', 'temperature', 12);
    await simulation.advanceBy(MINUTE_MS);
    expect(simulation.io.getPinLevel(HEATER_PIN)).toBe(1);
    return simulation;
  }

  test('turns the heater off when its sensor is disconnected', async () => {
    const simulation = await startHeating();
    simulation.io.setConnected('air', false);
    await simulation.advanceBy(11_000);
    expect(simulation.io.getPinLevel(HEATER_PIN)).toBe(0);
  });

  test('holds the heater off for 15 minutes after 2 hours', async () => {
    const simulation = await startHeating();
    await simulation.advanceBy(140 * MINUTE_MS);
    const minutes = simulation
      .getEvents('pin')
      .map(({ uptimeMs }) => Math.round(uptimeMs / MINUTE_MS));
    expect(minutes).toEqual([0, 0, 120, 135]);
  });
});

test.each([
  ['near a wall', (io) => io.setReading('sonar', 'distance', 10)],
  ['without its sonar', (io) => io.setConnected('sonar', false)],
])('the robot stops driving forward %s', async (_situation, change) => {
  const simulation = await startExample('robot');
  simulation.script.setControl('speed', 100);
  await simulation.advanceBy(1000);
  change(simulation.io);
  await simulation.advanceBy(1000);
  const forwardEvents = simulation.getEvents('pin').filter(({ pin }) => pin === 4);
  expect(forwardEvents.map(({ level }) => level)).toEqual([0, 1, 0]);
});

test('the freezer alerts when its door stays open', async () => {
  const simulation = await startExample('freezer', MINUTE_MS);
  simulation.io.setInputLevel(5, 1);
  await simulation.advanceBy(3 * MINUTE_MS);
  expect(simulation.getEvents('alert')).toMatchObject([{ key: 'door_open' }]);
});

describe('the doorbell', () => {
  const BUTTON_PIN = 1;

  async function pressButton(pressCount) {
    const simulation = await startExample('doorbell');
    for (let index = 0; index < pressCount; index++) {
      simulation.io.setInputLevel(BUTTON_PIN, 0);
      await simulation.advanceBy(200);
      simulation.io.setInputLevel(BUTTON_PIN, 1);
      await simulation.advanceBy(2 * MINUTE_MS);
    }
    return simulation;
  }

  test('alerts for each visitor', async () => {
    const simulation = await pressButton(2);
    expect(simulation.getEvents('alert')).toHaveLength(2);
  });

  test('keeps one photo', async () => {
    const simulation = await pressButton(2);
    expect(simulation.files.listPaths()).toEqual(['visitor.jpg']);
  });
});

test('the weather display has no runtime error without a network', async () => {
  const simulation = await startSimulation(readExample('weather'), { durationMs: 60 * MINUTE_MS });
  expect(simulation.getEvents('error')).toEqual([]);
});
