import {
  compileScript,
  createScriptValues,
  type FileSystem,
  type HttpClient,
  type RunningScript,
  type ScriptAlert,
  type ScriptHardware,
  type ScriptHost,
  type ScriptWallClock,
  startScript,
  UserFiles,
} from '@tinwire/device-runtime';
import type { Program } from '@tinwire/language/board';
import type { Chip, CodedMessage, VariableDeclaration, VariableValue } from '@tinwire/protocol';
import { createRandom } from './io/random';
import { createSimulatedIo, type SimulatedIo } from './io/simulatedIo';
import { MemoryFileSystem } from './system/memoryFileSystem';
import { MemoryKeyValueStore } from './system/memoryKeyValueStore';
import { nodeEncoding } from './system/nodeEncoding';
import { VirtualClock } from './system/virtualClock';

export const DEFAULT_START_TS = Date.UTC(2027, 0, 1);
const FREE_MEMORY_BYTES = 96 * 1024;
const WIFI_RSSI = -55;
const BOOT_DURATION_MS = 1000;

export interface SimulationOptions {
  chip?: Chip;
  /** The time at uptime 0, or null for a board that does not know the time. */
  startTs?: number | null;
  getUtcOffsetMs?: ScriptWallClock['getUtcOffsetMs'];
  /** Virtual time is paused during a request. Without a client, every request fails. */
  http?: HttpClient;
}

type EventContent =
  | { type: 'declare'; declaration: VariableDeclaration }
  | { type: 'publish'; key: string; value: VariableValue }
  | { type: 'print'; text: string }
  | ({ type: 'alert' } & ScriptAlert)
  | { type: 'pin'; pin: number; level: number }
  | ({ type: 'error' } & CodedMessage)
  | ({ type: 'warning' } & CodedMessage)
  | { type: 'failing'; cause: CodedMessage | null };

/** `uptimeMs` counts from the first boot, also after `reboot_device`. */
export type SimulationEvent = EventContent & { uptimeMs: number };

/** Starts `source` and runs it for `durationMs`, or else until it first waits. */
export async function startSimulation(
  source: string,
  { durationMs = 0, ...options }: SimulationOptions & { durationMs?: number } = {},
): Promise<ScriptSimulation> {
  const simulation = new ScriptSimulation(options);
  simulation.runScript(source);
  await simulation.advanceBy(durationMs);
  return simulation;
}

/** A board without a server that runs scripts in virtual time and records what they do. */
export class ScriptSimulation {
  readonly events: SimulationEvent[] = [];
  readonly clock = new VirtualClock();
  readonly io: SimulatedIo;
  /** Assigning it sets the board's clock. */
  startTs: number | null;
  /** Null when the source did not compile. */
  script: RunningScript | null = null;
  private readonly host: ScriptHost;
  protected program: Program | null = null;
  private bootedAtMs = 0;

  constructor(private readonly options: SimulationOptions = {}) {
    const { startTs = DEFAULT_START_TS } = options;
    this.startTs = startTs;
    this.io = createSimulatedIo({
      clock: this.clock,
      onPinChange: (pin, level) => this.recordPinChange(pin, level),
    });
    this.host = this.createHost();
  }

  get files(): FileSystem {
    return this.host.hardware.files;
  }

  /** Replaces the running script. Stored values and files stay, as they do across a deploy. */
  runScript(source: string): void {
    this.script?.stop();
    this.script = null;
    const result = compileScript(source);
    if ('error' in result) return this.host.reportError(result.error);
    this.io.wireScript(result.script.peripherals);
    this.startProgram(result.script);
  }

  /** Like `runScript`, for a compiled script whose parts are wired already. */
  startProgram(program: Program): void {
    this.script?.stop();
    this.program = program;
    this.script = startScript(program, this.host);
    void this.script.started.then((error) => error && this.host.reportError(error));
  }

  advanceBy(durationMs: number): Promise<void> {
    return this.clock.advanceBy(durationMs);
  }

  getEvents<Type extends SimulationEvent['type']>(type: Type) {
    return this.events.filter(
      (event): event is Extract<SimulationEvent, { type: Type }> => event.type === type,
    );
  }

  getPrintedTexts(): string[] {
    return this.getEvents('print').map(({ text }) => text);
  }

  private reboot(): void {
    this.clock.setTimeout(() => this.script?.stop(), 0);
    this.clock.setTimeout(() => {
      this.bootedAtMs = this.clock.getUptimeMs();
      if (this.program) this.startProgram(this.program);
    }, BOOT_DURATION_MS);
  }

  /** A display's data/command pin changes with every transfer, so it counts as part of its bus. */
  private recordPinChange(pin: number, level: number): void {
    const isBusPin = this.program?.peripherals.some(({ options }) => options.dc === pin);
    if (!isBusPin) this.recordEvent({ type: 'pin', pin, level });
  }

  private recordEvent(content: EventContent): void {
    this.events.push(Object.assign(content, { uptimeMs: this.clock.getUptimeMs() }));
  }

  private createHost(): ScriptHost {
    const reportError = (error: CodedMessage) => this.recordEvent({ type: 'error', ...error });
    const wallClock = {
      getTimestamp: () => (this.startTs === null ? null : this.startTs + this.clock.getUptimeMs()),
      getUtcOffsetMs: this.options.getUtcOffsetMs ?? (() => 0),
    };
    return {
      hardware: this.createHardware(wallClock),
      wallClock,
      values: createScriptValues(new MemoryKeyValueStore()),
      declareVariable: (declaration) => this.recordEvent({ type: 'declare', declaration }),
      publishValue: (key, value) => this.recordEvent({ type: 'publish', key, value }),
      printText: (text) => this.recordEvent({ type: 'print', text }),
      raiseAlert: (alert) => this.recordEvent({ type: 'alert', ...alert }),
      setFailing: (cause) => this.recordEvent({ type: 'failing', cause }),
      reportWarning: (warning) => this.recordEvent({ type: 'warning', ...warning }),
      reportError,
      reportLateStartFailure: reportError,
    };
  }

  private createHardware(wallClock: ScriptWallClock): ScriptHardware {
    const { chip = 'S3', http } = this.options;
    return {
      identity: { chip, firmwareVersion: 'simulated' },
      clock: {
        getUptimeMs: () => this.clock.getUptimeMs() - this.bootedAtMs,
        setTimeout: (callback, delayMs) => this.clock.setTimeout(callback, delayMs),
      },
      io: this.io,
      encoding: nodeEncoding,
      files: new UserFiles({
        disk: new MemoryFileSystem(),
        store: new MemoryKeyValueStore(),
        wallClock,
        getActiveScriptPath: () => null,
      }),
      http: {
        sendRequest: async (request) =>
          http ? this.clock.pauseDuring(http.sendRequest(request)) : { failure: 'unreachable' },
      },
      wifi: { getRssi: () => WIFI_RSSI },
      getRandom: createRandom(),
      getFreeMemoryBytes: () => FREE_MEMORY_BYTES,
      reboot: () => this.reboot(),
    };
  }
}
