import { MAX_VARIABLE_KEY_LENGTH } from '@tinwire/protocol/limits';
import type { ScriptAlert } from '../types';

/** `name` is the variable, peripheral or script that the alert is about. */
export function createAlert(
  kind: ScriptAlert['kind'],
  name: string,
  details: Partial<Omit<ScriptAlert, 'kind' | 'key'>>,
): ScriptAlert {
  const key = name.slice(0, MAX_VARIABLE_KEY_LENGTH);
  return { kind, key, value: null, limit: null, message: '', parameters: {}, ...details };
}
