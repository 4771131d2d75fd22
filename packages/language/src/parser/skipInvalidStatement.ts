import { Lexer } from '../lexer/lexer';
import {
  isClosingBracket,
  isKeywordIn,
  isLineEnd,
  isOpeningBracket,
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
  const statementEnd = openBracket && findStatementEnd(source, firstToken, errorToken);
  if (openBracket && !statementEnd) {
    if (errorToken.kind === 'eof') {
      tokens.seekToLineEnd(errorToken);
      return new ParseError('unclosed-bracket', openBracket, {}, errorToken.end);
    }
    if (errorToken.line > openBracket.line) {
      // That line was taken for a continuation, but it is the next statement.
      tokens.seekToLineStart(errorToken);
      return new ParseError('unclosed-bracket', openBracket, {}, tokens.current.start);
    }
  }
  tokens.seekToLineEnd(statementEnd ?? errorToken);
  return error;
}

/** Returns the first line end after `errorToken` at which all brackets are closed, if there is one. */
function findStatementEnd(source: string, firstToken: Token, errorToken: Token): Token | null {
  const lexer = new Lexer(source);
  lexer.seekToLineOf(firstToken);
  let depth = 0;
  let isAtLineStart = false;
  for (;;) {
    const token = lexer.readToken();
    if (isOpeningBracket(token)) depth++;
    if (isClosingBracket(token)) depth--;
    if (isLineEnd(token) && depth <= 0 && token.start >= errorToken.start) return token;

    const isNextStatement = isAtLineStart && isKeywordIn(token, STATEMENT_KEYWORDS);
    const isOutOfRange = token.start > errorToken.start + MAX_LOOKAHEAD_LENGTH;
    if (token.kind === 'eof' || isNextStatement || isOutOfRange) return null;
    isAtLineStart = token.kind === 'newline';
  }
}
