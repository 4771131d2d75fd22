import { expect, test } from 'vitest';
import { computeDiffRows } from './diffRows';

function createLines(prefix, lineCount) {
  return Array.from({ length: lineCount }, (_, index) => `${prefix}${index + 1}`).join('\n');
}

test('shows a changed line as removed and added', () => {
  expect(computeDiffRows('a\nb', 'a\nc')).toEqual([
    { kind: 'unchanged', lineNumber: 1, text: 'a' },
    { kind: 'removed', lineNumber: 2, text: 'b' },
    { kind: 'added', lineNumber: 2, text: 'c' },
  ]);
});

test('ignores a difference in line endings', () => {
  expect(computeDiffRows('a\r\nb\r\n', 'a\nb')).toEqual([]);
});

test('collapses unchanged lines further than three lines from a change', () => {
  const oldText = createLines('line', 20);

  const rows = computeDiffRows(oldText, oldText.replace('line10', 'changed'));

  expect(rows.at(0)).toEqual({ kind: 'collapsed', lineCount: 6 });
  expect(rows.at(-1)).toEqual({ kind: 'collapsed', lineCount: 7 });
});

test('lists every line of two long unrelated texts', () => {
  expect(computeDiffRows(createLines('a', 2000), createLines('b', 2000))).toHaveLength(4000);
});
