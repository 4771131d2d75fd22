import { RuntimeError } from './runtimeError';
import { getValueKind, type ListValue, type Value } from './values';

/** @param expectedType Value kinds joined by `|`. */
export function createTypeError(value: Value, expectedType: string): RuntimeError {
  if (value === null) return new RuntimeError('null-value', { expectedType });
  return new RuntimeError('wrong-value-type', { expectedType, actualType: getValueKind(value) });
}

export function expectNumber(value: Value): number {
  if (typeof value !== 'number') throw createTypeError(value, 'number');
  return value;
}

export function expectString(value: Value): string {
  if (typeof value !== 'string') throw createTypeError(value, 'string');
  return value;
}

export function expectList(value: Value): ListValue {
  if (!Array.isArray(value)) throw createTypeError(value, 'list');
  return value;
}

export function expectBoolOrNull(value: Value): boolean | null {
  if (value !== null && typeof value !== 'boolean') throw createTypeError(value, 'bool');
  return value;
}

/** `null` never decides, so that a dead sensor reaches neither branch. */
export function expectCondition(value: Value): boolean {
  if (typeof value === 'boolean') return value;
  throw value === null ? new RuntimeError('null-condition') : createTypeError(value, 'bool');
}
