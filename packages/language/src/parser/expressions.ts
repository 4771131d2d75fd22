import { isLineEnd, isWord, type Token } from '../lexer/token';
import type {
  Argument,
  BinaryOperator,
  CallExpression,
  Expression,
  Identifier,
  Literal,
  MapEntry,
  Operation,
} from './ast';
import { ParseError } from './parseError';
import { toIdentifier, type TokenStream } from './tokenStream';

const NOT_PRECEDENCE = 3;
const COMPARISON_PRECEDENCE = 4;
const NEGATION_PRECEDENCE = 11;

/** As in Python, bit operators bind tighter than comparisons: `flags & 1 == 1` tests a bit. */
const PRECEDENCES: Readonly<Record<BinaryOperator, number>> = {
  or: 1,
  and: 2,
  '==': COMPARISON_PRECEDENCE,
  '!=': COMPARISON_PRECEDENCE,
  '<': COMPARISON_PRECEDENCE,
  '<=': COMPARISON_PRECEDENCE,
  '>': COMPARISON_PRECEDENCE,
  '>=': COMPARISON_PRECEDENCE,
  '|': 5,
  '^': 6,
  '&': 7,
  '<<': 8,
  '>>': 8,
  '+': 9,
  '-': 9,
  '*': 10,
  '/': 10,
  '%': 10,
};

export function parseExpression(tokens: TokenStream): Expression {
  return parseOperators(tokens, 0);
}

/** Parses one side of a comparison. */
export function parseArithmetic(tokens: TokenStream): Expression {
  return parseOperators(tokens, COMPARISON_PRECEDENCE);
}

export function parseCall(tokens: TokenStream, callee: Identifier): CallExpression {
  return { kind: 'call', callee, arguments: parseArguments(tokens), ...tokens.getSpanFrom(callee) };
}

/** Parses `opener item, item closer`, where a trailing comma is allowed. */
export function parseDelimited<Item>(
  tokens: TokenStream,
  opener: string,
  closer: string,
  parseItem: (tokens: TokenStream) => Item,
): Item[] {
  return tokens.parseNested(() => {
    const items: Item[] = [];
    tokens.expect(opener);
    while (!tokens.accept(closer)) {
      items.push(parseItem(tokens));
      if (tokens.isAt(closer)) continue;
      const isItemNext = tokens.current.kind !== 'symbol' && tokens.current.kind !== 'keyword';
      tokens.expect(',', isItemNext ? 'expected-symbol' : 'unexpected-token');
    }
    return items;
  });
}

function getBinaryOperator({ kind, value }: Token): BinaryOperator | null {
  const isOperator = (kind === 'symbol' || kind === 'keyword') && value in PRECEDENCES;
  return isOperator ? (value as BinaryOperator) : null;
}

/** Parses operands joined by operators that bind tighter than `outerPrecedence`. */
function parseOperators(tokens: TokenStream, outerPrecedence: number): Expression {
  const firstToken = tokens.current;
  let expression = parseUnary(tokens, outerPrecedence);
  let operator = getBinaryOperator(tokens.current);
  while (operator && PRECEDENCES[operator] > outerPrecedence) {
    const precedence = PRECEDENCES[operator];
    const operations: Operation[] = [];
    while (operator && PRECEDENCES[operator] === precedence) {
      if (precedence === COMPARISON_PRECEDENCE && operations.length > 0) {
        throw tokens.createError('chained-comparison');
      }
      const { start, end, line } = tokens.advance();
      operations.push({ operator, operand: parseOperators(tokens, precedence), start, end, line });
      operator = getBinaryOperator(tokens.current);
    }
    expression = {
      kind: 'binary',
      first: expression,
      operations,
      ...tokens.getSpanFrom(firstToken),
    };
  }
  return expression;
}

function parseUnary(tokens: TokenStream, outerPrecedence: number): Expression {
  const firstToken = tokens.current;
  const isNegation = tokens.accept('-');
  if (!isNegation && !tokens.accept('not')) return parsePostfix(tokens);

  const precedence = isNegation ? NEGATION_PRECEDENCE : Math.max(NOT_PRECEDENCE, outerPrecedence);
  const operand = tokens.parseNested(() => parseOperators(tokens, precedence));
  const span = tokens.getSpanFrom(firstToken);
  if (isNegation && operand.kind === 'literal' && typeof operand.value === 'number') {
    return { ...operand, value: 0 - operand.value, ...span };
  }
  return { kind: 'unary', operator: isNegation ? '-' : 'not', operand, ...span };
}

function parsePostfix(tokens: TokenStream): Expression {
  const firstToken = tokens.current;
  const outerPeakDepth = tokens.peakDepth;
  tokens.peakDepth = tokens.depth;
  let expression = parsePrimary(tokens);
  while (tokens.isAt('.') || tokens.isAt('[')) {
    // Each step puts everything before it one level deeper in the tree.
    tokens.recordDepth(tokens.peakDepth + 1);
    expression = parseAccess(tokens, expression, firstToken);
  }
  tokens.recordDepth(outerPeakDepth);
  return expression;
}

function parseAccess(tokens: TokenStream, target: Expression, firstToken: Token): Expression {
  if (tokens.accept('[')) {
    const index = parseEnclosed(tokens, ']');
    return { kind: 'index', target, index, ...tokens.getSpanFrom(firstToken) };
  }
  tokens.expect('.');
  if (!isWord(tokens.current)) throw tokens.createError('expected-name');
  const name = toIdentifier(tokens.advance());
  if (!tokens.isAt('(')) {
    return { kind: 'field', target, field: name, ...tokens.getSpanFrom(firstToken) };
  }
  return {
    kind: 'methodCall',
    target,
    callee: name,
    arguments: parseArguments(tokens),
    ...tokens.getSpanFrom(firstToken),
  };
}

function parsePrimary(tokens: TokenStream): Expression {
  const token = tokens.current;
  switch (token.kind) {
    case 'name': {
      const name = tokens.expectName();
      return tokens.isAt('(') ? parseCall(tokens, name) : name;
    }
    case 'number':
    case 'duration':
    case 'string':
      return createLiteral(tokens.advance(), token.kind, token.value);
    case 'time':
      tokens.advance();
      return { kind: 'time', minuteOfDay: Number(token.value), ...tokens.getSpanFrom(token) };
    case 'stringStart':
      return tokens.parseNested(() => parseTemplate(tokens));
  }
  if (tokens.accept('true')) return createLiteral(token, 'bool', true);
  if (tokens.accept('false')) return createLiteral(token, 'bool', false);
  if (tokens.accept('null')) return createLiteral(token, 'null', null);
  if (tokens.accept('(')) return parseEnclosed(tokens, ')');
  if (tokens.isAt('[')) {
    const items = parseDelimited(tokens, '[', ']', parseExpression);
    return { kind: 'list', items, ...tokens.getSpanFrom(token) };
  }
  if (tokens.isAt('{')) {
    const entries = parseDelimited(tokens, '{', '}', parseMapEntry);
    return { kind: 'map', entries, ...tokens.getSpanFrom(token) };
  }
  const isValueOmitted = isLineEnd(token) || token.kind === 'symbol';
  throw tokens.createError(isValueOmitted ? 'expected-value' : 'unexpected-token');
}

function createLiteral(
  { start, end, line }: Token,
  type: Literal['type'],
  value: Literal['value'],
): Literal {
  return { kind: 'literal', type, value, start, end, line };
}

function parseEnclosed(tokens: TokenStream, closer: string): Expression {
  const expression = tokens.parseNested(() => parseExpression(tokens));
  tokens.expect(closer, 'unexpected-token');
  return expression;
}

function parseTemplate(tokens: TokenStream): Expression {
  const firstToken = tokens.current;
  const parts: Expression[] = [];
  for (;;) {
    const piece = tokens.advance();
    if (piece.value !== '') parts.push(createLiteral(piece, 'string', piece.value));
    if (piece.kind === 'stringEnd') {
      return { kind: 'template', parts, ...tokens.getSpanFrom(firstToken) };
    }
    parts.push(parseExpression(tokens));
    const { kind } = tokens.current;
    if (kind !== 'stringMiddle' && kind !== 'stringEnd') {
      throw tokens.createError('unexpected-token');
    }
  }
}

function parseMapEntry(tokens: TokenStream): MapEntry {
  const keyToken = tokens.current;
  if (!isWord(keyToken) && keyToken.kind !== 'string') throw tokens.createError('expected-name');
  tokens.advance();
  tokens.expect(':');
  const key = keyToken.kind === 'string' ? String(keyToken.value) : keyToken.text;
  return { key, value: parseExpression(tokens), ...tokens.getSpanFrom(keyToken) };
}

function parseArguments(tokens: TokenStream): Argument[] {
  let hasNamedArgument = false;
  return parseDelimited(tokens, '(', ')', () => {
    const firstToken = tokens.current;
    const expression = parseExpression(tokens);
    if (expression.kind === 'identifier' && tokens.accept(':')) {
      hasNamedArgument = true;
      return { name: expression, value: parseExpression(tokens) };
    }
    const isComplete = tokens.isAt(',') || tokens.isAt(')');
    if (hasNamedArgument && isComplete) throw new ParseError('positional-after-named', firstToken);
    return { name: null, value: expression };
  });
}
