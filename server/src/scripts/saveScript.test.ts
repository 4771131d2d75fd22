import { MAX_SCRIPT_BYTES, MAX_SCRIPT_COUNT } from '@tinwire/protocol';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { createScriptedDevice } from './testing/scriptHelpers';

const server = await startTestServer();
const user = await server.createUser();
let device;

beforeEach(async () => {
  device = await createScriptedDevice(user);
});
afterAll(() => server.close());

function postScript(fields) {
  return user.request('POST', device.scriptsPath, { filename: 'main.tin', ...fields });
}

test('saves a new script as a checked draft', async () => {
  const script = await device.saveScript('print(1)');

  expect(script).toMatchObject({ revision: 1, lastCheck: 'ok', deployState: 'draft' });
});

test('saves a script that has errors', async () => {
  await device.saveScript('print(');

  expect(await device.getScript()).toMatchObject({ content: 'print(', lastCheck: 'errors' });
});

describe('an edit that started from an outdated revision', () => {
  let response;

  beforeEach(async () => {
    await device.saveScript('print(1)');
    await device.saveScript('print("browser")');
    response = await postScript({ content: 'print("phone")', baseRevision: 1 });
  });

  test('is a conflict', () => {
    expect(response.body.error.code).toBe('script-conflict');
  });

  test('leaves the stored text unchanged', async () => {
    expect((await device.getScript()).content).toBe('print("browser")');
  });
});

test('refuses a new script whose name exists', async () => {
  await device.saveScript('print(1)');

  expect((await postScript({ content: 'print(2)' })).body.error.code).toBe('script-conflict');
});

test('accepts a repeated save whose response was lost', async () => {
  await device.saveScript('print(1)');
  await postScript({ content: 'print(2)', baseRevision: 1 });

  expect((await postScript({ content: 'print(2)', baseRevision: 1 })).body.revision).toBe(2);
});

test('accepts only one of two concurrent edits', async () => {
  await device.saveScript('print(1)');

  const responses = await Promise.all(
    ['print(2)', 'print(3)'].map((content) => postScript({ content, baseRevision: 1 })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('measures the size limit in bytes', async () => {
  const content = '#' + 'ä'.repeat(MAX_SCRIPT_BYTES / 2);

  expect((await postScript({ content })).body.error.code).toBe('too-large');
});

test('refuses a script past the count limit', async () => {
  for (let index = 0; index < MAX_SCRIPT_COUNT; index++) {
    await postScript({ filename: `${index}.tin`, content: '' });
  }

  expect((await postScript({ content: '' })).body.error.code).toBe('limit-reached');
});

test('deletes a script', async () => {
  const { id } = await device.saveScript('print(1)');

  await user.request('DELETE', `${device.scriptsPath}/${id}`);

  expect(await device.listScripts()).toEqual([]);
});

test('refuses to delete the active script', async () => {
  const { id } = await device.saveScript('print(1)');
  const board = await device.connect();
  board.send({ type: 'script_status', state: 'running', path: 'main.tin' });
  await board.flush();

  const { body } = await user.request('DELETE', `${device.scriptsPath}/${id}`);

  expect(body.error.code).toBe('script-active');
});

test('does not find a script under another device', async () => {
  const { id } = await device.saveScript('print(1)');
  const otherDevice = await createScriptedDevice(user);

  const { status } = await user.request('GET', `${otherDevice.scriptsPath}/${id}/versions`);

  expect(status).toBe(404);
});
