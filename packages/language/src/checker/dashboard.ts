import {
  MAX_UNIT_LENGTH,
  MAX_VARIABLE_COUNT,
  MAX_VARIABLE_KEY_LENGTH,
} from '@tinwire/protocol/limits';
import { findCommand } from '../catalog/lookup';
import { checkArgument, type Binding } from './arguments';
import type { CheckContext } from './context';
import type { SourceRange } from './diagnostic';

/** Checks the key of a tile: a control's name, or the first argument of `publish_value`. */
export function checkDashboardKey(context: CheckContext, key: string, range: SourceRange): void {
  if (key.length === 0 || key.length > MAX_VARIABLE_KEY_LENGTH) {
    context.report('invalid-value/length', range, { max: MAX_VARIABLE_KEY_LENGTH });
  } else if (!context.dashboardKeys.has(key)) {
    if (context.dashboardKeys.size === MAX_VARIABLE_COUNT) {
      context.report('limit-exceeded/variable-count', range, { limit: MAX_VARIABLE_COUNT });
    }
    context.dashboardKeys.add(key);
  }
}

/** Checks what the catalog cannot say of `publish_value` and `create_slider`. */
export function checkDashboardCall(
  context: CheckContext,
  command: string,
  bindings: readonly Binding[],
): void {
  if (command !== 'publish_value' && command !== 'create_slider') return;
  for (const { parameter, argument } of bindings) {
    const { node } = argument;
    if (node.kind !== 'literal' || typeof node.value !== 'string') continue;
    if (parameter.name === 'key') checkDashboardKey(context, node.value, node);
    if (parameter.name === 'unit' && node.value.length > MAX_UNIT_LENGTH) {
      context.report('invalid-value/length', node, { max: MAX_UNIT_LENGTH });
    }
  }
  checkRange(context, command, bindings);
}

function checkRange(context: CheckContext, command: string, bindings: readonly Binding[]): void {
  const findBinding = (name: string) => bindings.find(({ parameter }) => parameter.name === name);
  const getConstant = (name: string) => {
    const node = findBinding(name)?.argument.node;
    if (node) return node.kind === 'literal' ? node.value : null;
    return findCommand(command)?.parameters.find((parameter) => parameter.name === name)?.default;
  };
  const min = getConstant('min');
  const max = getConstant('max');
  if (typeof min !== 'number' || typeof max !== 'number') return;

  const limit = findBinding('max') ?? findBinding('min');
  const value = findBinding('value');
  if (limit && min >= max) {
    context.report('invalid-value/empty-range', limit.argument.node, { min, max });
  } else if (value && command === 'create_slider') {
    checkArgument(context, { ...value, parameter: { ...value.parameter, min, max } });
  }
}
