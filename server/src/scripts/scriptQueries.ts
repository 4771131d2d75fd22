import type { Script } from '@tinwire/protocol';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/apiError';

/** The deploy state comes from the pending send, or else from the latest send of the same text. */
const SELECT_SCRIPTS = `
  SELECT scripts.id, scripts.device_id, filename, scripts.content, revision, updated_at, last_check,
         deploy.failure AS deploy_failure,
         CASE WHEN deploy.state IN ('sending', 'failed') THEN deploy.state
              WHEN deploy.id = installed_deploys.id AND filename = devices.script_name THEN 'running'
              ELSE 'draft' END AS deploy_state
  FROM scripts
  JOIN devices ON devices.id = scripts.device_id
  LEFT JOIN installed_deploys ON installed_deploys.device_id = $1
  LEFT JOIN LATERAL (
    SELECT id, state, failure FROM deploys
    WHERE script_id = scripts.id
      AND (state = 'sending' OR (state <> 'cancelled' AND content = scripts.content))
    ORDER BY creation_order DESC LIMIT 1) AS deploy ON true
  WHERE scripts.device_id = $1`;

export interface ScriptReference {
  deviceId: string;
  scriptId: string;
}

export function listScripts(database: Queryable, deviceId: string): Promise<Script[]> {
  return database.queryRows<Script>(`${SELECT_SCRIPTS} ORDER BY filename`, [deviceId]);
}

export function findScriptByFilename(database: Queryable, deviceId: string, filename: string) {
  const statement = `${SELECT_SCRIPTS} AND filename = $2`;
  return database.queryOptionalRow<Script>(statement, [deviceId, filename]);
}

export async function getScript(database: Queryable, { deviceId, scriptId }: ScriptReference) {
  const statement = { name: 'get-script', text: `${SELECT_SCRIPTS} AND scripts.id = $2` };
  const script = await database.queryOptionalRow<Script>(statement, [deviceId, scriptId]);
  if (!script) throw new ApiError('not-found', `No script with id ${scriptId}`);
  return script;
}

/** Serialises the transactions that change one device's scripts and deploys. */
export async function lockScripts(transaction: Queryable, deviceId: string): Promise<void> {
  await transaction.execute('SELECT FROM devices WHERE id = $1 FOR NO KEY UPDATE', [deviceId]);
}

export async function countScripts(database: Queryable, deviceId: string): Promise<number> {
  const statement = 'SELECT count(*) FROM scripts WHERE device_id = $1';
  const { count } = await database.queryRow<{ count: number }>(statement, [deviceId]);
  return count;
}

/** Returns the id of the script. */
export async function upsertScript(
  database: Queryable,
  script: Pick<Script, 'deviceId' | 'filename' | 'content' | 'updatedAt' | 'lastCheck'>,
): Promise<string> {
  const { id } = await database.queryRow<{ id: string }>(
    `INSERT INTO scripts (device_id, filename, content, updated_at, last_check)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (device_id, filename) DO UPDATE
     SET content = $3, updated_at = $4, last_check = $5, revision = scripts.revision + 1
     RETURNING id`,
    [script.deviceId, script.filename, script.content, script.updatedAt, script.lastCheck],
  );
  return id;
}

export async function renameScript(database: Queryable, scriptId: string, filename: string) {
  await database.execute('UPDATE scripts SET filename = $2 WHERE id = $1', [scriptId, filename]);
}

export async function deleteScript(database: Queryable, reference: ScriptReference) {
  const { id, filename } = await getScript(database, reference);
  const rowCount = await database.execute(
    `DELETE FROM scripts USING devices
     WHERE scripts.id = $1 AND devices.id = device_id AND script_name IS DISTINCT FROM filename`,
    [id],
  );
  if (rowCount === 0) throw new ApiError('script-active', `${filename} is the active script`);
}
