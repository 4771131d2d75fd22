import { generateKeyPairSync, hash, verify } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { formatSignedMessage } from '@tinwire/device-runtime';
import { BUILD_NAMES, firmwareIndexSchema } from '@tinwire/protocol';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { readBuildSettings } from './buildSettings';
import { compileBuild } from './compileBuild';
import { FIRMWARE_ROOT } from './paths';
import { releaseBuild } from './release';

/** Writes its own arguments as each image. */
const FAKE_MCCONFIG = `images="$8/bin/esp32/platform/release/tinwire"
mkdir -p "$images"
for name in bootloader partition-table ota_data_initial xs_esp32; do echo "$@" > "$images/$name.bin"; done`;

const signingKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey;
let directory;
let env;

function installCommand(name, script) {
  writeFileSync(join(directory, name), `#!/bin/sh\n${script}`, { mode: 0o755 });
}

function writeKeyFile(key) {
  writeFileSync(env.FIRMWARE_SIGNING_KEY_FILE, key.export({ type: 'pkcs8', format: 'pem' }));
}

function compileImages(name, version = '1.0.0') {
  return compileBuild({ name, version, signingKey, buildDirectory: join(directory, 'build') });
}

async function releaseImages(name, version) {
  await releaseBuild(env.FIRMWARE_DIRECTORY, compileImages(name, version), signingKey);
  const json = readFileSync(join(env.FIRMWARE_DIRECTORY, 'index.json'), 'utf8');
  return firmwareIndexSchema.parse(JSON.parse(json));
}

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'tinwire-toolchain-'));
  env = {
    PATH: directory,
    MODDABLE: directory,
    IDF_PATH: directory,
    FIRMWARE_DIRECTORY: join(directory, 'images'),
    FIRMWARE_SIGNING_KEY_FILE: join(directory, 'key.pem'),
  };
  mkdirSync(join(directory, 'modules/embedded'), { recursive: true });
  installCommand('mcconfig', FAKE_MCCONFIG);
  installCommand('idf.py', '');
  writeKeyFile(signingKey);
  vi.stubEnv('PATH', directory + delimiter + process.env.PATH);
});

afterEach(() => {
  vi.unstubAllEnvs();
  rmSync(directory, { recursive: true });
});

test('selects every build when none is named', () => {
  expect(readBuildSettings(env, []).buildNames).toEqual(BUILD_NAMES);
});

test('refuses an unknown build name', () => {
  expect(() => readBuildSettings(env, ['c3', 'c5'])).toThrow('got "c5"');
});

test('names everything that is missing in one error', () => {
  expect(() => readBuildSettings({ PATH: env.FIRMWARE_DIRECTORY }, [])).toThrow(
    /MODDABLE.*mcconfig.*IDF_PATH.*idf\.py.*FIRMWARE_DIRECTORY.*FIRMWARE_SIGNING_KEY_FILE/s,
  );
});

test('refuses a key that is not on the curve P-256', () => {
  writeKeyFile(generateKeyPairSync('ec', { namedCurve: 'P-384' }).privateKey);
  expect(() => readBuildSettings(env, [])).toThrow('openssl genpkey');
});

test.each(BUILD_NAMES)('has a manifest that identifies build %s', (name) => {
  const manifest = JSON.parse(readFileSync(join(FIRMWARE_ROOT, `manifests/${name}.json`), 'utf8'));
  expect(manifest.config.firmwareBuild).toBe(name);
});

test('signs the released app image for the public key that it builds in', async () => {
  const [{ images, signature }] = await releaseImages('c3', '1.2.0');
  const app = readFileSync(join(env.FIRMWARE_DIRECTORY, images.at(-1).filename));
  const key = Buffer.from(/publicKey=(\w+)/.exec(app.toString())[1], 'hex');
  const message = formatSignedMessage({
    build: 'c3',
    version: '1.2.0',
    sha256: hash('sha256', app),
  });
  const publicKey = { key, format: 'der', type: 'spki', dsaEncoding: 'ieee-p1363' };
  const signatureBytes = Buffer.from(signature, 'base64');
  expect(verify('sha256', Buffer.from(message), publicKey, signatureBytes)).toBe(true);
});

test('replaces only the released build in the index', async () => {
  await releaseImages('c3', '1.0.0');
  await releaseImages('c6', '1.0.0');
  expect(await releaseImages('c3', '1.1.0')).toMatchObject([
    { name: 'c6', version: '1.0.0' },
    { name: 'c3', version: '1.1.0' },
  ]);
});

test('takes no image of an earlier run when mcconfig produces none', () => {
  compileImages('c3');
  installCommand('mcconfig', 'exit 0');
  expect(() => compileImages('c3')).toThrow('did not produce');
});
