import { NetworkSettings } from '@tinwire/device-runtime';
import type { BuildName, Chip } from '@tinwire/protocol';
import { type FlashContents, loadFlash } from '../system/flashContents';
import { MemoryKeyValueStore } from '../system/memoryKeyValueStore';
import { SIMULATED_FIRMWARE_VERSION } from '../system/simulatedImage';
import { DEFAULT_ACCESS_POINT, type SimulatedBoardOptions } from './boardOptions';

const DEFAULT_BUILDS: Record<Chip, BuildName> = {
  CLASSIC: 'classic',
  S3: 's3-octal',
  S3_NOPSRAM: 's3-nopsram',
  C3: 'c3',
  C6: 'c6',
  P4: 'p4',
};

export function prepareFlash(options: SimulatedBoardOptions): FlashContents {
  const { storageDirectory, serverUrl, deviceToken, wifiNetworks } = options;
  const flash = (storageDirectory && loadFlash(storageDirectory)) || createFlash(options);
  if (serverUrl && deviceToken) {
    const settings = new NetworkSettings(new MemoryKeyValueStore(flash.values));
    const { ssid, password } = wifiNetworks?.[0] ?? DEFAULT_ACCESS_POINT;
    settings.setServer({ serverUrl, deviceToken });
    settings.setWifi({ ssid: Buffer.from(ssid), password: Buffer.from(password) });
  }
  return flash;
}

function createFlash(options: SimulatedBoardOptions): FlashContents {
  const {
    firmwareBuild: build = DEFAULT_BUILDS[options.chip],
    firmwareVersion: version = SIMULATED_FIRMWARE_VERSION,
  } = options;
  const files = Object.entries(options.files ?? {}).map(
    ([path, content]) => [path, new Uint8Array(Buffer.from(content))] as const,
  );
  return {
    files: new Map(files),
    values: new Map(),
    slots: { confirmed: { build, version }, candidate: null },
  };
}
