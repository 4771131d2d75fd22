import { SCRIPT_VERSION_COUNT } from '@tinwire/protocol';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer, waitUntil } from '../testing';
import { DELIVERY_RETRY_INTERVAL_MS } from './deployDelivery';
import { createScriptedDevice, receiveTransfer } from './testing/scriptHelpers';

const START_ERROR = { code: 'script-crashed', parameters: { count: 3 }, line: 7 };
const DISK_FULL_ERROR = { code: 'disk-full', parameters: {} };

const server = await startTestServer();
const user = await server.createUser();
let device;

beforeEach(async () => {
  device = await createScriptedDevice(user);
});
afterAll(() => server.close());

async function getDeployState(filename?) {
  return (await device.getScript(filename)).deployState;
}

async function listAlertKinds() {
  const { body } = await user.request('GET', `/alerts?deviceId=${device.id}`);
  return body.map(({ kind }) => kind);
}

/** Receives the pending script and reports its result. Returns the `deploy` frame. */
async function completeDeploy(board, failure?) {
  const { deployId, path } = await receiveTransfer(board);
  const frame = { type: 'deploy', deployId, failure };
  board.send({ type: 'script_status', state: 'running', path });
  board.send(frame);
  await board.flush();
  return frame;
}

describe('sending', () => {
  test('refuses a script with errors', async () => {
    const { response } = await device.sendScript('print(');

    expect(response.body.error.code).toBe('script-has-errors');
  });

  test("checks the pins against the board's chip", async () => {
    const { response } = await device.sendScript('config\n  led = output(pin: 23)\nend');

    expect(response.body.error.message).toBe('The script has invalid-pin on line 2');
  });

  test('refuses a revision that is no longer the latest', async () => {
    const { id } = await device.saveScript('print(1)');
    await device.saveScript('print(2)');

    const { body } = await user.request('POST', `${device.scriptsPath}/${id}/send`, {
      revision: 1,
    });

    expect(body.error.code).toBe('script-conflict');
  });

  test('delivers a script of many chunks whole', async () => {
    const content = '# Grüße\n'.repeat(3000);
    const board = await device.connect();

    await device.sendScript(content);

    expect((await receiveTransfer(board)).data.toString()).toBe(content);
  });

  test('stays in the sending state until the board reports', async () => {
    const board = await device.connect();
    await device.sendScript('print(1)');
    await receiveTransfer(board);

    expect(await getDeployState()).toBe('sending');
  });

  test('tries again after a failed transfer', async () => {
    const board = await device.connect();
    await device.sendScript('print(1)');
    await board.answerRequest('transfer_start', { error: { code: 'device-busy', parameters: {} } });

    await server.advanceTime(DELIVERY_RETRY_INTERVAL_MS);

    expect((await receiveTransfer(board)).data.toString()).toBe('print(1)');
  });

  test('gives a new board the example that needs no wiring', async () => {
    const board = await device.connect();

    board.send({ type: 'script_status', state: 'none', path: null });

    expect((await receiveTransfer(board)).path).toBe('hello.tin');
  });
});

describe('a queued send', () => {
  test('reaches the board when it connects', async () => {
    await device.sendScript('print(1)');

    const { data } = await receiveTransfer(await device.connect());

    expect(data.toString()).toBe('print(1)');
  });

  test('keeps the text that was sent when the script is saved again', async () => {
    await device.sendScript('print("sent")');
    await device.saveScript('print(');

    const { data } = await receiveTransfer(await device.connect());

    expect(data.toString()).toBe('print("sent")');
  });

  test('is superseded by a send of another script', async () => {
    await device.sendScript('print(1)', 'old.tin');
    await device.sendScript('print(2)', 'new.tin');

    expect((await receiveTransfer(await device.connect())).path).toBe('new.tin');
  });

  test('returns to a draft when superseded', async () => {
    await device.sendScript('print(1)', 'old.tin');
    await device.sendScript('print(2)', 'new.tin');

    expect(await getDeployState('old.tin')).toBe('draft');
  });

  test('returns to a draft when cancelled', async () => {
    const { path } = await device.sendScript('print(1)');

    const { body } = await user.request('DELETE', `${path}/send`);

    expect(body.deployState).toBe('draft');
  });

  test('is aborted when cancelled during the transfer', async () => {
    const board = await device.connect();
    const { path } = await device.sendScript('print(1)');
    const { transferId } = await board.answerRequest('transfer_start');

    await user.request('DELETE', `${path}/send`);
    await board.answerRequest('transfer_chunk');

    expect(await board.waitForFrame('transfer_abort')).toMatchObject({ transferId });
  });

  test('is not repeated for a board that already has it', async () => {
    await device.sendScript('print(1)');
    const { deployId } = await receiveTransfer(await device.connect());
    const board = await device.connect({ lastDeployId: deployId });
    await board.flush();

    await device.sendScript('print(2)');

    expect((await receiveTransfer(board)).data.toString()).toBe('print(2)');
  });
});

describe('the result', () => {
  let board;
  let script;

  beforeEach(async () => {
    board = await device.connect();
    script = await device.sendScript('print(1)');
  });

  test('shows a started script as running', async () => {
    await completeDeploy(board);

    expect(await getDeployState()).toBe('running');
  });

  test('makes a started script the active one', async () => {
    await completeDeploy(board);

    expect((await user.request('GET', device.path)).body.activeScriptId).toBe(script.id);
  });

  test('no longer applies once the script is edited', async () => {
    await completeDeploy(board);

    expect((await device.saveScript('print(2)')).deployState).toBe('draft');
  });

  test('no longer applies once another script runs', async () => {
    await completeDeploy(board);
    await device.sendScript('print(2)', 'other.tin');
    await completeDeploy(board);

    expect(await getDeployState()).toBe('draft');
  });

  test("carries the board's error line to the app", async () => {
    const app = await user.connectApp();

    await completeDeploy(board, { error: START_ERROR, recovery: 'stopped' });

    expect(await app.waitForFrame('deploy')).toMatchObject({ state: 'failed', errorLine: 7 });
  });

  test('shows the earlier text as running after a rollback', async () => {
    await completeDeploy(board);
    await device.sendScript('print(2)');
    await completeDeploy(board, { error: START_ERROR, recovery: 'rolled_back' });

    expect((await device.saveScript('print(1)')).deployState).toBe('running');
  });

  test('raises one alert for a rollback that the board reports twice', async () => {
    board.send(await completeDeploy(board, { error: START_ERROR, recovery: 'rolled_back' }));
    await board.flush();

    expect(await listAlertKinds()).toEqual(['script_rolled_back']);
  });

  test('is a failure when the disk is full', async () => {
    await board.answerRequest('transfer_start', { error: DISK_FULL_ERROR });

    await expect.poll(() => getDeployState()).toBe('failed');
  });

  test('raises no alert when the board refuses the transfer', async () => {
    await board.answerRequest('transfer_start', { error: DISK_FULL_ERROR });
    await waitUntil(async () => (await getDeployState()) === 'failed');

    expect(await listAlertKinds()).toEqual([]);
  });
});

describe('versions', () => {
  async function listVersionTexts({ path }) {
    return (await user.request('GET', `${path}/versions`)).body.map(({ content }) => content);
  }

  async function sendNumberedScripts(count) {
    for (let index = 1; index < count; index++) await device.sendScript(`print(${index})`);
    return device.sendScript(`print(${count})`);
  }

  test('are the last 20 sent texts, newest first', async () => {
    const texts = await listVersionTexts(await sendNumberedScripts(SCRIPT_VERSION_COUNT + 2));

    expect([texts.length, texts[0], texts.at(-1)]).toEqual([20, 'print(22)', 'print(3)']);
  });

  test('always include the one that the board runs', async () => {
    const board = await device.connect();
    await device.sendScript('print("running")');
    await completeDeploy(board);
    await board.close();

    const texts = await listVersionTexts(await sendNumberedScripts(SCRIPT_VERSION_COUNT));

    expect(texts.at(-1)).toBe('print("running")');
  });

  test('do not repeat a send that is still pending', async () => {
    await device.sendScript('print(1)');

    expect(await listVersionTexts(await device.sendScript('print(1)'))).toEqual(['print(1)']);
  });
});
