import { Lexer } from './lexer';
import type { Token } from './token';

/** Every token of `text` before the end, including comments and line breaks. */
export function listTokens(text: string): Token[] {
  const lexer = new Lexer(text);
  const tokens: Token[] = [];
  for (let token = lexer.readToken(); token.kind !== 'eof'; token = lexer.readToken()) {
    tokens.push(token);
  }
  return tokens;
}
