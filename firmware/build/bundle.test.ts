import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { types } from 'node:util';
import { runInNewContext } from 'node:vm';
import { transform } from 'esbuild';
import { expect, test, vi } from 'vitest';
import { bundleFirmware } from './bundle';
import { FIRMWARE_ROOT } from './paths';

const { code } = await transform(await bundleFirmware(), { format: 'cjs' });

/** Runs the module's body, as the XS linker does. Its top-level variables end up in `scope`. */
function preloadBundle() {
  const hardwareCall = vi.fn();
  const scope = { module: {}, native: vi.fn(() => hardwareCall), require: () => hardwareCall };
  runInNewContext(code, scope);
  return { scope, hardwareCall };
}

test('exports the function that the SDK calls at boot', () => {
  expect(preloadBundle().scope.module.exports.default).toBeTypeOf('function');
});

test('calls neither C nor the SDK while it is preloaded', () => {
  expect(preloadBundle().hardwareCall).not.toHaveBeenCalled();
});

test('preloads no RegExp that writes its lastIndex, which would be in flash', () => {
  const patterns = Object.values(preloadBundle().scope).filter(types.isRegExp);
  expect(patterns).not.toEqual([]);
  expect(patterns.filter(({ global, sticky }) => global || sticky)).toEqual([]);
});

test('binds exactly the functions that the C files define', () => {
  const directory = join(FIRMWARE_ROOT, 'native');
  const source = readdirSync(directory).map((name) => readFileSync(join(directory, name), 'utf8'));
  const definedNames = source.join('').match(/(?<=^void )tin_\w+/gm);
  expect(new Set(preloadBundle().scope.native.mock.calls.flat())).toEqual(new Set(definedNames));
});
