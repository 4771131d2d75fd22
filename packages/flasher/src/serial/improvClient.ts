import {
  decodeRpcMessage,
  encodePacket,
  encodeRpcMessage,
  ImprovCommand,
  ImprovError,
  PacketDecoder,
  PacketType,
  STOP_SCRIPT_FLAG,
  type Packet,
  type RpcMessage,
} from '@tinwire/device-runtime/improv';
import type { ServerSettings, WifiCredentials, WifiNetwork } from '../flasher';
import { FlashError, type FlashErrorCode } from '../flashError';
import { decodeUtf8, encodeUtf8 } from '../utf8';
import { DEFAULT_BAUD_RATE, type SerialPort } from './serialPort';

const FIRMWARE_NAME = 'Tinwire';
const BOOT_POLL_COUNT = 15;
const BOOT_POLL_TIMEOUT_MS = 1_000;
const COMMAND_TIMEOUT_MS = 20_000;
const JOIN_TIMEOUT_MS = 60_000;

const ERROR_CODES: Record<number, FlashErrorCode> = {
  [ImprovError.wrongPassword]: 'wrong-password',
  [ImprovError.networkNotFound]: 'network-not-found',
  [ImprovError.serverUnreachable]: 'server-unreachable',
  [ImprovError.unableToConnect]: 'join-failed',
};

interface PendingCommand {
  command: number;
  results: RpcMessage[];
  resolve(results: RpcMessage[]): void;
  reject(error: Error): void;
}

/**
 * The host's side of Improv Wi-Fi Serial. improv-wifi-serial-sdk does not fit: it cannot send a
 * vendor command, and it turns every SSID into UTF-8 text.
 */
export class ImprovClient {
  private readonly port: SerialPort;
  private reader: ReadableStreamDefaultReader<Uint8Array> | null = null;
  private readLoop = Promise.resolve();
  private pendingCommand: PendingCommand | null = null;

  constructor(port: SerialPort) {
    this.port = port;
  }

  async open(): Promise<void> {
    await this.port.open({ baudRate: DEFAULT_BAUD_RATE });
    this.readLoop = this.readPackets();
  }

  /** Polls, because a board that is still starting drops commands. */
  async waitForFirmware(): Promise<void> {
    for (let attempt = 0; attempt < BOOT_POLL_COUNT; attempt++) {
      try {
        const [info] = await this.sendCommand(ImprovCommand.getInfo, [], BOOT_POLL_TIMEOUT_MS);
        // Other firmware implements Improv too, and must not receive the device token.
        if (decodeUtf8(info?.fields[0]) === FIRMWARE_NAME) return;
      } catch (error) {
        if (error instanceof FlashError && error.code === 'disconnected') throw error;
      }
    }
    throw new FlashError('firmware-timeout');
  }

  async setServer({ serverUrl, deviceToken, shouldStopScript }: ServerSettings): Promise<void> {
    const flags = Uint8Array.of(shouldStopScript ? STOP_SCRIPT_FLAG : 0);
    const fields = [encodeUtf8(serverUrl), encodeUtf8(deviceToken), flags];
    await this.sendCommand(ImprovCommand.setServer, fields, COMMAND_TIMEOUT_MS);
  }

  async scanNetworks(): Promise<WifiNetwork[]> {
    const results = await this.sendCommand(ImprovCommand.scanNetworks, [], COMMAND_TIMEOUT_MS);
    return results.flatMap(({ fields: [ssid, rssi, security] }) =>
      ssid?.length
        ? [{ ssid, rssi: Number(decodeUtf8(rssi)), isSecured: decodeUtf8(security) !== 'NO' }]
        : [],
    );
  }

  async joinNetwork({ ssid, password }: WifiCredentials): Promise<void> {
    await this.sendCommand(ImprovCommand.setWifi, [ssid, encodeUtf8(password)], JOIN_TIMEOUT_MS);
  }

  cancelCommand(): void {
    this.pendingCommand?.reject(new FlashError('disconnected'));
  }

  async close(): Promise<void> {
    this.cancelCommand();
    await this.reader?.cancel();
    await this.readLoop;
    await this.port.close();
  }

  private async sendCommand(
    command: number,
    fields: Uint8Array[],
    timeoutMs: number,
  ): Promise<RpcMessage[]> {
    const packet = encodePacket(PacketType.command, encodeRpcMessage({ command, fields }));
    const writer = this.port.writable?.getWriter();
    if (!writer) throw new FlashError('disconnected');
    const timer = setTimeout(
      () => this.pendingCommand?.reject(new FlashError('firmware-timeout')),
      timeoutMs,
    );
    try {
      return await new Promise((resolve, reject) => {
        this.pendingCommand = { command, results: [], resolve, reject };
        writer.write(packet).catch(reject);
      });
    } finally {
      clearTimeout(timer);
      writer.releaseLock();
      this.pendingCommand = null;
    }
  }

  private async readPackets(): Promise<void> {
    const decoder = new PacketDecoder();
    while (this.port.readable) {
      const reader = this.port.readable.getReader();
      this.reader = reader;
      try {
        while (true) {
          const { done, value } = await reader.read();
          if (done) return;
          decoder.decodeBytes(value).forEach((packet) => this.handlePacket(packet));
        }
      } catch {
        // After a framing error Web Serial offers a new stream; after a disconnect it offers none.
      } finally {
        reader.releaseLock();
        this.reader = null;
      }
    }
  }

  private handlePacket({ type, data, hasValidChecksum }: Packet): void {
    if (!hasValidChecksum) return;
    if (type === PacketType.error) this.handleError(data[0] ?? ImprovError.none);
    if (type === PacketType.result) this.handleResult(decodeRpcMessage(data));
  }

  private handleError(improvError: number): void {
    if (improvError === ImprovError.none) return;
    const code = ERROR_CODES[improvError];
    this.pendingCommand?.reject(
      code ? new FlashError(code) : new Error(`Improv error ${improvError}`),
    );
  }

  private handleResult(result: RpcMessage | null): void {
    const { pendingCommand } = this;
    if (!pendingCommand || result?.command !== pendingCommand.command) return;
    pendingCommand.results.push(result);
    // A scan yields one result a network, and then an empty one.
    const isComplete = result.command !== ImprovCommand.scanNetworks || result.fields.length === 0;
    if (isComplete) pendingCommand.resolve(pendingCommand.results);
  }
}
