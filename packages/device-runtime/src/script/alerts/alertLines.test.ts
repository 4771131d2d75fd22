import { startSimulation } from '@tinwire/simulator';
import { expect, test } from 'vitest';

/** Evaluates `lines` with `temp` set to each of `values`, one value a period. */
async function runAlertLines(lines, values, periodSeconds = 100) {
  const source = `for temp in ${JSON.stringify(values)}\n${lines}\nsleep(${periodSeconds}s)\nend`;
  const simulation = await startSimulation(source, {
    durationMs: values.length * periodSeconds * 1000 + 120_000,
  });
  expect(simulation.getEvents('error')).toEqual([]);
  return simulation.getEvents('alert');
}

async function listAlertValues(lines, values) {
  return (await runAlertLines(lines, values)).map(({ value }) => value);
}

test('an alert carries its key, value, limit and message', async () => {
  expect(await runAlertLines('alert temp > 30, "Too hot: {temp} °C"', [20, 31])).toMatchObject([
    { kind: 'limit', key: 'temp', value: 31, limit: 30, message: 'Too hot: 31 °C' },
  ]);
});

test.each([
  ['>', [29, 30, 31], 31],
  ['>=', [29, 30, 31], 30],
  ['<', [31, 30, 29], 29],
  ['<=', [31, 30, 29], 30],
])('temp %s 30 over %j fires at %i', async (operator, values, expected) => {
  expect(await listAlertValues(`alert temp ${operator} 30`, values)).toEqual([expected]);
});

test('a first reading past the limit fires', async () => {
  expect(await listAlertValues('alert temp > 30', [35])).toEqual([35]);
});

test('a value that stays past the limit does not fire again', async () => {
  expect(await listAlertValues('alert temp > 30', [31, 32, 40])).toEqual([31]);
});

test('a line fires again after the value has returned across the limit', async () => {
  expect(await listAlertValues('alert temp > 30', [31, 29, 32])).toEqual([31, 32]);
});

test('with hysteresis the value must return by that margin', async () => {
  const values = await listAlertValues('alert temp > 30, hysteresis: 2', [31, 29, 32, 27, 33]);
  expect(values).toEqual([31, 33]);
});

test('hysteresis on a low limit lies above it', async () => {
  expect(await listAlertValues('alert temp < 5, hysteresis: 2', [4, 6, 3, 8, 2])).toEqual([4, 2]);
});

test('an alert on a bool fires each time it becomes true', async () => {
  expect(await runAlertLines('alert temp', [false, true, true, false, true])).toMatchObject([
    { kind: 'condition', uptimeMs: 100_000 },
    { kind: 'condition', uptimeMs: 400_000 },
  ]);
});

test('for fires when its duration ends, without another evaluation', async () => {
  expect(await runAlertLines('alert temp > 30 for 30s', [31])).toMatchObject([
    { uptimeMs: 30_000 },
  ]);
});

test('a false evaluation cancels the timer of for', async () => {
  expect(await runAlertLines('alert temp > 30 for 30s', [31, 31, 29], 10)).toEqual([]);
});

test('null does not cancel the timer of for', async () => {
  const alerts = await runAlertLines('alert temp > 30 for 30s', [31, null, null], 10);
  expect(alerts).toMatchObject([{ value: 31, uptimeMs: 30_000 }]);
});

test('null does not rearm a line', async () => {
  expect(await listAlertValues('alert temp > 30', [31, null, 32])).toEqual([31]);
});

test('a high and a low line on one key keep separate states', async () => {
  const values = await listAlertValues('alert temp > 30\nalert temp < 5', [31, 32, 4, 3, 33]);
  expect(values).toEqual([31, 4, 33]);
});

test('a crossing inside the minute fires when the minute ends', async () => {
  expect(await runAlertLines('alert temp > 30', [31, 29, 32, 33], 10)).toMatchObject([
    { value: 31, uptimeMs: 0 },
    { value: 33, uptimeMs: 60_000 },
  ]);
});

test('a crossing inside the minute that no longer holds does not fire', async () => {
  expect(await runAlertLines('alert temp > 30', [31, 29, 32, 29], 10)).toHaveLength(1);
});

test('a high and a low line share the minute of their key', async () => {
  const alerts = await runAlertLines('alert temp > 30\nalert temp < 5', [31, 4], 10);
  expect(alerts).toMatchObject([{ uptimeMs: 0 }, { uptimeMs: 60_000 }]);
});

test('different keys do not share a minute', async () => {
  const alerts = await runAlertLines('let other = temp\nalert temp > 30\nalert other > 30', [31]);
  expect(alerts).toMatchObject([{ uptimeMs: 0 }, { uptimeMs: 0 }]);
});

test.each([
  ['restart', ''],
  ['deploy that moves the line', '# A comment\n'],
])('a %s does not fire a line again', async (_event, prefix) => {
  const source = 'every 10s\nlet temp = 31\nalert temp > 30\nend';
  const simulation = await startSimulation(source, { durationMs: 120_000 });
  simulation.runScript(prefix + source);
  await simulation.advanceBy(120_000);
  expect(simulation.getEvents('alert')).toHaveLength(1);
});

test('the minute continues across a restart', async () => {
  const source = 'for temp in [29, 31]\nalert temp > 30\nend';
  const simulation = await startSimulation(source, { durationMs: 10_000 });
  simulation.runScript(source);
  await simulation.advanceBy(120_000);
  expect(simulation.getEvents('alert')).toMatchObject([{ uptimeMs: 0 }, { uptimeMs: 60_000 }]);
});
