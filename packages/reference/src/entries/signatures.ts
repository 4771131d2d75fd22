import {
  formatLiteral,
  type ParameterDefinition,
  type Signature,
  type ValueParameter,
} from '@tinwire/language';
import { getSharedText, type ReferenceTexts } from '../texts';
import type { ReferenceArgument } from './types';

/** A longer call is written with one argument a line, to fit a phone. */
const MAX_LINE_LENGTH = 38;

/** Optional arguments are shown by name, and so are all of a peripheral's. */
export function formatCall(
  callee: string,
  parameters: readonly ParameterDefinition[],
  style: 'positional' | 'named' = 'positional',
): string {
  const argumentTexts = parameters.map((parameter) => {
    const { name, default: defaultValue } = parameter;
    if ('isVariadic' in parameter) return `${name}…`;
    if (defaultValue === undefined && style === 'positional') return name;
    return `${name}: ${formatDefault(parameter) ?? '…'}`;
  });
  const line = `${callee}(${argumentTexts.join(', ')})`;
  return line.length <= MAX_LINE_LENGTH ? line : `${callee}(\n  ${argumentTexts.join(',\n  ')}\n)`;
}

export function describeArguments(
  texts: ReferenceTexts,
  owner: string,
  parameters: readonly ParameterDefinition[],
): ReferenceArgument[] {
  return parameters.map((parameter) => ({
    name: parameter.name,
    type: describeTypes(texts, parameter.type),
    desc: getSharedText(texts.parameters, owner, parameter.name),
    isOptional: parameter.default !== undefined,
    defaultValue: formatDefault(parameter),
    allowedValues:
      parameter.type === 'pin' || parameter.type === 'bus'
        ? undefined
        : formatAllowedValues(parameter),
  }));
}

export function describeResult(texts: ReferenceTexts, { returns, unit }: Signature) {
  if (!returns) return undefined;
  const type = describeTypes(texts, returns === 'argument' ? ['number', 'duration'] : returns);
  return unit ? `${type} (${unit})` : type;
}

function describeTypes(texts: ReferenceTexts, types: ParameterDefinition['type']): string {
  return typeof types === 'string'
    ? texts.types[types]
    : types.map((type) => texts.types[type]).join(', ');
}

function formatDefault(parameter: ParameterDefinition): string | undefined {
  const value = parameter.default ?? undefined;
  return value === undefined ? undefined : formatLiteral(value, parameter);
}

function formatAllowedValues(parameter: ValueParameter): string | undefined {
  const { choices, min, max, unit } = parameter;
  const formatValue = (value: number | string) => formatLiteral(value, parameter);
  if (choices) return choices.map(formatValue).join(', ');
  if (min === undefined || max === undefined) return undefined;
  return `${formatValue(min)} … ${formatValue(max)} ${unit ?? ''}`.trim();
}
