import { findPeripheral } from '../catalog/lookup';
import type { ParameterDefinition } from '../catalog/types';
import { isClosingBracket, isKeywordIn, isToken, isWord, type Token } from '../lexer/token';
import {
  createArgumentOption,
  createDeclarationOption,
  listChoiceOptions,
  listCommandOptions,
  listEventOptions,
  listKeywordOptions,
  listMethodOptions,
  listPeripheralOptions,
  type Completion,
} from './completionOptions';
import { findOpenCall, type OpenCall } from './openCall';
import { findDeclaration, readOutline, type Declaration, type Outline } from './outline';

export interface CompletionList {
  /** The range of the word at the cursor, which a chosen option replaces. */
  readonly from: number;
  readonly to: number;
  /** Everything that fits at the cursor. The editor filters it by the typed letters. */
  readonly options: readonly Completion[];
}

/** Directly after a token of another kind, the cursor is in a comment, a string or a number. */
const KINDS_BEFORE_WORD = ['symbol', 'newline', 'stringStart', 'stringMiddle'];

export function getCompletions(source: string, offset: number): CompletionList | null {
  const outline = readOutline(source, offset);
  const tokens = outline.precedingTokens;
  const line = tokens.slice(tokens.findLastIndex(({ kind }) => kind === 'newline') + 1);
  const last = line.at(-1);
  const word = last && isWord(last) && last.end >= offset ? line.pop() : undefined;
  if (last && !word && last.end >= offset) {
    if (last.end > offset || !KINDS_BEFORE_WORD.includes(last.kind)) return null;
  }

  const options = listOptions(outline, line);
  if (options.length === 0) return null;
  return { from: word?.start ?? offset, to: word?.end ?? offset, options };
}

/** `line` holds the tokens of the cursor's line that precede the word being typed. */
function listOptions(outline: Outline, line: readonly Token[]): Completion[] {
  const [first] = line;
  const previous = line.at(-1);
  if (isToken(previous, '.')) {
    const type = findDeclaration(outline, 'peripheral', line.at(-2))?.type ?? '';
    return isToken(first, 'on') ? listEventOptions(type) : listMethodOptions(type);
  }
  const call = findOpenCall(outline);
  if (call) return listCallOptions(outline, call, previous);
  if (outline.blockKeywords.includes('config')) {
    return isToken(previous, '=') ? listPeripheralOptions() : [];
  }
  if (!first || !previous) return listStatementOptions(outline);
  if (isToken(first, 'on')) return listTriggerOptions(outline, line);
  if (isToken(first, 'control')) return isToken(previous, '=') ? listCommandOptions('control') : [];
  if (isToken(first, 'function') || isKeywordIn(previous, ['let', 'for', 'end'])) return [];
  if (isToken(previous, 'else')) return [createPlainKeyword('if')];
  if (isToken(previous, 'at')) return listKeywordOptions(['sunrise', 'sunset']);
  if (isToken(first, 'alert')) {
    if (isToken(previous, ',')) return [createArgumentOption('hysteresis', 'alert')];
    if (isValueEnd(previous)) return [createPlainKeyword('for')];
  }
  if (!isValueEnd(previous)) return listValueOptions(outline);
  if (isToken(first, 'for')) return listKeywordOptions([line.length === 2 ? 'in' : 'to']);
  return listKeywordOptions(['and', 'or']);
}

/** A keyword that opens a block elsewhere, but not here. */
function createPlainKeyword(label: string): Completion {
  return { label, kind: 'keyword', snippet: `${label} `, detail: '' };
}

function isValueEnd(token: Token): boolean {
  if (token.kind === 'keyword') return isKeywordIn(token, ['true', 'false', 'null']);
  return isClosingBracket(token) || !KINDS_BEFORE_WORD.includes(token.kind);
}

function listDeclarationOptions(
  outline: Outline,
  predicate: (declaration: Declaration) => boolean,
) {
  return outline.declarations.filter(predicate).map(createDeclarationOption);
}

function listStatementOptions(outline: Outline): Completion[] {
  const { blockKeywords, precedingTokens } = outline;
  const keywords = ['let', 'if', 'for', 'while', 'alert'];
  if (blockKeywords.length === 0) keywords.push('every', 'on', 'at', 'control', 'function');
  else keywords.push('end', 'return');
  if (blockKeywords.at(-1) === 'if') keywords.push('else');
  if (blockKeywords.includes('for') || blockKeywords.includes('while')) {
    keywords.push('break', 'continue');
  }
  if (!precedingTokens.slice(0, -1).some(isWord)) keywords.push('config');
  return [
    ...outline.declarations.map(createDeclarationOption),
    ...listKeywordOptions(keywords),
    ...listCommandOptions('statement'),
  ];
}

function listValueOptions(outline: Outline): Completion[] {
  return [
    ...outline.declarations.map(createDeclarationOption),
    ...listCommandOptions('value'),
    ...listKeywordOptions(['true', 'false', 'null', 'not']),
  ];
}

function listTriggerOptions(outline: Outline, line: readonly Token[]): Completion[] {
  if (line.length === 2 && line[1]?.value === 'change') {
    return listDeclarationOptions(outline, ({ kind }) => kind === 'control');
  }
  if (line.length > 1) return [];
  const sources = listDeclarationOptions(
    outline,
    ({ type = '' }) => findPeripheral(type)?.events !== undefined,
  );
  return [...listKeywordOptions(['change']), ...sources];
}

function listCallOptions(outline: Outline, call: OpenCall, previous?: Token): Completion[] {
  if (previous && isValueEnd(previous)) return [];
  const isArgumentStart = !previous || isToken(previous, '(') || isToken(previous, ',');
  const nameable = isArgumentStart && call.isInnermostBracket ? call.unusedParameters : [];
  const createOption = ({ name }: ParameterDefinition) =>
    createArgumentOption(name, call.referenceName ?? undefined);
  if (!outline.blockKeywords.includes('config')) {
    const optional = nameable.filter((parameter) => parameter.default !== undefined);
    const named = optional.filter((parameter) => !('isVariadic' in parameter));
    return [...named.map(createOption), ...listValueOptions(outline)];
  }
  const parameter = call.activeParameter;
  if (isArgumentStart || !parameter) return nameable.map(createOption);
  if (parameter.type !== 'bus') return listChoiceOptions(parameter);
  return listDeclarationOptions(outline, ({ type }) => type === parameter.bus);
}
