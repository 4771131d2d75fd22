import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';

const COMMAND_PATH = fileURLToPath(new URL('runScript.ts', import.meta.url));

/** Runs the command as npm does when it is called in the directory of the script. */
function runCommand(content) {
  const directory = mkdtempSync(join(tmpdir(), 'tinwire-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, 'main.tin'), content);
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', COMMAND_PATH, 'main.tin', '--duration', '1s', '--start', '1970-01-01'],
    { env: { ...process.env, INIT_CWD: directory }, encoding: 'utf8' },
  );
  return {
    status,
    stderr,
    events: stdout
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line)),
  };
}

test('prints one JSON line an event', () => {
  expect(runCommand('every 1s\nprint("°C")\nend')).toMatchObject({
    status: 0,
    events: [
      { ts: 0, type: 'print', text: '°C' },
      { ts: 1000, type: 'print', text: '°C' },
    ],
  });
});

test('reports the errors of the checker instead of running the script', () => {
  expect(runCommand('print("start")\nevery 5\nend')).toMatchObject({
    status: 1,
    events: [{ type: 'error', line: 2 }],
  });
});

test('refuses a file that is not UTF-8', () => {
  expect(runCommand(Buffer.from('print("°C")', 'latin1'))).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('main.tin must be saved as UTF-8'),
  });
});
