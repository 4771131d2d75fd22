import { COMMANDS, CONTROL_COMMAND_NAMES } from '../catalog/commands';
import { formatLiteral } from '../catalog/formatLiteral';
import { findPeripheral } from '../catalog/lookup';
import { PERIPHERALS } from '../catalog/peripherals';
import type {
  CommandDefinition,
  ParameterDefinition,
  PeripheralDefinition,
} from '../catalog/types';
import type { Declaration } from './outline';

export interface Completion {
  readonly label: string;
  readonly kind:
    | 'keyword'
    | 'command'
    | 'peripheral'
    | 'method'
    | 'event'
    | 'argument'
    | 'variable'
    | 'function'
    | 'value';
  /** The text to insert. `${}` or `${default}` is a field for the cursor, and a tab is an indent. */
  readonly snippet: string;
  /** A few characters that are the same in every language, such as the required arguments. */
  readonly detail: string;
  /** The unit of a method's result. */
  readonly unit?: string;
  /** The id of the Reference entry that describes this option, or its `argumentName`. */
  readonly referenceName?: string;
  readonly argumentName?: string;
}

const KEYWORD_SNIPPETS: Readonly<Record<string, string>> = {
  config: 'config\n\t${}\nend',
  every: 'every ${5s}\n\t${}\nend',
  at: 'at ${07:30}\n\t${}\nend',
  on: 'on ${}\n\t${}\nend',
  function: 'function ${}()\n\t${}\nend',
  if: 'if ${}\n\t${}\nend',
  while: 'while ${}\n\t${}\nend',
  for: 'for i in 1 to ${10}\n\t${}\nend',
  control: 'control ',
  let: 'let ',
  alert: 'alert ',
  change: 'change ',
  not: 'not ',
  and: 'and ',
  or: 'or ',
  in: 'in ',
  to: 'to ',
};

export function listKeywordOptions(keywords: readonly string[]): Completion[] {
  return keywords.map((label) => {
    const snippet = KEYWORD_SNIPPETS[label] ?? label;
    return { label, kind: 'keyword', snippet, detail: '', referenceName: label };
  });
}

function createCallOption(
  kind: Completion['kind'],
  label: string,
  parameters: readonly Pick<ParameterDefinition, 'name' | 'default'>[],
  referenceName?: string,
): Completion {
  const names = parameters
    .filter((parameter) => parameter.default === undefined)
    .map(({ name }) => name);
  const namedFields = names.map((name) => `${name}: \${}`).join(', ');
  const field = parameters.length > 0 ? '${}' : '';
  const snippet = `${label}(${kind === 'peripheral' ? namedFields || field : field})`;
  return { label, kind, snippet, detail: `(${names.join(', ')})`, referenceName };
}

export function listCommandOptions(position: 'statement' | 'value' | 'control'): Completion[] {
  return Object.entries<CommandDefinition>(COMMANDS)
    .filter(([name]) => CONTROL_COMMAND_NAMES.includes(name) === (position === 'control'))
    .filter(([, { returns }]) => position !== 'value' || returns)
    .map(([name, { parameters }]) => createCallOption('command', name, parameters, name));
}

export function listPeripheralOptions(): Completion[] {
  return Object.entries<PeripheralDefinition>(PERIPHERALS).map(([type, { parameters }]) =>
    createCallOption('peripheral', type, parameters, type),
  );
}

export function listMethodOptions(type: string): Completion[] {
  return Object.entries(findPeripheral(type)?.methods ?? {}).map(([name, method]) => ({
    ...createCallOption('method', name, method.parameters, `${type}.${name}`),
    unit: method.unit,
  }));
}

export function listEventOptions(type: string): Completion[] {
  return (findPeripheral(type)?.events ?? []).map((label) => {
    return { label, kind: 'event', snippet: label, detail: '', referenceName: `${type}.${label}` };
  });
}

export function createDeclarationOption({ token, type, parameters }: Declaration): Completion {
  const label = token.text;
  if (parameters) {
    return createCallOption(
      'function',
      label,
      parameters.map(({ text }) => ({ name: text })),
    );
  }
  return { label, kind: 'variable', snippet: label, detail: type ?? '', referenceName: type };
}

export function createArgumentOption(argumentName: string, referenceName?: string): Completion {
  const label = `${argumentName}:`;
  return { label, kind: 'argument', snippet: `${label} `, detail: '', referenceName, argumentName };
}

/** The values of a parameter that has few. */
export function listChoiceOptions(parameter: ParameterDefinition): Completion[] {
  const choices = 'choices' in parameter ? (parameter.choices ?? []) : [];
  return (parameter.type === 'bool' ? [true, false] : choices).map((choice) => {
    const label = formatLiteral(choice, parameter);
    return { label, kind: 'value', snippet: label, detail: '' };
  });
}
