import { NAMED_COLORS, parseColorText } from '../catalog/colors';
import { formatLiteral } from '../catalog/formatLiteral';
import type { ValueParameter } from '../catalog/types';
import { findNearestName } from '../findNearestName';
import type { Expression, Identifier } from '../parser/ast';
import { abbreviateText } from '../parser/parseError';
import type { CheckContext } from './context';
import { createReplacement } from './diagnostic';
import { expectType, type TypedValue } from './expectType';

export interface TypedArgument extends TypedValue {
  readonly name: Identifier | null;
  readonly node: Expression;
}

/** A call whose arguments have been checked on their own. */
export interface TypedCall {
  readonly callee: Identifier;
  readonly arguments: readonly TypedArgument[];
}

type BindableParameter = Pick<ValueParameter, 'name' | 'default' | 'isVariadic'>;

export interface Binding<Parameter extends BindableParameter = ValueParameter> {
  readonly parameter: Parameter;
  readonly argument: TypedArgument;
}

/** Finds the parameter of the argument that has `name`, or else is at `index`. */
export function findParameter<Parameter extends BindableParameter>(
  parameters: readonly Parameter[],
  name: string | undefined,
  index: number,
): Parameter | undefined {
  if (name !== undefined) return parameters.find((parameter) => parameter.name === name);
  return parameters[index] ?? parameters.find(({ isVariadic }) => isVariadic);
}

/** Pairs arguments with parameters, and reports unknown, repeated, surplus and missing ones. */
export function bindArguments<Parameter extends BindableParameter>(
  context: CheckContext,
  call: TypedCall,
  parameters: readonly Parameter[],
): Binding<Parameter>[] {
  const command = abbreviateText(call.callee.text);
  const bindings: Binding<Parameter>[] = [];
  const unbound = new Set(parameters);
  const unknownNames: Identifier[] = [];
  call.arguments.forEach((argument, index) => {
    const { name } = argument;
    const parameter = findParameter(parameters, name?.name, index);
    if (parameter && name && !unbound.has(parameter)) {
      context.reportName('duplicate-argument', name, { command });
    } else if (parameter) {
      unbound.delete(parameter);
      bindings.push({ parameter, argument });
    } else if (name) {
      unknownNames.push(name);
    } else if (index === parameters.length) {
      context.report('unknown-argument/surplus', argument.node, { command, max: index });
    }
  });

  // An argument that was not bound is most likely a missing one under a wrong name.
  const missing = [...unbound].filter((parameter) => parameter.default === undefined);
  const soleCandidate = missing.length === 1 && unknownNames.length === 1 ? missing[0] : undefined;
  for (const name of unknownNames) {
    const candidates = Array.from(unbound, (parameter) => parameter.name);
    const suggestion = findNearestName(name.name, candidates) ?? soleCandidate?.name;
    context.reportUnknownName('unknown-argument', name, suggestion, { command });
  }
  if (missing.length > 0 && bindings.length === call.arguments.length) {
    const argument = missing.map(({ name }) => abbreviateText(name)).join(', ');
    context.report('missing-argument', call.callee, { command, argument });
  }
  return bindings;
}

/** Checks the type of an argument and, for a literal, its value. Returns whether it is valid. */
export function checkArgument(context: CheckContext, { parameter, argument }: Binding): boolean {
  const types = typeof parameter.type === 'string' ? [parameter.type] : parameter.type;
  if (!expectType(context, argument, types)) return false;
  const { node } = argument;
  if (node.kind !== 'literal' || node.value === null) return true;
  const findingCount = context.findings.length;
  checkLiteral(context, parameter, node, node.value);
  return context.findings.length === findingCount;
}

function checkLiteral(
  context: CheckContext,
  parameter: ValueParameter,
  node: Expression,
  value: number | string | boolean,
): void {
  if (parameter.choices) {
    checkChoice(context, parameter, node, formatLiteral(value, parameter));
  } else if (typeof value === 'number') {
    checkNumber(context, parameter, node, value);
  } else if (parameter.isColor && typeof value === 'string') {
    checkColorText(context, node, value);
  }
}

function checkChoice(
  context: CheckContext,
  parameter: ValueParameter,
  node: Expression,
  literal: string,
): void {
  const choices = (parameter.choices ?? []).map((choice) => formatLiteral(choice, parameter));
  if (choices.includes(literal)) return;
  const nearest = choices.find((choice) => choice.toLowerCase() === literal.toLowerCase());
  const fix = nearest ? createReplacement(node, nearest) : undefined;
  const parameters = { argument: parameter.name, allowed: choices.join(', ') };
  context.report('invalid-value/not-allowed', node, parameters, fix);
}

function checkNumber(
  context: CheckContext,
  parameter: ValueParameter,
  node: Expression,
  value: number,
): void {
  const { name: argument, min = -Infinity, max = Infinity, isInteger } = parameter;
  const formatLimit = (limit: number) => formatLiteral(limit, parameter);
  if (value < min) {
    context.report('invalid-value/too-small', node, { argument, min: formatLimit(min) });
  } else if (value > max) {
    context.report('invalid-value/too-large', node, { argument, max: formatLimit(max) });
  } else if (isInteger && !Number.isInteger(value)) {
    context.report('invalid-value/not-integer', node, { argument });
  }
}

function checkColorText(context: CheckContext, node: Expression, text: string): void {
  if (parseColorText(text) !== undefined) return;
  const names = Object.keys(NAMED_COLORS);
  const nearestName = findNearestName(text.toLowerCase(), names);
  const fix = nearestName ? createReplacement(node, `"${nearestName}"`) : undefined;
  context.report('invalid-value/not-color', node, { allowed: names.join(', ') }, fix);
}
