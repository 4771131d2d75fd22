import type { Device, Script, User } from '@tinwire/protocol';
import { createTile } from './createTile';

function createResponses(now: number): Record<string, unknown> {
  const tiles = [
    createTile({ key: 'temp' }, { kind: 'chart' }),
    createTile({ key: 'humidity' }, { kind: 'gauge' }),
    createTile({ key: 'pressure' }),
    createTile({ key: 'pump', type: 'bool', writable: true, lastValue: true }, { kind: 'switch' }),
    createTile({ key: 'fan', writable: true, min: 0, max: 100 }, { kind: 'slider' }),
    createTile({ key: 'position', type: 'position', lastValue: null }, { kind: 'map' }),
  ];
  const user: User = {
    id: 'user',
    email: 'maker@example.com',
    displayName: 'Maker',
    locale: 'en',
    timeZone: 'Europe/Berlin',
    createdAt: now,
  };
  const script: Script = {
    id: 'script',
    deviceId: 'device',
    filename: 'main.tin',
    content: 'print(2)',
    revision: 2,
    updatedAt: now,
    lastCheck: 'ok',
    deployState: 'running',
    deployFailure: null,
  };
  const device: Device = {
    id: 'device',
    ownerId: user.id,
    mac: 'AABBCCDDEEFF',
    name: 'Greenhouse',
    chip: 'C3',
    flashMb: 4,
    psramMb: 0,
    psramMode: null,
    firmwareVersion: '1.0.0',
    firmwareBuild: null,
    activeScriptId: script.id,
    scriptName: script.filename,
    scriptState: 'running',
    status: 'online',
    lastSeenAt: now,
    connectedAt: now,
    alertsMuted: false,
    offlineAlertsEnabled: true,
    previewVariables: [],
  };
  return {
    getUser: user,
    listTimeZones: [{ name: user.timeZone, offsetMinutes: 60 }],
    getPushStatus: { platforms: [] },
    listAlertSummaries: [],
    listChatMessages: [],
    listExamples: [],
    listDevices: [device],
    getFirmwareUpdate: { state: 'available', version: '1.1.0', progress: 0, error: null },
    listTiles: tiles,
    listVariables: tiles.map(({ variable }) => variable),
    getHistory: {
      bucketMs: 1000,
      buckets: [{ ts: now - 5000, min: 1, mean: 2, max: 3, count: 3 }],
    },
    getTrack: [{ ts: now, lat: 52.5, lon: 13.4 }],
    listScripts: [script],
    listScriptVersions: [{ id: 'version', content: 'print(1)', sentAt: now, state: 'running' }],
    listTerminalLines: [
      { id: 1, deviceId: device.id, ts: now, direction: 'out', text: 'Watering' },
    ],
    listFiles: {
      files: [{ path: 'log.txt', sizeBytes: 12, modifiedAt: now }],
      usedBytes: 12,
      totalBytes: 4096,
    },
  };
}

/**
 * A client for an account with one board, whose socket stays silent. `handlers` replaces the
 * responses of endpoints by their names.
 */
export function createSampleClient(handlers: Record<string, () => Promise<unknown>> = {}) {
  const responses = createResponses(Date.now());
  const subscribe = () => () => {};
  return {
    auth: { revokePendingTokens: () => Promise.resolve(true) },
    api: { request: (name: string) => handlers[name]?.() ?? Promise.resolve(responses[name]) },
    socket: { start() {}, stop() {}, subscribe, subscribeToStatus: subscribe },
  };
}
