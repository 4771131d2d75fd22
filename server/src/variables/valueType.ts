import type { VariableType, VariableValue } from '@tinwire/protocol';

export function getValueType(value: VariableValue): VariableType {
  switch (typeof value) {
    case 'number':
      return 'number';
    case 'boolean':
      return 'bool';
    case 'string':
      return 'string';
    default:
      return 'position';
  }
}
