import { COMMAND_ALIASES, PERIPHERAL_ALIASES } from '@tinwire/language';
import type { Locale } from '@tinwire/protocol';
import MiniSearch from 'minisearch';
import { TEXTS } from '../texts';
import { cacheByLocale } from './cacheByLocale';
import { SECONDARY_KEYWORDS } from './keywordDefinitions';
import { findReferenceEntry, getReferenceEntries } from './lookup';
import type { ReferenceEntry } from './types';

const MAX_QUERY_LENGTH = 100;
/** In a shorter word, one wrong letter usually makes another word. */
const MIN_FUZZY_LENGTH = 4;
/** From this length on, two swapped letters, which count as two edits, are forgiven too. */
const MIN_TWO_EDIT_LENGTH = 5;
/** Ranks a sensor above its many methods. */
const MEMBER_WEIGHT = 0.3;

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
  const aliasesById = new Map<string, string>();
  for (const [alias, id] of Object.entries(ALIASES)) {
    aliasesById.set(id, `${aliasesById.get(id) ?? ''} ${alias}`);
  }
  const index = new MiniSearch({
    fields: ['id', 'summary', 'terms'],
    tokenize: (text) => listSignificantWords(text, locale),
    searchOptions: {
      prefix: true,
      boost: { id: 2 },
      boostDocument: (id: string) => (id.includes('.') ? MEMBER_WEIGHT : 1),
    },
  });
  for (const { id, summary, terms = '' } of getReferenceEntries(locale)) {
    index.add({ id, summary, terms: terms + (aliasesById.get(id) ?? '') });
  }
  return index;
});

function getMaxEditCount({ length }: string): number {
  if (length < MIN_FUZZY_LENGTH) return 0;
  return length < MIN_TWO_EDIT_LENGTH ? 1 : 2;
}

/** From strict to lenient: all words as typed, all words with typos, any of the words. */
const SEARCH_PASSES = [
  { combineWith: 'AND' },
  { combineWith: 'AND', fuzzy: getMaxEditCount },
  { combineWith: 'OR' },
] as const;

function searchIndex(query: string, locale: Locale): ReferenceEntry[] {
  for (const options of SEARCH_PASSES) {
    const results = getIndex(locale).search(query, options);
    if (results.length > 0) {
      return results.flatMap(({ id }) => findReferenceEntry(String(id), locale) ?? []);
    }
  }
  return [];
}

/** Finds entries by name, or by meaning in `locale`. The best match is first. */
export function searchReference(query: string, locale: Locale): ReferenceEntry[] {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH).toLowerCase();
  const namedEntry = findReferenceEntry(text, locale);
  const matches = searchIndex(text, locale).filter((entry) => entry !== namedEntry);
  return namedEntry ? [namedEntry, ...matches] : matches;
}
