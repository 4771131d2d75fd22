import { expect, test, vi } from 'vitest';
import { system } from '../bindings';
import { rebootBoard, takeResetReason } from './reset';

vi.hoisted(() => vi.stubGlobal('native', () => vi.fn()));

function createStore() {
  const values = new Map();
  return {
    get: (key) => values.get(key) ?? null,
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
  };
}

test('does not count the reset of a call to rebootBoard as a crash', () => {
  system.getChipResetReason.mockReturnValue('software');
  const store = createStore();

  rebootBoard(store);

  expect(takeResetReason(store)).toBe('software');
});

test('counts any later software reset as a crash', () => {
  system.getChipResetReason.mockReturnValue('software');
  const store = createStore();
  rebootBoard(store);
  takeResetReason(store);

  expect(takeResetReason(store)).toBe('crash');
});

test('does not count a power cut as a crash', () => {
  system.getChipResetReason.mockReturnValue('power-on');
  expect(takeResetReason(createStore())).toBe('power-on');
});
