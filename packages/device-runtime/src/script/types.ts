import type { ErrorParameters } from '@tinwire/language/board';
import type { Hardware } from '../hardware/hardware';
import type { Wifi } from '../hardware/system';

/** A problem as the board reports it. The app turns `code` and `parameters` into words. */
export interface ScriptError {
  code: string;
  parameters: ErrorParameters;
  /** The 1-based line of the script, or null when no line caused it. */
  line: number | null;
}

export type ControlValue = number | boolean | string;
export type PublishedValue = ControlValue | { lat: number; lon: number };

export interface VariableDeclaration {
  key: string;
  type: 'number' | 'bool' | 'string' | 'position';
  unit?: string;
  min?: number;
  max?: number;
  step?: number;
  staleAfterMs?: number;
  writable: boolean;
}

export interface ScriptAlert {
  /**
   * - `limit`: an `alert` line. `parameters.operator` is its comparison; a bool alert has none.
   * - `sensor-failing`: three failed reads in a row. `key` is the peripheral's name.
   * - `script-failing`: three failed runs of a handler in a row. `parameters.line` is the line.
   * - `max-on-duration`: an output was forced off. `key` is the peripheral's name.
   */
  kind: 'limit' | 'sensor-failing' | 'script-failing' | 'max-on-duration';
  key: string;
  value: number | null;
  limit: number | null;
  /** The script's own text, or empty when it gives none. */
  message: string;
  parameters: ErrorParameters;
}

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
  | 'identity'
  | 'clock'
  | 'io'
  | 'files'
  | 'encoding'
  | 'http'
  | 'getRandom'
  | 'getFreeMemoryBytes'
  | 'reboot'
> & { wifi: Pick<Wifi, 'getRssi'> };

/** What a running script needs from the device. No callback is called after `stop`. */
export interface ScriptHost {
  hardware: ScriptHardware;
  wallClock: ScriptWallClock;
  /** Holds the keys `controls`, `alerts` and `saved`. */
  values: StoredValues;
  /** Precedes the first `publishValue` of a key, and follows each change of its declaration. */
  declareVariable(declaration: VariableDeclaration): void;
  publishValue(key: string, value: PublishedValue): void;
  printText(text: string): void;
  /** A failed run of a handler, a failed request or a failed read. The script keeps running. */
  reportError(error: ScriptError): void;
  raiseAlert(alert: ScriptAlert): void;
  /** Called with the cause after three failed reads or runs in a row, and with null on recovery. */
  setFailing(cause: ScriptError | null): void;
  /** The top-level code failed after `started` resolved to null. The script has stopped safely. */
  reportLateStartFailure(error: ScriptError): void;
}

/** `text` is the formatted value of an expression, or null for a line that gives no value. */
export type TerminalResult = { text: string | null } | { error: ScriptError };

export interface RunningScript {
  /**
   * Resolves to the error when the config block or the top-level code fails; the script has then
   * stopped safely. Resolves to null when the top-level code ends, or still runs after a second.
   */
  readonly started: Promise<ScriptError | null>;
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
