import type { TileKind, VariableType } from './variables';

interface VariableShape {
  type: VariableType;
  writable: boolean;
  min?: number | null;
  max?: number | null;
}

/** The tile kinds that can show `variable`, the default first. `number` shows any plain value. */
export function listTileKinds(variable: VariableShape): [TileKind, ...TileKind[]] {
  const hasRange = typeof variable.min === 'number' && typeof variable.max === 'number';
  switch (variable.type) {
    case 'position':
      return ['map'];
    case 'string':
      return ['number'];
    case 'bool':
      return variable.writable ? ['switch', 'number', 'chart'] : ['number', 'chart'];
    case 'number':
      return variable.writable && hasRange
        ? ['slider', 'number', 'gauge', 'chart']
        : ['number', 'gauge', 'chart'];
  }
}
