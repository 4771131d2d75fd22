import type { DeployFailure } from '@tinwire/protocol';
import type { AlertRecorder } from '../alerts/alertRecorder';
import type { NewAlert } from '../alerts/queries';
import type { ServerContext } from '../context';
import type { DeviceIdentity } from '../gateway/deviceConnection';
import { saveDeployResult, type DeployResult } from './deployQueries';

/** A script that the board refused needs no alert, because the previous one never stopped. */
function createFailureAlert(deployId: string, filename: string, failure?: DeployFailure) {
  if (!failure || failure.recovery === 'unchanged') return undefined;
  return {
    id: `deploy:${deployId}`,
    kind: failure.recovery === 'rolled_back' ? 'script_rolled_back' : 'script_stopped',
    key: filename,
    cause: failure.error,
  } satisfies NewAlert;
}

export async function recordDeployResult(
  { appSockets, database }: ServerContext,
  alerts: AlertRecorder,
  { deviceId, ownerId }: DeviceIdentity,
  result: DeployResult,
): Promise<void> {
  const { deployId, failure } = result;
  const saved = await database.runTransaction(async (transaction) => {
    const deploy = await saveDeployResult(transaction, deviceId, result);
    if (!deploy) return undefined;
    const alert = createFailureAlert(deployId, deploy.filename, failure);
    return { ...deploy, alert: alert && (await alerts.storeAlert(transaction, deviceId, alert)) };
  });
  if (!saved) return;

  appSockets.publishEvents(ownerId, {
    type: 'deploy',
    deviceId,
    scriptId: saved.scriptId,
    state: failure ? 'failed' : 'running',
    errorLine: failure?.error.line ?? null,
    failure: failure ?? null,
  });
  appSockets.publishChange(ownerId, deviceId, 'scripts', 'files');
  if (saved.alert) alerts.publishAlert(ownerId, saved.alert);
}
