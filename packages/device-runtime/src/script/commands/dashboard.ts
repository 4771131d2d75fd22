import { RuntimeError, type CommandName } from '@tinwire/language/board';
import type { ControlDefinition } from '../controls';
import { getVariableType } from '../variables';
import type { CommandArguments, Commands } from './types';

export const DASHBOARD_COMMANDS = {
  publish_value([key, value, unit, min, max, staleAfterMs], { variables, controls }) {
    const previous = variables.getDeclaration(key);
    if (previous?.writable) {
      if (value !== controls.getValue(key)) throw new RuntimeError('key-is-control', { key });
    } else {
      // An option that one call gives holds for the other calls with that key.
      variables.declareVariable('publish_value', {
        key,
        type: getVariableType(value),
        unit: unit ?? previous?.unit,
        min: min ?? previous?.min,
        max: max ?? previous?.max,
        staleAfterMs: staleAfterMs ?? previous?.staleAfterMs,
        writable: false,
      });
    }
    variables.publishValue(key, value);
    return null;
  },
} satisfies Partial<Commands>;

/** The commands that follow `control name =`. */
export const CONTROL_COMMANDS = {
  create_slider: ([initialValue, min, max, step, unit, isPersistent]) => {
    return { initialValue, min, max, step, unit: unit ?? undefined, isPersistent };
  },
  create_switch: ([initialValue, isPersistent]) => ({ initialValue, isPersistent }),
  create_text_input: ([initialValue, isPersistent]) => ({ initialValue, isPersistent }),
} satisfies { [Name in CommandName]?: (values: CommandArguments<Name>) => ControlDefinition };
