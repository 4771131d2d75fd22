import type { ServerContext } from '../context';
import type { DeviceConnection } from '../gateway/deviceConnection';
import { startDeviceRateLimiter } from '../gateway/deviceRateLimiter';
import { POINT_RATE_LIMIT } from '../limits';
import { MINUTE_MS, SECOND_MS } from '../runtime/clock';
import { DeviceIngest } from './deviceIngest';
import { GroupCommitter } from './groupCommitter';
import { dropExpiredHistory, purgeDeletedHistory } from './retention';
import { rollUpPoints } from './rollups';
import { registerHistoryRoutes } from './routes';

const ROLLUP_INTERVAL_MS = 5 * SECOND_MS;

function registerIngest(context: ServerContext): void {
  const { bus, gateway } = context;
  const committer = new GroupCommitter(context);
  const admitPoints = startDeviceRateLimiter(context, POINT_RATE_LIMIT, 'point-rate-exceeded');
  const ingests = new WeakMap<DeviceConnection, DeviceIngest>();

  function getIngest(connection: DeviceConnection): DeviceIngest {
    const ingest = ingests.get(connection) ?? new DeviceIngest(context, committer, connection);
    ingests.set(connection, ingest);
    return ingest;
  }

  gateway.onFrame('declare_variables', ({ variables }, connection) =>
    getIngest(connection).variables.saveDeclarations(variables),
  );
  gateway.onFrame('telemetry', (frame, connection) =>
    admitPoints(connection, frame.points.length)
      ? getIngest(connection).receiveTelemetry(frame)
      : connection.acknowledgeFrame(frame.sequenceNumber),
  );
  bus.subscribe('variable-deleted', ({ deviceId }) => {
    const connection = gateway.findConnection(deviceId);
    if (connection) getIngest(connection).variables.clearCache();
  });
}

export function registerTelemetry(context: ServerContext): void {
  const { clock, database, jobs, tasks } = context;
  registerIngest(context);
  registerHistoryRoutes(context);
  tasks.repeat('roll-up-points', ROLLUP_INTERVAL_MS, () => rollUpPoints(database));
  tasks.repeat('purge-history', MINUTE_MS, () => purgeDeletedHistory(context));
  jobs.schedule('drop-expired-history', '7 * * * *', () =>
    dropExpiredHistory(database, clock.now()),
  );
}
