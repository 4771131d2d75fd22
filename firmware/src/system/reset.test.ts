import { expect, test, vi } from 'vitest';
import { system } from '../bindings';
import { reboot, takeResetReason } from './reset';

vi.hoisted(() => vi.stubGlobal('native', () => vi.fn()));

function createStore() {
  const values = new Map();
  return {
    get: (key) => values.get(key) ?? null,
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
  };
}

test('counts a software reset as a crash unless it directly follows a call to reboot', () => {
  system.getChipResetReason.mockReturnValue('software');
  const store = createStore();
  reboot(store);
  expect([takeResetReason(store), takeResetReason(store)]).toEqual(['software', 'crash']);
});

test('does not count a power cut as a crash', () => {
  system.getChipResetReason.mockReturnValue('power-on');
  expect(takeResetReason(createStore())).toBe('power-on');
});
