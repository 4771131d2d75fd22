import { endpoints, type User } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import { cleanUpDeletedDevices } from '../devices/cleanUp';
import { listDevices } from '../devices/queries';
import { listUtcOffsets } from '../gateway/utcOffsets';
import { ApiError } from '../http/apiError';
import { cancelJobsOf } from '../jobs/jobQueue';
import { deleteUser, getUser, updateUser } from './queries';
import { listTimeZones } from './timeZones';

function assertTimeZone(timeZone: string | undefined): void {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    const message = `timeZone must be an IANA name such as Europe/Berlin, got "${timeZone}"`;
    throw new ApiError('invalid-request', message);
  }
}

async function sendTimeZoneToBoards({ clock, database, gateway }: ServerContext, user: User) {
  const utcOffsets = listUtcOffsets(user.timeZone, clock.now());
  for (const device of await listDevices(database, user.id)) {
    gateway.sendFrame(device.id, { type: 'utc_offsets', utcOffsets });
  }
}

export function registerAccountRoutes(context: ServerContext): void {
  const { api, bus, database } = context;

  api.register(endpoints.getUser, ({ userId }) => getUser(database, userId));

  api.register(endpoints.listTimeZones, () => listTimeZones(database));

  api.register(endpoints.updateUser, async ({ userId, body }) => {
    assertTimeZone(body.timeZone);
    const user = await updateUser(database, userId, body);
    if (body.timeZone) await sendTimeZoneToBoards(context, user);
    return user;
  });

  api.register(endpoints.deleteUser, async ({ userId }) => {
    const { sessionIds, deviceIds } = await deleteUser(database, userId);
    bus.publish('sessions-ended', { sessionIds });
    await cancelJobsOf(database, [userId]);
    await cleanUpDeletedDevices(context, deviceIds);
  });
}
