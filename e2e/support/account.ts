import { seedDevices, startSampleBoards, type DevServer } from '@tinwire/dev-server';
import { OFFLINE_TIMEOUT_MS, type Device, type Script } from '@tinwire/protocol';
import { getDevice, listDevices, saveScript, sendScript } from '@tinwire/server';
import { createTestUser, waitUntil } from '@tinwire/server/testing';
import {
  startSimulatedBoard,
  type SimulatedBoard,
  type SimulatedBoardOptions,
} from '@tinwire/simulator';

interface BoardOptions extends Partial<SimulatedBoardOptions> {
  name?: string;
  /** Sent as main.tin. Without it, the board gets the starter script. */
  script?: string;
}

/** A new user, with the means to give them boards without going through the screens. */
export async function createAccount({ url, context }: DevServer) {
  const { database, clock, presence } = context;
  const user = await createTestUser({ url, database, clock }, { timeZone: 'Europe/Berlin' });
  const boards = new Map<string, SimulatedBoard>();

  async function fetchBody(path: string): Promise<unknown> {
    return (await user.request('GET', path)).body;
  }

  /** The board reports its script and the result of the deploy in separate frames. */
  async function waitForScriptStart(deviceId: string): Promise<void> {
    await waitUntil(async () => (await getDevice(database, deviceId)).scriptState !== 'none');
    await waitUntil(async () => {
      const scripts = (await fetchBody(`/devices/${deviceId}/scripts`)) as Script[];
      return scripts.every(({ deployState }) => deployState !== 'sending');
    });
  }

  return {
    ...user,
    fetchBody,

    /** Resolves once the simulated board runs its script. */
    async addBoard({ name = 'Workbench', chip = 'S3', script, ...options }: BoardOptions = {}) {
      const device = await user.createDevice({ name, chip });
      if (script !== undefined) {
        const edit = { deviceId: device.id, filename: 'main.tin', content: script };
        await sendScript(context, user.id, await saveScript(context, edit));
      }
      const connection = { serverUrl: url, deviceToken: device.token };
      const board = startSimulatedBoard({ chip, ...connection, ...options });
      boards.set(device.id, board);
      await waitForScriptStart(device.id);
      return { device, board };
    },

    /** Adds the four devices of `npm run dev` and returns them in that order. Takes seconds. */
    async addSampleDevices(): Promise<Device[]> {
      await seedDevices(context, user.id);
      for (const [deviceId, board] of await startSampleBoards(context, user.id)) {
        boards.set(deviceId, board);
        await waitForScriptStart(deviceId);
      }
      return listDevices(database, user.id);
    },

    /** Cuts the board's power, and skips the heartbeat timeout. */
    async takeOffline(deviceId: string): Promise<void> {
      boards.get(deviceId)?.stop();
      const lastSeenAt = clock.now() - OFFLINE_TIMEOUT_MS;
      // A heartbeat that is still in flight would undo a single update.
      await waitUntil(async () => {
        await presence.saveHeartbeats();
        await database.execute(
          'UPDATE devices SET last_seen_at = $2 WHERE id = $1 AND last_seen_at > $2',
          [deviceId, lastSeenAt],
        );
        return (await getDevice(database, deviceId)).status === 'offline';
      });
    },

    stopBoards(): void {
      for (const board of boards.values()) board.stop();
    },
  };
}

export type Account = Awaited<ReturnType<typeof createAccount>>;
