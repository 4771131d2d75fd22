import { COMMAND_ALIASES } from '../catalog/aliases';
import { COMMANDS, CONTROL_COMMAND_NAMES } from '../catalog/commands';
import { findCommand, findOwn, findPeripheral } from '../catalog/lookup';
import { METHOD_NAMES } from '../catalog/methodNames';
import type { Signature } from '../catalog/types';
import { findNearestName } from '../findNearestName';
import type { Identifier } from '../parser/ast';
import { bindArguments, checkArgument, type Binding, type TypedCall } from './arguments';
import type { CheckContext } from './context';
import { checkDashboardCall } from './dashboard';
import { expectType } from './expectType';
import { describePeripheral, describeType, type StaticType } from './scope';

/** The type of a call's result, or `null` if the call gives no value. */
export type ResultType = StaticType | null;

/** Checks a call of one of the script's functions or of a command. */
export function checkCall(context: CheckContext, call: TypedCall): ResultType {
  const { callee } = call;
  const scriptFunction = context.functions.get(callee.name);
  const command = findCommand(callee.name);
  context.calledNames.add(callee.name);
  if (scriptFunction) {
    bindArguments(context, call, scriptFunction.parameters);
  } else if (CONTROL_COMMAND_NAMES.includes(callee.name)) {
    context.reportName('misplaced-command/control', callee);
  } else if (command) {
    return checkSignature(context, call, command);
  } else if (findPeripheral(callee.name)) {
    context.reportName('misplaced-command/peripheral', callee);
  } else if (!context.suppressedNames.has(callee.name)) {
    reportUnknownCommand(context, callee);
  }
  return 'any';
}

function reportUnknownCommand(context: CheckContext, callee: Identifier): void {
  if (METHOD_NAMES.has(callee.name)) {
    return context.reportName('unknown-command/without-peripheral', callee);
  }
  const suggestion = suggestCommand(callee, context.functions.keys());
  if (suggestion) context.calledNames.add(suggestion);
  context.reportUnknownName('unknown-command', callee, suggestion);
}

/** Checks the call after `control name =`. */
export function checkControlCall(context: CheckContext, call: TypedCall): StaticType {
  const { callee } = call;
  const command = findCommand(callee.name);
  if (command && CONTROL_COMMAND_NAMES.includes(callee.name)) {
    return checkSignature(context, call, command) ?? 'any';
  }
  if (command || context.functions.has(callee.name)) {
    context.reportName('misplaced-command/not-a-control', callee);
  } else {
    const suggestion = findNearestName(callee.name, CONTROL_COMMAND_NAMES);
    context.reportUnknownName('unknown-command', callee, suggestion);
  }
  return 'any';
}

export function checkMethodCall(
  context: CheckContext,
  targetType: StaticType,
  call: TypedCall,
): ResultType {
  const { callee } = call;
  const methods = findPeripheral(targetType)?.methods;
  if (methods) {
    const method = findOwn(methods, callee.name);
    if (method) return checkSignature(context, call, method);
    const parameters = describePeripheral(targetType);
    const suggestion = findNearestName(callee.name, Object.keys(methods));
    context.reportUnknownName('unknown-command/method', callee, suggestion, parameters);
  } else if (targetType !== 'any') {
    const suggestion = suggestCommand(callee);
    const parameters = { actualType: describeType(targetType), ...(suggestion && { suggestion }) };
    context.reportName('unknown-command/not-a-peripheral', callee, parameters);
  } else if (!METHOD_NAMES.has(callee.name)) {
    const suggestion = findNearestName(callee.name, METHOD_NAMES);
    context.reportUnknownName('unknown-command', callee, suggestion);
  }
  return 'any';
}

function suggestCommand({ name }: Identifier, functionNames: Iterable<string> = []) {
  const alias = findOwn(COMMAND_ALIASES, name);
  return alias ?? findNearestName(name, [...Object.keys(COMMANDS), ...functionNames]);
}

function checkSignature(context: CheckContext, call: TypedCall, signature: Signature): ResultType {
  const findingCount = context.findings.length;
  const bindings = bindArguments(context, call, signature.parameters);
  // An omitted argument shifts the others to the wrong parameters, whose types mean nothing.
  const isShifted = context.findings[findingCount]?.key === 'missing-argument';
  if (!isShifted) for (const binding of bindings) checkArgument(context, binding);
  const isValid = context.findings.length === findingCount;
  if (isValid) checkDashboardCall(context, call.callee.name, bindings);

  if (signature.returns === 'argument') return isValid ? unifyArguments(context, bindings) : 'any';
  // A timestamp is a count of milliseconds, so it combines with durations and numbers alike.
  return signature.unit === 'ms' ? 'any' : (signature.returns ?? null);
}

/** `min`, `max` and `clamp` compare their arguments, so one duration makes all of them durations. */
function unifyArguments(context: CheckContext, bindings: readonly Binding[]): StaticType {
  const values = bindings.map(({ argument }) => argument);
  if (values.every(({ type }) => type === 'number')) return 'number';
  if (!values.some(({ type }) => type === 'duration')) return 'any';
  for (const value of values) expectType(context, value, ['duration', 'list']);
  return 'duration';
}
