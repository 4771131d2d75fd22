import { evaluateExpression, getFirstError, getOutput } from '@tinwire/simulator';
import { expect, test } from 'vitest';

test.each([
  ['get_length("Tin")', '3'],
  ['get_length([4, 8])', '2'],
  ['get_length({a: 1})', '1'],
  ['get_length(null)', 'null'],
  ['format_number(3.1, decimals: 3)', '3.100'],
  ['format_number(-0.2)', '0'],
  ['parse_number(" 21.5\\n")', '21.5'],
  ['parse_number("−21,5")', '-21.5'],
  ['parse_number("21 °C")', 'null'],
  ['parse_number("")', 'null'],
  ['split_string("a;;b", ";")', '["a", "", "b"]'],
  ['slice_string("Tinwire", 0, 3)', 'Tin'],
  ['slice_string("Tinwire", -4)', 'wire'],
  ['create_position(52.5201, 13.4)', '(52.5201, 13.4)'],
  ['create_position(52.5, 13.4).lon', '13.4'],
  ['create_position(null, 13.4)', 'null'],
])('%s is %s', async (expression, expected) => {
  expect(await evaluateExpression(expression)).toBe(expected);
});

test('append_item adds to the end', async () => {
  expect(await getOutput('let list = [1]\nappend_item(list, 2)\nprint(list)')).toEqual(['[1, 2]']);
});

test('remove_item gives the removed item', async () => {
  expect(await evaluateExpression('remove_item([1, 2], 0)')).toBe('1');
});

test('remove_item shortens the list', async () => {
  expect(await getOutput('let list = [1, 2]\nremove_item(list, 0)\nprint(list)')).toEqual(['[2]']);
});

test('remove_item on an empty list is an error', async () => {
  expect(await getFirstError('remove_item([], 0)')).toMatchObject({ code: 'index-out-of-range' });
});
