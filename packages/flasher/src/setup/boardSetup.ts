import { ApiError, hasErrorCode, type Api } from '@tinwire/client';
import { createStore } from 'zustand/vanilla';
import type { Flasher, WifiCredentials } from '../flasher';
import { FlashError, isWifiErrorCode, type FlashErrorCode } from '../flashError';
import { downloadBuild, selectBuild } from './firmware';
import { INITIAL_JOB, STATES_BY_PHASE, type FlashJob, type Phase } from './flashJob';
import { waitUntilOnline } from './waitUntilOnline';

const MS_PER_SECOND = 1_000;
/** In percent. Below it, an estimate of the remaining time is unstable. */
const MIN_PROGRESS_FOR_ESTIMATE = 10;

/** `guide` asks for the name last, `flash` before it writes, and `wifi` writes nothing. */
export type SetupMode = 'guide' | 'flash' | 'wifi';

export interface BoardSetupOptions {
  flasher: Flasher;
  api: Api;
  /** The address to which the board will connect. */
  serverUrl: string;
  mode: SetupMode;
  /** Refuses every board but this one. */
  deviceId?: string;
}

export interface InstallOptions {
  name?: string;
  shouldStopScript?: boolean;
}

function getErrorCode(error: unknown): FlashErrorCode {
  if (error instanceof FlashError) return error.code;
  if (hasErrorCode(error, 'limit-reached')) return 'device-limit';
  return error instanceof ApiError ? 'request-failed' : 'unexpected';
}

function estimateRemainingSeconds(elapsedMs: number, progress: number): number | null {
  if (progress < MIN_PROGRESS_FOR_ESTIMATE) return null;
  return Math.ceil((elapsedMs * (100 - progress)) / progress / MS_PER_SECOND);
}

/**
 * Detects, flashes and provisions one board. Each public method is a user's action: it runs
 * until the next input is needed, and reports through `store` instead of rejecting.
 */
export class BoardSetup {
  readonly store = createStore(() => INITIAL_JOB);
  readonly options: BoardSetupOptions;
  /** The board that needs no flashing when it is connected again. */
  private flashedDeviceId: string | undefined;
  /** Kept for a retry, which does not ask again. */
  private shouldStopScript = false;
  private isCancelled = false;

  constructor(options: BoardSetupOptions) {
    this.options = options;
    this.flashedDeviceId = options.mode === 'wifi' ? options.deviceId : undefined;
  }

  /** Starts the job, and starts it again after a failure. */
  connect(): Promise<void> {
    this.isCancelled = false;
    this.store.setState(INITIAL_JOB);
    return this.runAction(async () => {
      this.enterPhase('connecting');
      await this.options.flasher.connect();
      await this.identifyBoard();
    });
  }

  install({ name, shouldStopScript = false }: InstallOptions = {}): Promise<void> {
    this.shouldStopScript = shouldStopScript;
    return this.runAction(async () => {
      this.enterPhase('downloading');
      const build = await downloadBuild(this.options.api, this.getResult('build'));

      this.enterPhase('writing');
      // Registering first reports a full account before the board is changed.
      const deviceToken = await this.registerDevice(name);
      const startTs = Date.now();
      await this.options.flasher.flash(build, (progress) => {
        const remainingSeconds = estimateRemainingSeconds(Date.now() - startTs, progress);
        this.store.setState({ progress, remainingSeconds });
      });
      await this.startProvisioning(deviceToken);
    });
  }

  /** Goes on to Wi-Fi with the firmware that the board already has. */
  skipInstall({ name, shouldStopScript = false }: InstallOptions = {}): Promise<void> {
    this.shouldStopScript = shouldStopScript;
    return this.runAction(async () => {
      this.enterPhase('restarting');
      await this.startProvisioning(await this.registerDevice(name));
    });
  }

  scanNetworks(): Promise<void> {
    return this.runAction(async () => {
      this.enterPhase('scanning');
      this.enterPhase('choosingNetwork', { networks: await this.options.flasher.scanNetworks() });
    });
  }

  joinNetwork(credentials: WifiCredentials): Promise<void> {
    return this.runAction(async () => {
      this.enterPhase('joining');
      await this.options.flasher.joinNetwork(credentials);
      this.store.setState({ joinedSsid: credentials.ssid });
      await this.waitForBoard();
    });
  }

  /** Leaves a known board on the network that it has stored. */
  keepNetwork(): Promise<void> {
    return this.runAction(() => this.waitForBoard());
  }

  dismissWifiError(): void {
    this.store.setState({ wifiError: null });
  }

  /** A running write still finishes, so that the board keeps a firmware that starts. */
  cancel(): Promise<void> {
    this.isCancelled = true;
    return this.options.flasher.disconnect();
  }

  private async identifyBoard(): Promise<void> {
    const { api, flasher, deviceId } = this.options;
    this.enterPhase('detecting');
    const [builds, devices] = await Promise.all([
      api.request('listFirmwareBuilds'),
      api.request('listDevices'),
    ]);
    if (builds.length === 0 && !this.flashedDeviceId) throw new FlashError('no-firmware');

    const board = await flasher.detect();
    const knownDevice = devices.find(({ mac }) => mac === board.mac) ?? null;
    this.store.setState({ board, knownDevice });
    if (deviceId && knownDevice?.id !== deviceId) throw new FlashError('different-board');
    if (knownDevice && knownDevice.id === this.flashedDeviceId) {
      return this.skipInstall({ shouldStopScript: this.shouldStopScript });
    }
    this.enterPhase('reviewing', { build: selectBuild(board, builds) });
  }

  /** Returns the device token. */
  private async registerDevice(name: string | undefined): Promise<string> {
    const body = { ...this.getResult('board'), name };
    const { device, deviceToken } = await this.options.api.request('registerDevice', { body });
    this.store.setState({ device });
    return deviceToken;
  }

  private async startProvisioning(deviceToken: string): Promise<void> {
    const { flasher, serverUrl } = this.options;
    this.enterPhase('restarting');
    this.flashedDeviceId = this.getResult('device').id;
    await flasher.startFirmware();
    await flasher.setServer({ serverUrl, deviceToken, shouldStopScript: this.shouldStopScript });
    await this.scanNetworks();
  }

  private async waitForBoard(): Promise<void> {
    const device = await waitUntilOnline(
      this.options.api,
      this.getResult('device'),
      (remainingMs) =>
        this.enterPhase('waiting', { remainingSeconds: Math.ceil(remainingMs / MS_PER_SECOND) }),
    );
    this.enterPhase('done', { device });
    await this.options.flasher.disconnect();
  }

  private getResult<Key extends 'board' | 'build' | 'device'>(key: Key) {
    const job = this.store.getState();
    const result = job[key];
    if (!result) throw new Error(`The job has no ${key} in phase ${job.phase}`);
    return result;
  }

  /** Throws after `cancel`, which ends the running action between two phases. */
  private enterPhase(phase: Phase, changes: Partial<FlashJob> = {}): void {
    if (this.isCancelled) throw new Error(`The job was cancelled before phase ${phase}`);
    this.store.setState({ ...changes, phase, state: STATES_BY_PHASE[phase], wifiError: null });
  }

  private async runAction(action: () => Promise<void>): Promise<void> {
    try {
      await action();
    } catch (error) {
      if (!this.isCancelled) await this.handleError(getErrorCode(error));
    }
  }

  private async handleError(code: FlashErrorCode): Promise<void> {
    if (isWifiErrorCode(code)) {
      return this.store.setState({ phase: 'choosingNetwork', wifiError: code });
    }
    if (code === 'firmware-timeout') this.flashedDeviceId = undefined;
    this.store.setState({ state: 'failed', error: code });
    await this.options.flasher.disconnect();
  }
}
