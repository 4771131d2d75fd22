import { getFirstError, startSimulation } from '@tinwire/simulator';
import { expect, test } from 'vitest';

const PUBLISH_WITH_OPTIONS =
  'publish_value("temp", 21, unit: "°C", min: 0, max: 40, stale_after: 5min)';

test.each([
  ['number', '21.456', 21.456],
  ['bool', 'true', true],
  ['string', '"open"', 'open'],
  ['position', 'create_position(52.5, 13.4)', { lat: 52.5, lon: 13.4 }],
])('publish_value declares a %s before its first value', async (type, expression, value) => {
  const { events } = await startSimulation(`publish_value("key", ${expression})`);
  expect(events).toMatchObject([
    { type: 'declare', declaration: { key: 'key', type, writable: false } },
    { type: 'publish', key: 'key', value },
  ]);
});

test('the options of publish_value are declared', async () => {
  const simulation = await startSimulation(PUBLISH_WITH_OPTIONS);
  expect(simulation.getEvents('declare')).toMatchObject([
    { declaration: { unit: '°C', min: 0, max: 40, staleAfterMs: 300_000 } },
  ]);
});

test('a later call without options keeps the declaration', async () => {
  const simulation = await startSimulation(`${PUBLISH_WITH_OPTIONS}\npublish_value("temp", 22)`);
  expect(simulation.getEvents('declare')).toHaveLength(1);
});

test('publishing null stores nothing', async () => {
  const { events } = await startSimulation('publish_value("temp", null)');
  expect(events).toEqual([]);
});

test.each([
  ['an empty key', 'publish_value("", 1)', 'argument-length'],
  ['a key of 41 characters', `publish_value("${'k'.repeat(41)}", 1)`, 'argument-length'],
  ['a text of 257 characters', `publish_value("key", "${'t'.repeat(257)}")`, 'string-too-long'],
  ['min above max', 'publish_value("key", 1, min: 5, max: 1)', 'range-empty'],
  ['a 101st key', 'for i in 1 to 101\npublish_value("key{i}", i)\nend', 'too-many-variables'],
  [
    'another value for a control',
    'control a = create_switch()\npublish_value("a", 1)',
    'key-is-control',
  ],
])('%s is an error', async (_input, source, code) => {
  expect(await getFirstError(source)).toMatchObject({ code });
});
