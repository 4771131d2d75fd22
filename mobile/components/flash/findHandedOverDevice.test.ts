import { findHandedOverDevice } from './findHandedOverDevice';

const WORKING = { id: 'greenhouse', status: 'online', connectedAt: 1_000 };
const RECONNECTED = { ...WORKING, connectedAt: 2_000 };
const UNFINISHED = { id: 'garage', status: 'provisioning', connectedAt: null };

test('finds a device that is new in the account', () => {
  expect(findHandedOverDevice([WORKING], [WORKING, UNFINISHED])).toBe(UNFINISHED);
});

test('finds an unfinished device only once it is online', () => {
  const finished = { ...UNFINISHED, status: 'online', connectedAt: 2_000 };
  expect(findHandedOverDevice([UNFINISHED], [UNFINISHED])).toBeUndefined();
  expect(findHandedOverDevice([UNFINISHED], [finished])).toBe(finished);
});

test('ignores a working board that reconnects', () => {
  expect(findHandedOverDevice([WORKING], [RECONNECTED])).toBeUndefined();
});
