import { hash, randomBytes } from 'node:crypto';
import { CHUNK_BYTES, MAX_FILE_COUNT } from '@tinwire/protocol';
import {
  createTransferRequests,
  forEachPowerCut,
  startTestBench,
} from '@tinwire/simulator/testing';
import { describe, expect, test } from 'vitest';

const LONG_TEXT = 'x'.repeat(3 * CHUNK_BYTES);

function startWithNotes(options) {
  return startTestBench({ files: { 'notes.txt': 'old' }, ...options });
}

function createUpload(path, content, overwrite = true) {
  return createTransferRequests({ kind: 'file', path, overwrite }, content);
}

async function listFiles(bench) {
  return (await bench.sendRequest({ type: 'file_list' })).listing.files;
}

test('lists an uploaded file with its size and time', async () => {
  const bench = await startTestBench();
  await bench.sendRequests(createUpload('café.txt', 'hello'));
  expect(await listFiles(bench)).toEqual([
    { path: 'café.txt', sizeBytes: 5, modifiedAt: expect.closeTo(bench.server.getTime(), -3) },
  ]);
});

test('accepts a name of 48 emoji, which the server counts as 48 characters', async () => {
  const bench = await startTestBench();
  const path = '🌱'.repeat(48);
  await bench.sendRequests(createUpload(path, 'hello'));
  expect(await listFiles(bench)).toMatchObject([{ path }]);
});

test('hides its own files from the list', async () => {
  const bench = await startTestBench();
  await bench.deployScript('print(1)');
  await bench.deployScript('print(2)');
  expect(await listFiles(bench)).toMatchObject([{ path: 'main.tin' }]);
});

test('stores a binary upload byte for byte', async () => {
  const bench = await startTestBench();
  const bytes = randomBytes(10_000);
  await bench.sendRequests(createUpload('photo.jpg', bytes));
  expect(Buffer.from(bench.board.files.read('photo.jpg'))).toEqual(bytes);
});

test('gives the SHA-256 of a file with its last chunk', async () => {
  const bench = await startTestBench({ files: { 'log.csv': `${LONG_TEXT}end` } });
  const request = { type: 'file_read', path: 'log.csv', offset: LONG_TEXT.length };
  expect((await bench.sendRequest(request)).chunk).toMatchObject({
    data: btoa('end'),
    sha256: hash('sha256', `${LONG_TEXT}end`),
  });
});

test('renames a file', async () => {
  const bench = await startWithNotes();
  await bench.sendRequest({ type: 'file_rename', path: 'notes.txt', newPath: 'ideas.txt' });
  expect(await listFiles(bench)).toMatchObject([{ path: 'ideas.txt' }]);
});

test('keeps a renamed active script active', async () => {
  const bench = await startTestBench();
  await bench.deployScript('print(1)');
  await bench.sendRequest({ type: 'file_rename', path: 'main.tin', newPath: 'pump.tin' });
  await bench.cyclePower();
  expect(bench.getScriptStatus()).toMatchObject({ state: 'running', path: 'pump.tin' });
});

test('deletes a file', async () => {
  const bench = await startWithNotes();
  await bench.sendRequest({ type: 'file_delete', path: 'notes.txt' });
  expect(await listFiles(bench)).toEqual([]);
});

describe.each([
  ['reading a missing file', 'not-found', [{ type: 'file_read', path: 'a.txt', offset: 0 }]],
  [
    'reading a file of the runtime',
    'invalid-path',
    [{ type: 'file_read', path: '.fallback', offset: 0 }],
  ],
  ['deleting the active script', 'script-active', [{ type: 'file_delete', path: 'main.tin' }]],
  [
    'renaming to a name that exists',
    'file-exists',
    [{ type: 'file_rename', path: 'main.tin', newPath: 'notes.txt' }],
  ],
  ['an upload over the active script', 'script-active', createUpload('main.tin', 'new')],
  ['an upload to a name that exists', 'file-exists', createUpload('notes.txt', 'new', false)],
  ['an upload to a path with ..', 'invalid-path', createUpload('../notes.txt', 'new')],
  [
    'an upload larger than the free space',
    'disk-full',
    createUpload('notes.txt', 'x'.repeat(50_000)),
  ],
])('%s', (_description, code, requests) => {
  async function startWithScript() {
    const bench = await startWithNotes({ diskCapacityBytes: 65_536 });
    await bench.deployScript('print(1)');
    return bench;
  }

  test(`is refused with ${code}`, async () => {
    const bench = await startWithScript();
    expect(await bench.sendRequests(requests)).toMatchObject({ code });
  });

  test('changes no file', async () => {
    const bench = await startWithScript();
    const filesBefore = await listFiles(bench);
    await bench.sendRequests(requests);
    expect(await listFiles(bench)).toEqual(filesBefore);
  });
});

test('refuses a file beyond the limit on their number', async () => {
  const entries = Array.from({ length: MAX_FILE_COUNT }, (_item, index) => [`${index}.txt`, '']);
  const bench = await startTestBench({ files: Object.fromEntries(entries) });
  expect(await bench.sendRequests(createUpload('a.txt', ''))).toMatchObject({
    code: 'limit-reached',
  });
});

test('refuses a chunk that skips an offset', async () => {
  const bench = await startTestBench();
  const [start, , secondChunk] = createUpload('a.txt', LONG_TEXT);
  expect(await bench.sendRequests([start, secondChunk])).toMatchObject({ code: 'transfer-failed' });
});

test('frees the space of an upload that the connection interrupts', async () => {
  const bench = await startWithNotes();
  const freeBytesBefore = bench.board.files.getFreeBytes();
  await bench.sendRequests(createUpload('notes.txt', LONG_TEXT).slice(0, 3));
  bench.board.network.cut();
  expect(bench.board.files.getFreeBytes()).toBe(freeBytesBefore);
});

test('holds the whole old or the whole new file after a power cut during an upload', () =>
  forEachPowerCut({
    prepare: startWithNotes,
    act: (bench) => bench.sendRequests(createUpload('notes.txt', LONG_TEXT)),
    verify: (bench) => {
      expect(bench.board.files.listPaths()).toEqual(['notes.txt']);
      expect(['old', LONG_TEXT]).toContain(bench.readFileText('notes.txt'));
    },
  }));

describe('after a script has filled the disk with a log', () => {
  const ROW = 'x'.repeat(200);

  async function fillDisk() {
    const bench = await startTestBench({ diskCapacityBytes: 34_000 });
    await bench.deployScript(`every 100ms\n append_file("log.csv", "${ROW}")\nend`);
    await bench.advanceBy(20_000);
    return bench;
  }

  test('a deploy succeeds', async () => {
    const bench = await fillDisk();
    expect(await bench.deployScript(`# ${LONG_TEXT}`)).not.toHaveProperty('failure');
  });

  test('write_file can replace the log with a shorter text', async () => {
    const bench = await fillDisk();
    await bench.sendCommand('stop_script');
    await bench.evaluateLine(`write_file("log.csv", "${ROW}")`);
    expect(bench.readFileText('log.csv')).toBe(ROW);
  });
});
