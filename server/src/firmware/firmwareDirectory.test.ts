import { createHash, randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { FIRMWARE_INDEX_FILENAME } from '@tinwire/protocol';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { createTemporaryDirectory } from '../testing/createTemporaryDirectory';
import { FirmwareDirectory } from './firmwareDirectory';

const APP_BYTES = randomBytes(4096);
const APP_IMAGE = {
  role: 'app',
  filename: 'c3-app.bin',
  offset: 0x30000,
  sizeBytes: APP_BYTES.length,
  sha256: createHash('sha256').update(APP_BYTES).digest('hex'),
};
const BUILD = { name: 'c3', version: '1.0.0', images: [APP_IMAGE], signature: 'c2lnbmVk' };

const firmwareDirectory = await createTemporaryDirectory();
const indexPath = join(firmwareDirectory, FIRMWARE_INDEX_FILENAME);
await writeFile(join(firmwareDirectory, APP_IMAGE.filename), APP_BYTES);
await writeFile(join(firmwareDirectory, 'notes.txt'), 'not an image');
const server = await startTestServer({ settings: { firmwareDirectory } });
const user = await server.createUser();

beforeEach(() => writeFile(indexPath, JSON.stringify([BUILD])));
afterAll(() => server.close());

test('lists the builds of the index', async () => {
  expect((await user.request('GET', '/firmware')).body).toEqual([BUILD]);
});

test('lists a new release without a restart', async () => {
  await user.request('GET', '/firmware');
  await writeFile(indexPath, JSON.stringify([{ ...BUILD, version: '1.1.0' }]));
  expect((await user.request('GET', '/firmware')).body).toMatchObject([{ version: '1.1.0' }]);
});

test('lists no build for a directory without an index', async () => {
  await rm(indexPath);
  expect((await user.request('GET', '/firmware')).body).toEqual([]);
});

test('lists no build when FIRMWARE_DIRECTORY is unset', async () => {
  expect(await new FirmwareDirectory(undefined).listBuilds()).toEqual([]);
});

test('serves an image byte for byte', async () => {
  expect((await user.request('GET', '/firmware/c3-app.bin')).body).toEqual(APP_BYTES);
});

test('serves an image as application/octet-stream', async () => {
  const { headers } = await user.request('GET', '/firmware/c3-app.bin');
  expect(headers.get('content-type')).toBe('application/octet-stream');
});

test.each(['notes.txt', 'missing.bin', '.%2Fc3-app.bin'])(
  'responds with 404 for %s, which the index does not name',
  async (filename) => {
    expect((await user.request('GET', `/firmware/${filename}`)).status).toBe(404);
  },
);

test.each(['/firmware', '/firmware/c3-app.bin'])('requires a token for %s', async (path) => {
  expect((await fetch(server.url + path)).status).toBe(401);
});
