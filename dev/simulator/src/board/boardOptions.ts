import type { Clock, HttpClient, System } from '@tinwire/device-runtime';
import type { BuildName, Chip } from '@tinwire/protocol';
import type { AccessPoint } from '../system/simulatedWifi';

export const DEFAULT_ACCESS_POINT: AccessPoint = { ssid: 'Workshop', password: 'soldering iron' };

export interface SimulatedBoardOptions {
  chip: Chip;
  /** With `deviceToken`, the board starts as if set up for the first of `wifiNetworks`. */
  serverUrl?: string;
  deviceToken?: string;
  firmwareVersion?: string;
  firmwareBuild?: BuildName;
  wifiNetworks?: AccessPoint[];
  /** The initial files, by path. */
  files?: Record<string, string | Uint8Array>;
  diskCapacityBytes?: number;
  /** Keeps the flash between runs. Stored flash takes precedence over the firmware and `files`. */
  storageDirectory?: string;
  /** These four default to real time, `Math.random` and the real network. */
  clock?: Clock;
  getRandom?: System['getRandom'];
  http?: HttpClient;
  openSocket?: System['openSocket'];
}
