import type { ValueType } from '../catalog/types';
import type { Expression, Literal } from '../parser/ast';
import type { CheckContext } from './context';
import { createReplacement, type SourceRange } from './diagnostic';
import { describePeripheral, describeType, isPeripheralType, type StaticType } from './scope';

/** From this number on, a missing unit is taken for milliseconds, as in Arduino's `delay(500)`. */
const MIN_MILLISECOND_COUNT = 100;

/** An expression, or the leading part of a chain of operators, and its type. */
export interface TypedValue {
  readonly node: Expression | (SourceRange & { readonly kind: 'chain' });
  readonly type: StaticType;
}

/** Zero is the same in every unit, so it needs none. */
function isZero({ node }: TypedValue): boolean {
  return node.kind === 'literal' && node.value === 0;
}

/** Reports `value` unless it can have one of `expectedTypes`. Returns whether it can. */
export function expectType(
  context: CheckContext,
  value: TypedValue,
  expectedTypes: readonly ValueType[],
): boolean {
  const { node, type } = value;
  if (type === 'any' || expectedTypes.some((expected) => expected === type || expected === 'any')) {
    return true;
  }
  if (type === 'number' && expectedTypes.includes('duration')) {
    if (isZero(value)) return true;
    reportMissingUnit(context, value);
  } else if (type === 'duration' && expectedTypes.includes('number')) {
    context.report('type-mismatch/duration', node);
  } else if (isPeripheralType(type)) {
    context.report('type-mismatch/peripheral-as-value', node, describePeripheral(type));
  } else {
    const parameters = { expectedType: expectedTypes.join('|'), actualType: describeType(type) };
    const converted = node.kind === 'literal' && convertLiteral(node, expectedTypes[0]);
    const fix = converted ? createReplacement(node, converted) : undefined;
    context.report('type-mismatch', node, parameters, fix);
  }
  return false;
}

function reportMissingUnit(context: CheckContext, { node }: TypedValue): void {
  if (node.kind !== 'literal') return context.report('missing-duration-unit', node);
  const count = Number(node.value);
  const duration = `${count}${count < MIN_MILLISECOND_COUNT ? 's' : 'ms'}`;
  context.report('missing-duration-unit', node, {}, createReplacement(node, duration));
}

/** Writes a literal in `type`, if that is unambiguous: `1` as `true`, `"07:30"` as `07:30`. */
function convertLiteral(literal: Literal, type: ValueType | undefined): string | null {
  if (literal.type === 'duration') return null;
  const text = String(literal.value).toLowerCase();
  if (type === 'bool' && /^(1|true|on)$/.test(text)) return 'true';
  if (type === 'bool' && /^(0|false|off)$/.test(text)) return 'false';
  if (type === 'number' && /^-?\d+(\.\d+)?$/.test(text)) return text;
  if (type === 'duration' && /^\d+(ms|s|min|h)$/.test(text)) return text;
  if (type === 'time' && /^([01]?\d|2[0-3]):[0-5]\d$/.test(text)) return text;
  if (type === 'time' && /^([01]?\d|2[0-3])$/.test(text)) return `${text.padStart(2, '0')}:00`;
  return type === 'string' ? `"${text}"` : null;
}
