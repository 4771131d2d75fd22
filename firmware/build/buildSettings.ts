import { createPrivateKey, type KeyObject } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BUILD_NAMES, type BuildName } from '@tinwire/protocol';
import which from 'which';

const KEY_COMMAND =
  'openssl genpkey -algorithm EC -pkeyopt ec_paramgen_curve:P-256 -out ~/tinwire-signing-key.pem';

/** A failure that the operator can correct. It is printed without a stack trace. */
export class BuildError extends Error {}

interface BuildSettings {
  buildNames: BuildName[];
  outputDirectory: string;
  signingKey: KeyObject;
}

/** Throws one error that names everything that is missing. No `requestedNames` means all builds. */
export function readBuildSettings(env: NodeJS.ProcessEnv, requestedNames: string[]): BuildSettings {
  const problems = listToolchainProblems(env);
  const outputDirectory = env.FIRMWARE_DIRECTORY;
  if (!outputDirectory) {
    problems.push('FIRMWARE_DIRECTORY must name the directory from which the server reads images');
  }
  const signingKey = readSigningKey(env.FIRMWARE_SIGNING_KEY_FILE ?? '');
  if (!signingKey) {
    problems.push(
      `FIRMWARE_SIGNING_KEY_FILE must name an unencrypted P-256 private key. To create one: ${KEY_COMMAND}`,
    );
  }
  for (const name of requestedNames) {
    if (!BUILD_NAMES.some((buildName) => buildName === name)) {
      problems.push(`A build must be one of ${BUILD_NAMES.join(', ')}, got "${name}"`);
    }
  }
  if (!outputDirectory || !signingKey || problems.length > 0) {
    throw new BuildError(
      ['Cannot build the firmware (see docs/firmware.md):', ...problems].join('\n- '),
    );
  }

  const isRequested = (name: BuildName) =>
    requestedNames.length === 0 || requestedNames.includes(name);
  return { buildNames: BUILD_NAMES.filter(isRequested), outputDirectory, signingKey };
}

function listToolchainProblems({ MODDABLE, IDF_PATH, PATH }: NodeJS.ProcessEnv): string[] {
  const isOnPath = (command: string) => which.sync(command, { path: PATH, nothrow: true }) !== null;
  const problems = [];
  // Earlier releases have these modules in another directory.
  if (!MODDABLE || !existsSync(join(MODDABLE, 'modules/embedded'))) {
    problems.push('MODDABLE must name a checkout of Moddable SDK 10.1');
  }
  if (!isOnPath('mcconfig')) problems.push("mcconfig must be on PATH: build the SDK's tools");
  if (!IDF_PATH || !existsSync(IDF_PATH)) {
    problems.push('IDF_PATH must name a checkout of ESP-IDF v6.1');
  }
  if (!isOnPath('idf.py')) problems.push('idf.py must be on PATH: run . "$IDF_PATH/export.sh"');
  return problems;
}

function readSigningKey(path: string): KeyObject | null {
  try {
    const key = createPrivateKey(readFileSync(path));
    return key.asymmetricKeyDetails?.namedCurve === 'prime256v1' ? key : null;
  } catch {
    return null;
  }
}
