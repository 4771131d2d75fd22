import { once } from 'node:events';
import { createServer } from 'node:net';

// A port must stay free until its server listens. So each process has a range of its own, below
// the ephemeral ports that the system assigns.
const RANGE_SIZE = 20;
const RANGE_COUNT = 1000;
const FIRST_PORT = 12_000 + (process.pid % RANGE_COUNT) * RANGE_SIZE;

let nextOffset = 0;

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function findFreePort(): Promise<number> {
  for (let attemptCount = 0; attemptCount < RANGE_SIZE; attemptCount++) {
    const port = FIRST_PORT + (nextOffset++ % RANGE_SIZE);
    if (await isPortFree(port)) return port;
  }
  throw new Error(`All ${RANGE_SIZE} ports from ${FIRST_PORT} are in use`);
}
