import type { ControlValue, Tile, TileKind, Variable } from '@tinwire/protocol';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/apiError';
import { getValueType } from './valueType';

const PREVIEW_VARIABLE_COUNT = 3;

const VARIABLE_COLUMNS =
  'device_id, key, type, unit, min, max, stale_after_ms, writable, declared, last_value, last_at';
const TILE_COLUMNS = 'id, device_id, variable_key, kind, "order", step';

/** A variable without its current value. `id` is the key of its rows in the history tables. */
export type VariableDefinition = Pick<
  Variable,
  'key' | 'type' | 'unit' | 'min' | 'max' | 'writable' | 'declared'
> & { id: number };

/** After a script changes the type of a variable, its earlier value no longer fits its tile. */
function omitMismatchedValue(variable: Variable): Variable {
  const { lastValue, type } = variable;
  if (lastValue !== null && getValueType(lastValue) === type) return variable;
  return { ...variable, lastValue: null, lastAt: null };
}

export async function listVariables(database: Queryable, deviceId: string): Promise<Variable[]> {
  const variables = await database.queryRows<Variable>(
    `SELECT ${VARIABLE_COLUMNS} FROM current_variables WHERE device_id = $1 ORDER BY id`,
    [deviceId],
  );
  return variables.map(omitMismatchedValue);
}

export async function listPreviewVariables(database: Queryable, deviceIds: string[]) {
  const variables = await database.queryRows<Variable>(
    `SELECT ${VARIABLE_COLUMNS}
     FROM (SELECT device_id, key,
                  row_number() OVER (PARTITION BY device_id ORDER BY "order") AS rank
           FROM tiles JOIN variables USING (device_id)
           WHERE device_id = ANY($1) AND key = variable_key AND declared AND kind <> 'map'
          ) AS ranked_tiles
     JOIN current_variables USING (device_id, key)
     WHERE rank <= $2
     ORDER BY rank`,
    [deviceIds, PREVIEW_VARIABLE_COUNT],
  );
  return variables.map(omitMismatchedValue);
}

export async function getVariableDefinition(database: Queryable, deviceId: string, key: string) {
  const variable = await database.queryOptionalRow<VariableDefinition>(
    {
      name: 'get-variable-definition',
      text: `SELECT id, key, type, unit, min, max, writable, declared
             FROM variables WHERE device_id = $1 AND key = $2`,
    },
    [deviceId, key],
  );
  if (!variable) throw new ApiError('not-found', `No variable with key ${JSON.stringify(key)}`);
  return variable;
}

/**
 * Makes an echoed value current without advancing its time, because only the board stamps points:
 * its next point must count as newer. `fallbackTs` serves a variable that has no point yet.
 */
export async function saveEchoedValue(
  database: Queryable,
  deviceId: string,
  { key, value }: { key: string; value: ControlValue },
  fallbackTs: number,
): Promise<void> {
  await database.execute(
    {
      name: 'save-echoed-value',
      text: `UPDATE variables SET last_value = $3, last_at = coalesce(latest.last_at, $4)
             FROM current_variables AS latest
             WHERE variables.id = latest.id AND latest.device_id = $1 AND latest.key = $2`,
    },
    [deviceId, key, JSON.stringify(value), fallbackTs],
  );
}

export function listTiles(database: Queryable, deviceId: string): Promise<Tile[]> {
  return database.queryRows<Tile>(
    `SELECT ${TILE_COLUMNS} FROM tiles WHERE device_id = $1 ORDER BY "order"`,
    [deviceId],
  );
}

export async function getTile(database: Queryable, deviceId: string, tileId: string) {
  const tile = await database.queryOptionalRow<Tile>(
    `SELECT ${TILE_COLUMNS} FROM tiles WHERE device_id = $1 AND id = $2`,
    [deviceId, tileId],
  );
  if (!tile) throw new ApiError('not-found', `No tile with id ${tileId}`);
  return tile;
}

export async function updateTileKind(database: Queryable, tileId: string, kind: TileKind) {
  await database.execute('UPDATE tiles SET kind = $2 WHERE id = $1', [tileId, kind]);
}

export async function reorderTiles(database: Queryable, deviceId: string, tileIds: string[]) {
  await database.execute(
    `UPDATE tiles SET "order" = rank - 1
     FROM (SELECT id, row_number() OVER (ORDER BY array_position($2::uuid[], id), "order") AS rank
           FROM tiles WHERE device_id = $1) AS ranked_tiles
     WHERE tiles.id = ranked_tiles.id`,
    [deviceId, tileIds],
  );
}

/** Returns false if the board still declares the variable. */
export async function deleteUndeclaredVariable(database: Queryable, deviceId: string, key: string) {
  const rowCount = await database.execute(
    'DELETE FROM variables WHERE device_id = $1 AND key = $2 AND NOT declared',
    [deviceId, key],
  );
  return rowCount > 0;
}
