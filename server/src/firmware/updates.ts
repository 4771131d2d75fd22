import type { CodedMessage, FirmwareBuild, FirmwareUpdate } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import { DeviceRequestError } from '../gateway/deviceRequestError';
import { sendTransfer } from '../gateway/sendTransfer';
import { ApiError } from '../http/apiError';
import { MINUTE_MS } from '../runtime/clock';
import type { FirmwareDirectory } from './firmwareDirectory';
import {
  advanceSendingUpdate,
  createUpdate,
  failStalledUpdates,
  findUpdate,
  getDeviceFirmware,
  settleUpdate,
  type DeviceFirmware,
  type UpdateRow,
} from './queries';

const INTERRUPTED: CodedMessage = { code: 'firmware-interrupted', parameters: {} };
const NO_RECONNECT: CodedMessage = { code: 'firmware-no-reconnect', parameters: {} };

const STALLS = [
  // The instance that was sending has died.
  { state: 'sending', timeoutMs: 2 * MINUTE_MS, error: INTERRUPTED },
  // A board rolls back after 5 minutes, so by now it should have connected with either version.
  { state: 'restarting', timeoutMs: 7 * MINUTE_MS, error: NO_RECONNECT },
] as const;

/** After this long, `done` becomes `current`. */
const DONE_DURATION_MS = 10 * MINUTE_MS;

/** Sends firmware to boards over the air, and follows each update to its result. */
export class FirmwareUpdates {
  constructor(
    private readonly context: ServerContext,
    private readonly directory: FirmwareDirectory,
  ) {}

  async getUpdate(deviceId: string): Promise<FirmwareUpdate> {
    const { database } = this.context;
    const newerBuild = await this.findNewerBuild(await getDeviceFirmware(database, deviceId));
    const latest = await findUpdate(database, deviceId);
    if (latest && this.isRelevant(latest, newerBuild)) return pickPublicFields(latest);
    const state = newerBuild ? 'available' : 'current';
    return { state, version: newerBuild?.version ?? null, progress: 0, error: null };
  }

  /** Does nothing when there is no newer build, or an update is in progress. */
  async startUpdate(deviceId: string): Promise<FirmwareUpdate> {
    const { database, clock, tasks } = this.context;
    const device = await getDeviceFirmware(database, deviceId);
    if (!device.isOnline) throw new ApiError('device-offline', `Device ${deviceId} is offline`);
    const build = await this.findNewerBuild(device);
    if (!build) return this.getUpdate(deviceId);

    const image = await this.directory.readAppImage(build);
    const versions = { previousVersion: device.firmwareVersion, version: build.version };
    const row = await createUpdate(database, { deviceId, ...versions }, clock.now());
    if (!row) return this.getUpdate(deviceId);
    this.publishRows([row]);
    tasks.run('send-firmware', () => this.sendImage(deviceId, build, image));
    return pickPublicFields(row);
  }

  async recordRunningVersion(deviceId: string, version: string): Promise<void> {
    const { database, clock } = this.context;
    this.publishRows(await settleUpdate(database, deviceId, version, clock.now()));
  }

  async failStalledUpdates(): Promise<void> {
    const { database, clock } = this.context;
    for (const stall of STALLS) {
      this.publishRows(await failStalledUpdates(database, stall, clock.now()));
    }
  }

  private async findNewerBuild(device: DeviceFirmware): Promise<FirmwareBuild | undefined> {
    const isNewer = (version: string) =>
      version.localeCompare(device.firmwareVersion, 'en', { numeric: true }) > 0;
    const builds = await this.directory.listBuilds();
    return builds.find(({ name, version }) => name === device.firmwareBuild && isNewer(version));
  }

  /** A failure is reported for as long as its version is the newer build's. */
  private isRelevant(
    { state, version, updatedAt }: UpdateRow,
    newerBuild?: FirmwareBuild,
  ): boolean {
    if (state === 'sending' || state === 'restarting') return true;
    if (state === 'done') {
      return !newerBuild && this.context.clock.now() - updatedAt < DONE_DURATION_MS;
    }
    return version === newerBuild?.version;
  }

  private async sendImage(deviceId: string, build: FirmwareBuild, data: Buffer): Promise<void> {
    const { gateway, database, clock } = this.context;
    const { name, version, signature } = build;
    const advanceUpdate = async (changes: Partial<FirmwareUpdate>) =>
      this.publishRows(await advanceSendingUpdate(database, deviceId, changes, clock.now()));
    try {
      await sendTransfer(gateway, {
        deviceId,
        target: { kind: 'firmware', build: name, version, signature },
        data,
        // 100 is reserved for an image that the board has verified and activated.
        onProgress: (sentBytes) =>
          advanceUpdate({ progress: Math.floor((99 * sentBytes) / data.length) }),
      });
      await advanceUpdate({ state: 'restarting', progress: 100 });
    } catch (error) {
      if (!(error instanceof DeviceRequestError)) throw error;
      const wasInterrupted = error.code === 'device-offline' || error.code === 'device-timeout';
      await advanceUpdate({
        state: 'failed',
        error: wasInterrupted ? INTERRUPTED : error.deviceError,
      });
    }
  }

  private publishRows(rows: UpdateRow[]): void {
    for (const row of rows) {
      const event = { deviceId: row.deviceId, update: pickPublicFields(row) };
      this.context.appSockets.publishEvents(row.ownerId, { type: 'update', ...event });
    }
  }
}

function pickPublicFields({ state, version, progress, error }: UpdateRow): FirmwareUpdate {
  return { state, version, progress, error };
}
