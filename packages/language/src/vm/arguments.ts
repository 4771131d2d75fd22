import type { ParameterDefinition, ValueParameter } from '../catalog/types';
import type { CallArguments } from './environment';
import { RuntimeError } from './runtimeError';
import { getValueKind, type Value, type ValueKind } from './values';

type BindableParameter = Pick<ValueParameter, 'name' | 'default' | 'isVariadic'>;

// These functions run for every call. They use indexed loops, because on XS an iterator or a
// callback costs several times as much as the work that it wraps.

/** Returns one value a parameter, in order, with defaults filled. A variadic one gets a list. */
export function bindArguments(
  command: string,
  parameters: readonly BindableParameter[],
  { positional, named }: CallArguments,
): Value[] {
  const lastIndex = parameters.length - 1;
  const values = positional.slice();
  if (values.length > lastIndex && parameters.at(-1)?.isVariadic) {
    values.push(values.splice(lastIndex));
  }
  if (values.length > parameters.length) {
    throw new RuntimeError('argument-count', { command, max: parameters.length });
  }
  if (named.length > 0) bindNamedArguments(command, parameters, named, values);
  for (let index = positional.length; index < parameters.length; index += 1) {
    const parameter = parameters[index];
    if (parameter && values[index] === undefined) values[index] = getDefault(command, parameter);
  }
  return values;
}

/** Checks bound values against the catalog's types and ranges. `null` passes. */
export function validateArguments(
  command: string,
  parameters: readonly ParameterDefinition[],
  values: readonly Value[],
): void {
  for (let index = 0; index < parameters.length; index += 1) {
    const parameter = parameters[index];
    const value = values[index] ?? null;
    if (!parameter || parameter.type === 'any') continue;
    if ('isVariadic' in parameter && Array.isArray(value)) {
      for (const item of value) validateArgument(command, parameter, item);
    } else {
      validateArgument(command, parameter, value);
    }
  }
}

/** Finds the first parameter that got `null` although it needs a value. */
export function findNullParameter(
  parameters: readonly ParameterDefinition[],
  values: readonly Value[],
): ParameterDefinition | undefined {
  if (!values.includes(null)) return undefined;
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

function bindNamedArguments(
  command: string,
  parameters: readonly BindableParameter[],
  named: CallArguments['named'],
  values: Value[],
): void {
  for (const [argument, value] of named) {
    const index = parameters.findIndex(({ name }) => name === argument);
    if (index < 0) throw new RuntimeError('argument-unexpected', { command, argument });
    if (values[index] !== undefined) {
      throw new RuntimeError('argument-repeated', { command, argument });
    }
    values[index] = parameters[index]?.isVariadic ? [value] : value;
  }
}

function getDefault(command: string, parameter: BindableParameter): Value {
  if (parameter.default === undefined) {
    throw new RuntimeError('argument-absent', { command, argument: parameter.name });
  }
  return parameter.isVariadic ? [] : parameter.default;
}

function validateArgument(command: string, parameter: ParameterDefinition, value: Value): void {
  if (value === null) return;
  const actualType = getValueKind(value);
  if (!acceptsKind(parameter.type, actualType)) {
    throw new RuntimeError('wrong-argument-type', {
      command,
      argument: parameter.name,
      expectedType: [parameter.type].flat().join('|'),
      actualType,
    });
  }
  if (parameter.type !== 'pin' && parameter.type !== 'bus') {
    validateRange(command, parameter, value);
  }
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

function acceptsKind(type: ParameterDefinition['type'], kind: ValueKind): boolean {
  if (typeof type !== 'string') return type.some((member) => acceptsKind(member, kind));
  if (type === 'duration' || type === 'pin') return kind === 'number';
  return kind === (type === 'bus' ? 'peripheral' : type);
}
