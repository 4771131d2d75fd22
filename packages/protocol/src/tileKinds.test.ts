import { expect, test } from 'vitest';
import { listTileKinds } from './tileKinds';

test.each([
  ['a number', 'number', { type: 'number', writable: false }],
  ['a writable bool', 'switch', { type: 'bool', writable: true }],
  ['a writable number with a range', 'slider', { type: 'number', writable: true, min: 0, max: 9 }],
  ['a writable number without a range', 'number', { type: 'number', writable: true }],
  ['a position', 'map', { type: 'position', writable: false }],
])('defaults %s to a %s tile', (_description, expectedKind, variable) => {
  expect(listTileKinds(variable)[0]).toBe(expectedKind);
});

test('offers no switch for a read-only bool', () => {
  expect(listTileKinds({ type: 'bool', writable: false })).not.toContain('switch');
});
