import type { Script } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { cancelDeploy, findPendingDeploy, insertDeploy } from './deployQueries';
import { findFirstError } from './saveScript';
import { getScript, lockScripts } from './scriptQueries';

/** Checks `content` and queues it for the board, in place of any send that is still pending. */
export async function sendScript(
  { appSockets, bus, clock, database }: ServerContext,
  ownerId: string,
  { id: scriptId, deviceId, content }: Pick<Script, 'id' | 'deviceId' | 'content'>,
): Promise<Script> {
  const error = await findFirstError(database, deviceId, content);
  if (error) {
    throw new ApiError('script-has-errors', `The script has ${error.code} on line ${error.line}`);
  }

  const script = await database.runTransaction(async (transaction) => {
    await lockScripts(transaction, deviceId);
    const pending = await findPendingDeploy(transaction, deviceId);
    const isRepeatedSend = pending?.scriptId === scriptId && pending.content === content;
    if (!isRepeatedSend) {
      if (pending) await cancelDeploy(transaction, pending.scriptId);
      await insertDeploy(transaction, { deviceId, scriptId, content, sentAt: clock.now() });
    }
    return getScript(transaction, { deviceId, scriptId });
  });

  appSockets.publishEvents(ownerId, {
    type: 'deploy',
    deviceId,
    scriptId,
    state: 'sending',
    errorLine: null,
    failure: null,
  });
  appSockets.publishChange(ownerId, deviceId, 'scripts');
  bus.publish('deploy-queued', { deviceId });
  return script;
}
