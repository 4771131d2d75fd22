import type { AlertEvent, Device, TileKind } from '@tinwire/protocol';
import {
  DAY_MS,
  FREEZER_HISTORY,
  GREENHOUSE_HISTORY,
  HEAT_PEAK_AGE_MS,
  HOUR_MS,
  MINUTE_MS,
  SIGN_HISTORY,
  TRACKER_HISTORY,
  type History,
} from './sampleHistory';

export interface SampleDevice {
  registration: Pick<Device, 'name' | 'mac' | 'chip' | 'flashMb' | 'psramMb' | 'psramMode'>;
  exampleId: string;
  /** In the order of the dashboard. */
  tileKinds: Record<string, TileKind>;
  history: History;
  alerts: (Partial<AlertEvent> & Pick<AlertEvent, 'kind'> & { ageMs: number })[];
  /** Set for a device that is offered an update. */
  firmwareVersion?: string;
  /** Set for a device that has no simulated board. */
  offlineForMs?: number;
}

const SMALL_MODULE = { flashMb: 4, psramMb: 0, psramMode: null };

export const SAMPLE_DEVICES: SampleDevice[] = [
  {
    registration: {
      name: 'Greenhouse',
      mac: '7CDFA1E01A01',
      chip: 'S3',
      flashMb: 16,
      psramMb: 8,
      psramMode: 'octal',
    },
    exampleId: 'greenhouse',
    tileKinds: {
      temp: 'chart',
      humidity: 'gauge',
      lights: 'switch',
      fan_speed: 'slider',
      light: 'number',
      soil: 'number',
      watering: 'switch',
    },
    history: GREENHOUSE_HISTORY,
    alerts: [
      {
        ageMs: HEAT_PEAK_AGE_MS,
        kind: 'limit',
        key: 'temp',
        value: 30.2,
        limit: 30,
        message: 'Too hot: 30.2 °C',
      },
      {
        ageMs: HEAT_PEAK_AGE_MS + DAY_MS,
        kind: 'limit',
        key: 'temp',
        value: 30.4,
        limit: 30,
        message: 'Too hot: 30.4 °C',
        read: true,
      },
    ],
  },
  {
    registration: { name: 'Garage freezer', mac: '7CDFA1E01A02', chip: 'C3', ...SMALL_MODULE },
    exampleId: 'freezer',
    firmwareVersion: '0.9.0',
    tileKinds: { temp: 'chart', door: 'number' },
    history: FREEZER_HISTORY,
    alerts: [
      {
        ageMs: 4 * DAY_MS,
        kind: 'limit',
        key: 'temp',
        value: -10.8,
        limit: -12,
        message: 'Too warm: -10.8 °C',
        read: true,
      },
    ],
  },
  {
    registration: { name: 'Cargo bike', mac: '7CDFA1E01A03', chip: 'C6', ...SMALL_MODULE },
    exampleId: 'tracker',
    tileKinds: { position: 'map', speed: 'number', battery: 'gauge' },
    history: TRACKER_HISTORY,
    alerts: [],
  },
  {
    registration: { name: 'Shop sign', mac: '7CDFA1E01A04', chip: 'CLASSIC', ...SMALL_MODULE },
    exampleId: 'sign',
    tileKinds: { message: 'number', brightness: 'slider' },
    history: SIGN_HISTORY,
    alerts: [{ ageMs: 2 * HOUR_MS - 5 * MINUTE_MS, kind: 'offline', read: true }],
    offlineForMs: 2 * HOUR_MS,
  },
];
