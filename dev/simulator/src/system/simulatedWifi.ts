import type {
  Clock,
  Wifi,
  WifiCredentials,
  WifiJoinResult,
  WifiNetwork,
} from '@tinwire/device-runtime';
import type { SimulatedNetwork } from './simulatedNetwork';

const DEFAULT_RSSI = -58;
const RADIO_DELAY_MS = 10;

export interface AccessPoint {
  ssid: string;
  /** Empty for an open network. */
  password: string;
  rssi?: number;
  isHidden?: boolean;
  /** False for a network from which the server cannot be reached. */
  hasInternet?: boolean;
}

export class SimulatedWifi implements Wifi {
  private joinedAccessPoint: AccessPoint | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly network: SimulatedNetwork,
    private readonly accessPoints: AccessPoint[],
  ) {}

  get hasInternet(): boolean {
    return this.getRssi() !== null && this.joinedAccessPoint?.hasInternet !== false;
  }

  async scanNetworks(): Promise<WifiNetwork[]> {
    return (await this.findAccessPoints()).map(
      ({ ssid, password, rssi = DEFAULT_RSSI, isHidden }) => ({
        ssid: Buffer.from(isHidden ? '' : ssid),
        rssi,
        isSecured: password !== '',
      }),
    );
  }

  async joinNetwork(credentials: WifiCredentials): Promise<WifiJoinResult> {
    this.leaveNetwork();
    const accessPoints = await this.findAccessPoints();
    const accessPoint = accessPoints.find(({ ssid }) => Buffer.from(ssid).equals(credentials.ssid));
    if (!accessPoint) return 'network-not-found';
    if (!Buffer.from(accessPoint.password).equals(credentials.password)) return 'wrong-password';
    this.joinedAccessPoint = accessPoint;
    return 'connected';
  }

  leaveNetwork(): void {
    this.joinedAccessPoint = null;
  }

  getRssi(): number | null {
    return this.joinedAccessPoint && !this.network.isCut
      ? (this.joinedAccessPoint.rssi ?? DEFAULT_RSSI)
      : null;
  }

  private async findAccessPoints(): Promise<AccessPoint[]> {
    await new Promise<void>((resolve) => this.clock.setTimeout(resolve, RADIO_DELAY_MS));
    return this.network.isCut ? [] : this.accessPoints;
  }
}
