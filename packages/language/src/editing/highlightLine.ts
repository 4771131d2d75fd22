import { listTokens } from '../lexer/listTokens';
import { isToken, type Token } from '../lexer/token';

export interface HighlightSpan {
  readonly from: number;
  readonly to: number;
  readonly kind: 'keyword' | 'command' | 'literal' | 'string' | 'argument' | 'comment';
}

const CONSTANTS: readonly Token['value'][] = ['true', 'false', 'null'];

/** Colours one line, which needs no state because no token spans lines. Plain text has no span. */
export function highlightLine(text: string): HighlightSpan[] {
  const tokens = listTokens(text);
  return tokens.flatMap((token, index) => {
    const kind = classifyToken(token, tokens[index - 1], tokens[index + 1]);
    return kind && token.end > token.start ? [{ from: token.start, to: token.end, kind }] : [];
  });
}

function classifyToken(token: Token, previous?: Token, next?: Token): HighlightSpan['kind'] | null {
  switch (token.kind) {
    case 'name':
    case 'keyword':
      return classifyWord(token, previous, next);
    case 'number':
    case 'duration':
    case 'time':
      return 'literal';
    case 'string':
    case 'stringStart':
    case 'stringMiddle':
    case 'stringEnd':
    case 'unterminated-string':
    case 'invalid-escape':
      return 'string';
    case 'comment':
      return 'comment';
    default:
      return null;
  }
}

function classifyWord({ kind, value }: Token, previous?: Token, next?: Token) {
  if (kind === 'keyword' && !isToken(previous, '.')) {
    return CONSTANTS.includes(value) ? 'literal' : 'keyword';
  }
  if (isToken(next, '(')) return 'command';
  if (isToken(next, ':')) return 'argument';
  const isChange = value === 'change' && isToken(previous, 'on') && !isToken(next, '.');
  const isSunEvent = (value === 'sunrise' || value === 'sunset') && isToken(previous, 'at');
  return isChange || isSunEvent ? 'keyword' : null;
}
