import type { Chip, PsramMode } from '@tinwire/protocol';

export interface DetectedBoard {
  chip: Chip;
  flashMb: number;
  psramMb: number;
  psramMode: PsramMode | null;
  /** 12 uppercase hexadecimal digits. */
  mac: string;
}

export interface DownloadedImage {
  offset: number;
  data: Uint8Array;
}

export interface DownloadedBuild {
  images: DownloadedImage[];
}

export interface WifiNetwork {
  /** Raw bytes, because an SSID need not be UTF-8. */
  ssid: Uint8Array;
  rssi: number;
  isSecured: boolean;
}

export interface WifiCredentials {
  ssid: Uint8Array;
  /** Empty for an open network. */
  password: string;
}

export interface ServerSettings {
  serverUrl: string;
  deviceToken: string;
  shouldStopScript: boolean;
}

/** One board on a USB cable. Every method but `disconnect` rejects with a FlashError. */
export interface Flasher {
  /** Finds the board and obtains the permission to use it, without interrupting its program. */
  connect(): Promise<void>;
  /** Restarts the board into its bootloader and identifies it. */
  detect(): Promise<DetectedBoard>;
  /** Writes and verifies the images. The rest of the flash memory keeps its contents. */
  flash(build: DownloadedBuild, onProgress: (percent: number) => void): Promise<void>;
  /** Resets the board and waits for the Tinwire firmware, which the next three methods need. */
  startFirmware(): Promise<void>;
  setServer(settings: ServerSettings): Promise<void>;
  scanNetworks(): Promise<WifiNetwork[]>;
  /** Resolves once the board has reached the server through the network. */
  joinNetwork(credentials: WifiCredentials): Promise<void>;
  /** Lets a running write finish, takes the board out of its bootloader and closes the port. */
  disconnect(): Promise<void>;
}
