import { checkScript } from '@tinwire/language';
import { simulateScript } from '@tinwire/simulator';
import { expect, test } from 'vitest';
import { getReferenceEntries } from './lookup';

const PHONE_COLUMN_COUNT = 46;

const entries = getReferenceEntries('en');
const http = { sendRequest: async () => ({ status: 200, body: '{"main": {"temp": 21.5}}' }) };

test.each(entries)('the example of $id has no error and no warning', ({ example }) => {
  expect(checkScript(example, 'S3')).toEqual([]);
});

test.each(entries)('the example of $id runs on a simulated board', async ({ example }) => {
  const events = await simulateScript(example, { durationMs: 15_000, http });

  expect(events.filter(({ type }) => type === 'error')).toEqual([]);
});

test('each line of an example fits the width of a phone', () => {
  const lines = entries.flatMap(({ example }) => example.split('\n'));

  expect(lines.filter((line) => line.length > PHONE_COLUMN_COUNT)).toEqual([]);
});

test('each example uses what its entry describes', () => {
  const namedEntries = entries.filter(({ kind }) => kind !== 'syntax');

  const unrelated = namedEntries.filter(
    ({ id, example }) => !example.includes(id.split('.').at(-1)),
  );

  expect(unrelated).toEqual([]);
});
