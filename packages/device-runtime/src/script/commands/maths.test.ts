import { evaluateExpression, getFirstError, getOutput } from '@tinwire/simulator';
import { expect, test } from 'vitest';

test.each([
  ['abs(-1.5)', '1.5'],
  ['round(2.5)', '3'],
  ['round(-2.5)', '-3'],
  ['round(21.56, decimals: 1)', '21.6'],
  ['floor(-1.1)', '-2'],
  ['ceil(1.1)', '2'],
  ['min(3, 1, 2)', '1'],
  ['min([3, 1, 2])', '1'],
  ['max(3, 7)', '7'],
  ['max([3, 7], 9)', '9'],
  ['clamp(130, 0, 100)', '100'],
  ['clamp(-5, 0, 100)', '0'],
  ['sqrt(16)', '4'],
  ['pow(2, 10)', '1024'],
  ['sin(3.14159 / 2)', '1'],
  ['cos(3.14159)', '-1'],
  ['map_range(3.6, 3, 4.2, 0, 100)', '50'],
  ['map_range(25, 100, 0, 0, 10)', '7.5'],
  ['compute_mean([1, 2, 6])', '3'],
])('%s is %s', async (expression, expected) => {
  expect(await evaluateExpression(expression)).toBe(expected);
});

test.each([
  'round(null)',
  'max(1, null)',
  'clamp(null, 0, 1)',
  'compute_mean([1, null])',
  'compute_mean([])',
  'min([])',
  'map_range(1, 2, 2, 0, 1)',
])('%s is null', async (expression) => {
  expect(await evaluateExpression(expression)).toBe('null');
});

test('random covers exactly its half-open range', async () => {
  const output = await getOutput('for i in 1 to 200\nprint(floor(random(1, 4)))\nend');
  expect(new Set(output)).toEqual(new Set(['1', '2', '3']));
});

test.each([
  ['sqrt("4")', 'wrong-argument-type'],
  ['round(1, decimals: -1)', 'argument-too-small'],
  ['round(1, decimals: 11)', 'argument-too-large'],
  ['round(1, decimals: 0.5)', 'argument-not-integer'],
])('%s fails with %s', async (source, code) => {
  expect(await getFirstError(source)).toMatchObject({ code, line: 1 });
});
