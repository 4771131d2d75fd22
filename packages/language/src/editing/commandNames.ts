import { findCommand, findPeripheral } from '../catalog/lookup';
import { METHOD_NAMES } from '../catalog/methodNames';
import { foldName } from '../lexer/characters';
import { listTokens } from '../lexer/listTokens';
import { isToken } from '../lexer/token';

/**
 * Lists each command, method and peripheral type that `source` calls, whether it exists or not, but
 * not the script's own functions. It reads tokens, so a fragment with syntax errors will do.
 */
export function listCommandNames(source: string): string[] {
  const tokens = listTokens(source);
  const functionNames = new Set<string>();
  const calls: { name: string; isMethod: boolean }[] = [];
  tokens.forEach(({ kind, value }, index) => {
    const isMethod = isToken(tokens[index - 1], '.');
    const isName = kind === 'name' || (kind === 'keyword' && isMethod);
    if (!isName || !isToken(tokens[index + 1], '(')) return;
    if (isToken(tokens[index - 1], 'function')) functionNames.add(String(value));
    else calls.push({ name: String(value), isMethod });
  });
  const externalCalls = calls.filter(({ name, isMethod }) => isMethod || !functionNames.has(name));
  return [...new Set(externalCalls.map(({ name }) => name))];
}

/** Whether the catalog has a command, a peripheral type or a method of that name. */
export function isKnownCommand(text: string): boolean {
  const name = foldName(text);
  return Boolean(findCommand(name) ?? findPeripheral(name)) || METHOD_NAMES.has(name);
}
