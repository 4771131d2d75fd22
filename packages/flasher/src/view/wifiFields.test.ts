import { expect, test } from 'vitest';
import { encodeUtf8 } from '../utf8';
import { hasOuterSpace, validatePassword, validateSsid } from './wifiFields';

test('limits an SSID to 32 bytes, not characters', () => {
  expect(validateSsid(encodeUtf8('ä'.repeat(16)))).toBeNull();
  expect(validateSsid(encodeUtf8('ä'.repeat(17)))).toBe('ssidTooLong');
});

test('limits a password to 64 bytes, not characters', () => {
  expect(validatePassword('ä'.repeat(32), { isRequired: true })).toBeNull();
  expect(validatePassword('ä'.repeat(33), { isRequired: true })).toBe('passwordTooLong');
});

test('requires a password only for a secured network', () => {
  expect(validatePassword('', { isRequired: true })).toBe('passwordMissing');
  expect(validatePassword('', { isRequired: false })).toBeNull();
});

test('detects a space only at either end', () => {
  expect([' home', 'home ', 'my home'].map(hasOuterSpace)).toEqual([true, true, false]);
});
