import { isLineEnd } from '../lexer/token';
import type {
  AlertStatement,
  CallExpression,
  Expression,
  PeripheralDeclaration,
  Statement,
  Trigger,
} from './ast';
import { parseArithmetic, parseCall, parseDelimited, parseExpression } from './expressions';
import { ParseError, type SyntaxErrorReason } from './parseError';
import { toIdentifier, type TokenStream } from './tokenStream';

/* The grammar of single lines: statements without a body, and the headers of blocks. */

const ALERT_OPERATORS = ['>', '>=', '<', '<='] as const;

export function parseSimpleStatement(tokens: TokenStream): Statement {
  const firstToken = tokens.current;
  if (firstToken.kind !== 'keyword') return parseAssignmentOrExpression(tokens);

  if (tokens.accept('let')) {
    const name = tokens.expectName();
    tokens.expect('=');
    return { kind: 'let', name, value: parseExpression(tokens), ...tokens.getSpanFrom(firstToken) };
  }
  if (tokens.accept('control')) {
    const name = tokens.expectName();
    const call = parseInitializerCall(tokens, 'invalid-control');
    return { kind: 'control', name, call, ...tokens.getSpanFrom(firstToken) };
  }
  if (tokens.accept('return')) {
    const value = isLineEnd(tokens.current) ? null : parseExpression(tokens);
    return { kind: 'return', value, ...tokens.getSpanFrom(firstToken) };
  }
  if (tokens.accept('break')) return { kind: 'break', ...tokens.getSpanFrom(firstToken) };
  if (tokens.accept('continue')) return { kind: 'continue', ...tokens.getSpanFrom(firstToken) };
  if (tokens.isAt('alert')) return parseAlert(tokens);
  if (tokens.isAt('else')) throw tokens.createError('unexpected-else');
  return parseAssignmentOrExpression(tokens);
}

export function parsePeripheralDeclaration(tokens: TokenStream): PeripheralDeclaration {
  const name = tokens.expectName('invalid-declaration');
  const call = parseInitializerCall(tokens, 'invalid-declaration');
  return { name, call, ...tokens.getSpanFrom(name) };
}

export function parseWhileHeader(tokens: TokenStream) {
  tokens.expect('while');
  return { kind: 'while', condition: parseExpression(tokens) } as const;
}

export function parseForHeader(tokens: TokenStream) {
  tokens.expect('for');
  const variable = tokens.expectName('invalid-loop');
  tokens.expect('in', 'invalid-loop');
  const first = parseExpression(tokens);
  if (!tokens.accept('to')) return { kind: 'forEach', variable, list: first } as const;
  return { kind: 'forRange', variable, from: first, to: parseExpression(tokens) } as const;
}

export function parseFunctionHeader(tokens: TokenStream) {
  tokens.expect('function');
  const name = tokens.expectName();
  const parameters = parseDelimited(tokens, '(', ')', () => tokens.expectName());
  return { kind: 'function', name, parameters } as const;
}

export function parseHandlerHeader(tokens: TokenStream) {
  return { kind: 'handler', trigger: parseTrigger(tokens) } as const;
}

function parseTrigger(tokens: TokenStream): Trigger {
  if (tokens.accept('every')) return { kind: 'every', period: parseExpression(tokens) };
  if (tokens.accept('at')) {
    const time = parseExpression(tokens);
    const name = time.kind === 'identifier' ? time.name : null;
    return name === 'sunrise' || name === 'sunset' ? { kind: name } : { kind: 'at', time };
  }
  tokens.expect('on');
  const first = tokens.expectName('invalid-trigger');
  if (first.name === 'change' && !tokens.isAt('.')) {
    return { kind: 'change', control: tokens.expectName('invalid-trigger') };
  }
  tokens.expect('.', 'invalid-trigger');
  const isKeyword = tokens.current.kind === 'keyword';
  const event = isKeyword ? toIdentifier(tokens.advance()) : tokens.expectName('invalid-trigger');
  return { kind: 'event', peripheral: first, event };
}

function parseInitializerCall(tokens: TokenStream, reason: SyntaxErrorReason): CallExpression {
  tokens.expect('=', reason);
  const callee = tokens.expectName(reason);
  if (!tokens.isAt('(')) throw tokens.createError(reason);
  return parseCall(tokens, callee);
}

function parseAssignmentOrExpression(tokens: TokenStream): Statement {
  const firstToken = tokens.current;
  const target = parseExpression(tokens);
  if (!tokens.isAt('=')) {
    return { kind: 'expression', expression: target, ...tokens.getSpanFrom(firstToken) };
  }
  if (target.kind !== 'identifier' && target.kind !== 'field' && target.kind !== 'index') {
    throw new ParseError('invalid-assignment', firstToken);
  }
  tokens.expect('=');
  const value = parseExpression(tokens);
  return { kind: 'assignment', target, value, ...tokens.getSpanFrom(firstToken) };
}

function parseAlert(tokens: TokenStream): AlertStatement {
  const firstToken = tokens.advance();
  const name = tokens.expectName('invalid-alert');
  const operator = ALERT_OPERATORS.find((candidate) => tokens.accept(candidate));
  const comparison = operator ? { operator, limit: parseArithmetic(tokens) } : null;
  const duration = tokens.accept('for') ? parseArithmetic(tokens) : null;

  let message: Expression | null = null;
  let hysteresis: Expression | null = null;
  while (tokens.accept(',')) {
    const option = parseExpression(tokens);
    const isHysteresis = option.kind === 'identifier' && option.name === 'hysteresis';
    if (isHysteresis && comparison && !hysteresis && tokens.accept(':')) {
      hysteresis = parseExpression(tokens);
    } else if (message) {
      throw tokens.createError('invalid-alert');
    } else {
      message = option;
    }
  }
  const isStringNext = tokens.current.kind === 'string' || tokens.current.kind === 'stringStart';
  if (isStringNext && !message) throw tokens.createError('expected-symbol', { expected: ',' });
  tokens.expectLineEnd('invalid-alert');
  const span = tokens.getSpanFrom(firstToken);
  return { kind: 'alert', name, comparison, duration, message, hysteresis, ...span };
}
