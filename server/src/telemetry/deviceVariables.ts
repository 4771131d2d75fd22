import type { TelemetryPoint, VariableDeclaration, VariableType } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import type { DeviceConnection } from '../gateway/deviceConnection';
import { MAX_STORED_VARIABLE_COUNT } from '../limits';
import { saveVariables } from '../variables/declarations';
import { getValueType } from '../variables/valueType';

export interface CachedVariable {
  id: number;
  key: string;
  type: VariableType;
  /** The time of the current value, or 0. */
  lastAt: number;
  /** True once one of its points has had a future timestamp. */
  hasClampedPoints: boolean;
}

type VariablesByKey = Map<string, CachedVariable>;

/** Stores the variables of one board connection, and caches them so that a point needs no lookup. */
export class DeviceVariables {
  private cache: VariablesByKey | undefined;

  constructor(
    private readonly context: ServerContext,
    private readonly connection: DeviceConnection,
  ) {}

  clearCache(): void {
    this.cache = undefined;
  }

  async saveDeclarations(
    declarations: VariableDeclaration[],
    options?: { isDeclared: boolean },
  ): Promise<void> {
    const { appSockets, database } = this.context;
    const { deviceId, ownerId } = this.connection;
    const result = await saveVariables(database, deviceId, declarations, options);
    const [key] = result.refusedKeys;
    if (key) {
      this.connection.reportRefusal('tile-limit-reached', {
        key,
        limit: MAX_STORED_VARIABLE_COUNT,
      });
    }
    if (!result.hasChanged) return;
    this.clearCache();
    appSockets.publishChange(ownerId, deviceId, 'variables');
  }

  /** Creates the variables that were never declared, such as those of a script replaced offline. */
  async resolveVariables(points: TelemetryPoint[]): Promise<VariablesByKey> {
    const variablesByKey = this.cache ?? (await this.loadVariables());
    const inferred = points
      .filter(({ key }) => !variablesByKey.has(key))
      .map(({ key, value }) => ({ key, type: getValueType(value), writable: false }));
    if (inferred.length === 0) return variablesByKey;
    await this.saveDeclarations(inferred, { isDeclared: false });
    return this.loadVariables();
  }

  private async loadVariables(): Promise<VariablesByKey> {
    const variables = await this.context.database.queryRows<CachedVariable>(
      {
        name: 'load-ingest-variables',
        text: `SELECT id, key, type, coalesce(last_at, 0) AS last_at,
                 EXISTS (SELECT FROM clamped_timestamps WHERE variable_id = id) AS has_clamped_points
               FROM current_variables WHERE device_id = $1`,
      },
      [this.connection.deviceId],
    );
    this.cache = new Map(variables.map((variable) => [variable.key, variable]));
    return this.cache;
  }
}
