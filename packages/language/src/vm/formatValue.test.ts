import { evaluateExpression, getOutput } from '@tinwire/simulator';
import { expect, test } from 'vitest';

test.each([
  ['21.456', '21.46'],
  ['21.5', '21.5'],
  ['21', '21'],
  ['1.005', '1.01'],
  ['0.1 + 0.2', '0.3'],
  ['-0.001', '0'],
])('interpolation shows %s as %s', async (expression, expected) => {
  expect(await evaluateExpression(`"{${expression}} °C"`)).toBe(`${expected} °C`);
});

test('escapes give a brace, a line break and a quote', async () => {
  expect(await evaluateExpression(String.raw`"\{1}\n\""`)).toBe('{1}\n"');
});

test.each(['[1, "a", true, null]', '{a: [1]}', '07:30'])('%s prints as written', async (value) => {
  expect(await evaluateExpression(value)).toBe(value);
});

test('a list that contains itself prints an ellipsis', async () => {
  expect(await getOutput('let a = [1]\nappend_item(a, a)\nprint(a)')).toEqual(['[1, […]]']);
});
