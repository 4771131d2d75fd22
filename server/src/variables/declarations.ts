import { listTileKinds, type VariableDeclaration } from '@tinwire/protocol';
import type { Database, Queryable } from '../database/database';
import { MAX_STORED_VARIABLE_COUNT } from '../limits';

interface SaveResult {
  hasChanged: boolean;
  /** The new keys that would exceed MAX_STORED_VARIABLE_COUNT. */
  refusedKeys: string[];
}

async function listRefusedKeys(transaction: Queryable, deviceId: string, keys: string[]) {
  const rows = await transaction.queryRows<{ key: string }>(
    'SELECT key FROM variables WHERE device_id = $1',
    [deviceId],
  );
  const storedKeys = new Set(rows.map((row) => row.key));
  const newKeys = keys.filter((key) => !storedKeys.has(key));
  return newKeys.slice(Math.max(0, MAX_STORED_VARIABLE_COUNT - storedKeys.size));
}

/**
 * A new variable gets a tile of its default kind at the end of the dashboard. An existing tile
 * keeps its kind, unless that no longer fits or the variable has become a control.
 */
async function upsertVariables(
  transaction: Queryable,
  deviceId: string,
  declarations: VariableDeclaration[],
  isDeclared: boolean,
): Promise<number> {
  const rows = declarations.map((declaration, index) => ({
    ...declaration,
    index,
    kinds: listTileKinds(declaration),
  }));
  return transaction.execute(
    {
      name: 'upsert-variables',
      text: `
        WITH changed AS (
          SELECT input.*,
            CASE WHEN kind = ANY(kinds) AND (stored.writable OR NOT input.writable)
              THEN kind ELSE kinds[1] END AS kind
          FROM jsonb_to_recordset($2) AS input (index integer, key text, type text, unit text,
            min float8, max float8, step float8, "staleAfterMs" float8, writable boolean, kinds text[])
          LEFT JOIN variables AS stored ON stored.device_id = $1 AND stored.key = input.key
          LEFT JOIN tiles ON tiles.device_id = $1 AND variable_key = input.key
          WHERE (input.type, input.unit, input.min, input.max, input.step,
                 "staleAfterMs", input.writable, $3::boolean)
            IS DISTINCT FROM (stored.type, stored.unit, stored.min, stored.max, tiles.step,
                 stale_after_ms, stored.writable, declared)
        ), saved AS (
          INSERT INTO variables
            (device_id, key, type, unit, min, max, stale_after_ms, writable, declared)
          SELECT $1, key, type, unit, min, max, "staleAfterMs", writable, $3
          FROM changed ORDER BY index
          ON CONFLICT (device_id, key) DO UPDATE
          SET type = excluded.type, unit = excluded.unit, min = excluded.min, max = excluded.max,
              stale_after_ms = excluded.stale_after_ms, writable = excluded.writable, declared = $3
        )
        INSERT INTO tiles (device_id, variable_key, kind, step, "order")
        SELECT $1, key, kind, step, row_number() OVER (ORDER BY index)
          + (SELECT coalesce(max("order"), -1) FROM tiles WHERE device_id = $1)
        FROM changed
        ON CONFLICT (device_id, variable_key) DO UPDATE
        SET kind = excluded.kind, step = excluded.step`,
    },
    [deviceId, JSON.stringify(rows), isDeclared],
  );
}

/**
 * Stores variables with their tiles. With `isDeclared`, they are the script's whole list, and all
 * others become undeclared. Without it, they are inferred from points and the others are untouched.
 */
export function saveVariables(
  database: Database,
  deviceId: string,
  declarations: VariableDeclaration[],
  { isDeclared } = { isDeclared: true },
): Promise<SaveResult> {
  const declarationsByKey = new Map(declarations.map((variable) => [variable.key, variable]));
  const keys = [...declarationsByKey.keys()];
  return database.runTransaction(async (transaction) => {
    const refusedKeys = await listRefusedKeys(transaction, deviceId, keys);
    const accepted = [...declarationsByKey.values()].filter(
      ({ key }) => !refusedKeys.includes(key),
    );
    let changeCount = await upsertVariables(transaction, deviceId, accepted, isDeclared);
    if (isDeclared) {
      changeCount += await transaction.execute(
        'UPDATE variables SET declared = false WHERE device_id = $1 AND declared AND key <> ALL($2)',
        [deviceId, keys],
      );
    }
    return { hasChanged: changeCount > 0, refusedKeys };
  });
}
