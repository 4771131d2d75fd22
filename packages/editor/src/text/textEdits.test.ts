import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeTextEdit } from './textEdits';

test('covers only the part that differs', () => {
  expect(computeTextEdit('pin: 4)', 'pin: 12)')).toEqual({ from: 5, to: 6, insert: '12' });
});

test('turns any text into any other', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', '\n') });

  fc.assert(
    fc.property(text, text, (oldText, newText) => {
      const { from, to, insert } = computeTextEdit(oldText, newText);
      expect(oldText.slice(0, from) + insert + oldText.slice(to)).toBe(newText);
    }),
    { seed: 1 },
  );
});
