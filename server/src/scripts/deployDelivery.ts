import type { ErrorCode } from '@tinwire/protocol';
import type { AlertRecorder } from '../alerts/alertRecorder';
import type { ServerContext } from '../context';
import type { DeviceConnection } from '../gateway/deviceConnection';
import { DeviceRequestError } from '../gateway/deviceRequestError';
import { sendTransfer } from '../gateway/sendTransfer';
import { SECOND_MS } from '../runtime/clock';
import {
  findPendingDeploy,
  listDevicesWithPendingDeploy,
  type PendingDeploy,
} from './deployQueries';
import { recordDeployResult } from './recordDeployResult';

export const DELIVERY_RETRY_INTERVAL_MS = 10 * SECOND_MS;
const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'device-offline',
  'device-timeout',
  'device-busy',
  'transfer-failed',
];

class DeployCancelledError extends Error {}

interface DeliveryState {
  /** The latest deploy that the board received whole. */
  lastDeployId: string | undefined;
  /** Settles when the latest attempt has ended. The attempts of one connection run sequentially. */
  lastAttempt: Promise<void>;
}

/** Delivers each pending deploy to its board, from the instance that holds the board's socket. */
export function registerDeployDelivery(context: ServerContext, alerts: AlertRecorder): void {
  const { bus, database, gateway, tasks } = context;
  const states = new WeakMap<DeviceConnection, DeliveryState>();

  function transferDeploy(deviceId: string, deploy: PendingDeploy): Promise<void> {
    return sendTransfer(gateway, {
      deviceId,
      target: { kind: 'script', path: deploy.filename, deployId: deploy.id },
      data: Buffer.from(deploy.content),
      async onProgress() {
        const pending = await findPendingDeploy(database, deviceId);
        if (pending?.id !== deploy.id) throw new DeployCancelledError();
      },
    });
  }

  async function deliverDeploy(connection: DeviceConnection, state: DeliveryState): Promise<void> {
    const deploy = await findPendingDeploy(database, connection.deviceId);
    if (!deploy || deploy.id === state.lastDeployId || !connection.socket.isOpen) return;
    try {
      await transferDeploy(connection.deviceId, deploy);
      state.lastDeployId = deploy.id;
    } catch (error) {
      if (error instanceof DeployCancelledError) return;
      if (!(error instanceof DeviceRequestError)) throw error;
      if (TRANSIENT_ERROR_CODES.includes(error.code)) return;
      await recordDeployResult(context, alerts, connection, {
        deployId: deploy.id,
        failure: { error: error.deviceError, recovery: 'unchanged' },
      });
    }
  }

  function scheduleDelivery(deviceId: string): void {
    const connection = gateway.findConnection(deviceId);
    const state = connection && states.get(connection);
    if (!connection || !state) return;
    const attempt = state.lastAttempt.then(() => deliverDeploy(connection, state));
    tasks.run('deliver-deploy', () => attempt);
    state.lastAttempt = attempt.catch(() => {});
  }

  gateway.onConnect(({ lastDeployId }, connection) => {
    states.set(connection, { lastDeployId, lastAttempt: Promise.resolve() });
    scheduleDelivery(connection.deviceId);
  });
  bus.subscribe('deploy-queued', ({ deviceId }) => scheduleDelivery(deviceId));
  tasks.repeat('retry-deploys', DELIVERY_RETRY_INTERVAL_MS, async () => {
    for (const deviceId of await listDevicesWithPendingDeploy(database)) scheduleDelivery(deviceId);
  });
  gateway.onFrame('deploy', (result, connection) =>
    recordDeployResult(context, alerts, connection, result),
  );
}
