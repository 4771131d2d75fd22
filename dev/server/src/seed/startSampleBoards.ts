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

const ONLINE_MACS = SAMPLE_DEVICES.filter(({ offlineForMs }) => !offlineForMs).map(
  ({ registration }) => registration.mac,
);

/**
 * Starts a simulated board for each sample device that the user still has, and returns them by
 * device id. With `flashDirectory`, their files and control values outlast the process.
 */
export async function startSampleBoards(
  context: ServerContext,
  userId: string,
  flashDirectory?: string,
): Promise<Map<string, SimulatedBoard>> {
  const { database, settings } = context;
  const devices = await listDevices(database, userId);
  const boards = new Map<string, SimulatedBoard>();
  for (const device of devices.filter(({ mac }) => ONLINE_MACS.includes(mac))) {
    const { id: deviceId, chip, activeScriptId: scriptId } = device;
    const storageDirectory = flashDirectory && path.join(flashDirectory, deviceId);
    // A fresh clone can meet an older database, and its blank boards then need their scripts again.
    if (scriptId && storageDirectory && !existsSync(storageDirectory)) {
      await sendScript(context, userId, await getScript(database, { deviceId, scriptId }));
    }
    const deviceToken = await issueDeviceToken(database, deviceId);
    const serverUrl = settings.publicUrl;
    const sample = SAMPLE_DEVICES.find(({ registration }) => registration.mac === device.mac);
    const options = { chip, serverUrl, deviceToken, storageDirectory };
    boards.set(
      deviceId,
      startSimulatedBoard({ ...options, firmwareVersion: sample?.firmwareVersion }),
    );
  }
  return boards;
}
