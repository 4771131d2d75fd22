import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { checkFile } from './checkFile';

const directory = mkdtempSync(join(tmpdir(), 'tinwire-check-'));
const PIN_9_SCRIPT = 'config\n  led = output(pin: 9)\nend\n';

afterAll(() => rmSync(directory, { recursive: true }));

function writeScript(contents) {
  const path = join(directory, 'main.tin');
  writeFileSync(path, contents);
  return path;
}

test('prints nothing for a correct script', async () => {
  expect(await checkFile([writeScript(PIN_9_SCRIPT)])).toEqual({ lines: [], hasErrors: false });
});

test('prints the file, line, column, severity, code and message', async () => {
  const path = writeScript('let temp = 1\nprint(tmep)');

  expect(await checkFile([path])).toEqual({
    lines: [`${path}:2:7: error unknown-name: Unknown name tmep. Did you mean temp?`],
    hasErrors: true,
  });
});

test.each(['C3', 'c3', 'ESP32-C3'])('checks the pins of --chip %s', async (chip) => {
  expect(await checkFile([writeScript(PIN_9_SCRIPT), '--chip', chip])).toEqual({
    lines: [expect.stringContaining(':2:21: warning strapping-pin: The ESP32-C3')],
    hasErrors: false,
  });
});

test('lists the chips when --chip is none of them', async () => {
  await expect(checkFile(['main.tin', '--chip', 'uno'])).rejects.toThrow(
    '--chip must be one of S3, P4, C6, C3, CLASSIC, S3_NOPSRAM, got "uno"',
  );
});

test('a byte order mark and CRLF shift no position', async () => {
  const { lines } = await checkFile([writeScript('\ufeffprint(a)\r\nprint(b)\r\n')]);

  expect(lines).toEqual([expect.stringContaining(':1:7:'), expect.stringContaining(':2:7:')]);
});

test('reads the UTF-16 that Windows tools write', async () => {
  const { lines } = await checkFile([writeScript(Buffer.from('\ufeffprint(tür)', 'utf16le'))]);

  expect(lines).toEqual([expect.stringContaining(':1:7: error unknown-name: Unknown name tür.')]);
});

test('a file over 256 KB is one error', async () => {
  const { lines } = await checkFile([writeScript(`# ${'é'.repeat(2_000_000)}`)]);

  expect(lines).toEqual([expect.stringContaining(':1:1: error limit-exceeded:')]);
});

test.each([
  ['Windows-1252', Buffer.from('print("°C")', 'latin1'), 'must be saved as UTF-8'],
  ['binary', Buffer.from([0xe9, 0x06, 0x02, 0x00]), 'is a binary file'],
])('refuses a %s file with the reason', async (_kind, bytes, expectedMessage) => {
  await expect(checkFile([writeScript(bytes)])).rejects.toThrow(expectedMessage);
});

test('names a file that does not exist', async () => {
  await expect(checkFile(['absent.tin'])).rejects.toThrow('absent.tin does not exist');
});

test('refuses a directory', async () => {
  await expect(checkFile([directory])).rejects.toThrow(`${directory} is a directory`);
});

test.each([
  [0, 'a correct script', 'print(1)'],
  [1, 'a script with an error', 'print(x)'],
  [2, 'a file that is no script', '\0'],
])('script:check exits with %i for %s', (expectedStatus, _case, contents) => {
  const { status } = spawnSync('npm', ['run', 'script:check', '--', writeScript(contents)]);

  expect(status).toBe(expectedStatus);
});
