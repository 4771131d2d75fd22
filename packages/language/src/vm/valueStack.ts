import type { OrderingOperator } from '../parser/ast';
import type { AlertEvaluation, CallArguments } from './environment';
import { expectString } from './expectations';
import type { Value } from './values';

export function popValue(stack: Value[]): Value {
  return stack.pop() ?? null;
}

/** Returns the top `count` values in the order in which they were pushed. */
export function popValues(stack: Value[], count: number): Value[] {
  return stack.splice(stack.length - count);
}

export function popEntries(stack: Value[], count: number): [string, Value][] {
  const entries: [string, Value][] = [];
  while (entries.length < count) {
    const value = popValue(stack);
    entries.push([expectString(popValue(stack)), value]);
  }
  return entries.reverse();
}

export function popArguments(
  stack: Value[],
  positionalCount: number,
  namedCount: number,
): CallArguments {
  const named = popEntries(stack, namedCount);
  return { positional: popValues(stack, positionalCount), named };
}

/** The properties are listed from the top of the stack down. */
export function popAlertEvaluation(stack: Value[]): AlertEvaluation {
  return {
    hysteresis: popValue(stack),
    message: popValue(stack),
    duration: popValue(stack),
    limit: popValue(stack),
    value: popValue(stack),
    operator: popValue(stack) as OrderingOperator | null,
    key: expectString(popValue(stack)),
    id: expectString(popValue(stack)),
  };
}
