import type { ParameterDefinition, ValueParameter, ValueType } from '../catalog/types';
import type { CallArguments } from './environment';
import { RuntimeError } from './runtimeError';
import { getValueKind, type Value, type ValueKind } from './values';

type BindableParameter = Pick<ValueParameter, 'name' | 'default' | 'isVariadic'>;

/** Returns one value a parameter, in order, with defaults filled. A variadic one gets a list. */
export function bindArguments(
  command: string,
  parameters: readonly BindableParameter[],
  { positional, named }: CallArguments,
): Value[] {
  const values: (Value | undefined)[] = [...positional];
  if (parameters.at(-1)?.isVariadic && positional.length >= parameters.length) {
    const firstIndex = parameters.length - 1;
    values.splice(firstIndex, Infinity, positional.slice(firstIndex));
  }
  if (values.length > parameters.length) {
    throw new RuntimeError('argument-count', { command, max: parameters.length });
  }
  for (const [argument, value] of named) {
    const index = parameters.findIndex(({ name }) => name === argument);
    if (index < 0) throw new RuntimeError('argument-unexpected', { command, argument });
    if (values[index] !== undefined) {
      throw new RuntimeError('argument-repeated', { command, argument });
    }
    values[index] = parameters[index]?.isVariadic ? [value] : value;
  }
  return parameters.map((parameter, index) => {
    const value = values[index];
    if (value !== undefined) return value;
    if (parameter.default === undefined) {
      throw new RuntimeError('argument-absent', { command, argument: parameter.name });
    }
    return parameter.isVariadic ? [] : parameter.default;
  });
}

/** Checks bound values against the catalog's types and ranges. `null` passes. */
export function validateArguments(
  command: string,
  parameters: readonly ParameterDefinition[],
  values: readonly Value[],
): void {
  parameters.forEach((parameter, index) => {
    const value = values[index] ?? null;
    if ('isVariadic' in parameter && Array.isArray(value)) {
      for (const item of value) validateArgument(command, parameter, item);
    } else {
      validateArgument(command, parameter, value);
    }
  });
}

/** Finds the first parameter that got `null` although it needs a value. */
export function findNullParameter(
  parameters: readonly ParameterDefinition[],
  values: readonly Value[],
): ParameterDefinition | undefined {
  return parameters.find(
    (parameter, index) =>
      values[index] === null && parameter.default !== null && parameter.type !== 'any',
  );
}

export function rejectNullArguments(
  command: string,
  parameters: readonly ParameterDefinition[],
  values: readonly Value[],
): void {
  const parameter = findNullParameter(parameters, values);
  if (parameter) throw new RuntimeError('null-argument', { command, argument: parameter.name });
}

function validateArgument(command: string, parameter: ParameterDefinition, value: Value): void {
  if (value === null || parameter.type === 'any') return;
  const actualType = getValueKind(value);
  const types = typeof parameter.type === 'string' ? [parameter.type] : parameter.type;
  if (!types.some((type) => getKindOfType(type) === actualType)) {
    throw new RuntimeError('wrong-argument-type', {
      command,
      argument: parameter.name,
      expectedType: types.join('|'),
      actualType,
    });
  }
  if (parameter.type !== 'pin' && parameter.type !== 'bus')
    validateRange(command, parameter, value);
}

function validateRange(command: string, parameter: ValueParameter, value: Value): void {
  const { name: argument, min, max, isInteger, choices } = parameter;
  if (choices && !choices.some((choice) => choice === value)) {
    const allowed = choices.map((choice) => JSON.stringify(choice)).join(', ');
    throw new RuntimeError('argument-not-allowed', { command, argument, allowed });
  }
  if (typeof value !== 'number') return;
  if (min !== undefined && value < min) {
    throw new RuntimeError('argument-too-small', { command, argument, value, min });
  }
  if (max !== undefined && value > max) {
    throw new RuntimeError('argument-too-large', { command, argument, value, max });
  }
  if (isInteger && !Number.isInteger(value)) {
    throw new RuntimeError('argument-not-integer', { command, argument, value });
  }
}

function getKindOfType(type: ValueType | 'pin' | 'bus'): ValueKind | 'any' {
  if (type === 'duration' || type === 'pin') return 'number';
  return type === 'bus' ? 'peripheral' : type;
}
