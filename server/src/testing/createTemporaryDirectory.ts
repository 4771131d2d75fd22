import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';

/** Call it at the top level of a test file. The directory is removed after the file's tests. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'tinwire-test-'));
  afterAll(() => rm(directory, { recursive: true }));
  return directory;
}
