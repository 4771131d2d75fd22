import type { PERIPHERALS, PeripheralType, Value } from '@tinwire/language/board';
import type { I2cBus, SpiBus } from '../hardware/io';

/*
 * The types of a driver are derived from its catalog entry, so a driver that disagrees with the
 * catalog does not compile. The script runner has validated every argument against that entry.
 */

interface ArgumentTypes {
  number: number;
  duration: number;
  pin: number;
  bool: boolean;
  string: string;
  list: Value[];
  i2c: I2cBus;
  spi: SpiBus;
}

type ProvidedArgument<Parameter> = Parameter extends { choices: readonly (infer Choice)[] }
  ? Choice
  : Parameter extends { bus: infer Bus extends keyof ArgumentTypes }
    ? ArgumentTypes[Bus]
    : Parameter extends { type: infer Type extends keyof ArgumentTypes }
      ? ArgumentTypes[Type]
      : Value;

/** An omitted optional argument is null. */
type Argument<Parameter> =
  ProvidedArgument<Parameter> | (Parameter extends { default: null } ? null : never);

type ArgumentList<Parameters extends readonly unknown[]> = {
  [Index in keyof Parameters]: Argument<Parameters[Index]>;
};

/** A promise suspends only the task that made the call. */
export type MethodResult = Value | void | Promise<Value | void>;

type Method<Definition> = Definition extends { parameters: readonly unknown[] }
  ? (...values: ArgumentList<Definition['parameters']>) => MethodResult
  : never;

type CatalogEntry<Type extends PeripheralType> = (typeof PERIPHERALS)[Type];

/** The arguments of a declaration in the config block, by their names in Tin. */
export type DriverOptions<Type extends PeripheralType> = {
  [Parameter in CatalogEntry<Type>['parameters'][number] as Parameter['name']]: Argument<Parameter>;
};

export interface Driver<Type extends PeripheralType> {
  methods: {
    [Name in keyof CatalogEntry<Type>['methods']]: Method<CatalogEntry<Type>['methods'][Name]>;
  };
  /** Required of a peripheral that drives an output. It may be called any number of times. */
  enterSafeState?: () => void;
  /** What the parts on this bus receive as their `bus` option. */
  bus?: I2cBus | SpiBus;
}
