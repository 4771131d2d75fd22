import { expect, test } from 'vitest';
import { parseConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/tinwire',
  PUBLIC_URL: 'https://tinwire.example.com',
};

test.each([
  ['https://tinwire.example.com/ ', 'https://tinwire.example.com'],
  ['http://localhost:3000', 'http://localhost:3000'],
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
])('reads PUBLIC_URL "%s" as %s', (PUBLIC_URL, expectedOrigin) => {
  expect(parseConfig({ ...ENVIRONMENT, PUBLIC_URL }).PUBLIC_URL).toBe(expectedOrigin);
});

test.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL: must be a URL'],
  [{ DATABASE_URL: 'localhost/tinwire' }, 'DATABASE_URL: must be a URL'],
  [{ PUBLIC_URL: 'tinwire.example.com' }, 'PUBLIC_URL: must be a URL'],
  [{ PUBLIC_URL: 'http://tinwire.example.com' }, 'PUBLIC_URL: must use https'],
  [{ PUBLIC_URL: 'https://example.com/tinwire' }, 'PUBLIC_URL: must not have a path'],
  [{ PORT: '70000' }, 'PORT: Too big'],
  [{ SIGN_UP_CLOSED: 'perhaps' }, 'SIGN_UP_CLOSED: Invalid option'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES: must be comma-separated addresses or subnets'],
  [{ FIRMWARE_DIRECTORY: 'missing' }, 'FIRMWARE_DIRECTORY: must be an existing directory'],
])('names the problem with %j', (variables, expectedMessage) => {
  expect(() => parseConfig({ ...ENVIRONMENT, ...variables })).toThrow(expectedMessage);
});

test('accepts addresses and subnets of both IP versions as TRUSTED_PROXIES', () => {
  const TRUSTED_PROXIES = '10.0.0.1, 172.16.0.0/12,::1 ,fd00::/8';
  expect(parseConfig({ ...ENVIRONMENT, TRUSTED_PROXIES })).toMatchObject({ TRUSTED_PROXIES });
});

test('treats an empty variable as unset', () => {
  expect(parseConfig({ ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

test('does not quote a value, which may hold a password', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, SMTP_URL: 'imap://ada:secret@mail' })).toThrow(
    new Error('Invalid settings. SMTP_URL: must be an smtp:// or smtps:// URL'),
  );
});
