import type {
  AppEvent,
  DeviceFrame,
  TelemetryPoint,
  VariableDeclaration,
  VariableType,
} from '@tinwire/protocol';
import type { ServerContext } from '../context';
import type { DeviceConnection } from '../gateway/deviceConnection';
import { MAX_NUMBER_MAGNITUDE, MAX_STORED_VARIABLE_COUNT, RAW_RETENTION_MS } from '../limits';
import { DAY_MS } from '../runtime/clock';
import { CLOSE_CODES } from '../sockets/frameSocket';
import { saveVariables } from '../variables/declarations';
import { getValueType } from '../variables/valueType';
import { isFutureTimestamp, TimestampClamp } from './clampTimestamps';
import type { GroupCommitter } from './groupCommitter';
import type { StoredPoint } from './pointStore';

type TelemetryFrame = Extract<DeviceFrame, { type: 'telemetry' }>;
type AcceptedPoint = StoredPoint & { variable: CachedVariable };

interface CachedVariable {
  id: number;
  key: string;
  type: VariableType;
  lastAt: number;
}

/** Takes in the declarations and points of one board connection. */
export class DeviceIngest {
  private variablesByKey: Map<string, CachedVariable> | undefined;
  /** Set only for a board whose clock has been wrong, because it costs a query for each frame. */
  private timestampClamp: TimestampClamp | undefined;

  constructor(
    private readonly context: ServerContext,
    private readonly committer: GroupCommitter,
    private readonly connection: DeviceConnection,
  ) {}

  clearVariableCache(): void {
    this.variablesByKey = undefined;
  }

  async saveVariables(declarations: VariableDeclaration[], options?: { isDeclared: boolean }) {
    const { appSockets, database } = this.context;
    const { deviceId, ownerId } = this.connection;
    const { hasChanged, refusedKeys } = await saveVariables(
      database,
      deviceId,
      declarations,
      options,
    );
    const [key] = refusedKeys;
    if (key) {
      this.connection.reportRefusal('tile-limit-reached', {
        key,
        limit: MAX_STORED_VARIABLE_COUNT,
      });
    }
    if (!hasChanged) return;
    this.clearVariableCache();
    appSockets.publish(ownerId, { type: 'changed', deviceId, resource: 'variables' });
  }

  /** Resolves once the points are queued. The acknowledgement follows their commit. */
  async receiveTelemetry(frame: TelemetryFrame): Promise<void> {
    const { connection } = this;
    const points = await this.acceptPoints(frame.points);
    const ack = { type: 'ack', sequenceNumber: frame.sequenceNumber } as const;
    const isQueued = this.committer.tryEnqueue({
      points,
      onCommitted: () => {
        connection.send(ack);
        this.publishCurrentValues(points);
      },
      onRejected: () => {
        connection.reportRefusal('frame-invalid', { reason: 'points: cannot be stored' });
        connection.send(ack);
      },
    });
    if (!isQueued) connection.close(CLOSE_CODES.tryAgainLater, 'The server is overloaded');
  }

  private async acceptPoints(points: TelemetryPoint[]): Promise<AcceptedPoint[]> {
    const { clock, database } = this.context;
    const now = clock.now();
    const variablesByKey = await this.resolveVariables(points);
    const accepted: AcceptedPoint[] = [];
    for (const point of points) {
      const variable = variablesByKey.get(point.key);
      if (!variable || !this.checkPoint(point, variable, now)) continue;
      if (isFutureTimestamp(point.ts, now)) this.timestampClamp ??= new TimestampClamp(database);
      accepted.push({ variable, variableId: variable.id, ts: point.ts, value: point.value });
    }
    return this.timestampClamp?.clampPoints(accepted, now) ?? accepted;
  }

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

  /** Creates the variables that were never declared, such as those of a script replaced offline. */
  private async resolveVariables(points: TelemetryPoint[]): Promise<Map<string, CachedVariable>> {
    const variablesByKey = this.variablesByKey ?? (await this.loadVariables());
    const inferred = points
      .filter(({ key }) => !variablesByKey.has(key))
      .map(({ key, value }) => ({ key, type: getValueType(value), writable: false }));
    if (inferred.length === 0) return variablesByKey;
    await this.saveVariables(inferred, { isDeclared: false });
    return this.loadVariables();
  }

  private async loadVariables(): Promise<Map<string, CachedVariable>> {
    const { database } = this.context;
    const variables = await database.queryRows<CachedVariable & { wasClamped: boolean }>(
      {
        name: 'load-ingest-variables',
        text: `SELECT id, key, type, coalesce(last_at, 0) AS last_at,
                 EXISTS (SELECT FROM clamped_timestamps WHERE variable_id = id) AS was_clamped
               FROM current_variables WHERE device_id = $1`,
      },
      [this.connection.deviceId],
    );
    if (variables.some(({ wasClamped }) => wasClamped)) {
      this.timestampClamp ??= new TimestampClamp(database);
    }
    this.variablesByKey = new Map(variables.map((variable) => [variable.key, variable]));
    return this.variablesByKey;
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
    this.context.appSockets.publish(ownerId, ...events);
  }
}
