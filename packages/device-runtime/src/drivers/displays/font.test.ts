import { expect, test } from 'vitest';
import { renderText } from './font';

test('each accented letter of the five languages has a glyph', () => {
  const letters = [...'äöüßÄÖÜáéíóúñÑ¿¡àâçèêëîïôœùûÉÇãõÃÕ'];
  const fallback = renderText('?').join();
  expect(letters.filter((letter) => renderText(letter).join() === fallback)).toEqual([]);
});

test("a phone's typography is drawn as plain characters", () => {
  expect(renderText('“It’s” – 5\u00a0º')).toEqual(renderText('"It\'s" - 5 °'));
});

test('an emoji without a glyph is one question mark', () => {
  expect(renderText('🙂')).toEqual(renderText('?'));
});
