import { expect, test } from 'vitest';
import { findNearestName } from './findNearestName';

const NAMES = ['read_temperature', 'relay', 'replay', 'print', 'i'];

test.each([
  ['a missing letter', 'prnt', 'print'],
  ['two swapped letters', 'pritn', 'print'],
  ['the nearer of two candidates', 'replai', 'replay'],
  ['an abbreviation', 'temp', 'read_temperature'],
  ['nothing for an unrelated word', 'heater', undefined],
  ['nothing for a single letter', 'j', undefined],
])('finds %s', (_case, name, expected) => {
  expect(findNearestName(name, NAMES)).toBe(expected);
});

test('reads a bounded number of candidates', () => {
  function* repeatEndlessly() {
    for (;;) yield 'print';
  }

  expect(findNearestName('prnt', repeatEndlessly())).toBe('print');
});
