import { build } from 'esbuild';
import { FIRMWARE_ROOT } from './paths';

const SDK_MODULES = ['embedded:*', 'mc/config', 'modules', 'onewire', 'text/*', 'timer', 'url'];

/** Returns the firmware and the device runtime as one module, which is the same for every build. */
export async function bundleFirmware(): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: FIRMWARE_ROOT,
    entryPoints: ['src/main.ts'],
    bundle: true,
    format: 'esm',
    target: 'es2023',
    external: SDK_MODULES,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}
