import type {
  CodedMessage,
  ControlValue,
  DeviceAlert,
  VariableDeclaration,
  VariableValue,
} from '@tinwire/protocol';
import type { Hardware } from '../hardware/hardware';
import type { BoardIdentity, Wifi } from '../hardware/system';

export type ScriptAlert = Omit<DeviceAlert, 'id' | 'ts'>;

/** Values that survive a power cut. `get` returns undefined for a key that was never set. */
export interface StoredValues {
  get(key: string): unknown;
  /** Takes a JSON value. Returns false when the store is full. */
  set(key: string, value: unknown): boolean;
}

export interface ScriptWallClock {
  /** Epoch milliseconds, or null while the clock is unknown. */
  getTimestamp(): number | null;
  /** What the owner's time zone adds to UTC at the epoch milliseconds `ts`. */
  getUtcOffsetMs(ts: number): number;
}

export type ScriptHardware = Pick<
  Hardware,
  'clock' | 'io' | 'files' | 'encoding' | 'http' | 'getRandom' | 'getFreeMemoryBytes' | 'reboot'
> & { identity: Pick<BoardIdentity, 'chip' | 'firmwareVersion'>; wifi: Pick<Wifi, 'getRssi'> };

/** What a running script needs from the device. No callback is called after `stop`. */
export interface ScriptHost {
  hardware: ScriptHardware;
  wallClock: ScriptWallClock;
  /** Holds the keys `controls`, `alerts`, `alertTimes` and `saved`. */
  values: StoredValues;
  /** Precedes the first `publishValue` of a key, and follows each change of its declaration. */
  declareVariable(declaration: VariableDeclaration): void;
  publishValue(key: string, value: VariableValue): void;
  printText(text: string): void;
  /** A run of a handler failed. The script keeps running. */
  reportError(error: CodedMessage): void;
  /** Says why a read or a request gave `null`. The run continues. */
  reportWarning(warning: CodedMessage): void;
  raiseAlert(alert: ScriptAlert): void;
  /** Called with the cause after three failed reads or runs in a row, and with null on recovery. */
  setFailing(cause: CodedMessage | null): void;
  /** The top-level code failed after `started` resolved to null. The script has stopped safely. */
  reportLateStartFailure(error: CodedMessage): void;
}

/** `text` is the formatted value of an expression, or null for a line that gives no value. */
export type TerminalResult = { text: string | null } | { error: CodedMessage };

export interface RunningScript {
  /**
   * Resolves to the error when the config block or the top-level code fails; the script has then
   * stopped safely. Resolves to null when the top-level code ends, or still runs after a second.
   */
  readonly started: Promise<CodedMessage | null>;
  /** Ends every task, puts the outputs in their safe state and releases the pins. Idempotent. */
  stop(): void;
  /**
   * Applies and publishes a write from the dashboard, clamped to the control's range. A value of
   * the wrong type changes nothing. Returns the control's value, or undefined for an unknown key.
   */
  setControl(key: string, value: ControlValue): ControlValue | undefined;
  getControlValues(): Map<string, ControlValue>;
  /** Runs one line of Tin inside the script, as a task of its own. Never rejects. */
  evaluateLine(text: string): Promise<TerminalResult>;
}
