import { randomBytes } from 'node:crypto';
import { MAX_FILE_BYTES } from '@tinwire/protocol';
import { startSimulatedBoard } from '@tinwire/simulator';
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createScriptedDevice } from '../scripts/testing/scriptHelpers';
import { startTestServer } from '../testing';

const DISK_CAPACITY_BYTES = 1024 * 1024;

const server = await startTestServer();
const user = await server.createUser();
let device;
let board;

beforeEach(async () => {
  device = await createScriptedDevice(user);
  await device.sendScript('print(1)');
  board = startSimulatedBoard({
    chip: device.chip,
    serverUrl: server.url,
    deviceToken: device.token,
    diskCapacityBytes: DISK_CAPACITY_BYTES,
    files: { 'notes.txt': 'Grüße', 'photo.jpg': Uint8Array.of(0xff, 0xd8, 0) },
  });
  await waitForRunningScript('main.tin');
});
afterEach(() => board.stop());
afterAll(() => server.close());

async function waitForRunningScript(filename) {
  await expect.poll(() => device.getScript(filename)).toMatchObject({ deployState: 'running' });
}

function requestFiles(method, suffix, body?) {
  return user.request(method, `${device.path}/files${suffix}`, body);
}

async function getErrorCode(response) {
  return (await response).body.error.code;
}

async function listPaths() {
  return (await requestFiles('GET', '')).body.files.map(({ path }) => path).sort();
}

async function readText(path) {
  return (await requestFiles('GET', `/text?path=${path}`)).body.content;
}

function uploadFile(query, content) {
  return requestFiles('PUT', `/content?path=${query}`, Buffer.from(content));
}

describe('reading', () => {
  test("lists the board's files", async () => {
    expect(await listPaths()).toEqual(['main.tin', 'notes.txt', 'photo.jpg']);
  });

  test('decodes a text file as UTF-8', async () => {
    expect(await readText('notes.txt')).toBe('Grüße');
  });

  test('refuses to open a binary file as text', async () => {
    expect(await getErrorCode(requestFiles('GET', '/text?path=photo.jpg'))).toBe('not-text');
  });

  test('does not find a missing file', async () => {
    expect(await getErrorCode(requestFiles('GET', '/text?path=other.txt'))).toBe('not-found');
  });

  test('refuses a path with ".."', async () => {
    const { body } = await requestFiles('GET', '/text?path=../notes.txt');

    expect(body.error.message).toContain('".."');
  });

  test('says that a board is offline', async () => {
    const { path } = await user.createDevice();

    expect(await getErrorCode(user.request('GET', `${path}/files`))).toBe('device-offline');
  });
});

describe('uploading', () => {
  test('stores the same bytes that a download returns', async () => {
    const content = randomBytes(50_000);

    await uploadFile('sound.wav', content);

    expect((await requestFiles('GET', '/content?path=sound.wav')).body.equals(content)).toBe(true);
  });

  test('stores an empty file', async () => {
    await uploadFile('empty.txt', '');

    expect(await readText('empty.txt')).toBe('');
  });

  test('reports progress to the app', async () => {
    const app = await user.connectApp();

    await uploadFile('sound.wav', randomBytes(20_000));

    expect(await app.waitForFrame('upload')).toMatchObject({
      sentBytes: 12_288,
      sizeBytes: 20_000,
    });
  });

  test('refuses a name that exists', async () => {
    expect(await getErrorCode(uploadFile('notes.txt', 'new'))).toBe('file-exists');
  });

  test('replaces a file on request', async () => {
    await uploadFile('notes.txt&overwrite=true', 'new');

    expect(await readText('notes.txt')).toBe('new');
  });

  test('says that the disk is full', async () => {
    const upload = uploadFile('sound.wav', randomBytes(DISK_CAPACITY_BYTES));

    expect(await getErrorCode(upload)).toBe('disk-full');
  });

  test('keeps the old file when the disk is full', async () => {
    await uploadFile('notes.txt&overwrite=true', randomBytes(DISK_CAPACITY_BYTES));

    expect(await readText('notes.txt')).toBe('Grüße');
  });

  test('keeps the old file when the board restarts mid-upload', async () => {
    let writeCount = 0;
    board.onFlashWrite = () => ++writeCount === 3 && board.crash();

    const { status } = await uploadFile('notes.txt&overwrite=true', randomBytes(50_000));

    expect(status).toBeGreaterThanOrEqual(400);
    await expect.poll(() => readText('notes.txt')).toBe('Grüße');
  });

  test('refuses a file past the size limit', async () => {
    const upload = uploadFile('large.bin', Buffer.alloc(MAX_FILE_BYTES + 1));

    expect(await getErrorCode(upload)).toBe('too-large');
  });
});

describe('renaming and deleting', () => {
  test('deletes a file', async () => {
    await requestFiles('DELETE', '?path=notes.txt');

    expect(await listPaths()).toEqual(['main.tin', 'photo.jpg']);
  });

  test('refuses to delete the active script', async () => {
    expect(await getErrorCode(requestFiles('DELETE', '?path=main.tin'))).toBe('script-active');
  });

  test('refuses a new name that exists', async () => {
    const rename = requestFiles('PATCH', '', { path: 'notes.txt', newPath: 'photo.jpg' });

    expect(await getErrorCode(rename)).toBe('file-exists');
  });

  test('renames a script together with its file', async () => {
    await requestFiles('PATCH', '', { path: 'main.tin', newPath: 'garden.tin' });

    await waitForRunningScript('garden.tin');
    expect(await device.listScripts()).toHaveLength(1);
  });
});

describe('setting a file active', () => {
  test('runs it as a script', async () => {
    await uploadFile('other.tin', 'print(2)');

    const { body } = await requestFiles('POST', '/activate', { path: 'other.tin' });

    await waitForRunningScript('other.tin');
    expect((await user.request('GET', device.path)).body.activeScriptId).toBe(body.id);
  });

  test('passes the same check as a send', async () => {
    await uploadFile('broken.tin', 'print(');

    const activation = requestFiles('POST', '/activate', { path: 'broken.tin' });

    expect(await getErrorCode(activation)).toBe('script-has-errors');
  });

  test('keeps saved edits of the script with that name', async () => {
    await device.saveScript('print("not sent yet")');

    await requestFiles('POST', '/activate', { path: 'main.tin' });

    expect((await device.getScript()).content).toBe('print("not sent yet")');
  });
});
