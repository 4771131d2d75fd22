import type { DeviceFrame, ServerFrame, UtcOffset } from '@tinwire/protocol';
import { PROTOCOL_VERSION } from '@tinwire/protocol/limits';
import type { Hardware } from '../hardware/hardware';
import { startInterval } from '../hardware/startInterval';
import { ImprovService } from '../improv/improvService';
import { Connection, type ConnectionListener } from './connection/connection';
import type { Session } from './connection/session';
import type { ScriptStartHook } from './deploy/scriptProcess';
import { createMessage } from './messages';
import { answerRequest, isExpired } from './requests';
import { NetworkSettings } from './storage/networkSettings';
import { StoredRecord } from './storage/storedRecord';
import { createSubsystems, type Subsystems } from './subsystems';

const WATCHDOG_FEED_INTERVAL_MS = 5_000;

/** Boots the runtime. It runs until the hardware loses power or resets. */
export function startDevice(hardware: Hardware, beforeScriptStart?: ScriptStartHook): void {
  new Device(hardware, createSubsystems(hardware, beforeScriptStart)).start();
}

class Device implements ConnectionListener {
  private readonly connection: Connection;
  private readonly settings: NetworkSettings;
  private readonly utcOffsets: StoredRecord<UtcOffset[]>;

  constructor(
    private readonly hardware: Hardware,
    private readonly subsystems: Subsystems,
  ) {
    this.connection = new Connection(hardware, subsystems.wallClock, this);
    this.settings = new NetworkSettings(hardware.keyValueStore);
    this.utcOffsets = new StoredRecord(hardware.keyValueStore, 'utcOffsets');
  }

  start(): void {
    const { hardware, settings, connection } = this;
    const { wallClock, terminal, store, installer, fileManager, supervisor, updater } =
      this.subsystems;
    startInterval(hardware.clock, () => hardware.feedWatchdog(), WATCHDOG_FEED_INTERVAL_MS);
    wallClock.setUtcOffsets(this.utcOffsets.get() ?? []);
    if (hardware.resetReason === 'crash') terminal.writeError(createMessage('board-crashed'));
    store.recoverFiles();
    // The supervisor reads `compilingDeployId`, which the installer then clears.
    supervisor.start();
    installer.recoverCompilation();
    fileManager.removeUnfinishedUpload();
    updater.start();
    new ImprovService({
      system: hardware,
      settings,
      connection,
      reconnect: () => this.connect(),
      stopScript: () => supervisor.stopScript(),
    }).start();
    this.connect();
  }

  createHello(): DeviceFrame {
    const { firmwareVersion, firmwareBuild } = this.hardware.identity;
    const lastDeployId = this.subsystems.store.state.lastDeployId ?? undefined;
    return {
      type: 'hello',
      protocolVersion: PROTOCOL_VERSION,
      firmwareVersion,
      firmwareBuild,
      lastDeployId,
    };
  }

  handleOnline(session: Session): void {
    this.subsystems.updater.confirmFirmware();
    this.setSession(session);
  }

  handleOffline(): void {
    this.subsystems.transfers.abortAll();
    this.setSession(null);
  }

  handleFrame(frame: ServerFrame, session: Session): void {
    if ('requestId' in frame) {
      const { requestId } = frame;
      session.sendFrame({ type: 'response', requestId, ...answerRequest(this.subsystems, frame) });
    } else if (frame.type === 'set') {
      this.setControl(frame, session);
    } else if (frame.type === 'hello_ack' || frame.type === 'utc_offsets') {
      this.subsystems.wallClock.setUtcOffsets(frame.utcOffsets);
      this.utcOffsets.set(frame.utcOffsets);
    }
  }

  private connect(): void {
    const wifi = this.settings.getWifi();
    const server = this.settings.getServer();
    if (wifi && server) this.connection.start({ wifi, server });
  }

  /** Without an echo, the app reverts the tile. */
  private setControl(command: Extract<ServerFrame, { type: 'set' }>, session: Session): void {
    const { key, commandId } = command;
    if (isExpired(this.subsystems.wallClock, command)) return;
    const value = this.subsystems.process.setControl(key, command.value);
    if (value !== undefined) session.sendFrame({ type: 'echo', key, value, commandId });
  }

  /** Alerts go first, ahead of any backlog of points. */
  private setSession(session: Session | null): void {
    const { alerts, supervisor, terminal, telemetry } = this.subsystems;
    for (const sender of [alerts, supervisor, terminal, telemetry]) sender.setSession(session);
  }
}
