import type { Span } from '../parser/ast';

/** `"a{x}b{y}c"` is stringStart `"a{`, name, stringMiddle `}b{`, name, stringEnd `}c"`. */
export type TokenKind =
  | 'name'
  | 'keyword'
  | 'symbol'
  | 'number'
  | 'duration'
  | 'time'
  | 'string'
  | 'stringStart'
  | 'stringMiddle'
  | 'stringEnd'
  | 'comment'
  | 'newline'
  | 'eof'
  | InvalidTokenKind;

const INVALID_TOKEN_KINDS = [
  'invalid-character',
  'invalid-number',
  'invalid-time',
  'invalid-escape',
  'unterminated-string',
] as const;

export type InvalidTokenKind = (typeof INVALID_TOKEN_KINDS)[number];

export interface Token extends Span {
  readonly kind: TokenKind;
  /** 1-based. */
  readonly column: number;
  /** As written. */
  readonly text: string;
  /**
   * The case-folded word, the ASCII form of the symbol, the contents of the string, the number,
   * the duration in milliseconds, or the minute of the day.
   */
  readonly value: string | number;
}

/** What a scanner found in a line. `end` is an index into that line. */
export type ScanResult = Pick<Token, 'kind' | 'value' | 'end'>;

export const TOP_LEVEL_KEYWORDS = ['config', 'control', 'function', 'every', 'at', 'on'] as const;

export const BLOCK_KEYWORDS = [
  'config',
  'function',
  'every',
  'at',
  'on',
  'if',
  'while',
  'for',
] as const;

/** The keywords that can start a line. */
export const STATEMENT_KEYWORDS = [
  ...TOP_LEVEL_KEYWORDS,
  'let',
  'if',
  'else',
  'end',
  'while',
  'for',
  'break',
  'continue',
  'return',
  'alert',
] as const;

/** `change`, `sunrise`, `sunset` and `hysteresis` are not reserved: each has one position only. */
export const KEYWORDS = [
  ...STATEMENT_KEYWORDS,
  'in',
  'to',
  'and',
  'or',
  'not',
  'true',
  'false',
  'null',
] as const;

export type Keyword = (typeof KEYWORDS)[number];

export function isInvalidKind(kind: TokenKind): kind is InvalidTokenKind {
  return INVALID_TOKEN_KINDS.some((invalidKind) => invalidKind === kind);
}

/** Whether `token` is the keyword or symbol `value`, rather than a string with that content. */
export function isToken(token: Token | undefined, value: string): boolean {
  return token?.value === value && (token.kind === 'symbol' || token.kind === 'keyword');
}

export function isKeywordIn(token: Token, keywords: readonly Token['value'][]): boolean {
  return token.kind === 'keyword' && keywords.includes(token.value);
}

export function isWord(token: Token): boolean {
  return token.kind === 'name' || token.kind === 'keyword';
}

export function isLineEnd(token: Token): boolean {
  return token.kind === 'newline' || token.kind === 'eof';
}

export function isOpeningBracket({ kind, value }: Token): boolean {
  return kind === 'symbol' && (value === '(' || value === '[' || value === '{');
}

export function isClosingBracket({ kind, value }: Token): boolean {
  return kind === 'symbol' && (value === ')' || value === ']' || value === '}');
}
