import { MAX_ITEM_COUNT, MAX_MEMORY_BYTES, MAX_STRING_LENGTH } from './limits';
import { RuntimeError } from './runtimeError';
import type { Value } from './values';

// The sizes follow the XS engine on a 32-bit chip, where a slot takes 16 bytes.
export const LIST_ITEM_BYTES = 16;
export const MAP_ENTRY_BYTES = 48;
const OBJECT_BYTES = 64;

/** Estimates the bytes that `roots` keep alive. A shared or cyclic container counts once. */
function measureValues(roots: Iterable<Value>): number {
  const reached = new Set(roots);
  let sizeBytes = 0;
  const visit = (item: Value) => {
    if (typeof item === 'string') sizeBytes += item.length;
    else if (typeof item === 'object') reached.add(item);
  };
  // Iterating a Set also yields what is added meanwhile, so deep nesting needs no recursion.
  for (const value of reached) {
    if (typeof value === 'string') sizeBytes += value.length;
    if (typeof value !== 'object' || value === null) continue;
    sizeBytes += OBJECT_BYTES;
    if (Array.isArray(value)) {
      sizeBytes += value.length * LIST_ITEM_BYTES;
      value.forEach(visit);
    } else if (value instanceof Map) {
      for (const key of value.keys()) sizeBytes += MAP_ENTRY_BYTES + key.length;
      value.forEach(visit);
    }
  }
  return sizeBytes;
}

function measureValue(value: Value): number {
  if (typeof value === 'string') return value.length;
  return typeof value === 'object' && value !== null ? measureValues([value]) : 0;
}

export function checkItemCount(itemCount: number): void {
  if (itemCount > MAX_ITEM_COUNT) throw new RuntimeError('too-many-items', { max: MAX_ITEM_COUNT });
}

export function checkStringLength(length: number): void {
  if (length > MAX_STRING_LENGTH) {
    throw new RuntimeError('string-too-long', { max: MAX_STRING_LENGTH });
  }
}

/**
 * Keeps a script's values under `maxBytes`. Allocations are subtracted from a headroom,
 * and only when that runs out are the live values measured, which credits the garbage back.
 */
export class MemoryMeter {
  private readonly maxBytes: number;
  private headroomBytes: number;

  constructor(
    private readonly getRoots: () => Iterable<Value>,
    availableBytes = Infinity,
  ) {
    this.maxBytes = Math.min(MAX_MEMORY_BYTES, availableBytes);
    this.headroomBytes = this.maxBytes;
  }

  /** Call before a list or a map grows by `sizeBytes`. */
  reserveBytes(sizeBytes: number): void {
    this.headroomBytes -= sizeBytes;
    if (this.headroomBytes < 0) this.resetHeadroom(measureValues(this.getRoots()) + sizeBytes);
  }

  /** Checks a newly made value against every limit and returns it. */
  admitValue(value: Value): Value {
    if (typeof value === 'string') checkStringLength(value.length);
    else if (Array.isArray(value)) checkItemCount(value.length);
    this.headroomBytes -= measureValue(value);
    if (this.headroomBytes < 0) this.resetHeadroom(measureValues([...this.getRoots(), value]));
    return value;
  }

  private resetHeadroom(usedBytes: number): void {
    this.headroomBytes = Math.max(0, this.maxBytes - usedBytes);
    if (usedBytes > this.maxBytes) {
      throw new RuntimeError('out-of-memory', { maxKb: Math.floor(this.maxBytes / 1024) });
    }
  }
}
