import { Lexer } from '../lexer/lexer';
import { listTokens } from '../lexer/listTokens';
import {
  isClosingBracket,
  isKeywordIn,
  isLineEnd,
  isOpeningBracket,
  isToken,
  STATEMENT_KEYWORDS,
  type Token,
} from '../lexer/token';
import { ParseError } from './parseError';
import type { TokenStream } from './tokenStream';

/** Bounds the search for a closing bracket, which would otherwise be quadratic in the errors. */
const MAX_LOOKAHEAD_LENGTH = 4000;

/** Moves `tokens` past the statement in which `error` occurred, and returns the error to report. */
export function skipInvalidStatement(
  source: string,
  tokens: TokenStream,
  firstToken: Token,
  error: ParseError,
): ParseError {
  const errorToken = tokens.current;
  const openBracket = tokens.openBrackets.at(-1);
  const statementEnd = findStatementEnd(source, firstToken, errorToken);
  const isAtEof = errorToken.kind === 'eof';
  if (openBracket && !statementEnd && (isAtEof || errorToken.line > openBracket.line)) {
    // A later line was taken for a continuation, but it is the next statement.
    if (isAtEof) tokens.seekToLineEnd(errorToken);
    else tokens.seekToLineStart(errorToken);
    const codeEnd = findCodeEnd(source, openBracket.start, tokens.current.start);
    return new ParseError('unclosed-bracket', openBracket, {}, codeEnd);
  }
  tokens.seekToLineEnd(statementEnd ?? errorToken);
  return error;
}

/** The end of the last token between `start` and `end` that is no comment or line break. */
function findCodeEnd(source: string, start: number, end: number): number {
  const lastToken = listTokens(source.slice(start, end)).findLast(
    ({ kind }) => kind !== 'comment' && kind !== 'newline',
  );
  return start + (lastToken?.end ?? 0);
}

/** Returns the first line end after `errorToken` at which all brackets are closed, if there is one. */
function findStatementEnd(source: string, firstToken: Token, errorToken: Token): Token | null {
  const lexer = new Lexer(source);
  lexer.seekToLineOf(firstToken);
  let depth = 0;
  let isAtLineStart = false;
  for (;;) {
    const token = lexer.readToken();
    const isBlockBrace = depth === 0 && isToken(token, '{') && token.start >= errorToken.start;
    if (isOpeningBracket(token) && !isBlockBrace) depth++;
    if (isClosingBracket(token)) depth--;
    if (isLineEnd(token) && depth <= 0 && token.start >= errorToken.start) return token;

    const isNextStatement = isAtLineStart && isKeywordIn(token, STATEMENT_KEYWORDS);
    const isOutOfRange = token.start > errorToken.start + MAX_LOOKAHEAD_LENGTH;
    if (token.kind === 'eof' || isNextStatement || isOutOfRange) return null;
    isAtLineStart = token.kind === 'newline';
  }
}
