import type { AppEvent, DeviceFrame, TelemetryPoint } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import type { DeviceConnection } from '../gateway/deviceConnection';
import { MAX_NUMBER_MAGNITUDE, RAW_RETENTION_MS } from '../limits';
import { DAY_MS } from '../runtime/clock';
import { CLOSE_CODES } from '../sockets/frameSocket';
import { getValueType } from '../variables/valueType';
import { isFutureTimestamp, TimestampClamp } from './clampTimestamps';
import { DeviceVariables, type CachedVariable } from './deviceVariables';
import type { GroupCommitter } from './groupCommitter';
import type { StoredPoint } from './pointStore';

type TelemetryFrame = Extract<DeviceFrame, { type: 'telemetry' }>;
type AcceptedPoint = StoredPoint & { variable: CachedVariable };

/** Validates, stores and forwards the points of one board connection. */
export class DeviceIngest {
  readonly variables: DeviceVariables;
  private timestampClamp: TimestampClamp | undefined;

  constructor(
    private readonly context: ServerContext,
    private readonly committer: GroupCommitter,
    private readonly connection: DeviceConnection,
  ) {
    this.variables = new DeviceVariables(context, connection);
  }

  /** Resolves once the points are queued. The acknowledgement follows their commit. */
  async receiveTelemetry(frame: TelemetryFrame): Promise<void> {
    const { connection } = this;
    const points = await this.acceptPoints(frame.points);
    const isQueued = this.committer.tryEnqueue({
      points,
      onCommitted: () => {
        connection.acknowledgeFrame(frame.sequenceNumber);
        this.publishCurrentValues(points);
      },
      onRejected: () => {
        connection.reportRefusal('frame-invalid', { reason: 'points: cannot be stored' });
        connection.acknowledgeFrame(frame.sequenceNumber);
      },
    });
    if (!isQueued) connection.close(CLOSE_CODES.tryAgainLater, 'The server is overloaded');
  }

  private async acceptPoints(points: TelemetryPoint[]): Promise<AcceptedPoint[]> {
    const { clock, database } = this.context;
    const now = clock.now();
    const variablesByKey = await this.variables.resolveVariables(points);
    const accepted: AcceptedPoint[] = [];
    for (const point of points) {
      const variable = variablesByKey.get(point.key);
      if (!variable || !this.checkPoint(point, variable, now)) continue;
      if (isFutureTimestamp(point.ts, now)) variable.hasClampedPoints = true;
      accepted.push({ variable, variableId: variable.id, ts: point.ts, value: point.value });
    }
    // Clamping costs a query for each frame, so a board with a correct clock skips it.
    if (!accepted.some(({ variable }) => variable.hasClampedPoints)) return accepted;
    this.timestampClamp ??= new TimestampClamp(database);
    return this.timestampClamp.clampPoints(accepted, now);
  }

  /** Returns false, and reports the cause to the terminal, for a point that cannot be stored. */
  private checkPoint({ key, value, ts }: TelemetryPoint, variable: CachedVariable, now: number) {
    if (getValueType(value) !== variable.type) {
      this.connection.reportRefusal('point-type-mismatch', { key });
    } else if (typeof value === 'number' && Math.abs(value) > MAX_NUMBER_MAGNITUDE) {
      this.connection.reportRefusal('point-out-of-range', { key });
    } else if (ts < now - RAW_RETENTION_MS) {
      this.connection.reportRefusal('point-too-old', { key, days: RAW_RETENTION_MS / DAY_MS });
    } else {
      return true;
    }
    return false;
  }

  /** A late or resent point enters the history without replacing the value on the dashboard. */
  private publishCurrentValues(points: AcceptedPoint[]): void {
    const { deviceId, ownerId } = this.connection;
    const events: AppEvent[] = [];
    for (const { variable, value, ts } of points) {
      if (ts <= variable.lastAt) continue;
      variable.lastAt = ts;
      events.push({ type: 'variable', deviceId, key: variable.key, value, ts });
    }
    this.context.appSockets.publishEvents(ownerId, ...events);
  }
}
