/** Everything that a script can hold. No variant exposes a JavaScript prototype to the script. */
export type Value =
  null | number | boolean | string | ListValue | MapValue | Position | TimeOfDay | PeripheralHandle;

export type ListValue = Value[];
export type MapValue = Map<string, Value>;

export class Position {
  constructor(
    readonly lat: number,
    readonly lon: number,
  ) {}
}

export class TimeOfDay {
  /** @param minutes Minutes after local midnight, 0 to 1439. */
  constructor(readonly minutes: number) {}
}

/** The value of a name from the config block. `index` is its position in that block. */
export class PeripheralHandle {
  constructor(
    readonly index: number,
    readonly name: string,
    readonly type: string,
  ) {}
}

export type ValueKind =
  'null' | 'number' | 'bool' | 'string' | 'list' | 'map' | 'position' | 'time' | 'peripheral';

export function getValueKind(value: Value): ValueKind {
  if (value === null) return 'null';
  if (typeof value === 'number') return 'number';
  if (typeof value === 'boolean') return 'bool';
  if (typeof value === 'string') return 'string';
  if (Array.isArray(value)) return 'list';
  if (value instanceof Map) return 'map';
  if (value instanceof Position) return 'position';
  return value instanceof TimeOfDay ? 'time' : 'peripheral';
}

/** Tin has no NaN or Infinity: a non-finite result is a missing value. */
export function toFiniteOrNull(result: number): number | null {
  return Number.isFinite(result) ? result : null;
}
