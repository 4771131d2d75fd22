import { evaluateExpression, getFirstError, getOutput } from '@tinwire/simulator';
import { describe, expect, test } from 'vitest';

async function expectValue(expression, expected) {
  expect(await evaluateExpression(expression)).toBe(expected);
}

describe('arithmetic', () => {
  test.each([
    ['1 + 2 * 3', '7'],
    ['(1 + 2) * 3', '9'],
    ['10 - 3 - 2', '5'],
    ['7 / 2', '3.5'],
    ['7 % 3', '1'],
    ['-1 % 3', '2'],
    ['-(2 + 3)', '-5'],
    ['0x3C', '60'],
    ['2min + 500ms', '120500'],
  ])('%s is %s', expectValue);

  test.each([
    ['12 & 10', '8'],
    ['12 | 10', '14'],
    ['12 ^ 10', '6'],
    ['1 << 8 | 2', '258'],
    ['-16 >> 2', '-4'],
  ])('bitwise %s is %s', expectValue);

  test('+ with a string concatenates', () => expectValue('"t=" + 21.456', 't=21.46'));

  test('operands of the wrong type are an error that names both types', async () => {
    expect(await getFirstError('print([1] * true)')).toMatchObject({
      code: 'wrong-operand-types',
      parameters: { operator: '*', leftType: 'list', rightType: 'bool' },
    });
  });
});

describe('comparison', () => {
  test.each([
    ['1 < 2', 'true'],
    ['2 <= 2', 'true'],
    ['2 > 2', 'false'],
    ['2 >= 3', 'false'],
    ['"a" < "b"', 'true'],
    ['07:30 < 18:00', 'true'],
    ['1 == "1"', 'false'],
    ['1 != 2', 'true'],
    ['07:30 == 07:30', 'true'],
    ['[1, {a: 2}] == [1, {a: 2}]', 'true'],
    ['{a: null} == {b: null}', 'false'],
    ['create_position(1, 2) == create_position(1, 2)', 'true'],
  ])('%s is %s', expectValue);

  test('comparing lists that contain themselves ends', async () => {
    const source = 'let a = []\nlet b = []\nappend_item(a, a)\nappend_item(b, b)\nprint(a == b)';
    expect(await getOutput(source)).toEqual(['true']);
  });
});

describe('logic', () => {
  test.each([
    ['true and false', 'false'],
    ['false or true', 'true'],
    ['not true', 'false'],
    ['true or false and false', 'true'],
  ])('%s is %s', expectValue);

  test.each(['false and', 'true or'])('"%s" skips its right operand', async (start) => {
    const source = `function probe()\nprint("called")\nend\nlet result = ${start} probe()`;
    expect(await getOutput(source)).toEqual([]);
  });
});

describe('missing values', () => {
  test.each(['1 / 0', '0 / 0', '1 % 0', '1e308 * 10', 'sqrt(-1)'])(
    'the non-finite result of %s is null',
    (expression) => expectValue(expression, 'null'),
  );

  test.each([
    'null + 1',
    '2 * null',
    '-null',
    'null & 1',
    'null > 30',
    '30 <= null',
    'not null',
    'null and true',
    'false or null',
    '"a" + null',
  ])('%s depends on null and is null', (expression) => expectValue(expression, 'null'));

  test.each([
    ['null and false', 'false'],
    ['null or true', 'true'],
    ['null == null', 'true'],
    ['0 == null', 'false'],
    ['0 != null', 'true'],
  ])('%s does not depend on a missing value and is %s', expectValue);
});
