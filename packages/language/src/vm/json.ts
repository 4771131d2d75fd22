import { formatValue } from './formatValue';
import { MAX_VALUE_DEPTH } from './limits';
import { checkStringLength } from './memory';
import { RuntimeError } from './runtimeError';
import { PeripheralHandle, TimeOfDay, toFiniteOrNull, type Value } from './values';

/** Returns undefined when `text` is not JSON or nests deeper than `MAX_VALUE_DEPTH`. */
export function parseJson(text: string): Value | undefined {
  if (measureJsonDepth(text) > MAX_VALUE_DEPTH) return undefined;
  try {
    return JSON.parse(text, reviveValue) as Value;
  } catch {
    return undefined;
  }
}

/** A position becomes `{lat, lon}` and a time of day its text. */
export function stringifyJson(value: Value): string {
  checkSerializable(value);
  return JSON.stringify(value, (_key, item: Value) => {
    if (item instanceof Map) return Object.fromEntries(item);
    return item instanceof TimeOfDay ? formatValue(item) : item;
  });
}

/** Rejects peripherals, cycles, deep nesting, and shared parts that multiply beyond a string. */
export function checkSerializable(root: Value): void {
  let minLength = 0;
  const visit = (value: Value, depth: number) => {
    minLength += typeof value === 'string' ? value.length + 1 : 1;
    checkStringLength(minLength);
    if (depth > MAX_VALUE_DEPTH || value instanceof PeripheralHandle) {
      throw new RuntimeError('value-not-serializable', { maxDepth: MAX_VALUE_DEPTH });
    }
    if (value instanceof Map) for (const key of value.keys()) minLength += key.length;
    if (value instanceof Map || Array.isArray(value)) {
      for (const item of value.values()) visit(item, depth + 1);
    }
  };
  visit(root, 0);
}

function reviveValue(_key: string, parsed: unknown): unknown {
  if (typeof parsed === 'number') return toFiniteOrNull(parsed);
  if (typeof parsed !== 'object' || parsed === null || Array.isArray(parsed)) return parsed;
  return new Map(Object.entries(parsed));
}

/** XS parses JSON recursively and aborts the board when its stack overflows, so this runs first. */
function measureJsonDepth(text: string): number {
  const brackets = text
    .replace(/\\./g, '')
    .replace(/"[^"]*"/g, '')
    .replace(/[^[\]{}]/g, '');
  let depth = 0;
  let maxDepth = 0;
  for (const bracket of brackets) {
    depth += bracket === '[' || bracket === '{' ? 1 : -1;
    maxDepth = Math.max(maxDepth, depth);
  }
  return maxDepth;
}
