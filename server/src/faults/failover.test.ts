import { startSimulatedBoard } from '@tinwire/simulator';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createScriptedDevice } from '../scripts/testing/scriptHelpers';
import { connectAppSocket, startTestServer } from '../testing';
import { startServerProcess } from '../testing/serverProcess';
import { listStoredPoints } from '../testing/storedTelemetry';
import { startTcpProxy } from './testing/tcpProxy';

const SCRIPT = `
control pump = create_switch(false)
let ticks = 0
every 100ms
  publish_value("ticks", ticks)
  ticks = ticks + 1
end`;

const remainingServer = await startTestServer();
afterAll(() => remainingServer.close());

const waitForTick = (app) => app.waitForFrame('variable', ({ key }) => key === 'ticks');

describe.each(['board', 'app'])("after kill -9 of the %s's server", (killedRole) => {
  let app, board, device, loadBalancer, killedServer;

  beforeAll(async () => {
    killedServer = await startServerProcess({ databaseUrl: remainingServer.databaseUrl });
    const getServerUrl = (role) => (role === killedRole ? killedServer.url : remainingServer.url);
    const user = await remainingServer.createUser();
    device = await createScriptedDevice(user);
    await device.sendScript(SCRIPT);
    loadBalancer = await startTcpProxy(getServerUrl('board'));
    board = startSimulatedBoard({
      chip: device.chip,
      serverUrl: loadBalancer.url,
      deviceToken: device.token,
    });
    await waitForTick(await connectAppSocket(getServerUrl('app'), user.accessToken));

    await killedServer.stop('SIGKILL');
    const killedAt = Date.now();
    loadBalancer.setTarget(remainingServer.url);
    app = await user.connectApp();
    await app.waitForFrame('variable', ({ ts }) => ts > killedAt + 100);
  });
  afterAll(async () => {
    await killedServer.stop();
    board.stop();
    await loadBalancer.close();
  });

  test('the history has no gap and no duplicate', async () => {
    const points = await listStoredPoints(remainingServer.database, device.id);
    const ticks = points.filter(({ key }) => key === 'ticks').map(({ value }) => value);
    expect(ticks).toEqual([...ticks.keys()]);
  });

  test('a control works', async () => {
    app.send({ type: 'set', deviceId: device.id, key: 'pump', value: true, commandId: 'tap' });
    expect(await app.waitForFrame('echo')).toMatchObject({ value: true, commandId: 'tap' });
  });

  test('a script can be sent', async () => {
    await device.sendScript(`${SCRIPT}\nprint("new script")`);
    const { line } = await app.waitForFrame('terminal', (event) => event.line.direction === 'out');
    expect(line.text).toBe('new script');
  });
});
