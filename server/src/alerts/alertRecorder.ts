import type { AlertEvent } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/database';
import type { DeviceIdentity } from '../gateway/deviceConnection';
import type { PushQueue } from '../push/pushQueue';
import { insertAlert, type NewAlert } from './queries';

/** Stores each alert once, together with the jobs that push it. */
export class AlertRecorder {
  constructor(
    private readonly context: ServerContext,
    private readonly pushQueue: PushQueue,
  ) {}

  async recordAlert({ deviceId, ownerId }: DeviceIdentity, newAlert: NewAlert): Promise<void> {
    const alert = await this.context.database.runTransaction((transaction) =>
      this.storeAlert(transaction, deviceId, newAlert),
    );
    if (alert) this.publishAlert(ownerId, alert);
  }

  /** Returns undefined for an alert that is already stored. Publish the result after the commit. */
  async storeAlert(transaction: Queryable, deviceId: string, newAlert: NewAlert) {
    const ts = Math.min(newAlert.ts ?? Infinity, this.context.clock.now());
    const alert = await insertAlert(transaction, deviceId, { ...newAlert, ts });
    if (alert) await this.pushQueue.enqueuePushes(transaction, alert);
    return alert;
  }

  publishAlert(ownerId: string, alert: AlertEvent): void {
    this.context.appSockets.publishEvents(ownerId, {
      type: 'alert',
      deviceId: alert.deviceId,
      alert,
    });
  }
}
