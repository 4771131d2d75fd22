import { Position, TimeOfDay, type Value } from './values';

type Pair = [Value | undefined, Value | undefined];

/** Compares by content. It is iterative and visits each pair once, so cyclic values are safe. */
export function areEqual(left: Value, right: Value): boolean {
  if (left === null || typeof left !== 'object') return left === right;
  const pending: Pair[] = [[left, right]];
  const visited = new Map<unknown, Set<unknown>>();
  for (let pair = pending.pop(); pair; pair = pending.pop()) {
    const [first, second] = pair;
    if (first === second || visited.get(first)?.has(second)) continue;
    visited.set(first, (visited.get(first) ?? new Set()).add(second));
    const parts = pairParts(pair);
    if (!parts) return false;
    for (const part of parts) pending.push(part);
  }
  return true;
}

/** Returns null unless both values have the same kind and size. */
function pairParts([first, second]: Pair): Pair[] | null {
  if (Array.isArray(first) && Array.isArray(second) && first.length === second.length) {
    return first.map((item, index) => [item, second[index]]);
  }
  if (first instanceof Map && second instanceof Map && first.size === second.size) {
    return Array.from(first, ([key, item]) => [item, second.get(key)]);
  }
  if (first instanceof Position && second instanceof Position) {
    return [
      [first.lat, second.lat],
      [first.lon, second.lon],
    ];
  }
  if (first instanceof TimeOfDay && second instanceof TimeOfDay) {
    return [[first.minutes, second.minutes]];
  }
  return null;
}
