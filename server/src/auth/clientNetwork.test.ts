import { expect, test } from 'vitest';
import { getClientNetwork } from './clientNetwork';

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:0:1:a:b:c:d', '2001:db8:0:1::'],
  ['fe80::1%eth0', 'fe80::'],
])('the address %s counts as %s', (address, expectedNetwork) => {
  expect(getClientNetwork(address)).toBe(expectedNetwork);
});
