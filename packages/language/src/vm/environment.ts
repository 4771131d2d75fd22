import type { OrderingOperator } from '../parser/ast';
import type { Routine } from './bytecode';
import type { MemoryMeter } from './memory';
import type { PeripheralHandle, Value } from './values';

export interface CallArguments {
  readonly positional: Value[];
  readonly named: readonly (readonly [string, Value])[];
}

/** A command returns this to suspend its task for a time. */
export class Sleep {
  constructor(readonly durationMs: number) {}
}

export type Suspension = Sleep | Promise<Value>;
export type CallResult = Value | Suspension;

/** One execution of an `alert` line. */
export interface AlertEvaluation {
  /** Identifies the line across restarts and edits. */
  readonly id: string;
  readonly key: string;
  /** Null for an alert on a bool. */
  readonly operator: OrderingOperator | null;
  readonly value: Value;
  readonly limit: Value;
  readonly duration: Value;
  readonly message: Value;
  readonly hysteresis: Value;
}

/** Everything outside a task that its instructions can reach. */
export interface Environment {
  readonly globals: ReadonlyMap<string, Value>;
  readonly functions: ReadonlyMap<string, Routine>;
  readonly memory: MemoryMeter;
  setGlobal(name: string, value: Value): void;
  callCommand(name: string, callArguments: CallArguments): CallResult;
  /** @param caller The routine that the task started with. */
  callMethod(
    peripheral: PeripheralHandle,
    name: string,
    callArguments: CallArguments,
    caller: Routine,
  ): CallResult;
  declareControl(key: string, commandName: string, callArguments: CallArguments): void;
  evaluateAlert(evaluation: AlertEvaluation): void;
}
