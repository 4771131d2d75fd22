import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import { afterAll, expect, test } from 'vitest';
import { createTemporaryDirectory } from '../testing/createTemporaryDirectory';
import { createWebRouter } from './routes';

const webDirectory = await createTemporaryDirectory();
await mkdir(path.join(webDirectory, 'assets'));
await writeFile(path.join(webDirectory, 'editor.html'), 'CSP_NONCE');
await writeFile(path.join(webDirectory, 'flash.html'), 'flash page');
await writeFile(path.join(webDirectory, 'assets', 'editor-1a2b.js'), '');

const server = express().use(createWebRouter(webDirectory)).listen(0, '127.0.0.1');
await once(server, 'listening');
const origin = `http://127.0.0.1:${server.address().port}`;
afterAll(() => server.close());

async function fetchText(pathname) {
  return (await fetch(origin + pathname)).text();
}

test('serves a page at its name without the extension', async () => {
  expect(await fetchText('/flash')).toBe('flash page');
});

test('redirects the root to the editor', async () => {
  const response = await fetch(origin, { redirect: 'manual' });

  expect(response.headers.get('location')).toBe('/editor');
});

test('allows scripts from the own origin only', async () => {
  const response = await fetch(`${origin}/editor`);

  expect(response.headers.get('content-security-policy')).toContain("script-src 'self';");
});

test('puts the same style nonce in the page and in its policy', async () => {
  const response = await fetch(`${origin}/editor`);
  const nonce = await response.text();

  expect(response.headers.get('content-security-policy')).toContain(`'nonce-${nonce}'`);
});

test('generates a new nonce for each response', async () => {
  expect(await fetchText('/editor')).not.toBe(await fetchText('/editor'));
});

test('marks hashed assets as immutable', async () => {
  const response = await fetch(`${origin}/assets/editor-1a2b.js`);

  expect(response.headers.get('cache-control')).toContain('immutable');
});
