import type { Chip } from '@tinwire/protocol';

/*
 * The catalog is plain data, because a board imports it to bind named arguments. Declare entries
 * with `as const satisfies`, so that their names stay literal types: the implementations and the
 * translations are keyed by them.
 */

/** At run time a `duration` is a number of milliseconds. `time` is a time of day. */
export type ValueType =
  'number' | 'duration' | 'bool' | 'string' | 'list' | 'map' | 'position' | 'time' | 'any';

/** `output` covers every pin that the chip drives, including two-way data lines. */
export type PinRole = 'input' | 'output' | 'analog';

/** A bus that other peripherals attach to. */
export type BusKind = 'i2c' | 'spi';

export type Topic =
  | 'dashboard'
  | 'system'
  | 'time'
  | 'maths'
  | 'data'
  | 'web'
  | 'storage'
  | 'pins'
  | 'buses'
  | 'sensors'
  | 'displays'
  | 'media';

interface ParameterBase {
  readonly name: string;
  /** A parameter without a default is required. `null` makes it optional with no value. */
  readonly default?: number | string | boolean | null;
}

export interface ValueParameter extends ParameterBase {
  readonly type: ValueType | readonly ValueType[];
  /** Inclusive bounds; in milliseconds for a duration. */
  readonly min?: number;
  readonly max?: number;
  readonly isInteger?: true;
  /** A text must be the name or the code of a colour. */
  readonly isColor?: true;
  /** The only values allowed. */
  readonly choices?: readonly (string | number)[];
  /** A symbol that is the same in every language, such as `%`, `Hz` or `°`. */
  readonly unit?: string;
  /** The last parameter only: it collects all remaining positional arguments. */
  readonly isVariadic?: true;
}

export interface PinParameter extends ParameterBase {
  readonly type: 'pin';
  readonly role: PinRole;
}

/** Takes the name of a bus that is declared earlier in the config block. */
export interface BusParameter extends ParameterBase {
  readonly type: 'bus';
  readonly bus: BusKind;
  /** An optional pin of the bus that this part cannot work without. */
  readonly requiredPin?: string;
}

/** Positional arguments bind in this order, and every parameter can also be given by name. */
export type ParameterDefinition = ValueParameter | PinParameter | BusParameter;

export interface Signature {
  readonly parameters: readonly ValueParameter[];
  /**
   * Absent if the call gives no value. `argument` is the type of the first argument: `abs` of a
   * duration is a duration.
   */
  readonly returns?: ValueType | 'argument';
  /** The unit symbol of the result, such as `°C`. */
  readonly unit?: string;
}

interface ReferenceFields {
  readonly topic: Topic;
  /** Names of commands, peripherals or keywords. */
  readonly related: readonly string[];
  /** A whole script without comments that passes the checker for an S3 and runs without error. */
  readonly example: string;
}

export interface CommandDefinition extends Signature, ReferenceFields {}

export interface MethodDefinition extends Signature {
  /** A runtime error in a handler that calls this method puts the peripheral in its safe state. */
  readonly drivesOutput?: true;
}

/**
 * Arguments in the config block are literals and bus names. A part on an I2C bus has a parameter
 * named `address`, whose `default` and `choices` the checker uses to find address conflicts.
 */
export interface PeripheralDefinition extends ReferenceFields {
  readonly parameters: readonly ParameterDefinition[];
  readonly methods: Readonly<Record<string, MethodDefinition>>;
  readonly events?: readonly string[];
  /** The chips that support it; all of them if absent. */
  readonly chips?: readonly Chip[];
  /** Units of on-chip hardware that one declaration occupies. The checker knows each chip's count. */
  readonly resources?: Readonly<Partial<Record<ChipResource, number>>>;
  /** The frequency of its PWM timer: fixed in Hz, the `frequency` argument, or changed at run time. */
  readonly pwmFrequency?: number | 'argument' | 'variable';
}

export type ChipResource = BusKind | 'uart' | 'i2s' | 'pwm' | 'rmt' | 'camera';
