import { describe, expect, test } from 'vitest';
import { listTokens } from './listTokens';

function listKindsAndValues(text) {
  return listTokens(text).map(({ kind, value }) => [kind, value]);
}

test.each([
  ['21', 'number', 21],
  ['21.5', 'number', 21.5],
  ['.5', 'number', 0.5],
  ['1e-3', 'number', 0.001],
  ['0x3C', 'number', 60],
  ['0b101', 'number', 5],
  ['010', 'number', 10],
  ['500ms', 'duration', 500],
  ['5s', 'duration', 5000],
  ['10min', 'duration', 600_000],
  ['1.1h', 'duration', 3_960_000],
  ['07:30', 'time', 450],
  ['7:30', 'time', 450],
  ['23:59', 'time', 1439],
  ['"a # b"', 'string', 'a # b'],
  ["'a'", 'string', 'a'],
  [String.raw`"\{ \n \" \\"`, 'string', '{ \n " \\'],
  ['every', 'keyword', 'every'],
  ['everyday', 'name', 'everyday'],
  ['<=', 'symbol', '<='],
])('%s is one %s', (text, kind, value) => {
  expect(listKindsAndValues(text)).toEqual([[kind, value]]);
});

test.each([
  ['5sec', 'invalid-number'],
  ['1e999', 'invalid-number'],
  ['24:00', 'invalid-time'],
  ['7:5', 'invalid-time'],
  ['07:30:15', 'invalid-time'],
  ['"open', 'unterminated-string'],
  [String.raw`"C:\data"`, 'invalid-escape'],
  ['🔥', 'invalid-character'],
])('%s is one token of the kind %s', (text, kind) => {
  expect(listTokens(text)).toMatchObject([{ kind, text }]);
});

test('a comment runs to the end of its line', () => {
  expect(listTokens('# "a" end\nb').map(({ kind }) => kind)).toEqual([
    'comment',
    'newline',
    'name',
  ]);
});

test('braces in a string enclose expressions', () => {
  expect(listKindsAndValues('"a{x}b{1}c"')).toEqual([
    ['stringStart', 'a'],
    ['name', 'x'],
    ['stringMiddle', 'b'],
    ['number', 1],
    ['stringEnd', 'c'],
  ]);
});

test('an interpolation can hold a map and a string', () => {
  expect(listTokens('"{ {a: "}"}.a }!"').at(-1)).toMatchObject({ kind: 'stringEnd', value: '!' });
});

test('a string that is not closed leaves the next line alone', () => {
  expect(listTokens('"a {b\nend').at(-1)).toMatchObject({ kind: 'keyword', value: 'end' });
});

test('a token has its line, its column and its offsets in the text as written', () => {
  const token = listTokens('\ufeffa\r\n  Temp').at(-1);

  expect(token).toMatchObject({ text: 'Temp', line: 2, column: 3, start: 6, end: 10 });
});

describe('text as phones and Windows produce it', () => {
  test.each([
    ['capital letters', 'Every 5S', 'every 5s'],
    ['English curly quotes', '“hot”', '"hot"'],
    ['German curly quotes', '„hot“', '"hot"'],
    ['French quotes', '«hot»', '"hot"'],
    ['curly single quotes', '‘hot’', '"hot"'],
    ['one curly and one straight quote', '"hot”', '"hot"'],
    ['an escaped curly quote', '“a\\”b”', '"a\\"b"'],
    ['no-break and zero-width spaces', 'let\u00a0a\u202f=\u200b1', 'let a = 1'],
    ['a minus sign and a dash', '−1 – 2', '-1 - 2'],
    ['typographic operators', 'a × b ÷ c ≤ d ≥ e ≠ f', 'a * b / c <= d >= e != f'],
    ['CRLF', 'a\r\n\r\nb', 'a\n\nb'],
    ['CR', 'a\r\rb\nc', 'a\n\nb\nc'],
    ['a byte order mark', '\ufeffconfig', 'config'],
    ['an accented capital', 'LÜFTER', 'lüfter'],
    ['a decomposed accent', 'tempe\u0301rature', 'température'],
  ])('%s: the same tokens as clean text', (_case, typed, clean) => {
    expect(listKindsAndValues(typed)).toEqual(listKindsAndValues(clean));
  });

  test('the contents of a string are never altered', () => {
    const contents = 'It’s “−5\u00a0°C”, CAFE\u0301 🔥';

    expect(listKindsAndValues(`"${contents}"`)).toEqual([['string', contents]]);
  });
});
