import { checkScript } from '@tinwire/language';
import { MAX_SCRIPT_BYTES, MAX_SCRIPT_COUNT, type Chip, type Script } from '@tinwire/protocol';
import type { Queryable } from '../database/database';
import { createDeviceNotFoundError } from '../devices/ownership';
import { ApiError } from '../http/apiError';
import type { Infrastructure } from '../infrastructure';
import {
  countScripts,
  findScriptByFilename,
  getScript,
  lockScripts,
  upsertScript,
} from './scriptQueries';

interface ScriptEdit extends Pick<Script, 'deviceId' | 'filename' | 'content'> {
  /** The revision that the edit started from. Absent for a new script. */
  baseRevision?: number | null;
}

/** Checks `content` for the chip of the device. */
export async function findFirstError(database: Queryable, deviceId: string, content: string) {
  const device = await database.queryOptionalRow<{ chip: Chip }>(
    'SELECT chip FROM devices WHERE id = $1',
    [deviceId],
  );
  if (!device) throw createDeviceNotFoundError(deviceId);
  return checkScript(content, device.chip).find(({ severity }) => severity === 'error');
}

/** Stores a script, with or without errors, unless that would overwrite someone else's edit. */
export async function saveScript(
  { database, clock }: Pick<Infrastructure, 'database' | 'clock'>,
  { deviceId, filename, content, baseRevision }: ScriptEdit,
): Promise<Script> {
  const sizeBytes = Buffer.byteLength(content);
  if (sizeBytes > MAX_SCRIPT_BYTES) {
    const message = `content must be at most ${MAX_SCRIPT_BYTES} bytes, got ${sizeBytes}`;
    throw new ApiError('too-large', message);
  }
  const lastCheck = (await findFirstError(database, deviceId, content)) ? 'errors' : 'ok';

  return database.runTransaction(async (transaction) => {
    await lockScripts(transaction, deviceId);
    const stored = await findScriptByFilename(transaction, deviceId, filename);
    if (stored?.content === content) return stored;
    if (stored && stored.revision !== baseRevision) {
      const message = `baseRevision must be ${stored.revision}, got ${baseRevision}`;
      throw new ApiError('script-conflict', message);
    }
    if (!stored && (await countScripts(transaction, deviceId)) >= MAX_SCRIPT_COUNT) {
      throw new ApiError('limit-reached', `A device may have ${MAX_SCRIPT_COUNT} scripts`);
    }
    const scriptId = await upsertScript(transaction, {
      deviceId,
      filename,
      content,
      updatedAt: clock.now(),
      lastCheck,
    });
    return getScript(transaction, { deviceId, scriptId });
  });
}
