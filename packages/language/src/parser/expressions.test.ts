import { expect, test } from 'vitest';
import { parseScript } from './parseScript';

function parseExpression(source) {
  const [statement] = parseScript(source);
  return statement.expression;
}

/** Writes `source` with parentheses around each operation. */
function addParentheses(source, node = parseExpression(source)) {
  if (node.kind === 'unary') return `(${node.operator} ${addParentheses(source, node.operand)})`;
  if (node.kind !== 'binary') return source.slice(node.start, node.end);
  return node.operations.reduce(
    (left, { operator, operand }) => `(${left} ${operator} ${addParentheses(source, operand)})`,
    addParentheses(source, node.first),
  );
}

test.each([
  ['a + b * c', '(a + (b * c))'],
  ['(a + b) * c', '((a + b) * c)'],
  ['a - b - c', '((a - b) - c)'],
  ['a / b % c', '((a / b) % c)'],
  ['-a * b', '((- a) * b)'],
  ['a or b and c', '(a or (b and c))'],
  ['not a and b', '((not a) and b)'],
  ['not a == b', '(not (a == b))'],
  ['a < b and c != d', '((a < b) and (c != d))'],
  ['a & 1 == 1', '((a & 1) == 1)'],
  ['a | b ^ c & d', '(a | (b ^ (c & d)))'],
  ['a << 8 | b >> c + 1', '((a << 8) | (b >> (c + 1)))'],
])('%s means %s', (source, expected) => {
  expect(addParentheses(source)).toBe(expected);
});

test('a minus sign is part of a literal', () => {
  expect(parseExpression('-5s')).toMatchObject({ kind: 'literal', type: 'duration', value: -5000 });
});

test('fields and indexes apply from left to right', () => {
  expect(parseExpression('data.list[0].temp')).toMatchObject({
    field: { text: 'temp' },
    target: { index: { value: 0 }, target: { field: { text: 'list' }, target: { name: 'data' } } },
  });
});

test.each([
  ['keeps its letter case', '{Temp: 1}', 'Temp'],
  ['may be a keyword', '{end: 1}', 'end'],
  ['may be a string', '{"X-Key": 1}', 'X-Key'],
])('a map key %s', (_rule, source, key) => {
  expect(parseExpression(source).entries).toMatchObject([{ key }]);
});

test('a call takes positional arguments, then named ones', () => {
  expect(parseExpression('round(x, Decimals: 1)').arguments).toMatchObject([
    { name: null, value: { name: 'x' } },
    { name: { name: 'decimals' }, value: { value: 1 } },
  ]);
});

test('a call after a dot is a method call', () => {
  expect(parseExpression('fan.set_state(true)')).toMatchObject({
    kind: 'methodCall',
    target: { name: 'fan' },
    callee: { name: 'set_state' },
  });
});

test('a string with braces is a template of its parts', () => {
  const { parts } = parseExpression('"It is {temp + 1} °C"');

  expect(parts).toMatchObject([{ value: 'It is ' }, { kind: 'binary' }, { value: ' °C' }]);
});

test.each([
  ['line breaks', '[\n  1,\n\n  2\n]'],
  ['a comment', '[1, # first\n  2]'],
  ['a trailing comma', '[1, 2,]'],
])('a list may contain %s', (_case, source) => {
  expect(parseExpression(source).items).toMatchObject([{ value: 1 }, { value: 2 }]);
});
