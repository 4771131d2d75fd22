import { decodeText, getFileKind, splitRows } from './fileContent';

test('the kind of a file ignores the letter case of its extension', () => {
  expect(getFileKind('IMG_0001.JPG')).toBe('picture');
});

test('text saved on Windows loses its byte order mark', () => {
  expect(decodeText(Uint8Array.of(0xef, 0xbb, 0xbf, 0x68, 0x69))).toBe('hi');
});

test.each([
  ['a zero byte', [0x68, 0x00]],
  ['invalid UTF-8', [0x68, 0xff]],
])('a file with %s is not text', (_description, bytes) => {
  expect(decodeText(Uint8Array.from(bytes))).toBeNull();
});

test('an empty line keeps its row', () => {
  expect(splitRows('one\r\n\r\ntwo')).toEqual(['one', '', 'two']);
});

test('a very long line is split into rows', () => {
  expect(splitRows('x'.repeat(4500)).map((row) => row.length)).toEqual([2000, 2000, 500]);
});
