import { expect, test } from 'vitest';
import { compileScript } from './compileScript';

function getFingerprint(declaration) {
  return compileScript(`config\n${declaration}\nend`).script.configFingerprint;
}

test('a syntax error is reported as a code with its line', () => {
  expect(compileScript('print(1)\nprint(')).toMatchObject({
    error: { code: 'syntax-error', line: 2 },
  });
});

test('an unknown peripheral is reported with its line', () => {
  expect(compileScript('config\nfan = rellay(pin: 4)\nend')).toMatchObject({
    error: { code: 'undefined-command', line: 2 },
  });
});

test('nesting past the limit is refused', () => {
  expect(compileScript(`print(${'['.repeat(10_000)})`)).toMatchObject({
    error: { code: 'limit-exceeded' },
  });
});

test.each([
  ['a comment', 'fan = relay(pin: 4, inverted: true) # note'],
  ['letter case', 'Fan = Relay(pin: 4, inverted: true)'],
  ['argument order', 'fan = relay(inverted: true, pin: 4)'],
])('%s does not change the config fingerprint', (_difference, declaration) => {
  expect(getFingerprint(declaration)).toBe(getFingerprint('fan = relay(pin: 4, inverted: true)'));
});

test('another pin changes the config fingerprint', () => {
  expect(getFingerprint('fan = relay(pin: 5)')).not.toBe(getFingerprint('fan = relay(pin: 4)'));
});
