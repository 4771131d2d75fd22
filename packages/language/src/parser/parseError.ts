import type { InvalidTokenKind, Token } from '../lexer/token';

export type SyntaxErrorReason =
  | InvalidTokenKind
  | 'unexpected-token'
  | 'expected-symbol'
  | 'expected-value'
  | 'expected-name'
  | 'keyword-as-name'
  | 'unclosed-bracket'
  | 'missing-end'
  | 'unexpected-end'
  | 'unexpected-else'
  | 'top-level-only'
  | 'positional-after-named'
  | 'chained-comparison'
  | 'invalid-assignment'
  | 'invalid-declaration'
  | 'invalid-control'
  | 'invalid-trigger'
  | 'invalid-loop'
  | 'invalid-alert';

/** `parameters.reason` selects the message of `code`. */
export class ParseError extends Error {
  readonly code: 'syntax-error' | 'limit-exceeded';
  readonly parameters: Record<string, string | number>;

  /** @param insertionOffset Where the missing text belongs, if the reason is that text is missing. */
  constructor(
    readonly reason: SyntaxErrorReason | 'nesting',
    readonly span: Token,
    parameters: Record<string, string | number> = {},
    readonly insertionOffset = span.start,
  ) {
    super(`${reason} at line ${span.line}, column ${span.column}`);
    this.code = reason === 'nesting' ? 'limit-exceeded' : 'syntax-error';
    this.parameters = { reason, found: abbreviateText(span.text), ...parameters };
  }
}

const MAX_QUOTED_LENGTH = 40;

/** Shortens source text that a message quotes. */
export function abbreviateText(text: string): string {
  if (text.length <= MAX_QUOTED_LENGTH) return text;
  // The cut may split the last code point, so that one is dropped.
  return `${[...text.slice(0, MAX_QUOTED_LENGTH)].slice(0, -1).join('')}…`;
}
