// npm run firmware:build [-- BUILD...]
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import packageJson from '../package.json' with { type: 'json' };
import { BuildError, readBuildSettings } from './buildSettings';
import { bundleFirmware } from './bundle';
import { compileBuild } from './compileBuild';
import { FIRMWARE_ROOT } from './paths';
import { releaseBuild } from './release';

if (existsSync('.env')) process.loadEnvFile();

try {
  const { buildNames, outputDirectory, signingKey } = readBuildSettings(
    process.env,
    process.argv.slice(2),
  );
  const { version } = packageJson;
  await mkdir(join(FIRMWARE_ROOT, 'dist'), { recursive: true });
  await writeFile(join(FIRMWARE_ROOT, 'dist/main.js'), await bundleFirmware());
  for (const name of buildNames) {
    const buildDirectory = join(FIRMWARE_ROOT, 'dist', name);
    const build = compileBuild({ name, version, signingKey, buildDirectory });
    await releaseBuild(outputDirectory, build, signingKey);
    console.log(`Released ${name} ${version} to ${outputDirectory}`);
  }
} catch (error) {
  if (!(error instanceof BuildError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
