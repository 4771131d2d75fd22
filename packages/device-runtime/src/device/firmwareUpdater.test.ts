import { generateKeyPairSync, hash } from 'node:crypto';
import { signImage } from '@tinwire/firmware/release';
import { createSimulatedImage, TEST_SIGNING_KEY } from '@tinwire/simulator';
import {
  createTransferRequests,
  forEachPowerCut,
  startTestBench,
} from '@tinwire/simulator/testing';
import { describe, expect, test } from 'vitest';

const REBOOT_DURATION_MS = 1_000;

function createUpdate({ build = 'c3', defect, key = TEST_SIGNING_KEY, image } = {}) {
  const version = '2.0.0';
  const bytes = image ?? createSimulatedImage({ build, version, defect }, 8_000);
  const signature = signImage({ build, version, sha256: hash('sha256', bytes) }, key);
  return createTransferRequests({ kind: 'firmware', build, version, signature }, bytes);
}

function changeRequest(requests, index, change) {
  return requests.with(index, { ...requests[index], ...change(requests[index]) });
}

function relabelUpdate(requests, fields) {
  return changeRequest(requests, 0, ({ target }) => ({ target: { ...target, ...fields } }));
}

async function startBoardInUse() {
  const files = { 'log.csv': '1,2' };
  const bench = await startTestBench({ chip: 'C3', firmwareVersion: '1.0.0', files });
  await bench.deployScript('control target = create_slider(20, min: 10, max: 30)');
  await bench.setControl('target', 25);
  return bench;
}

async function sendUpdate(bench, requests) {
  const error = await bench.sendRequests(requests);
  await bench.advanceBy(REBOOT_DURATION_MS);
  return error;
}

function getReportedVersions(bench) {
  return bench.server.getFrames('hello').map(({ firmwareVersion }) => firmwareVersion);
}

async function expectUserDataIntact(bench) {
  const line = await bench.evaluateLine('print(target, read_file("log.csv"))');
  expect(line.text).toBe('25 1,2');
}

test('reboots into a signed image', async () => {
  const bench = await startBoardInUse();
  await sendUpdate(bench, createUpdate());
  expect(getReportedVersions(bench)).toEqual(['1.0.0', '2.0.0']);
});

test('keeps new firmware once it has reconnected', async () => {
  const bench = await startBoardInUse();
  await sendUpdate(bench, createUpdate());
  await bench.advanceBy(600_000);
  await bench.cyclePower();
  expect(getReportedVersions(bench)).toEqual(['1.0.0', '2.0.0', '2.0.0']);
});

test('keeps the script, the files and the control values through an update', async () => {
  const bench = await startBoardInUse();
  await sendUpdate(bench, createUpdate());
  await expectUserDataIntact(bench);
});

describe.each([
  [
    'a corrupt image',
    'transfer-failed',
    changeRequest(createUpdate(), 2, ({ data }) => ({ data: `AAAA${data.slice(4)}` })),
  ],
  [
    'a wrong key',
    'firmware-signature-invalid',
    createUpdate({ key: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey }),
  ],
  ['a wrong build', 'firmware-wrong-build', createUpdate({ build: 'c6' })],
  [
    'a wrong build labelled as its own',
    'firmware-signature-invalid',
    relabelUpdate(createUpdate({ build: 'c6' }), { build: 'c3' }),
  ],
  [
    'an image labelled with another version',
    'firmware-signature-invalid',
    relabelUpdate(createUpdate(), { version: '3.0.0' }),
  ],
  [
    'an image larger than its slot',
    'firmware-too-large',
    changeRequest(createUpdate(), 0, () => ({ sizeBytes: 4_000_000 })),
  ],
  ['signed bytes that cannot boot', 'firmware-invalid', createUpdate({ image: Buffer.alloc(100) })],
])('%s', (_description, code, requests) => {
  test(`is refused with ${code}`, async () => {
    const bench = await startBoardInUse();
    expect(await sendUpdate(bench, requests)).toMatchObject({ code });
  });

  test('is not booted after a power cut', async () => {
    const bench = await startBoardInUse();
    await sendUpdate(bench, requests);
    await bench.cyclePower();
    expect(getReportedVersions(bench)).toEqual(['1.0.0', '1.0.0']);
  });
});

test('rolls back firmware that crashes at boot', async () => {
  const bench = await startBoardInUse();
  await sendUpdate(bench, createUpdate({ defect: 'crashes-at-boot' }));
  expect(getReportedVersions(bench)).toEqual(['1.0.0', '1.0.0']);
});

test('rolls back firmware that has not reconnected after 5 minutes', async () => {
  const bench = await startBoardInUse();
  await sendUpdate(bench, createUpdate({ defect: 'cannot-connect' }));
  await bench.advanceBy(300_000);
  expect(getReportedVersions(bench)).toEqual(['1.0.0', '1.0.0']);
});

test('keeps its data after a power cut at any step of an update', () =>
  forEachPowerCut({
    prepare: startBoardInUse,
    act: (bench) => sendUpdate(bench, createUpdate()),
    verify: expectUserDataIntact,
  }));

test('accepts the update again after a power cut at any step', () =>
  forEachPowerCut({
    prepare: startBoardInUse,
    act: (bench) => sendUpdate(bench, createUpdate()),
    verify: async (bench) => {
      await sendUpdate(bench, createUpdate());
      expect(getReportedVersions(bench).at(-1)).toBe('2.0.0');
    },
  }));

test('rolls back after a power cut between the first boot and the reconnect', async () => {
  const bench = await startBoardInUse();
  bench.server.isAcceptingConnections = false;
  await sendUpdate(bench, createUpdate());
  bench.server.isAcceptingConnections = true;
  await bench.cyclePower();
  expect(getReportedVersions(bench)).toEqual(['1.0.0', '1.0.0']);
});
