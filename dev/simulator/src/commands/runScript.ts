import { pipeline } from 'node:stream/promises';
import { listCheckerErrors, streamScriptEvents } from '../simulateScript';
import { nodeHttpClient } from '../system/nodeHttpClient';
import { readScriptFile } from './readScriptFile';
import { parseRunArguments } from './runArguments';

const USAGE = 'Usage: npm run script:run -- FILE --duration 10min [--start ISO] [--time-zone ZONE]';

try {
  const { path, ...options } = parseRunArguments(process.argv.slice(2));
  const source = await readScriptFile(path);
  // The app sends no script with errors to a board, so the simulated board gets none either.
  const errors = listCheckerErrors(source, options.startTs);
  const batches =
    errors.length > 0 ? [errors] : streamScriptEvents(source, { ...options, http: nodeHttpClient });
  if (errors.length > 0) process.exitCode = 1;
  await pipeline(async function* () {
    for await (const events of batches) {
      yield events.map((event) => `${JSON.stringify(event)}\n`).join('');
    }
  }, process.stdout);
} catch (error) {
  const { code, message } = error as NodeJS.ErrnoException;
  // EPIPE means that the reader, such as `head`, has all the lines it needs.
  if (code !== 'EPIPE') {
    console.error(`${message}\n${USAGE}`);
    process.exitCode = 2;
  }
}
