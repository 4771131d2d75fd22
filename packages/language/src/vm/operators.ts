import type { BinaryOperator, OrderingOperator } from '../parser/ast';
import { areEqual } from './equality';
import { expectBoolOrNull } from './expectations';
import { formatValue } from './formatValue';
import { RuntimeError } from './runtimeError';
import { getValueKind, TimeOfDay, toFiniteOrNull, type Value } from './values';

type Operation = (left: Value, right: Value) => Value;
type Comparison = <Operand extends number | string>(left: Operand, right: Operand) => boolean;

export const COMPARISONS: Record<OrderingOperator, Comparison> = {
  '<': (left, right) => left < right,
  '<=': (left, right) => left <= right,
  '>': (left, right) => left > right,
  '>=': (left, right) => left >= right,
};

/** A missing operand gives a missing result; any other mismatch is an error. */
function handleMismatch(operator: BinaryOperator, left: Value, right: Value): null {
  if (left === null || right === null) return null;
  throw new RuntimeError('wrong-operand-types', {
    operator,
    leftType: getValueKind(left),
    rightType: getValueKind(right),
  });
}

function createArithmetic(
  operator: BinaryOperator,
  compute: (left: number, right: number) => number,
): Operation {
  return (left, right) =>
    typeof left === 'number' && typeof right === 'number'
      ? toFiniteOrNull(compute(left, right))
      : handleMismatch(operator, left, right);
}

function createOrdering(operator: OrderingOperator): Operation {
  const compare = COMPARISONS[operator];
  return (left, right) => {
    if (typeof left === 'number' && typeof right === 'number') return compare(left, right);
    if (typeof left === 'string' && typeof right === 'string') return compare(left, right);
    if (left instanceof TimeOfDay && right instanceof TimeOfDay) {
      return compare(left.minutes, right.minutes);
    }
    return handleMismatch(operator, left, right);
  };
}

/** Three-valued logic: an operand equal to `decisive` decides even when the other is missing. */
function createLogic(decisive: boolean): Operation {
  return (left, right) => {
    if (expectBoolOrNull(left) === decisive || expectBoolOrNull(right) === decisive) {
      return decisive;
    }
    return left === null || right === null ? null : !decisive;
  };
}

function addOrConcatenate(left: Value, right: Value): Value {
  if (typeof left === 'number' && typeof right === 'number') return toFiniteOrNull(left + right);
  const hasString = typeof left === 'string' || typeof right === 'string';
  if (!hasString || left === null || right === null) return handleMismatch('+', left, right);
  return formatValue(left) + formatValue(right);
}

/** The result has the sign of `right`, so that `(index - 1) % count` wraps around. */
function computeModulo(left: number, right: number): number {
  const remainder = left % right;
  return remainder * right < 0 ? remainder + right : remainder;
}

const OPERATIONS: Record<BinaryOperator, Operation> = {
  '+': addOrConcatenate,
  '-': createArithmetic('-', (left, right) => left - right),
  '*': createArithmetic('*', (left, right) => left * right),
  '/': createArithmetic('/', (left, right) => left / right),
  '%': createArithmetic('%', computeModulo),
  '&': createArithmetic('&', (left, right) => left & right),
  '|': createArithmetic('|', (left, right) => left | right),
  '^': createArithmetic('^', (left, right) => left ^ right),
  '<<': createArithmetic('<<', (left, right) => left << right),
  '>>': createArithmetic('>>', (left, right) => left >> right),
  '<': createOrdering('<'),
  '<=': createOrdering('<='),
  '>': createOrdering('>'),
  '>=': createOrdering('>='),
  '==': areEqual,
  '!=': (left, right) => !areEqual(left, right),
  and: createLogic(false),
  or: createLogic(true),
};

/** The operand of `Opcode.Binary` indexes both of these. */
export const BINARY_OPERATORS = Object.keys(OPERATIONS);
export const BINARY_OPERATIONS = Object.values(OPERATIONS);
