import type { Infrastructure } from '../infrastructure';
import { cancelRelatedJobs } from '../jobs/jobQueue';
import { requestHistoryPurge } from '../telemetry/retention';

/** Removes what no foreign key cascades to: the sockets, the waiting jobs and the history. */
export async function cleanUpDeletedDevices(infrastructure: Infrastructure, deviceIds: string[]) {
  infrastructure.bus.publish('devices-deleted', { deviceIds });
  await cancelRelatedJobs(infrastructure.database, deviceIds);
  await requestHistoryPurge(infrastructure);
}
