import type { Locale } from '@tinwire/protocol';
import { cacheByLocale, type ReferenceEntry } from '@tinwire/reference';
import MiniSearch, { type SearchOptions } from 'minisearch';
import { TEXTS } from '../texts';
import { createDocuments, type SearchDocument } from './documents';
import { createTermProcessor, listTypedWords, splitWords } from './words';

const PART_NUMBER_PATTERN = /^(?!esp|gpio|io\d|pin)[a-z]{2,}\d[a-z\d]*$/;
/** A typo is tolerated in a long word, but not in a part number: a BME680 is not a BME280. */
const CORRECTABLE_TERM_PATTERN = /^[a-z_]{7,30}$/;

const EXAMPLE_FIELD_BOOSTS = { terms: 5, names: 1.5, relatedTerms: 1, summary: 1, parts: 1 };
const ENTRY_FIELD_BOOSTS = { names: 3, terms: 2, relatedTerms: 2, summary: 1, argumentNames: 1 };

export interface Match extends SearchDocument {
  /** The stems of the question that the document contains. */
  matchedTerms: string[];
  /** False when only the summary contains them. */
  hasKeyword: boolean;
}

const getIndex = cacheByLocale((locale) => {
  const documents = createDocuments(locale);
  const processTerm = createTermProcessor(locale);
  const index = new MiniSearch<SearchDocument>({
    fields: Object.keys({ ...EXAMPLE_FIELD_BOOSTS, ...ENTRY_FIELD_BOOSTS }),
    tokenize: (text) => [...new Set(splitWords(text))],
    processTerm,
    searchOptions: {
      fuzzy: (term) => CORRECTABLE_TERM_PATTERN.test(term) && 1,
      // A long list of terms must not weaken each of them, so field lengths hardly count.
      bm25: { k: 1.2, b: 0.05, d: 0.5 },
    },
  });
  index.addAll(documents);
  return {
    index,
    documents: new Map(documents.map((document) => [document.id, document])),
    listTerms: (text: string) => splitWords(text).flatMap((word) => processTerm(word) ?? []),
  };
});

/** Searches the fields of `boost`, best first. A weight of 0 excludes a document. */
function searchDocuments(
  text: string,
  locale: Locale,
  boost: NonNullable<SearchOptions['boost']>,
  getWeight: (entry: ReferenceEntry | undefined) => number,
): Match[] {
  const { index, documents } = getIndex(locale);
  const boostDocument = (id: string) => getWeight(documents.get(id)?.entry);
  const results = index.search(text, { fields: Object.keys(boost), boost, boostDocument });
  return results.flatMap(({ id, match, queryTerms }) => {
    const document = documents.get(String(id));
    const hasKeyword = Object.values(match)
      .flat()
      .some((field) => field !== 'summary');
    return document ? [{ ...document, matchedTerms: queryTerms, hasKeyword }] : [];
  });
}

/** Projects rank highest. Only some entries have an example that is of use as a script of its own. */
function getExampleWeight(entry: ReferenceEntry | undefined): number {
  if (!entry) return 1.2;
  if (entry.kind === 'peripheral' || entry.id in TEXTS.en.entryTerms) return 1;
  return entry.topic === 'web' || entry.topic === 'storage' ? 0.5 : 0;
}

/** Counts the parts of `example` whose part number is in `text`. */
export function countNamedParts(example: Match, text: string): number {
  const partNumbers = splitWords(text).filter((word) => PART_NUMBER_PATTERN.test(word));
  return example.parts.filter((part) => partNumbers.includes(part)).length;
}

/** Finds scripts to start from. Those with the part numbers that `text` names come first. */
export function searchExamples(text: string, locale: Locale): Match[] {
  return searchDocuments(text, locale, EXAMPLE_FIELD_BOOSTS, getExampleWeight)
    .filter(({ hasKeyword, matchedTerms }) => hasKeyword || matchedTerms.length > 1)
    .sort((a, b) => countNamedParts(b, text) - countNamedParts(a, text));
}

/** A part's methods and events rank below the part itself. */
function getEntryWeight(entry: ReferenceEntry | undefined): number {
  if (!entry) return 0;
  return entry.parentId ? 0.3 : 1;
}

/** Finds entries to explain. Those that `text` names, by id or by an argument, come first. */
export function searchEntries(text: string, locale: Locale): ReferenceEntry[] {
  const words = new Set(splitWords(text));
  const isNamed = ({ id, argumentNames }: Match) =>
    [id, ...argumentNames].some((name) => words.has(name));
  return searchDocuments(text, locale, ENTRY_FIELD_BOOSTS, getEntryWeight)
    .sort((a, b) => Number(isNamed(b)) - Number(isNamed(a)))
    .flatMap(({ entry }) => entry ?? []);
}

/** The part numbers and command names in `text` that the reference does not contain. */
export function listUnknownNames(text: string, locale: Locale): string[] {
  const { index } = getIndex(locale);
  return [...new Set(splitWords(text))]
    .filter((word) => PART_NUMBER_PATTERN.test(word) || word.includes('_'))
    .filter((word) => index.search(word, { fuzzy: false }).length === 0);
}

/** The words of `text`, as typed, by which the search found `example`. */
export function listMatchedWords(example: Match, text: string, locale: Locale): string[] {
  const { listTerms } = getIndex(locale);
  return listTypedWords(text).filter((word) =>
    listTerms(word).some((term) => example.matchedTerms.includes(term)),
  );
}

/** The words of `text`, as typed, that are no stop words and that no document contains. */
export function listUnknownWords(text: string, locale: Locale): string[] {
  const { index, listTerms } = getIndex(locale);
  return listTypedWords(text).filter(
    (word) => listTerms(word).length > 0 && index.search(word).length === 0,
  );
}
