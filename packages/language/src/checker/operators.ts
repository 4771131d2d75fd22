import type { Operation } from '../parser/ast';
import type { CheckContext } from './context';
import { expectType, type TypedValue } from './expectType';
import { describePeripheral, isPeripheralType, type StaticType } from './scope';

const NUMERIC_TYPES: readonly StaticType[] = ['number', 'duration', 'any'];
const ORDERED_TYPES: readonly StaticType[] = [...NUMERIC_TYPES, 'string', 'time'];

/** Checks `left operator right` and returns the type of its result. */
export function checkOperation(
  context: CheckContext,
  left: TypedValue,
  operation: Operation,
  right: TypedValue,
): StaticType {
  if (isXorUsedAsPower(context, left, operation)) context.report('xor-as-power', operation);
  const resultType = inferResultType(context, left, operation, right);
  if (resultType) return resultType;
  const peripheral = [left, right].find(({ type }) => isPeripheralType(type));
  if (peripheral) {
    const parameters = describePeripheral(peripheral.type);
    context.report('type-mismatch/peripheral-as-value', peripheral.node, parameters);
  } else {
    const parameters = { operator: operation.operator, leftType: left.type, rightType: right.type };
    context.report('type-mismatch/operands', operation, parameters);
  }
  return 'any';
}

/** `x ^ 2` and `10 ^ n` read as powers. A mask written as `0x02` or `0b10` does not. */
function isXorUsedAsPower(
  { source }: CheckContext,
  left: TypedValue,
  { operator, operand }: Operation,
) {
  if (operator !== '^') return false;
  return (
    ['2', '3'].includes(source.getText(operand)) || ['2', '10'].includes(source.getText(left.node))
  );
}

/** Returns `null` when the operator does not apply to the two types. */
function inferResultType(
  context: CheckContext,
  left: TypedValue,
  { operator }: Operation,
  right: TypedValue,
): StaticType | null {
  const areBothIn = (types: readonly StaticType[]) =>
    types.includes(left.type) && types.includes(right.type);
  const expectBoth = (type: 'bool' | 'number') =>
    expectType(context, left, [type]) && expectType(context, right, [type]) ? type : 'any';

  switch (operator) {
    case 'and':
    case 'or':
      return expectBoth('bool');
    case '&':
    case '|':
    case '^':
    case '<<':
    case '>>':
      return expectBoth('number');
    case '==':
    case '!=':
      return unifyTypes(context, left, right) && 'bool';
    case '<':
    case '<=':
    case '>':
    case '>=':
      return areBothIn(ORDERED_TYPES) ? unifyTypes(context, left, right) && 'bool' : null;
    case '+':
    case '-':
    case '%':
      if (operator === '+' && (left.type === 'string' || right.type === 'string')) return 'string';
      return areBothIn(NUMERIC_TYPES) ? unifyTypes(context, left, right) : null;
    case '*':
      return areBothIn(NUMERIC_TYPES) ? inferProductType(left.type, right.type) : null;
    case '/':
      return areBothIn(NUMERIC_TYPES) ? inferQuotientType(left.type, right.type) : null;
  }
}

/** The type that both sides share. A number beside a duration is reported as lacking its unit. */
function unifyTypes(context: CheckContext, left: TypedValue, right: TypedValue): StaticType | null {
  if (left.type === right.type) return left.type;
  if (left.type === 'any' || right.type === 'any') return 'any';
  if (!NUMERIC_TYPES.includes(left.type) || !NUMERIC_TYPES.includes(right.type)) return null;
  const numberValue = left.type === 'number' ? left : right;
  return expectType(context, numberValue, ['duration']) ? 'duration' : 'any';
}

function inferProductType(left: StaticType, right: StaticType): StaticType | null {
  if (left === 'duration' || right === 'duration') return left === right ? null : 'duration';
  return left === right ? left : 'any';
}

function inferQuotientType(left: StaticType, right: StaticType): StaticType {
  if (right === 'duration' || left === 'number') return 'number';
  return right === 'number' ? left : 'any';
}
