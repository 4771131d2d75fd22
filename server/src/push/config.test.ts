import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../testing/createTemporaryDirectory';
import { loadPushSenders } from './config';

const keyDirectory = await createTemporaryDirectory();

function writeKeyFile(filename, text) {
  writeFileSync(path.join(keyDirectory, filename), text);
  return path.join(keyDirectory, filename);
}

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const APNS_SETTINGS = {
  APNS_KEY_FILE: writeKeyFile('key.p8', privateKey.export({ type: 'pkcs8', format: 'pem' })),
  APNS_KEY_ID: 'ABC123DEFG',
  APNS_TEAM_ID: 'DEF123GHIJ',
  APNS_BUNDLE_ID: 'app.tinwire',
};

test('creates no sender without push settings', () => {
  expect(loadPushSenders({ APNS_KEY_FILE: ' ' })).toEqual({});
});

test('creates a sender only for the platform that has settings', () => {
  expect(Object.keys(loadPushSenders(APNS_SETTINGS))).toEqual(['ios']);
});

test.each(Object.keys(APNS_SETTINGS))('names %s when it alone is missing', (name) => {
  expect(() => loadPushSenders({ ...APNS_SETTINGS, [name]: '' })).toThrow(
    `Invalid settings. ${name}: must be set together with`,
  );
});

test.each([
  ['is missing', path.join(keyDirectory, 'missing.p8')],
  ['holds no key', writeKeyFile('notes.txt', 'Not a key')],
])('names the setting whose file %s', (_description, APNS_KEY_FILE) => {
  expect(() => loadPushSenders({ ...APNS_SETTINGS, APNS_KEY_FILE })).toThrow(
    'APNS_KEY_FILE: must be the path of a readable .p8 key file',
  );
});

test('does not quote a damaged key file', () => {
  const FCM_SERVICE_ACCOUNT_FILE = writeKeyFile('damaged.json', '{"private_key": secret}');
  expect(() => loadPushSenders({ FCM_SERVICE_ACCOUNT_FILE })).toThrow(
    new Error(
      'Invalid settings. FCM_SERVICE_ACCOUNT_FILE: must be the path of a readable service account key in JSON',
    ),
  );
});
