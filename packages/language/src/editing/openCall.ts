import { findCommand, findMethod, findPeripheral } from '../catalog/lookup';
import type { ParameterDefinition } from '../catalog/types';
import { findParameter } from '../checker/arguments';
import {
  isClosingBracket,
  isKeywordIn,
  isOpeningBracket,
  isToken,
  STATEMENT_KEYWORDS,
  type Token,
} from '../lexer/token';
import { findDeclaration, type Outline } from './outline';

interface Callee {
  readonly name: string;
  /** `null` for a function of the script. */
  readonly referenceName: string | null;
  readonly parameters: readonly ParameterDefinition[];
}

/** The innermost call whose parentheses hold the cursor. */
export interface OpenCall extends Callee {
  readonly activeParameter: ParameterDefinition | undefined;
  /** The parameters that no argument before the current one has taken. */
  readonly unusedParameters: readonly ParameterDefinition[];
  /** False while the cursor is in a list, a map or a group inside the call. */
  readonly isInnermostBracket: boolean;
}

interface OpenBracket {
  readonly tokenIndex: number;
  /** One item an argument so far: its name, or `undefined` if it has none. */
  readonly argumentNames: (string | undefined)[];
}

export function findOpenCall(outline: Outline): OpenCall | null {
  const tokens = outline.precedingTokens;
  const brackets = listOpenBrackets(tokens);
  const bracket = brackets.findLast(
    ({ tokenIndex }) => isToken(tokens[tokenIndex], '(') && tokens[tokenIndex - 1]?.kind === 'name',
  );
  const callee = bracket && findCallee(outline, bracket.tokenIndex - 1);
  if (!bracket || !callee) return null;

  const { parameters } = callee;
  const bound = bracket.argumentNames.map((name, index) => findParameter(parameters, name, index));
  const current = bound.pop();
  const unusedParameters = parameters.filter((parameter) => !bound.includes(parameter));
  // After a named argument, the next one needs a name too, which may be half typed.
  const needsName = bracket.argumentNames.some(Boolean) && !bracket.argumentNames.at(-1);
  const typedName = String(tokens.at(-1)?.value);
  const nextNamed = unusedParameters.find(({ name }) => name.startsWith(typedName));
  return {
    ...callee,
    activeParameter: needsName ? (nextNamed ?? unusedParameters[0]) : current,
    unusedParameters,
    isInnermostBracket: bracket === brackets.at(-1),
  };
}

function listOpenBrackets(tokens: readonly Token[]): OpenBracket[] {
  let brackets: OpenBracket[] = [];
  tokens.forEach((token, tokenIndex) => {
    const previous = tokens[tokenIndex - 1];
    const argumentNames = brackets.at(-1)?.argumentNames;
    if (isOpeningBracket(token)) {
      brackets.push({ tokenIndex, argumentNames: [undefined] });
    } else if (isClosingBracket(token)) {
      brackets.pop();
    } else if (isToken(token, ',')) {
      argumentNames?.push(undefined);
    } else if (isToken(token, ':')) {
      argumentNames?.splice(-1, 1, String(previous?.value));
    } else if (previous?.kind === 'newline' && isKeywordIn(token, STATEMENT_KEYWORDS)) {
      // A bracket that an earlier statement left open ends here.
      brackets = [];
    }
  });
  return brackets;
}

function findCallee(outline: Outline, nameIndex: number): Callee | null {
  const tokens = outline.precedingTokens;
  const name = String(tokens[nameIndex]?.value);
  if (isToken(tokens[nameIndex - 1], 'function')) return null;
  if (isToken(tokens[nameIndex - 1], '.')) {
    const type = findDeclaration(outline, 'peripheral', tokens[nameIndex - 2])?.type ?? '';
    const method = findMethod(type, name);
    return method
      ? { name, referenceName: `${type}.${name}`, parameters: method.parameters }
      : null;
  }
  const scriptFunction = findDeclaration(outline, 'function', tokens[nameIndex]);
  if (scriptFunction?.parameters) {
    const parameters = scriptFunction.parameters.map(({ value }) => {
      return { name: String(value), type: 'any' } as const;
    });
    return { name, referenceName: null, parameters };
  }
  const definition = findCommand(name) ?? findPeripheral(name);
  return definition ? { name, referenceName: name, parameters: definition.parameters } : null;
}
