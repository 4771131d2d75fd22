import { countCharacters, RuntimeError } from '@tinwire/language/board';
import type { VariableDeclaration, VariableType, VariableValue } from '@tinwire/protocol';
import {
  MAX_STRING_VALUE_LENGTH,
  MAX_UNIT_LENGTH,
  MAX_VARIABLE_COUNT,
  MAX_VARIABLE_KEY_LENGTH,
} from '@tinwire/protocol/limits';
import type { ScriptHost } from './types';

const DECLARATION_FIELDS = ['type', 'unit', 'min', 'max', 'staleAfterMs', 'writable'] as const;

export function getVariableType(value: VariableValue): VariableType {
  if (typeof value === 'number') return 'number';
  if (typeof value === 'boolean') return 'bool';
  return typeof value === 'string' ? 'string' : 'position';
}

/** The dashboard variables of a script. It enforces the server's limits, which count code points. */
export class Variables {
  private readonly declarations = new Map<string, VariableDeclaration>();

  constructor(private readonly host: ScriptHost) {}

  getDeclaration(key: string): VariableDeclaration | undefined {
    return this.declarations.get(key);
  }

  /** Does nothing when the declaration is unchanged. `command` names the caller in errors. */
  declareVariable(command: string, declaration: VariableDeclaration): void {
    const previous = this.declarations.get(declaration.key);
    if (DECLARATION_FIELDS.every((field) => previous?.[field] === declaration[field])) return;
    if (!previous && this.declarations.size >= MAX_VARIABLE_COUNT) {
      throw new RuntimeError('too-many-variables', { max: MAX_VARIABLE_COUNT });
    }
    validateDeclaration(command, declaration);
    this.declarations.set(declaration.key, declaration);
    this.host.declareVariable(declaration);
  }

  publishValue(key: string, value: VariableValue): void {
    if (typeof value === 'string' && countCharacters(value) > MAX_STRING_VALUE_LENGTH) {
      throw new RuntimeError('string-too-long', { max: MAX_STRING_VALUE_LENGTH });
    }
    this.host.publishValue(key, value);
  }
}

function validateDeclaration(command: string, declaration: VariableDeclaration): void {
  const { key, unit, min, max } = declaration;
  const validateLength = (argument: string, text: string, maxLength: number) => {
    if (text.length === 0 || countCharacters(text) > maxLength) {
      throw new RuntimeError('argument-length', { command, argument, max: maxLength });
    }
  };
  validateLength('key', key, MAX_VARIABLE_KEY_LENGTH);
  if (unit) validateLength('unit', unit, MAX_UNIT_LENGTH);
  if (min !== undefined && max !== undefined && min >= max) {
    throw new RuntimeError('range-empty', { command, min, max });
  }
}
