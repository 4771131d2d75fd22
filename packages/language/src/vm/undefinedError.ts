import { findNearestName } from '../findNearestName';
import { RuntimeError } from './runtimeError';

/** Terminal lines reach the board unchecked, so the board suggests the nearest name itself. */
export function createUndefinedError(
  code: 'undefined-name' | 'undefined-command' | 'undefined-method',
  name: string,
  knownNames: Iterable<string>,
): RuntimeError {
  const suggestion = findNearestName(name, knownNames);
  return new RuntimeError(code, suggestion ? { name, suggestion } : { name });
}
