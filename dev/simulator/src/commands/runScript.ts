import { compileScript } from '@tinwire/device-runtime';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { streamScriptEvents } from '../simulateScript';
import { nodeHttpClient } from '../system/nodeHttpClient';
import { parseRunArguments } from './runArguments';

const USAGE = 'Usage: npm run script:run -- FILE --duration 10min [--start ISO] [--time-zone ZONE]';

try {
  const { path, ...options } = parseRunArguments(process.argv.slice(2));
  const source = await readFile(path, 'utf8');
  const batches = streamScriptEvents(source, { ...options, http: nodeHttpClient });
  await pipeline(async function* () {
    for await (const events of batches) {
      yield events.map((event) => `${JSON.stringify(event)}\n`).join('');
    }
  }, process.stdout);
  if ('error' in compileScript(source)) process.exitCode = 1;
} catch (error) {
  const { code, message } = error as NodeJS.ErrnoException;
  // EPIPE means that the reader, such as `head`, has all the lines it needs.
  if (code !== 'EPIPE') {
    console.error(`${message}\n${USAGE}`);
    process.exitCode = 2;
  }
}
