import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_ACCESS_POINT } from '@tinwire/simulator';
import { UsbBoard, usbBoardSchema } from '@tinwire/simulator/usb';

/** Between them, these networks give every result that joining can have. */
const WIFI_NETWORKS = [
  { ...DEFAULT_ACCESS_POINT, rssi: -48 },
  { ssid: 'Makerspace', password: '', rssi: -66 },
  { ssid: 'Café Guest', password: '', rssi: -81, hasInternet: false },
  { ssid: 'Attic', password: DEFAULT_ACCESS_POINT.password, isHidden: true },
];

/**
 * Holds one simulated board for each combination of model, MAC and fault. With `flashDirectory`, a
 * flashed board persists between runs, and the next registry on that directory starts it again.
 */
export function startUsbBoardRegistry(flashDirectory?: string) {
  const boardsByKey = new Map<string, UsbBoard>();

  /** `query` is a URL query with the fields of `usbBoardSchema`. */
  function getBoard(query: string): UsbBoard {
    const options = usbBoardSchema.parse(Object.fromEntries(new URLSearchParams(query)));
    const key = new URLSearchParams(options).toString();
    const storageDirectory = flashDirectory && path.join(flashDirectory, key);
    const board =
      boardsByKey.get(key) ??
      new UsbBoard(options, { wifiNetworks: WIFI_NETWORKS, storageDirectory });
    boardsByKey.set(key, board);
    return board;
  }

  if (flashDirectory && existsSync(flashDirectory)) {
    for (const entry of readdirSync(flashDirectory, { withFileTypes: true })) {
      if (entry.isDirectory()) getBoard(entry.name).restoreFirmware();
    }
  }

  return {
    getBoard,
    stop(): void {
      for (const board of boardsByKey.values()) board.stop();
    },
  };
}
