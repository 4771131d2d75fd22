import {
  bindArguments,
  createUndefinedError,
  findCommand,
  findNullParameter,
  rejectNullArguments,
  RuntimeError,
  validateArguments,
  type CallArguments,
  type CallResult,
  type Value,
} from '@tinwire/language/board';
import type { ControlDefinition } from '../controls';
import { CONTROL_COMMANDS, DASHBOARD_COMMANDS } from './dashboard';
import { CONVERSION_COMMANDS, LIST_COMMANDS } from './data';
import { MATHS_COMMANDS } from './maths';
import { STORAGE_COMMANDS } from './storage';
import { SYSTEM_COMMANDS } from './system';
import { TIME_COMMANDS } from './time';
import type { CommandContext, Commands } from './types';
import { WEB_COMMANDS } from './web';

/** Given a missing value, these do nothing and give `null`. For the others it is an error. */
const NULL_PROPAGATING_COMMANDS = {
  ...MATHS_COMMANDS,
  ...CONVERSION_COMMANDS,
  ...DASHBOARD_COMMANDS,
};

const IMPLEMENTATIONS: Omit<Commands, keyof typeof CONTROL_COMMANDS> = {
  ...NULL_PROPAGATING_COMMANDS,
  ...LIST_COMMANDS,
  ...SYSTEM_COMMANDS,
  ...TIME_COMMANDS,
  ...WEB_COMMANDS,
  ...STORAGE_COMMANDS,
};

type Implementation<Result> = (values: Value[], context: CommandContext) => Result;

export function callCommand(
  name: string,
  callArguments: CallArguments,
  context: CommandContext,
): CallResult {
  const { parameters, values } = bindCommand(name, callArguments, context);
  if (name in NULL_PROPAGATING_COMMANDS && findNullParameter(parameters, values)) return null;
  rejectNullArguments(name, parameters, values);
  return getImplementation<CallResult>(IMPLEMENTATIONS, name)(values, context);
}

export function callControlCommand(
  name: string,
  callArguments: CallArguments,
  context: CommandContext,
): ControlDefinition {
  const { parameters, values } = bindCommand(name, callArguments, context);
  rejectNullArguments(name, parameters, values);
  return getImplementation<ControlDefinition>(CONTROL_COMMANDS, name)(values, context);
}

function bindCommand(name: string, callArguments: CallArguments, { functions }: CommandContext) {
  const parameters = findCommand(name)?.parameters;
  if (!parameters) {
    const knownNames = [...functions.keys(), ...Object.keys(IMPLEMENTATIONS)];
    throw createUndefinedError('undefined-command', name, knownNames);
  }
  const values = bindArguments(name, parameters, callArguments);
  validateArguments(name, parameters, values);
  return { parameters, values };
}

/** The cast is sound because the values were validated against the entry that types the command. */
function getImplementation<Result>(table: Record<string, unknown>, name: string) {
  if (!(name in table)) throw new RuntimeError('statement-not-allowed');
  return table[name] as Implementation<Result>;
}
