import type { Routine } from '../vm/bytecode';
import type { Value } from '../vm/values';

export interface PeripheralConfig {
  readonly name: string;
  readonly type: string;
  /** Every catalog parameter by name, with defaults filled. A bus is a `PeripheralHandle`. */
  readonly options: Readonly<Record<string, Value>>;
  readonly line: number;
}

export type CompiledTrigger =
  | { readonly kind: 'every'; readonly period: Routine }
  | { readonly kind: 'at'; readonly time: Routine }
  | { readonly kind: 'sunrise' | 'sunset' }
  | { readonly kind: 'change'; readonly control: string }
  | { readonly kind: 'event'; readonly peripheral: string; readonly event: string };

export interface CompiledHandler {
  readonly trigger: CompiledTrigger;
  readonly body: Routine;
  readonly line: number;
  /** The peripherals that the body, or a function that it calls, drives or passes on as a value. */
  readonly outputNames: readonly string[];
}

/** A compiled script. It is never modified, so it can be started again. */
export interface Program {
  readonly peripherals: readonly PeripheralConfig[];
  readonly topLevel: Routine;
  readonly functions: ReadonlyMap<string, Routine>;
  readonly handlers: readonly CompiledHandler[];
  readonly alertIds: readonly string[];
}
