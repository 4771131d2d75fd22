import type { Wifi, WifiCredentials, WifiJoinResult, WifiNetwork } from '@tinwire/device-runtime';
import WiFi from 'embedded:network/interface/wifi';
import { wifi } from '../bindings';
import { clock } from './clock';
import { encoding } from './encoding';
import { TaskQueue } from './taskQueue';

// Values of `connection` in ECMA-419.
const DISCONNECTED = 200;
const HAS_IP_ADDRESS = 500;

/** Ends an attempt that is associated but gets no address. */
const JOIN_TIMEOUT_MS = 20_000;
/** The event of a requested disconnect would otherwise count as the next attempt's failure. */
const DISCONNECT_DELAY_MS = 200;

export class WifiStation implements Wifi {
  private readonly station = new WiFi({ onChanged: () => this.handleChange() });
  /** ESP-IDF cannot scan while it joins a network. */
  private readonly queue = new TaskQueue();
  /** Identifies the latest join or leave, which supersedes every attempt that has not connected. */
  private latestRequestId = 0;
  private endAttempt?: (result: WifiJoinResult) => void;

  constructor() {
    wifi.watchDisconnects();
  }

  scanNetworks(): Promise<WifiNetwork[]> {
    return this.queue.run(() => this.runScan()).catch(() => []);
  }

  joinNetwork(credentials: WifiCredentials): Promise<WifiJoinResult> {
    const requestId = ++this.latestRequestId;
    this.endAttempt?.('failed');
    return this.queue.run(() => this.runAttempt(credentials, requestId)).catch(() => 'failed');
  }

  leaveNetwork(): void {
    this.latestRequestId++;
    this.station.disconnect();
    this.endAttempt?.('failed');
  }

  getRssi(): number | null {
    return this.station.connection === HAS_IP_ADDRESS ? (this.station.RSSI ?? null) : null;
  }

  private runScan(): Promise<WifiNetwork[]> {
    return new Promise((resolve) => {
      const networks: WifiNetwork[] = [];
      this.station.scan({
        onFound({ SSID, RSSI, security }) {
          const ssid = new Uint8Array(ArrayBuffer.fromString(SSID));
          networks.push({ ssid, rssi: RSSI, isSecured: security !== 'none' });
        },
        // The SDK keeps these callbacks, so the list is emptied to free its memory.
        onComplete: () => resolve(networks.splice(0)),
      });
    });
  }

  private async runAttempt(
    { ssid, password }: WifiCredentials,
    requestId: number,
  ): Promise<WifiJoinResult> {
    this.station.disconnect();
    await new Promise<void>((resolve) => clock.setTimeout(resolve, DISCONNECT_DELAY_MS));
    if (requestId !== this.latestRequestId) return 'failed';
    this.station.connect({
      SSID: encoding.decodeUtf8(ssid),
      password: encoding.decodeUtf8(password),
    });

    const timer = clock.setTimeout(() => this.leaveNetwork(), JOIN_TIMEOUT_MS);
    const result = await new Promise<WifiJoinResult>((resolve) => (this.endAttempt = resolve));
    timer.cancel();
    this.endAttempt = undefined;
    return result;
  }

  private handleChange(): void {
    const { connection } = this.station;
    if (connection === HAS_IP_ADDRESS) this.endAttempt?.('connected');
    else if (connection <= DISCONNECTED) this.endAttempt?.(wifi.getFailure());
  }
}
