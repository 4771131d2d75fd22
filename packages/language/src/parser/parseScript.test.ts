import { describe, expect, test } from 'vitest';
import { parseScript } from './parseScript';

function expectParseError(source, expectedError) {
  expect(() => [...parseScript(source)]).toThrow(expect.objectContaining(expectedError));
}

test.each([
  ['let a = 1', { kind: 'let', name: { name: 'a' }, value: { value: 1 } }],
  ['a[0] = 1', { kind: 'assignment', target: { kind: 'index' } }],
  ['print(1)', { kind: 'expression', expression: { kind: 'call' } }],
  [
    'while a\nbreak\ncontinue\nend',
    { kind: 'while', body: [{ kind: 'break' }, { kind: 'continue' }] },
  ],
  ['for i in 1 to 10\nend', { kind: 'forRange', from: { value: 1 }, to: { value: 10 } }],
  ['for item in items\nend', { kind: 'forEach', list: { name: 'items' } }],
  [
    'function f(a, b)\nreturn\nend',
    { parameters: [{ name: 'a' }, { name: 'b' }], body: [{ value: null }] },
  ],
  ['control a = create_switch()', { kind: 'control', call: { callee: { name: 'create_switch' } } }],
  ['config\nled = output(4)\nend', { kind: 'config', declarations: [{ name: { name: 'led' } }] }],
  ['every 5s\nend', { trigger: { kind: 'every', period: { value: 5000 } } }],
  ['at 07:30\nend', { trigger: { kind: 'at', time: { minuteOfDay: 450 } } }],
  ['at sunrise\nend', { trigger: { kind: 'sunrise' } }],
  ['at Sunset\nend', { trigger: { kind: 'sunset' } }],
  ['on change target\nend', { trigger: { kind: 'change', control: { name: 'target' } } }],
  ['on door.press\nend', { trigger: { peripheral: { name: 'door' }, event: { name: 'press' } } }],
  ['on change.press\nend', { trigger: { kind: 'event', peripheral: { name: 'change' } } }],
  ['alert open', { kind: 'alert', name: { name: 'open' }, comparison: null }],
])('parses %j', (source, expected) => {
  expect([...parseScript(source)]).toMatchObject([expected]);
});

test('an alert takes a limit, a duration, a message and a hysteresis', () => {
  const [alert] = parseScript('alert temp <= -12 for 10min, "Cold", hysteresis: 2');

  expect(alert).toMatchObject({
    comparison: { operator: '<=', limit: { value: -12 } },
    duration: { value: 600_000 },
    message: { value: 'Cold' },
    hysteresis: { value: 2 },
  });
});

test('one end closes an if with all its branches', () => {
  expect([...parseScript('if a\nelse if b\nelse\nprint(1)\nend')]).toMatchObject([
    {
      branches: [{ condition: { name: 'a' } }, { condition: { name: 'b' } }],
      elseBody: [{ line: 4 }],
    },
  ]);
});

test('indentation has no meaning', () => {
  expect([...parseScript('    if a\nprint(1)\n\t\tend\n        print(2)')]).toMatchObject([
    { branches: [{ body: [{ line: 2 }] }] },
    { line: 4 },
  ]);
});

test('comments and blank lines are no statements', () => {
  expect([...parseScript('\n# a\n  \n')]).toEqual([]);
});

test('yields a statement before it reads the next one', () => {
  const statements = parseScript('print(1)\n???');

  expect(statements.next().value).toMatchObject({ kind: 'expression' });
  expect(() => statements.next()).toThrow('invalid-character at line 2, column 1');
});

test.each([
  ['print(1) print(2)', 'unexpected-token'],
  ['let a = 1 +\n2', 'expected-value'],
  ['let = 1', 'expected-name'],
  ['let a 1', 'expected-symbol'],
  ['let end = 1', 'keyword-as-name'],
  ['if a', 'missing-end'],
  ['end', 'unexpected-end'],
  ['else', 'unexpected-else'],
  ['if a\nelse\nelse\nend', 'unexpected-else'],
  ['round(decimals: 1, 2)', 'positional-after-named'],
  ['print(1 < a < 3)', 'chained-comparison'],
  ['f() = 1', 'invalid-assignment'],
  ['config\n  led = 4\nend', 'invalid-declaration'],
  ['control a = 5', 'invalid-control'],
  ['on door\nend', 'invalid-trigger'],
  ['for i = 1 to 3\nend', 'invalid-loop'],
  ['alert temp == 30', 'invalid-alert'],
  ['alert open, hysteresis: 1', 'invalid-alert'],
])('rejects %j as %s', (source, reason) => {
  expectParseError(source, { code: 'syntax-error', reason });
});

test.each([
  'every 1s\nend',
  'at 07:30\nend',
  'on a.press\nend',
  'function f()\nend',
  'control a = f()',
])('%j is allowed at the top level only', (statement) => {
  expectParseError(`if true\n  ${statement}\nend`, { reason: 'top-level-only' });
});

describe.each([
  ['blocks', (depth) => 'if a\n'.repeat(depth) + 'end\n'.repeat(depth)],
  ['parentheses', (depth) => `${'('.repeat(depth)}1${')'.repeat(depth)}`],
  ['lists', (depth) => '['.repeat(depth) + ']'.repeat(depth)],
  ['negations', (depth) => `${'not '.repeat(depth)}a`],
  ['fields', (depth) => `a${'.b'.repeat(depth)}`],
  ['interpolations', (depth) => `${'"{'.repeat(depth)}1${'}"'.repeat(depth)}`],
])('nested %s', (_construct, createSource) => {
  test('are allowed 64 deep', () => {
    expect([...parseScript(createSource(64))]).toHaveLength(1);
  });

  test.each([65, 20_000])('are refused %i deep', (depth) => {
    expectParseError(createSource(depth), { code: 'limit-exceeded' });
  });
});

test('a long chain of operators does not count as nesting', () => {
  const [{ expression }] = parseScript(`1${' + 1'.repeat(20_000)}`);

  expect(expression.operations).toHaveLength(20_000);
});
