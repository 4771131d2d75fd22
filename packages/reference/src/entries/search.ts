import { COMMAND_ALIASES, PERIPHERAL_ALIASES } from '@tinwire/language';
import type { Locale } from '@tinwire/protocol';
import MiniSearch from 'minisearch';
import { TEXTS } from '../texts';
import { cacheByLocale } from './cacheByLocale';
import { SECONDARY_KEYWORDS } from './keywordDefinitions';
import { findReferenceEntry, getReferenceEntries } from './lookup';
import type { ReferenceEntry } from './types';

const MAX_QUERY_LENGTH = 100;
/** With fewer letters left unchanged, a correction usually makes another word. */
const MIN_UNEDITED_LENGTH = 3;

/** Maps names that other languages and shops use to entry ids. */
const ALIASES: Readonly<Record<string, string>> = {
  ...COMMAND_ALIASES,
  ...PERIPHERAL_ALIASES,
  ...SECONDARY_KEYWORDS,
  setup: 'config',
  loop: 'every',
  pinmode: 'config',
  digitalwrite: 'output.set_state',
  digitalread: 'input.read_state',
  analogwrite: 'pwm.set_level',
  analogread: 'analog.read_level',
  virtualwrite: 'publish_value',
};

export function listAliases(id: string): string[] {
  return Object.keys(ALIASES).filter((alias) => ALIASES[alias] === id);
}

/** Splits `text` into lower-case words without accents. */
function splitWords(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  return plainText.replaceAll('ß', 'ss').match(/[a-z0-9]+/g) ?? [];
}

const getStopWords = cacheByLocale((locale) => new Set(TEXTS[locale].stopWords.split(' ')));

/** Drops the stop words, unless there are no others. */
function listSignificantWords(text: string, locale: Locale): string[] {
  const stopWords = getStopWords(locale);
  const words = splitWords(text);
  const significantWords = words.filter((word) => !stopWords.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

const getIndex = cacheByLocale((locale) => {
  const index = new MiniSearch({
    fields: ['id', 'summary', 'terms'],
    tokenize: (text) => listSignificantWords(text, locale),
    processTerm: (word) => word,
    searchOptions: { prefix: true, boost: { id: 2 } },
  });
  for (const { id, summary, terms = '' } of getReferenceEntries(locale)) {
    index.add({ id, summary, terms: [terms, ...listAliases(id)].join(' ') });
  }
  return index;
});

/** MiniSearch's `fuzzy` option: `editCount` edits, or none for a word that is too short. */
function createFuzziness(editCount: number) {
  return (word: string) => (word.length - editCount >= MIN_UNEDITED_LENGTH ? editCount : 0);
}

/** From strict to lenient. Two swapped letters count as two edits. */
const SEARCH_PASSES = [
  { combineWith: 'AND' },
  { combineWith: 'AND', fuzzy: createFuzziness(1) },
  { combineWith: 'OR' },
  { combineWith: 'AND', fuzzy: createFuzziness(2) },
] as const;

function searchWords(query: string, locale: Locale): ReferenceEntry[] {
  for (const options of SEARCH_PASSES) {
    const results = getIndex(locale).search(query, options);
    if (results.length > 0) {
      return results.flatMap(({ id }) => findReferenceEntry(String(id), locale) ?? []);
    }
  }
  return [];
}

function searchSymbol(symbol: string, locale: Locale): ReferenceEntry[] {
  return getReferenceEntries(locale).filter(
    ({ kind, syntax }) => kind === 'syntax' && syntax.includes(symbol),
  );
}

/**
 * Finds entries by name, or by meaning in `locale`. An exact name is first, and methods and events
 * are last, because many peripherals share each of them.
 */
export function searchReference(query: string, locale: Locale): ReferenceEntry[] {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH).toLowerCase();
  if (text === '') return [];
  if (splitWords(text).length === 0) return searchSymbol(text, locale);

  const namedEntry = findReferenceEntry(text, locale);
  const matches = searchWords(text, locale).filter((entry) => entry !== namedEntry);
  return [
    ...(namedEntry ? [namedEntry] : []),
    ...matches.filter(({ parentId }) => !parentId),
    ...matches.filter(({ parentId }) => parentId),
  ];
}
