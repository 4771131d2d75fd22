import {
  BLOCK_KEYWORDS,
  isKeywordIn,
  isToken,
  TOP_LEVEL_KEYWORDS,
  type Token,
} from '../lexer/token';
import { ParseError } from './parseError';
import { skipInvalidStatement } from './skipInvalidStatement';
import { TokenStream } from './tokenStream';

/** Receives a syntax error, and the offsets of the text that the parser skipped because of it. */
export type ParseErrorHandler = (
  error: ParseError,
  skipped: { start: number; end: number },
) => void;

interface OpenBlock {
  readonly opener: Token;
  hasInvalidHeader: boolean;
  hasIndentedLine: boolean;
  /** The offset at which the indentation suggests that the block ends. */
  dedentOffset: number | null;
}

/**
 * Parses the line and block structure, and recovers from errors so that one mistake gives one
 * error. Indentation has no meaning in a valid script: it only decides at which block a missing
 * `end` is reported, and whether an invalid line opens a block.
 */
export class BlockParser {
  readonly tokens: TokenStream;
  private readonly openBlocks: OpenBlock[] = [];
  /** Closed blocks of this top-level statement that seem to have taken an outer block's `end`. */
  private suspectBlocks: OpenBlock[] = [];
  /** How many surplus `end` lines the errors so far could account for. */
  private toleratedEndCount = 0;

  constructor(
    private readonly source: string,
    private readonly handleError?: ParseErrorHandler,
  ) {
    this.tokens = new TokenStream(source);
  }

  get isAtTopLevel(): boolean {
    return this.openBlocks.length === 0;
  }

  /** Reports an error after which parsing continues in place. */
  reportError(error: ParseError): void {
    if (!this.handleError) throw error;
    this.handleError(error, error.span);
  }

  /** Parses the rest of a line with `parse`. After a syntax error, skips it and returns `null`. */
  parseLine<Node>(parse: (tokens: TokenStream) => Node): Node | null {
    const firstToken = this.tokens.current;
    try {
      const node = parse(this.tokens);
      this.tokens.expectLineEnd();
      return node;
    } catch (error) {
      const isSyntaxError = error instanceof ParseError && error.code === 'syntax-error';
      if (!isSyntaxError || !this.handleError) throw error;
      const cause = skipInvalidStatement(this.source, this.tokens, firstToken, error);
      const block = this.openBlocks.at(-1);
      if (block?.opener.line === firstToken.line) block.hasInvalidHeader = true;
      this.handleError(cause, { start: firstToken.start, end: this.tokens.current.start });
      return null;
    }
  }

  /** Parses a block's contents and its `end`. */
  parseBlock<Contents>(
    opener: Token,
    parseContents: () => Contents,
    { hasInvalidHeader = false } = {},
  ): Contents {
    if (this.isAtTopLevel) this.suspectBlocks = [];
    const block: OpenBlock = {
      opener,
      hasInvalidHeader,
      hasIndentedLine: false,
      dedentOffset: null,
    };
    this.openBlocks.push(block);
    const contents = this.tokens.parseNested(parseContents);
    this.openBlocks.pop();
    this.parseEnd(block);
    return contents;
  }

  /** Parses the lines of the innermost block up to its `end` or `else`. */
  parseBody<Node>(parseItem: (parser: BlockParser) => Node | null): Node[] {
    const nodes: Node[] = [];
    for (;;) {
      const token = this.tokens.skipBlankLines();
      this.recordIndentation(token);
      if (this.isBodyEnd(token)) return nodes;
      const node = parseItem(this);
      if (node) nodes.push(node);
    }
  }

  /** Guesses whether the invalid line that starts with `firstToken` was meant to open a block. */
  isBlockOpener(firstToken: Token): boolean {
    if (isKeywordIn(firstToken, BLOCK_KEYWORDS)) return true;
    // A misspelled `else` is in line with its `if`, and opens no block of its own.
    if (this.openBlocks.at(-1)?.opener.column === firstToken.column) return false;
    const nextToken = this.tokens.skipBlankLines();
    return nextToken.kind !== 'eof' && nextToken.column > firstToken.column;
  }

  tolerateSurplusEnd(): void {
    this.toleratedEndCount++;
  }

  skipSurplusEnd(): void {
    const token = this.tokens.current;
    if (this.toleratedEndCount > 0) this.toleratedEndCount--;
    else this.reportError(new ParseError('unexpected-end', token));
    this.tokens.seekToLineEnd(token);
  }

  private recordIndentation(token: Token): void {
    const block = this.openBlocks.at(-1);
    if (!block || block.dedentOffset !== null || token.kind === 'eof') return;
    const indentation = token.column - block.opener.column;
    if (indentation > 0) {
      block.hasIndentedLine = true;
      return;
    }
    const isAlignedCloser = indentation === 0 && (isCloser(token) || isToken(token, 'else'));
    if (!isAlignedCloser && (block.hasIndentedLine || block.hasInvalidHeader)) {
      block.dedentOffset = this.tokens.previousEnd;
    }
  }

  private isBodyEnd(token: Token): boolean {
    if (token.kind === 'eof' || isCloser(token)) return true;
    if (token.kind !== 'keyword') return false;
    if (token.value === 'else') return this.openBlocks.some(({ opener }) => opener.value === 'if');
    const opener = this.openBlocks[0]?.opener;
    const isAtMargin = opener !== undefined && token.column <= opener.column;
    return isAtMargin && (opener.value === 'config' || isKeywordIn(token, TOP_LEVEL_KEYWORDS));
  }

  private parseEnd(block: OpenBlock): void {
    if (isCloser(this.tokens.current)) {
      if (block.dedentOffset !== null) this.suspectBlocks.push(block);
      this.parseLine((tokens) => tokens.expect('end'));
      return;
    }
    const { opener, hasInvalidHeader, dedentOffset } = this.suspectBlocks.shift() ?? block;
    this.tolerateSurplusEnd();
    if (hasInvalidHeader) return;
    this.reportError(
      new ParseError('missing-end', opener, {}, dedentOffset ?? this.tokens.previousEnd),
    );
  }
}

/** A `}` at the start of a line is an error, but it was meant to close a block. */
function isCloser(token: Token): boolean {
  return isToken(token, 'end') || isToken(token, '}');
}
