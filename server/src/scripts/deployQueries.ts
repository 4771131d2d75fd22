import { SCRIPT_VERSION_COUNT, type DeployFailure, type ScriptVersion } from '@tinwire/protocol';
import type { Queryable } from '../database/database';
import type { ScriptReference } from './scriptQueries';

export interface PendingDeploy {
  id: string;
  scriptId: string;
  filename: string;
  content: string;
}

export interface DeployResult {
  deployId: string;
  /** Absent when the script started. */
  failure?: DeployFailure;
}

export function findPendingDeploy(database: Queryable, deviceId: string) {
  return database.queryOptionalRow<PendingDeploy>(
    {
      name: 'find-pending-deploy',
      text: `SELECT deploys.id, script_id, filename, deploys.content
             FROM deploys JOIN scripts ON scripts.id = script_id
             WHERE deploys.device_id = $1 AND state = 'sending'`,
    },
    [deviceId],
  );
}

export async function listDevicesWithPendingDeploy(database: Queryable): Promise<string[]> {
  const rows = await database.queryRows<{ deviceId: string }>(
    `SELECT device_id FROM deploys WHERE state = 'sending'`,
  );
  return rows.map(({ deviceId }) => deviceId);
}

export async function cancelDeploy(database: Queryable, scriptId: string): Promise<void> {
  await database.execute(
    `UPDATE deploys SET state = 'cancelled' WHERE script_id = $1 AND state = 'sending'`,
    [scriptId],
  );
}

/** Adds a pending deploy and deletes the oldest versions, but never the one that the board holds. */
export async function insertDeploy(
  database: Queryable,
  deploy: ScriptReference & { content: string; sentAt: number },
): Promise<void> {
  const { deviceId, scriptId, content, sentAt } = deploy;
  await database.execute(
    'INSERT INTO deploys (device_id, script_id, content, sent_at) VALUES ($1, $2, $3, $4)',
    [deviceId, scriptId, content, sentAt],
  );
  await database.execute(
    `DELETE FROM deploys
     WHERE id IN (SELECT id FROM deploys WHERE script_id = $2 ORDER BY creation_order DESC OFFSET $3)
       AND id NOT IN (SELECT id FROM installed_deploys WHERE device_id = $1)`,
    [deviceId, scriptId, SCRIPT_VERSION_COUNT],
  );
}

/**
 * Returns undefined when the result is not new, since a board repeats it after each `hello`. The
 * result also overrides a cancellation that came too late.
 */
export function saveDeployResult(database: Queryable, deviceId: string, result: DeployResult) {
  return database.queryOptionalRow<{ scriptId: string; filename: string }>(
    `UPDATE deploys SET state = $3, failure = $4 FROM scripts
     WHERE deploys.device_id = $1 AND deploys.id = $2 AND scripts.id = script_id
       AND (state, failure) IS DISTINCT FROM ($3, $4::jsonb)
     RETURNING script_id, filename`,
    [deviceId, result.deployId, result.failure ? 'failed' : 'running', result.failure],
  );
}

export function listScriptVersions(database: Queryable, scriptId: string) {
  return database.queryRows<ScriptVersion>(
    `SELECT id, content, sent_at, state FROM deploys
     WHERE script_id = $1 ORDER BY creation_order DESC`,
    [scriptId],
  );
}
