import { exec } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import express from 'express';

const PREVIEW_DIRECTORY = 'dev/mobile/dist';

/** Builds the browser pages and serves the app's preview, unless PREVIEW_URL names a running one. */
export default async function setUpPreview(): Promise<(() => void) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;
  await promisify(exec)('npm run build --workspace web --workspace dev/mobile');

  const server = express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://localhost:${(server.address() as AddressInfo).port}`;
  return () => server.close().closeAllConnections();
}
