import { OFFLINE_TIMEOUT_MS, type DeviceFrame, type DeviceStatus } from '@tinwire/protocol';
import type { Queryable } from '../database/database';
import type { Infrastructure } from '../infrastructure';
import { SECOND_MS } from '../runtime/clock';
import type { AppSockets } from '../sockets/appSockets';
import type { DeviceIdentity } from './deviceConnection';

const UPDATE_INTERVAL_MS = 2 * SECOND_MS;

export type HelloFrame = Extract<DeviceFrame, { type: 'hello' }>;

export interface StatusChange extends DeviceIdentity {
  status: 'online' | 'offline';
  previousStatus: DeviceStatus;
  lastSeenAt: number;
}

type StatusHook = (change: StatusChange, transaction: Queryable) => Promise<void>;

/**
 * Derives each board's status from its heartbeats, not from its socket. The state is in the
 * `devices` table, so it holds across restarts and instances.
 */
export class Presence {
  private readonly hooks: StatusHook[] = [];
  private readonly unsavedHeartbeats = new Map<string, number>();

  constructor(
    private readonly infrastructure: Infrastructure,
    private readonly appSockets: AppSockets,
  ) {}

  /** `hook` runs once for each change, on one instance, in the transaction that stores it. */
  onStatusChange(hook: StatusHook): void {
    this.hooks.push(hook);
  }

  start(): void {
    this.infrastructure.tasks.repeat('update-presence', UPDATE_INTERVAL_MS, async () => {
      await this.saveHeartbeats();
      await this.markTimedOutDevicesOffline();
    });
  }

  /** Returns the owner's time zone, or undefined if the device has been deleted. */
  async recordHello({ deviceId, ownerId }: DeviceIdentity, hello: HelloFrame) {
    const { bus, clock } = this.infrastructure;
    const [device] = await this.updateStatuses<StatusChange & { timeZone: string | null }>(
      `WITH previous AS (SELECT id, status FROM devices WHERE id = $1 FOR NO KEY UPDATE)
       UPDATE devices
       SET status = 'online', last_seen_at = $2, connected_at = $2, instance_id = $3,
           firmware_version = $4, firmware_build = coalesce($5, firmware_build)
       FROM previous WHERE devices.id = previous.id
       RETURNING devices.id AS device_id, owner_id, devices.status, last_seen_at,
         previous.status AS previous_status, (SELECT time_zone FROM users WHERE id = owner_id)`,
      [deviceId, clock.now(), bus.instanceId, hello.firmwareVersion, hello.firmwareBuild],
    );
    this.appSockets.publishChange(ownerId, deviceId, 'device');
    return device && { timeZone: device.timeZone };
  }

  recordHeartbeat({ deviceId, ownerId }: DeviceIdentity): void {
    const ts = this.infrastructure.clock.now();
    this.unsavedHeartbeats.set(deviceId, ts);
    this.appSockets.publishEvents(ownerId, { type: 'heartbeat', deviceId, ts });
  }

  /** Skips a locked row instead of delaying all the others; its next heartbeat is saved. */
  async saveHeartbeats(): Promise<void> {
    if (this.unsavedHeartbeats.size === 0) return;
    const heartbeats = new Map(this.unsavedHeartbeats);
    await this.updateStatuses(
      `WITH previous AS (
         SELECT id, status, ts
         FROM unnest($1::uuid[], $2::bigint[]) AS heartbeat (id, ts) JOIN devices USING (id)
         FOR NO KEY UPDATE OF devices SKIP LOCKED)
       UPDATE devices SET status = 'online', last_seen_at = greatest(last_seen_at, ts)
       FROM previous WHERE devices.id = previous.id
       RETURNING devices.id AS device_id, owner_id, devices.status, last_seen_at,
         previous.status AS previous_status`,
      [[...heartbeats.keys()], [...heartbeats.values()]],
    );
    for (const [deviceId, ts] of heartbeats) {
      if (this.unsavedHeartbeats.get(deviceId) === ts) this.unsavedHeartbeats.delete(deviceId);
    }
  }

  private async markTimedOutDevicesOffline(): Promise<void> {
    await this.updateStatuses(
      `UPDATE devices SET status = 'offline'
       WHERE id IN (SELECT id FROM devices WHERE status = 'online' AND last_seen_at <= $1
                    FOR NO KEY UPDATE SKIP LOCKED)
       RETURNING id AS device_id, owner_id, status, last_seen_at, 'online' AS previous_status`,
      [this.infrastructure.clock.now() - OFFLINE_TIMEOUT_MS],
    );
  }

  private async updateStatuses<Row extends StatusChange>(statement: string, values: unknown[]) {
    const hasChanged = (row: Row) => row.status !== row.previousStatus;
    const rows = await this.infrastructure.database.runTransaction(async (transaction) => {
      const updatedRows = await transaction.queryRows<Row>(statement, values);
      for (const change of updatedRows.filter(hasChanged)) {
        for (const hook of this.hooks) await hook(change, transaction);
      }
      return updatedRows;
    });
    for (const { ownerId, deviceId, status, lastSeenAt } of rows.filter(hasChanged)) {
      this.appSockets.publishEvents(ownerId, { type: 'status', deviceId, status, lastSeenAt });
    }
    return rows;
  }
}
