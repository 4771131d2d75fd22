import { parseDecimal, parseTimeOfDay } from './parseInput';

test.each([
  ['21.5', '.', 21.5],
  ['21,5', '.', 21.5],
  ['21.5', ',', 21.5],
  [' −18,4 ', ',', -18.4],
  ['.5', '.', 0.5],
  ['1,500', '.', 1500],
  ['1,500', ',', 1.5],
  ['0.125', ',', 0.125],
  ['1.013,25', ',', 1013.25],
  ['12\u202f480', ',', 12_480],
])('reads %j where the decimal separator is %j', (text, decimalSeparator, expected) => {
  expect(parseDecimal(text, decimalSeparator)).toBe(expected);
});

test.each(['', '-', 'abc', '1.2.3', '0x10', 'Infinity'])('%j is not a number', (text) => {
  expect(parseDecimal(text, '.')).toBeNull();
});

test.each([
  ['14:30', 14, 30],
  ['14.30', 14, 30],
  ['14 h 30', 14, 30],
  ['1430', 14, 30],
  ['930', 9, 30],
  ['14', 14, 0],
  ['2:30\u202fPM', 14, 30],
  ['2:30 p. m.', 14, 30],
  ['12 am', 0, 0],
])('reads the time %j', (text, hours, minutes) => {
  expect(parseTimeOfDay(text)).toEqual({ hours, minutes });
});

test.each(['', '24:00', '9:60', '9:5', '13 pm', 'noon'])('%j is not a time', (text) => {
  expect(parseTimeOfDay(text)).toBeNull();
});
