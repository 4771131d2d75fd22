import { expect, test } from 'vitest';
import { isKnownCommand, listCommandNames } from './commandNames';

test('lists each command, peripheral type and method once', () => {
  const source = 'fan = relay(4)\nPrint("{round(1)}")\nprint(fan.spin())';

  expect(listCommandNames(source)).toEqual(['relay', 'print', 'round', 'spin']);
});

test("leaves out the script's own functions", () => {
  expect(listCommandNames('blink()\nfunction blink()\nend')).toEqual([]);
});

test('leaves out comments, strings and keywords before a bracket', () => {
  expect(listCommandNames('# a()\nif (x == "b()")')).toEqual([]);
});

test.each([
  ['sleep', true],
  ['BME280', true],
  ['set_state', true],
  ['delay', false],
  ['constructor', false],
])('whether %s is known: %s', (name, expected) => {
  expect(isKnownCommand(name)).toBe(expected);
});
