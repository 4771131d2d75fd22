import { endpoints } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import { cleanUpDeletedDevices } from './cleanUp';
import { deleteDevice, getDevice, listDevices, registerDevice, updateDevice } from './queries';

export function registerDeviceRoutes(context: ServerContext): void {
  const { api, appSockets, database } = context;

  function publishChange(userId: string, deviceId: string): void {
    appSockets.publish(userId, { type: 'changed', deviceId, resource: 'device' });
  }

  api.register(endpoints.listDevices, ({ userId }) => listDevices(database, userId));

  api.register(endpoints.getDevice, ({ params }) => getDevice(database, params.deviceId));

  api.register(endpoints.registerDevice, async ({ userId, body }) => {
    const registration = await registerDevice(database, userId, body);
    publishChange(userId, registration.device.id);
    return registration;
  });

  api.register(endpoints.updateDevice, async ({ userId, params: { deviceId }, body }) => {
    await updateDevice(database, deviceId, body);
    publishChange(userId, deviceId);
    return getDevice(database, deviceId);
  });

  api.register(endpoints.deleteDevice, async ({ userId, params: { deviceId } }) => {
    await deleteDevice(database, deviceId);
    publishChange(userId, deviceId);
    await cleanUpDeletedDevices(context, [deviceId]);
  });
}
