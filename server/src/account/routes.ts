import { endpoints, type User } from '@tinwire/protocol';
import { createCachedValue } from '../cachedValue';
import type { ServerContext } from '../context';
import { cleanUpDeletedDevices } from '../devices/cleanUp';
import { listDevices } from '../devices/queries';
import { listUtcOffsets } from '../gateway/utcOffsets';
import { cancelRelatedJobs } from '../jobs/jobQueue';
import { MINUTE_MS } from '../runtime/clock';
import { deleteUser, getUser, updateUser } from './queries';
import { assertTimeZone, listTimeZones } from './timeZones';

/** PostgreSQL reads a file for each zone, which takes about 45 ms for the list. */
const TIME_ZONES_MAX_AGE_MS = 15 * MINUTE_MS;

async function sendTimeZoneToBoards({ clock, database, gateway }: ServerContext, user: User) {
  const utcOffsets = listUtcOffsets(user.timeZone, clock.now());
  for (const device of await listDevices(database, user.id)) {
    gateway.sendFrame(device.id, { type: 'utc_offsets', utcOffsets });
  }
}

export function registerAccountRoutes(context: ServerContext): void {
  const { api, bus, database } = context;
  const timeZones = createCachedValue(TIME_ZONES_MAX_AGE_MS, () => listTimeZones(database));

  api.register(endpoints.getUser, ({ userId }) => getUser(database, userId));

  api.register(endpoints.listTimeZones, timeZones.getValue);

  api.register(endpoints.updateUser, async ({ userId, body }) => {
    assertTimeZone(body.timeZone);
    const user = await updateUser(database, userId, body);
    if (body.timeZone) await sendTimeZoneToBoards(context, user);
    return user;
  });

  api.register(endpoints.deleteUser, async ({ userId }) => {
    const { sessionIds, deviceIds } = await deleteUser(database, userId);
    bus.publish('sessions-ended', { sessionIds });
    await cancelRelatedJobs(database, [userId]);
    await cleanUpDeletedDevices(context, deviceIds);
  });
}
