import type { Tile, Variable } from '@tinwire/protocol';
import type { VariableTile } from '../lib/api/tiles';

/** A number tile of a read-only number, unless the given fields say otherwise. */
export function createTile(
  variableFields: Partial<Variable> = {},
  tileFields: Partial<Tile> = {},
): VariableTile {
  const variable: Variable = {
    deviceId: 'device',
    key: 'temp',
    type: 'number',
    unit: null,
    min: null,
    max: null,
    staleAfterMs: null,
    writable: false,
    declared: true,
    lastValue: 20,
    lastAt: Date.now(),
    ...variableFields,
  };
  const { deviceId, key } = variable;
  const tile = { id: key, deviceId, variableKey: key, order: 0, step: null };
  return { ...tile, kind: 'number', ...tileFields, variable };
}
