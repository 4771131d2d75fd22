import { expect, test } from 'vitest';
import { readDevSettings } from './devSettings';

test('keeps the server with its test login on loopback by default', () => {
  expect(readDevSettings({}).host).toBe('127.0.0.1');
});

test('serves the local network when PUBLIC_URL names an address in it', () => {
  expect(readDevSettings({ PUBLIC_URL: 'http://192.168.1.20:3000' }).host).toBe('0.0.0.0');
});
