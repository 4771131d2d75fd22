import { endpoints } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import { SECOND_MS } from '../runtime/clock';
import { FirmwareDirectory } from './firmwareDirectory';
import { FirmwareUpdates } from './updates';

const STALL_CHECK_INTERVAL_MS = 30 * SECOND_MS;

export function registerFirmware(context: ServerContext): void {
  const { api, gateway, tasks, settings } = context;
  const directory = new FirmwareDirectory(settings.firmwareDirectory);
  const updates = new FirmwareUpdates(context, directory);

  api.register(endpoints.listFirmwareBuilds, () => directory.listBuilds());
  api.register(endpoints.downloadFirmwareImage, async ({ params, response }) => {
    response.send(await directory.readImage(params.filename));
  });
  api.register(endpoints.getFirmwareUpdate, ({ params }) => updates.getUpdate(params.deviceId));
  api.register(endpoints.startFirmwareUpdate, ({ params }) => updates.startUpdate(params.deviceId));

  gateway.onConnect((hello, { deviceId }) =>
    updates.recordRunningVersion(deviceId, hello.firmwareVersion),
  );
  tasks.repeat('fail-stalled-updates', STALL_CHECK_INTERVAL_MS, () => updates.failStalledUpdates());
}
