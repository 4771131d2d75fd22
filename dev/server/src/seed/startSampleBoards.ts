import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  getScript,
  issueDeviceToken,
  listDevices,
  sendScript,
  type ServerContext,
} from '@tinwire/server';
import { startSimulatedBoard, type SimulatedBoard } from '@tinwire/simulator';
import { SAMPLE_DEVICES } from './sampleDevices';

/**
 * Starts a simulated board for each sample device that the user still has, and returns them by
 * device id. With `flashDirectory`, their files and control values persist between runs.
 */
export async function startSampleBoards(
  context: ServerContext,
  userId: string,
  flashDirectory?: string,
): Promise<Map<string, SimulatedBoard>> {
  const { database, settings } = context;
  const boards = new Map<string, SimulatedBoard>();
  for (const device of await listDevices(database, userId)) {
    const sample = SAMPLE_DEVICES.find(({ registration }) => registration.mac === device.mac);
    if (!sample || sample.offlineForMs) continue;
    const { id: deviceId, chip, activeScriptId: scriptId } = device;
    const storageDirectory = flashDirectory && path.join(flashDirectory, deviceId);
    // With a fresh clone and an existing database, the board is blank and needs its script again.
    if (scriptId && storageDirectory && !existsSync(storageDirectory)) {
      await sendScript(context, userId, await getScript(database, { deviceId, scriptId }));
    }
    const board = startSimulatedBoard({
      chip,
      serverUrl: settings.publicUrl,
      deviceToken: await issueDeviceToken(database, deviceId),
      storageDirectory,
      firmwareVersion: sample.firmwareVersion,
    });
    boards.set(deviceId, board);
  }
  return boards;
}
