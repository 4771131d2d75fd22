import type { KeyValueStore, WifiCredentials } from '../../hardware/system';
import { StoredRecord } from './storedRecord';

export interface ServerSettings {
  /** An http or https address without a trailing slash. */
  serverUrl: string;
  deviceToken: string;
}

/** The Wi-Fi credentials and the server settings that set-up stores. */
export class NetworkSettings {
  private readonly server: StoredRecord<ServerSettings>;
  private readonly wifi: StoredRecord<{ ssid: number[]; password: number[] }>;

  constructor(store: KeyValueStore) {
    this.server = new StoredRecord(store, 'server');
    this.wifi = new StoredRecord(store, 'wifi');
  }

  getServer(): ServerSettings | undefined {
    return this.server.get();
  }

  setServer(server: ServerSettings): void {
    this.server.set(server);
  }

  getWifi(): WifiCredentials | undefined {
    const wifi = this.wifi.get();
    return wifi && { ssid: Uint8Array.from(wifi.ssid), password: Uint8Array.from(wifi.password) };
  }

  setWifi({ ssid, password }: WifiCredentials): void {
    this.wifi.set({ ssid: [...ssid], password: [...password] });
  }
}
