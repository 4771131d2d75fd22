import { getOutput, simulateScript, startSimulation } from '@tinwire/simulator';
import { expect, test } from 'vitest';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** The UTC times at which an `at` block runs for an owner in Berlin. */
async function listRunTimes(header, start, dayCount) {
  const events = await simulateScript(`${header}\nprint("run")\nend`, {
    startTs: Date.parse(start),
    durationMs: dayCount * DAY_MS,
    timeZone: 'Europe/Berlin',
  });
  return events.map(({ ts }) => new Date(ts).toISOString().slice(0, 16));
}

test("at runs once a day in the owner's time zone", async () => {
  expect(await listRunTimes('at 07:30', '2027-01-01T00:00Z', 2)).toEqual([
    '2027-01-01T06:30',
    '2027-01-02T06:30',
  ]);
});

test('a time that passed before the start waits for the next day', async () => {
  expect(await listRunTimes('at 07:30', '2027-01-01T06:30:20Z', 1)).toEqual(['2027-01-02T06:30']);
});

test('a time skipped by daylight saving runs once after the gap', async () => {
  expect(await listRunTimes('at 02:30', '2027-03-27T12:00Z', 1)).toEqual(['2027-03-28T01:00']);
});

test('a time repeated by daylight saving runs the first time only', async () => {
  expect(await listRunTimes('at 02:30', '2027-10-30T12:00Z', 1)).toEqual(['2027-10-31T00:30']);
});

test.each([
  ['sunrise', '2027-06-21T02:43Z'],
  ['sunset', '2027-06-21T19:33Z'],
])('at %s runs within two minutes of %s in Berlin', async (event, expected) => {
  const [time] = await listRunTimes(`set_location(52.52, 13.4)\nat ${event}`, '2027-06-21', 1);
  expect(Math.abs(Date.parse(`${time}Z`) - Date.parse(expected))).toBeLessThanOrEqual(
    2 * MINUTE_MS,
  );
});

test('at sunset does not run during the polar day', async () => {
  expect(await listRunTimes('set_location(78.2, 15.6)\nat sunset', '2027-06-21', 2)).toEqual([]);
});

test('at sunrise without set_location gives a warning', async () => {
  const simulation = await startSimulation('at sunrise\nend');
  expect(simulation.getEvents('warning')).toMatchObject([{ code: 'location-not-set', line: 1 }]);
});

test('at does not run while the clock is unknown', async () => {
  const output = await getOutput('at 07:30\nprint(1)\nend', { startTs: null, durationMs: DAY_MS });
  expect(output).toEqual([]);
});

test('at starts working when the clock becomes known', async () => {
  const simulation = await startSimulation('at 07:30\nprint(format_time())\nend', {
    startTs: null,
  });
  simulation.startTs = Date.parse('2027-01-01T07:29Z');
  await simulation.advanceBy(5 * MINUTE_MS);
  expect(simulation.getPrintedTexts()).toEqual(['07:30']);
});
