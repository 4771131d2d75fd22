import { spawnSync } from 'node:child_process';
import { createPublicKey, type KeyObject } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { BuildName } from '@tinwire/protocol';
import { BuildError } from './buildSettings';
import { FIRMWARE_ROOT } from './paths';
import type { CompiledBuild } from './release';

interface CompileOptions {
  name: BuildName;
  version: string;
  signingKey: KeyObject;
  buildDirectory: string;
}

/** Runs the Moddable SDK's mcconfig on dist/main.js. The image gets only the key's public half. */
export function compileBuild(options: CompileOptions): CompiledBuild {
  const { name, version, signingKey, buildDirectory } = options;
  // mcconfig can exit with 0 after ESP-IDF has failed, so no earlier image may remain.
  rmSync(buildDirectory, { recursive: true, force: true });
  mkdirSync(buildDirectory, { recursive: true });

  const publicKey = createPublicKey(signingKey).export({ type: 'spki', format: 'der' });
  const flags = ['-m', '-t', 'build', '-p', 'esp32:./platform', '-o', buildDirectory];
  const config = [`firmwareVersion=${version}`, `publicKey=${publicKey.toString('hex')}`];
  const { status } = spawnSync('mcconfig', [`manifests/${name}.json`, ...flags, ...config], {
    cwd: FIRMWARE_ROOT,
    stdio: 'inherit',
  });
  if (status !== 0) throw new BuildError(`mcconfig exited with status ${status} for build ${name}`);

  function readImage(filename: string): Buffer {
    const path = join(buildDirectory, 'bin/esp32/platform/release/tinwire', filename);
    if (!existsSync(path)) throw new BuildError(`Build ${name} did not produce ${path}`);
    return readFileSync(path);
  }
  const images = {
    bootloader: readImage('bootloader.bin'),
    'partition-table': readImage('partition-table.bin'),
    'ota-data': readImage('ota_data_initial.bin'),
    app: readImage('xs_esp32.bin'),
  };
  return { name, version, images };
}
