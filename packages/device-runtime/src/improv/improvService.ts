import type { Connection } from '../device/connection/connection';
import type { NetworkSettings, ServerSettings } from '../device/storage/networkSettings';
import type { System, WifiCredentials, WifiJoinResult } from '../hardware/system';
import {
  decodeRpcMessage,
  encodePacket,
  encodeRpcMessage,
  ImprovCommand,
  ImprovError,
  ImprovState,
  type Packet,
  PacketDecoder,
  PacketType,
  type RpcMessage,
  STOP_SCRIPT_FLAG,
} from './packets';

const FIRMWARE_NAME = 'Tinwire';
const MAX_SSID_BYTES = 32;
const MAX_PASSWORD_BYTES = 64;
const SERVER_URL_PATTERN = /^https?:\/\/[\w.-]+(:\d+)?(\/[!-~]*)?$/;
const DEVICE_TOKEN_PATTERN = /^[!-~]+$/;
const SERVER_TIMEOUT_MS = 20_000;
const MAX_SERVER_ATTEMPT_COUNT = 3;
/** After this long without input, the bytes of an unfinished packet are discarded. */
const PACKET_TIMEOUT_MS = 500;

const JOIN_ERRORS: Record<Exclude<WifiJoinResult, 'connected'>, number> = {
  'wrong-password': ImprovError.wrongPassword,
  'network-not-found': ImprovError.networkNotFound,
  failed: ImprovError.unableToConnect,
};

interface ImprovOptions {
  system: System;
  settings: NetworkSettings;
  connection: Connection;
  /** Starts the connection again from the stored settings. */
  reconnect: () => void;
  stopScript: () => void;
}

/** The board's side of set-up over the serial line. */
export class ImprovService {
  private decoder = new PacketDecoder();
  private receivedAtMs = 0;
  private isProvisioning = false;
  private readonly system: System;

  constructor(private readonly options: ImprovOptions) {
    this.system = options.system;
  }

  start(): void {
    this.system.setupSerial.setListener((bytes) => this.receiveBytes(bytes));
  }

  private receiveBytes(bytes: Uint8Array): void {
    const nowMs = this.system.clock.getUptimeMs();
    if (nowMs - this.receivedAtMs > PACKET_TIMEOUT_MS) this.decoder = new PacketDecoder();
    this.receivedAtMs = nowMs;
    for (const packet of this.decoder.decodeBytes(bytes)) this.receivePacket(packet);
  }

  private receivePacket({ type, data, hasValidChecksum }: Packet): void {
    if (type !== PacketType.command) return;
    const message = hasValidChecksum ? decodeRpcMessage(data) : null;
    this.sendError(message ? ImprovError.none : ImprovError.invalidPacket);
    if (message) void this.runCommand(message);
  }

  private runCommand({ command, fields }: RpcMessage): void | Promise<void> {
    switch (command) {
      case ImprovCommand.getState:
        return this.sendState(command);
      case ImprovCommand.getInfo:
        return this.sendInfo();
      case ImprovCommand.scanNetworks:
        return this.sendNetworks();
      case ImprovCommand.setServer:
        return this.setServer(fields);
      case ImprovCommand.setWifi:
        return this.setWifi(fields);
      default:
        return this.sendError(ImprovError.unknownCommand);
    }
  }

  /** A provisioned board also answers `command` with the server's address. */
  private sendState(command: number): void {
    const { connection, settings } = this.options;
    const server = settings.getServer();
    if (this.isProvisioning) return this.sendPacket(PacketType.state, [ImprovState.provisioning]);
    if (!server || !connection.isOnline) {
      return this.sendPacket(PacketType.state, [ImprovState.ready]);
    }
    this.sendPacket(PacketType.state, [ImprovState.provisioned]);
    this.sendResult(command, [server.serverUrl]);
  }

  private sendInfo(): void {
    const { firmwareVersion, chip, firmwareBuild } = this.system.identity;
    this.sendResult(ImprovCommand.getInfo, [FIRMWARE_NAME, firmwareVersion, chip, firmwareBuild]);
  }

  /** A mesh network has several access points with one SSID; only the strongest is listed. */
  private async sendNetworks(): Promise<void> {
    const networks = await this.system.wifi.scanNetworks();
    const listedSsids = new Set<string>();
    networks.sort((left, right) => right.rssi - left.rssi);
    for (const { ssid, rssi, isSecured } of networks) {
      if (ssid.length === 0 || listedSsids.has(ssid.join())) continue;
      listedSsids.add(ssid.join());
      this.sendResult(ImprovCommand.scanNetworks, [ssid, String(rssi), isSecured ? 'YES' : 'NO']);
    }
    this.sendResult(ImprovCommand.scanNetworks, []);
  }

  private setServer(fields: Uint8Array[]): void {
    const [serverUrl = '', deviceToken = ''] = fields
      .slice(0, 2)
      .map((field) => this.system.encoding.decodeUtf8(field));
    if (!SERVER_URL_PATTERN.test(serverUrl) || !DEVICE_TOKEN_PATTERN.test(deviceToken)) {
      return this.sendError(ImprovError.invalidPacket);
    }
    const flags = fields[2]?.[0] ?? 0;
    if (flags & STOP_SCRIPT_FLAG) this.options.stopScript();
    this.options.settings.setServer({ serverUrl: serverUrl.replace(/\/$/, ''), deviceToken });
    if (!this.isProvisioning) this.options.reconnect();
    this.sendResult(ImprovCommand.setServer, []);
  }

  /** Credentials are stored only once they have led to the server, so a failure changes nothing. */
  private async setWifi([ssid, password]: Uint8Array[]): Promise<void> {
    const isValidSsid = ssid && ssid.length > 0 && ssid.length <= MAX_SSID_BYTES;
    if (!isValidSsid || !password || password.length > MAX_PASSWORD_BYTES) {
      return this.sendError(ImprovError.invalidPacket);
    }
    if (this.isProvisioning) return this.sendError(ImprovError.unableToConnect);

    this.isProvisioning = true;
    this.sendState(ImprovCommand.setWifi);
    const error = await this.tryNetwork({ ssid, password });
    this.isProvisioning = false;
    if (error === ImprovError.none) this.options.settings.setWifi({ ssid, password });
    else this.returnToStoredNetwork();
    this.sendState(ImprovCommand.setWifi);
    if (error !== ImprovError.none) this.sendError(error);
  }

  /** Returns an `ImprovError`. */
  private async tryNetwork(wifi: WifiCredentials): Promise<number> {
    this.options.connection.stop();
    const joinResult = await this.system.wifi.joinNetwork(wifi);
    if (joinResult !== 'connected') return JOIN_ERRORS[joinResult];
    const server = this.options.settings.getServer();
    const isOnline = server && (await this.tryServer(wifi, server));
    return isOnline ? ImprovError.none : ImprovError.serverUnreachable;
  }

  private tryServer(wifi: WifiCredentials, server: ServerSettings): Promise<boolean> {
    return new Promise((resolve) => {
      let attemptCount = 0;
      this.system.clock.setTimeout(() => resolve(false), SERVER_TIMEOUT_MS);
      this.options.connection.start({
        wifi,
        server,
        onAttemptResult: (isOnline) => {
          attemptCount += 1;
          if (isOnline || attemptCount === MAX_SERVER_ATTEMPT_COUNT) resolve(isOnline);
        },
      });
    });
  }

  private returnToStoredNetwork(): void {
    this.options.connection.stop();
    this.system.wifi.leaveNetwork();
    this.options.reconnect();
  }

  private sendResult(command: number, values: (string | Uint8Array)[]): void {
    const fields = values.map((value) =>
      typeof value === 'string' ? this.system.encoding.encodeUtf8(value) : value,
    );
    this.sendPacket(PacketType.result, encodeRpcMessage({ command, fields }));
  }

  private sendError(error: number): void {
    this.sendPacket(PacketType.error, [error]);
  }

  private sendPacket(type: number, data: number[]): void {
    this.system.setupSerial.write(encodePacket(type, data));
  }
}
