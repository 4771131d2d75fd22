import { COMMAND_ALIASES } from '../catalog/aliases';
import { findCommand, findOwn } from '../catalog/lookup';
import type { CallExpression, MethodCallExpression } from '../parser/ast';
import type { CheckContext } from './context';

const DIGITAL_OUTPUT = { declaration: 'led = output(pin: 4)', usage: 'led.set_state(true)' };

/** Arduino's pin functions, and the Tin that does the same. */
const PIN_FUNCTIONS = {
  pinmode: DIGITAL_OUTPUT,
  digitalwrite: DIGITAL_OUTPUT,
  digitalread: { declaration: 'door = input(pin: 4)', usage: 'door.read_state()' },
  analogwrite: { declaration: 'lamp = pwm(pin: 4)', usage: 'lamp.set_level(50)' },
  analogread: { declaration: 'knob = analog(pin: 4)', usage: 'knob.read_level()' },
  tone: { declaration: 'beeper = buzzer(pin: 4)', usage: 'beeper.play_tone(440)' },
};

/** Reports a call from another language as a whole, and returns whether `call` is one. */
export function reportForeignCall(
  context: CheckContext,
  call: CallExpression | MethodCallExpression,
): boolean {
  if (call.kind === 'methodCall') return reportNamespacedCommand(context, call);
  const { callee } = call;
  if (context.functions.has(callee.name) || context.suppressedNames.has(callee.name)) return false;
  if (callee.name === 'range') {
    context.report('syntax-error/invalid-loop', call);
    return true;
  }
  const equivalent = findOwn(PIN_FUNCTIONS, callee.name);
  if (equivalent) context.reportName('unknown-command/pin-function', callee, equivalent);
  return equivalent !== undefined;
}

/** `Serial.println(…)` and `Math.round(…)` are commands without their first part. */
function reportNamespacedCommand(context: CheckContext, call: MethodCallExpression): boolean {
  const { target, callee } = call;
  if (target.kind !== 'identifier' || context.scope.findVariable(target.name)) return false;
  const command = findCommand(callee.name) ? callee.name : findOwn(COMMAND_ALIASES, callee.name);
  if (command === undefined) return false;
  const qualifiedName = { ...callee, start: call.start, text: `${target.text}.${callee.text}` };
  context.reportUnknownName('unknown-command', qualifiedName, command);
  return true;
}
