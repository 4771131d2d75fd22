import { createTypeError, expectNumber, expectString } from './expectations';
import { checkItemCount, LIST_ITEM_BYTES, MAP_ENTRY_BYTES, type MemoryMeter } from './memory';
import { RuntimeError } from './runtimeError';
import { countCharacters, sliceCharacters } from './strings';
import { Position, type ListValue, type Value } from './values';

/** Reads `container[key]` or `container.key`. */
export function getItem(container: Value, key: Value): Value {
  if (container === null || key === null) return null;
  if (container instanceof Map) return container.get(expectString(key)) ?? null;
  if (Array.isArray(container)) return container[expectIndex(key, container.length)] ?? null;
  if (typeof container === 'string') {
    const index = expectIndex(key, countCharacters(container));
    return sliceCharacters(container, index, index + 1);
  }
  if (!(container instanceof Position)) throw createTypeError(container, 'list|map');
  const field = expectString(key).toLowerCase();
  return field === 'lat' || field === 'lon' ? container[field] : null;
}

export function setItem(container: Value, key: Value, item: Value, memory: MemoryMeter): void {
  if (Array.isArray(container)) {
    const index = expectIndex(key, container.length);
    memory.reserveBytes(measureReference(item));
    container[index] = item;
    return;
  }
  if (!(container instanceof Map)) throw createTypeError(container, 'list|map');
  const name = expectString(key);
  const entryBytes = container.has(name) ? 0 : MAP_ENTRY_BYTES + name.length;
  memory.reserveBytes(entryBytes + measureReference(item));
  container.set(name, item);
}

export function appendItem(list: ListValue, item: Value, memory: MemoryMeter): void {
  checkItemCount(list.length + 1);
  memory.reserveBytes(LIST_ITEM_BYTES + measureReference(item));
  list.push(item);
}

export function removeItem(list: ListValue, index: number): Value {
  return list.splice(expectIndex(index, list.length), 1)[0] ?? null;
}

function expectIndex(key: Value, length: number): number {
  const index = expectNumber(key);
  if (!Number.isInteger(index) || index < 0 || index >= length) {
    throw new RuntimeError('index-out-of-range', { index, length });
  }
  return index;
}

/** Strings have no identity, so each reference counts as a copy. Containers are already counted. */
function measureReference(item: Value): number {
  return typeof item === 'string' ? item.length : 0;
}
