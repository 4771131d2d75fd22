import { Lexer } from '../lexer/lexer';
import {
  isClosingBracket,
  isInvalidKind,
  isLineEnd,
  isOpeningBracket,
  isToken,
  type Token,
} from '../lexer/token';
import type { Identifier, Span } from './ast';
import { ParseError, type SyntaxErrorReason } from './parseError';

const MAX_NESTING_DEPTH = 64;

/** One token of lookahead over the lexer. Drops comments, and line breaks inside brackets. */
export class TokenStream {
  current: Token;
  /** The end offset of the last consumed token other than a line break. */
  previousEnd = 0;
  openBrackets: Token[] = [];
  /** The nesting depth of blocks and expressions at the current token. */
  depth = 0;
  /** The greatest depth within the operand that is being parsed. */
  peakDepth = 0;
  private readonly lexer: Lexer;

  constructor(source: string) {
    this.lexer = new Lexer(source);
    this.current = this.readSignificantToken();
  }

  /** Consumes the current token and returns it. */
  advance(): Token {
    const token = this.current;
    if (isOpeningBracket(token)) this.openBrackets.push(token);
    else if (isClosingBracket(token)) this.openBrackets.pop();
    if (token.kind !== 'newline') this.previousEnd = token.end;
    this.current = this.readSignificantToken();
    return token;
  }

  isAt(value: string): boolean {
    return isToken(this.current, value);
  }

  /** Consumes the keyword or symbol `value` if it is next. */
  accept(value: string): boolean {
    const isNext = isToken(this.current, value);
    if (isNext) this.advance();
    return isNext;
  }

  expect(value: string, reason: SyntaxErrorReason = 'expected-symbol'): void {
    if (!this.accept(value)) throw this.createError(reason, { expected: value });
  }

  expectName(reason: SyntaxErrorReason = 'expected-name'): Identifier {
    if (this.current.kind === 'name') return toIdentifier(this.advance());
    const isKeyword = this.current.kind === 'keyword' && reason === 'expected-name';
    throw this.createError(isKeyword ? 'keyword-as-name' : reason);
  }

  expectLineEnd(reason: SyntaxErrorReason = 'unexpected-token'): void {
    if (!isLineEnd(this.current)) throw this.createError(reason);
  }

  /** Returns the first token of the next line that has one. */
  skipBlankLines(): Token {
    while (this.current.kind === 'newline') this.advance();
    return this.current;
  }

  /** The span from the start of `first` to the end of the last consumed token. */
  getSpanFrom(first: Span): Span {
    return { start: first.start, end: this.previousEnd, line: first.line };
  }

  /** An error at the current token. If that token is invalid, its own fault is the cause. */
  createError(reason: SyntaxErrorReason, parameters: Record<string, string> = {}): ParseError {
    const { kind } = this.current;
    const cause = isInvalidKind(kind) ? kind : reason;
    return new ParseError(cause, this.current, parameters, this.previousEnd);
  }

  /** Runs `parse` one nesting level deeper. */
  parseNested<Node>(parse: () => Node): Node {
    this.recordDepth(++this.depth);
    try {
      return parse();
    } finally {
      this.depth--;
    }
  }

  recordDepth(depth: number): void {
    if (depth > MAX_NESTING_DEPTH) {
      throw new ParseError('nesting', this.current, { limit: MAX_NESTING_DEPTH });
    }
    if (depth > this.peakDepth) this.peakDepth = depth;
  }

  /** Forgets the open brackets and continues from the first token on the line of `token`. */
  seekToLineStart(token: Token): void {
    this.openBrackets = [];
    this.lexer.seekToLineOf(token);
    this.current = this.readSignificantToken();
  }

  /** Forgets the open brackets and continues from the end of the line of `token`. */
  seekToLineEnd(token: Token): void {
    this.seekToLineStart(token);
    while (!isLineEnd(this.current)) {
      this.previousEnd = this.current.end;
      this.current = this.readSignificantToken();
    }
  }

  private readSignificantToken(): Token {
    let token = this.lexer.readToken();
    while (token.kind === 'comment' || (token.kind === 'newline' && this.openBrackets.length > 0)) {
      token = this.lexer.readToken();
    }
    return token;
  }
}

export function toIdentifier({ value, text, start, end, line }: Token): Identifier {
  return { kind: 'identifier', name: String(value), text, start, end, line };
}
