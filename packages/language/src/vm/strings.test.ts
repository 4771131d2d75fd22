import { evaluateExpression } from '@tinwire/simulator';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sliceCharacters } from './strings';

test.each([
  ['get_length("a🙂b")', '3'],
  ['"a🙂b"[1]', '🙂'],
  ['slice_string("a🙂b", 0, 2)', 'a🙂'],
  ['split_string("a🙂", "")', '["a", "🙂"]'],
])('an emoji is one character in %s', async (expression, expected) => {
  expect(await evaluateExpression(expression)).toBe(expected);
});

test('slicing a string is slicing the list of its characters', () => {
  const index = fc.integer({ min: -12, max: 12 });
  const property = fc.property(
    fc.array(fc.constantFrom('a', 'ü', '🙂')),
    index,
    index,
    (characters, from, until) => {
      expect(sliceCharacters(characters.join(''), from, until)).toBe(
        characters.slice(from, until).join(''),
      );
    },
  );
  fc.assert(property, { seed: 3 });
});
