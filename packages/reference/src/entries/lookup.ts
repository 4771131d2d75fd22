import { findOwn } from '@tinwire/language';
import type { Locale } from '@tinwire/protocol';
import { cacheByLocale } from './cacheByLocale';
import { createEntries } from './createEntries';
import { SECONDARY_KEYWORDS } from './keywordDefinitions';
import type { ReferenceEntry } from './types';

/** Every entry, with those of one topic next to each other. */
export const getReferenceEntries = cacheByLocale<readonly ReferenceEntry[]>(createEntries);

const getEntriesById = cacheByLocale(
  (locale) => new Map(getReferenceEntries(locale).map((entry) => [entry.id, entry])),
);

export function findReferenceEntry(id: string, locale: Locale): ReferenceEntry | undefined {
  return getEntriesById(locale).get(findOwn(SECONDARY_KEYWORDS, id) ?? id);
}

/**
 * The one-line description of a `Completion` or an `ArgumentHint`: that of its argument if it names
 * one, and otherwise that of its entry.
 */
export function describeReference(
  { referenceName, argumentName }: { referenceName?: string | null; argumentName?: string },
  locale: Locale,
): string | undefined {
  const entry = referenceName ? findReferenceEntry(referenceName, locale) : undefined;
  return entry?.args.find(({ name }) => name === argumentName)?.desc ?? entry?.summary;
}
