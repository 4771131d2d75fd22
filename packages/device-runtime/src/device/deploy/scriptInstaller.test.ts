import { randomUUID } from 'node:crypto';
import {
  createTransferRequests,
  forEachPowerCut,
  startTestBench,
} from '@tinwire/simulator/testing';
import { expect, test } from 'vitest';

const OLD_SCRIPT = 'let version = 1';
const NEW_SCRIPT = `${'# a comment that makes the script span several chunks\n'.repeat(150)}let version = 2`;
/** A C3 cannot compile it beside a running script. */
const LARGE_SCRIPT = 'print("a line of the script")\n'.repeat(400);

async function startOldScript(options) {
  const bench = await startTestBench(options);
  await bench.deployScript(OLD_SCRIPT);
  return bench;
}

async function getRunningVersion(bench) {
  return (await bench.evaluateLine('version')).text;
}

function createDeployRequests(source, deployId = randomUUID()) {
  return createTransferRequests({ kind: 'script', path: 'main.tin', deployId }, source);
}

test('replaces the running script with one that arrives in chunks', async () => {
  const bench = await startOldScript();
  await bench.deployScript(NEW_SCRIPT);
  expect(await getRunningVersion(bench)).toBe('2');
});

test('reports a script that started without a failure', async () => {
  const bench = await startTestBench();
  expect(await bench.deployScript(OLD_SCRIPT)).toEqual({
    type: 'deploy',
    deployId: expect.any(String),
  });
});

test('names its latest deploy in hello, so that the server does not repeat it', async () => {
  const bench = await startTestBench();
  const { deployId } = await bench.deployScript(OLD_SCRIPT);
  await bench.cyclePower();
  expect(bench.server.getFrames('hello').at(-1).lastDeployId).toBe(deployId);
});

test('repeats the result of its latest deploy after a reconnect', async () => {
  const bench = await startTestBench();
  const result = await bench.deployScript(OLD_SCRIPT);
  await bench.cyclePower();
  expect(bench.server.getFrames('deploy')).toEqual([result, result]);
});

test('reports the line of a script that does not compile', async () => {
  const bench = await startOldScript();
  const { failure } = await bench.deployScript('let version = 2\nlet = 3');
  expect(failure).toMatchObject({ error: { line: 2 }, recovery: 'unchanged' });
});

test('leaves the running script undisturbed when the new one does not compile', async () => {
  const bench = await startOldScript();
  await bench.evaluateLine('version = 7');
  await bench.deployScript('let = 3');
  expect(await getRunningVersion(bench)).toBe('7');
});

test('refuses a script that is too large for its memory', async () => {
  const bench = await startOldScript({ chip: 'C3' });
  const { failure } = await bench.deployScript('print("a line of the script")\n'.repeat(4_000));
  expect(failure).toMatchObject({
    error: { code: 'script-exceeds-memory' },
    recovery: 'unchanged',
  });
});

test('restarts the old script when a large one, for which it was halted, does not compile', async () => {
  const bench = await startOldScript({ chip: 'C3' });
  await bench.evaluateLine('version = 5');
  await bench.deployScript(`${LARGE_SCRIPT}if`);
  expect(await getRunningVersion(bench)).toBe('1');
});

test('refuses a script that does not fit on its disk', async () => {
  const bench = await startOldScript({ diskCapacityBytes: 4_096 });
  expect(await bench.sendRequests(createDeployRequests(NEW_SCRIPT))).toMatchObject({
    code: 'disk-full',
  });
});

test('keeps the old script running when the disk fills up during a large transfer', async () => {
  const bench = await startOldScript({ chip: 'C3' });
  const requests = createDeployRequests(LARGE_SCRIPT);
  await bench.sendRequests(requests.slice(0, -1));
  bench.board.files.write('log.csv', new Uint8Array(bench.board.files.getFreeBytes()));
  await bench.sendRequest(requests.at(-1));
  expect(await getRunningVersion(bench)).toBe('1');
});

test('keeps the old script when a chunk arrives corrupted', async () => {
  const bench = await startOldScript();
  const [start, chunk, finish] = createDeployRequests('let version = 2');
  await bench.sendRequests([start, { ...chunk, data: btoa('let version = 3') }, finish]);
  expect(await getRunningVersion(bench)).toBe('1');
});

test('after a power cut during a deploy, runs the new script exactly if it claims that deploy', async () => {
  const deployId = randomUUID();
  await forEachPowerCut({
    prepare: startOldScript,
    act: (bench) => bench.sendRequests(createDeployRequests(NEW_SCRIPT, deployId)),
    verify: async (bench) => {
      const { lastDeployId } = bench.server.getFrames('hello').at(-1);
      expect(await getRunningVersion(bench)).toBe(lastDeployId === deployId ? '2' : '1');
    },
  });
});
