import { MAX_FILE_NAME_LENGTH } from '@tinwire/protocol';
import { expect, test } from 'vitest';
import { createUniqueFilename, toScriptFilename, validateFilename } from './filenames';

const getKey = (key) => key;

test.each(['pump', ' pump ', 'pump.tin', 'pump.TIN'])('names the script %j pump.tin', (name) => {
  expect(toScriptFilename(name)).toBe('pump.tin');
});

test('composes accents as the server does', () => {
  expect(toScriptFilename('ku\u0308che')).toBe('küche.tin');
});

test('numbers a name that is taken', () => {
  expect(createUniqueFilename('pump.tin', ['pump.tin', 'pump-2.tin'])).toBe('pump-3.tin');
});

test('shortens a name to make room for its number', () => {
  const longestFilename = toScriptFilename('a'.repeat(MAX_FILE_NAME_LENGTH - 4));

  expect(createUniqueFilename(longestFilename, [longestFilename])).toHaveLength(
    MAX_FILE_NAME_LENGTH,
  );
});

test('does not shorten a name in the middle of an emoji', () => {
  const prefix = 'a'.repeat(MAX_FILE_NAME_LENGTH - '-2.tin'.length - 1);
  const filename = `${prefix}🔥.tin`;

  expect(createUniqueFilename(filename, [filename])).toBe(`${prefix}-2.tin`);
});

test.each([
  ['', 'empty'],
  ['a'.repeat(MAX_FILE_NAME_LENGTH + 1), 'tooLong'],
  ['../pump.tin', 'invalid'],
  ['fan.tin', 'exists'],
])('refuses the name %j as %s', (filename, reason) => {
  expect(validateFilename(filename, ['fan.tin'], getKey)).toBe(`filenameErrors.${reason}`);
});
