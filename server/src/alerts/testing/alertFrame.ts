import { randomUUID } from 'node:crypto';
import type { DeviceAlert } from '@tinwire/protocol';

/** The frame of `alert temp > 30, "Too hot"`, without its `sequenceNumber`. */
export function createAlertFrame(fields: Partial<DeviceAlert> = {}) {
  return {
    type: 'alert',
    id: randomUUID(),
    kind: 'limit',
    key: 'temp',
    value: 31.5,
    limit: 30,
    message: 'Too hot',
    parameters: { operator: '>' },
    ts: Date.now(),
    ...fields,
  };
}
