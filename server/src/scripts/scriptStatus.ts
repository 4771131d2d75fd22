import type { ServerContext } from '../context';
import { readExampleSource } from '../examples';
import type { DeviceIdentity } from '../gateway/deviceConnection';
import { saveScript } from './saveScript';
import { countScripts } from './scriptQueries';
import { sendScript } from './sendScript';

/** The example that needs no wiring, and so is safe on any board. */
const STARTER_EXAMPLE_ID = 'hello';

async function sendStarterScript(context: ServerContext, { deviceId, ownerId }: DeviceIdentity) {
  const script = await saveScript(context, {
    deviceId,
    filename: `${STARTER_EXAMPLE_ID}.tin`,
    content: readExampleSource(STARTER_EXAMPLE_ID),
  });
  await sendScript(context, ownerId, script);
}

/** Stores what each board says about its script, and gives a new board its first one. */
export function registerScriptStatus(context: ServerContext): void {
  const { appSockets, database, gateway } = context;

  gateway.onFrame('script_status', async ({ state, path }, connection) => {
    const { deviceId, ownerId } = connection;
    const rowCount = await database.execute(
      `UPDATE devices SET script_state = $2, script_name = $3
       WHERE id = $1 AND (script_state, script_name) IS DISTINCT FROM ($2, $3)`,
      [deviceId, state, path],
    );
    if (rowCount > 0) {
      appSockets.publishChange(ownerId, deviceId, 'device', 'scripts');
    }
    if (state === 'none' && (await countScripts(database, deviceId)) === 0) {
      await sendStarterScript(context, connection);
    }
  });
}
