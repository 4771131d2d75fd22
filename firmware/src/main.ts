import { startDevice } from '@tinwire/device-runtime';
import config from 'mc/config';
import { system } from './bindings';
import { createIo } from './io/createIo';
import { clock } from './system/clock';
import { cryptography } from './system/cryptography';
import { encoding } from './system/encoding';
import { mountFileSystem } from './system/files';
import { QueuedHttpClient } from './system/http';
import { openKeyValueStore } from './system/keyValueStore';
import { rebootBoard, takeResetReason } from './system/reset';
import { openSetupSerial } from './system/setupSerial';
import { openSocket } from './system/socket';
import { OtaSlots } from './system/updateSlots';
import { WifiStation } from './system/wifi';

/**
 * The SDK calls this at boot. The bodies of all modules have run at build time, and their objects
 * are in flash: a module may neither open hardware nor keep mutable state.
 */
export default function startFirmware(): void {
  const keyValueStore = openKeyValueStore();
  startDevice({
    identity: config,
    resetReason: takeResetReason(keyValueStore),
    clock,
    files: mountFileSystem(),
    keyValueStore,
    encoding,
    cryptography,
    http: new QueuedHttpClient(),
    wifi: new WifiStation(),
    setupSerial: openSetupSerial(),
    updateSlots: new OtaSlots(),
    io: createIo(),
    openSocket,
    getRandom: Math.random,
    getFreeMemoryBytes: system.getFreeMemoryBytes,
    feedWatchdog: system.feedWatchdog,
    reboot: () => rebootBoard(keyValueStore),
  });
}
