import { findPeripheral } from '../catalog/lookup';
import type { Expression, PeripheralDeclaration } from '../parser/ast';
import { bindArguments, rejectNullArguments, validateArguments } from '../vm/arguments';
import { RuntimeError } from '../vm/runtimeError';
import { PeripheralHandle, type Value } from '../vm/values';
import type { PeripheralConfig } from './program';

/** Binds one line of the config block. `earlier` holds the lines above it. */
export function compilePeripheral(
  declaration: PeripheralDeclaration,
  earlier: readonly PeripheralConfig[],
): PeripheralConfig {
  const { name, call, line } = declaration;
  try {
    return {
      name: name.name,
      type: call.callee.name,
      options: bindOptions(declaration, earlier),
      line,
    };
  } catch (error) {
    if (!(error instanceof RuntimeError)) throw error;
    throw new RuntimeError<string>(error.code as string, error.parameters, line);
  }
}

function bindOptions({ call }: PeripheralDeclaration, earlier: readonly PeripheralConfig[]) {
  const type = call.callee.name;
  const parameters = findPeripheral(type)?.parameters;
  if (!parameters) throw new RuntimeError('undefined-command', { name: type });

  const positional: Value[] = [];
  const named: [string, Value][] = [];
  for (const { name, value } of call.arguments) {
    if (name) named.push([name.name, evaluateConstant(value, earlier)]);
    else positional.push(evaluateConstant(value, earlier));
  }
  const values = bindArguments(type, parameters, { positional, named });
  validateArguments(type, parameters, values);
  rejectNullArguments(type, parameters, values);
  return Object.fromEntries(parameters.map(({ name }, index) => [name, values[index] ?? null]));
}

function evaluateConstant(expression: Expression, earlier: readonly PeripheralConfig[]): Value {
  if (expression.kind === 'literal') return expression.value;
  if (expression.kind !== 'identifier') throw new RuntimeError('config-not-constant');
  const index = earlier.findIndex(({ name }) => name === expression.name);
  const bus = earlier[index];
  if (!bus) throw new RuntimeError('undefined-name', { name: expression.name });
  return new PeripheralHandle(index, bus.name, bus.type);
}
