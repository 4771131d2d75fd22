import { endpoints } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import { cleanUpDeletedDevices } from './cleanUp';
import { deleteDevice, getDevice, listDevices, registerDevice, updateDevice } from './queries';

export function registerDeviceRoutes(context: ServerContext): void {
  const { api, appSockets, database } = context;

  api.register(endpoints.listDevices, ({ userId }) => listDevices(database, userId));

  api.register(endpoints.getDevice, ({ params }) => getDevice(database, params.deviceId));

  api.register(endpoints.registerDevice, async ({ userId, body }) => {
    const registration = await registerDevice(database, userId, body);
    appSockets.publishChange(userId, registration.device.id, 'device');
    return registration;
  });

  api.register(endpoints.updateDevice, async ({ userId, params: { deviceId }, body }) => {
    await updateDevice(database, deviceId, body);
    appSockets.publishChange(userId, deviceId, 'device');
    return getDevice(database, deviceId);
  });

  api.register(endpoints.deleteDevice, async ({ userId, params: { deviceId } }) => {
    await deleteDevice(database, deviceId);
    appSockets.publishChange(userId, deviceId, 'device');
    await cleanUpDeletedDevices(context, [deviceId]);
  });
}
