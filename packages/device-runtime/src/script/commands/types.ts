import type {
  CallResult,
  CommandName,
  COMMANDS,
  ListValue,
  MapValue,
  MemoryMeter,
  Position,
  Routine,
  TimeOfDay,
  Value,
} from '@tinwire/language/board';
import type { Controls } from '../controls';
import type { Scheduler } from '../scheduler';
import type { ScriptHost } from '../types';
import type { Variables } from '../variables';

export interface CommandContext {
  readonly host: ScriptHost;
  readonly scheduler: Scheduler;
  readonly memory: MemoryMeter;
  readonly functions: ReadonlyMap<string, Routine>;
  readonly variables: Variables;
  readonly controls: Controls;
  location: Position | null;
}

interface ValueOfType {
  number: number;
  duration: number;
  bool: boolean;
  string: string;
  list: ListValue;
  map: MapValue;
  position: Position;
  time: TimeOfDay;
  any: Value;
}

type ValueOf<Type> = Type extends readonly (infer Member)[]
  ? ValueOf<Member>
  : ValueOfType[Type & keyof ValueOfType];

type ArgumentOf<Parameter> = Parameter extends { type: infer Type; isVariadic: true }
  ? (ValueOf<Type> | null)[]
  : Parameter extends { type: infer Type }
    ? ValueOf<Type> | (Parameter extends { default: null } ? null : never)
    : never;

type ArgumentsOf<Parameters> = { [Index in keyof Parameters]: ArgumentOf<Parameters[Index]> };

/** The validated arguments of a command, in order, typed from its catalog entry. */
export type CommandArguments<Name extends CommandName> = ArgumentsOf<
  (typeof COMMANDS)[Name]['parameters']
>;

export type Commands = {
  [Name in CommandName]: (values: CommandArguments<Name>, context: CommandContext) => CallResult;
};
