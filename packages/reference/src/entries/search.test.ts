import { LOCALES } from '@tinwire/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getReferenceEntries } from './lookup';
import { searchReference } from './search';

function searchIds(query, locale = 'en') {
  return searchReference(query, locale).map(({ id }) => id);
}

test.each(LOCALES)('in %s, the name of an entry finds that entry first', (locale) => {
  const ids = getReferenceEntries(locale).map(({ id }) => id);

  expect(ids.map((id) => searchIds(id, locale)[0])).toEqual(ids);
});

test.each([
  ['the start of a name', 'publ', 'en', 'publish_value'],
  ['the second word of a name', 'slider', 'de', 'create_slider'],
  ['a name as a phone capitalises it', ' Publish value ', 'en', 'publish_value'],
  ['the spelling of a shop', 'HC-SR04', 'en', 'hcsr04'],
  ['a name from Arduino', 'digitalWrite', 'fr', 'output.set_state'],
  ['an operator', '==', 'en', 'operators'],
  ['its meaning in English', 'how do I send a notification', 'en', 'alert'],
  ['its meaning in German', 'warten', 'de', 'sleep'],
  ['its meaning in Spanish', 'promedio', 'es', 'compute_mean'],
  ['its meaning in French', 'nombre aléatoire', 'fr', 'random'],
  ['its meaning in Portuguese', 'distância', 'pt', 'hcsr04'],
  ['a word without its accent', 'raiz cuadrada', 'es', 'sqrt'],
  ['a word with its umlaut spelled out', 'Wuerfel', 'de', 'random'],
  ['a name with a missing letter', 'pubish', 'en', 'publish_value'],
  ['a name with two letters swapped', 'realy', 'en', 'relay'],
])('finds an entry by %s', (_case, query, locale, expectedId) => {
  expect(searchIds(query, locale)[0]).toBe(expectedId);
});

test('results are in the language of the search', () => {
  expect(searchReference('sleep', 'es')[0].summary).toBe('Espera antes de la siguiente línea');
});

test('sensors come before their methods', () => {
  const kinds = searchReference('temperature', 'en').map(({ kind }) => kind);

  expect(kinds.lastIndexOf('peripheral')).toBe(kinds.indexOf('method') - 1);
});

test.each(['', '  ', 'bluetooth', '🔥', 'x'.repeat(100_000)])('query %# finds nothing', (query) => {
  expect(searchIds(query)).toEqual([]);
});

test('any query lists each result once', () => {
  const property = fc.property(fc.string(), fc.constantFrom(...LOCALES), (query, locale) => {
    const ids = searchIds(query, locale);
    expect([...new Set(ids)]).toEqual(ids);
  });

  fc.assert(property, { seed: 20270108, numRuns: 500 });
});
