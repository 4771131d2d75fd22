import type { AppEvent, DeviceRequest, DeviceResponse, ServerFrame } from '@tinwire/protocol';

/** Every message between instances, by topic. */
export interface BusMessages {
  'app-events': { userId: string; events: AppEvent[] };
  'sessions-ended': { sessionIds: string[] };
  'device-connected': { deviceId: string; connectionId: string };
  'device-frame': { deviceId: string; frame: ServerFrame };
  'device-request': {
    instanceId: string;
    deviceId: string;
    request: DeviceRequest & { requestId: string };
    timeoutMs: number;
  };
  'device-response': DeviceResponse;
  'deploy-queued': { deviceId: string };
  'devices-deleted': { deviceIds: string[] };
  'variable-deleted': { deviceId: string };
  /** An instance was cut off from the others, so sockets must reconnect and re-read their state. */
  'messages-lost': null;
}
