import type { BuildName, Chip, FileErrorCode } from '@tinwire/protocol';

export interface Timer {
  cancel(): void;
}

export interface Clock {
  /** Whole milliseconds since boot. Never decreases or wraps. */
  getUptimeMs(): number;
  /** Calls `callback` once from the event loop, after pending I/O even when `delayMs` is 0. */
  setTimeout(callback: () => void, delayMs: number): Timer;
}

export class FileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    readonly path: string,
  ) {
    super(`${code}: path ${JSON.stringify(path)}`);
  }
}

/** One flat directory. Failures are thrown as `FileError`. */
export interface FileSystem {
  listPaths(): string[];
  /** Returns null when the file does not exist. */
  getSize(path: string): number | null;
  /** Reads to the end by default, and returns fewer than `length` bytes at the end. */
  read(path: string, offset?: number, length?: number): Uint8Array;
  /** Creates or replaces the file. */
  write(path: string, bytes: Uint8Array): void;
  /** Creates the file when it does not exist. */
  append(path: string, bytes: Uint8Array): void;
  /** Replaces `newPath` atomically when it exists. */
  rename(path: string, newPath: string): void;
  /** Does nothing when the file does not exist. */
  remove(path: string): void;
  getFreeBytes(): number;
}

/** Small values in flash. Each write is atomic and durable. Keys have at most 15 characters. */
export interface KeyValueStore {
  get(key: string): string | null;
  set(key: string, value: string): void;
  remove(key: string): void;
}

export interface Encoding {
  encodeUtf8(text: string): Uint8Array;
  decodeUtf8(bytes: Uint8Array): string;
  encodeBase64(bytes: Uint8Array): string;
  decodeBase64(text: string): Uint8Array;
}

export interface Sha256 {
  update(bytes: Uint8Array): void;
  /** Ends the computation and returns the digest in lowercase hexadecimal. */
  getHexDigest(): string;
}

export interface Cryptography {
  createSha256(): Sha256;
  /** Checks an ECDSA P-256 SHA-256 signature (r, then s) with the key built into the firmware. */
  verifySignature(message: Uint8Array, signature: Uint8Array): boolean;
}

export interface HttpRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  body?: string;
  /** Covers the whole exchange, from the DNS look-up to the last byte. */
  timeoutMs: number;
  maxResponseBytes: number;
}

export type HttpFailure = 'invalid-request' | 'unreachable' | 'timeout' | 'response-too-large';

export type HttpResult = { status: number; body: string } | { failure: HttpFailure };

export interface HttpClient {
  /** Never rejects. */
  sendRequest(request: HttpRequest): Promise<HttpResult>;
}

export interface SocketOptions {
  url: string;
  headers: Record<string, string>;
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Called once when the socket fails to open or is closed by the peer or the network. */
  onClose: () => void;
}

export interface Socket {
  send(text: string): void;
  /** No callback runs after this call. */
  close(): void;
}

/** Bytes, because an SSID need not be valid UTF-8. */
export interface WifiCredentials {
  ssid: Uint8Array;
  password: Uint8Array;
}

export interface WifiNetwork {
  ssid: Uint8Array;
  rssi: number;
  isSecured: boolean;
}

export type WifiJoinResult = 'connected' | 'wrong-password' | 'network-not-found' | 'failed';

export interface Wifi {
  scanNetworks(): Promise<WifiNetwork[]>;
  /** Leaves the current network and makes one attempt. 'connected' means it has an IP address. */
  joinNetwork(credentials: WifiCredentials): Promise<WifiJoinResult>;
  leaveNetwork(): void;
  /** The signal strength in dBm, or null while not connected. */
  getRssi(): number | null;
}

/** The USB or UART line over which a board is set up. */
export interface SetupSerial {
  write(bytes: Uint8Array): void;
  setListener(listener: (bytes: Uint8Array) => void): void;
}

/** Two application slots. The bootloader returns to the old one unless the new one is confirmed. */
export interface UpdateSlots {
  getSlotSizeBytes(): number;
  /** Starts writing the inactive slot from offset 0. */
  beginWrite(): void;
  write(bytes: Uint8Array): void;
  abortWrite(): void;
  /** Selects the written slot for the next boot. Returns false when the image is not bootable. */
  activate(): boolean;
  /** True on the first boot of an activated slot, until `confirm` is called. */
  isAwaitingConfirmation(): boolean;
  confirm(): void;
}

/** 'crash' covers panics and watchdog resets; a brownout counts as 'power-on'. */
export type ResetReason = 'power-on' | 'software' | 'crash';

export interface BoardIdentity {
  chip: Chip;
  firmwareVersion: string;
  firmwareBuild: BuildName;
}

/** Everything that the runtime needs from a board apart from its pins and buses. */
export interface System {
  identity: BoardIdentity;
  resetReason: ResetReason;
  clock: Clock;
  files: FileSystem;
  keyValueStore: KeyValueStore;
  encoding: Encoding;
  cryptography: Cryptography;
  http: HttpClient;
  wifi: Wifi;
  setupSerial: SetupSerial;
  updateSlots: UpdateSlots;
  /** Opens a WebSocket for text frames. Callbacks never run synchronously. */
  openSocket(options: SocketOptions): Socket;
  /** Returns a number in [0, 1). */
  getRandom(): number;
  /** How much a script could still allocate. It may run a garbage collection, which takes time. */
  getFreeMemoryBytes(): number;
  /** The board resets with reason 'crash' when this is not called for 30 seconds. */
  feedWatchdog(): void;
  reboot(): void;
}
