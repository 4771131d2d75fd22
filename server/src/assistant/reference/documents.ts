import { findOwn, findPeripheral, listCommandNames } from '@tinwire/language';
import type { Chip, Example, Locale } from '@tinwire/protocol';
import { getReferenceEntries, listAliases, type ReferenceEntry } from '@tinwire/reference';
import { loadExamples } from '../../examples';
import { TEXTS } from '../texts';

/** Shorter names, such as `value`, are too common to identify an entry. */
const MIN_ARGUMENT_NAME_LENGTH = 8;

/** A project from examples/, or an entry of the reference with its example. */
export interface SearchDocument {
  id: string;
  title: string;
  summary: string;
  /** The names by which code refers to the entry. */
  names: string[];
  /** The words with which people ask for it. */
  terms: string;
  /** The looser search words of the reference. */
  relatedTerms?: string;
  argumentNames: string[];
  /** The peripheral types that `source` declares. */
  parts: string[];
  source: string;
  /** The chip whose pins `source` uses. */
  chip: Chip;
  /** Absent for a project. */
  entry?: ReferenceEntry;
}

function listParts(source: string): string[] {
  return listCommandNames(source).filter((name) => findPeripheral(name));
}

function createEntryDocument(entry: ReferenceEntry): SearchDocument {
  const { id, lang, summary, terms, args, example } = entry;
  return {
    id,
    title: id,
    summary,
    names: [...id.split('.').slice(-1), ...listAliases(id)],
    terms: findOwn(TEXTS[lang].entryTerms, id) ?? '',
    relatedTerms: terms,
    argumentNames: args
      .map(({ name }) => name)
      .filter((name) => name.length >= MIN_ARGUMENT_NAME_LENGTH),
    parts: listParts(example),
    source: example,
    chip: 'S3',
    entry,
  };
}

function createProjectDocument(example: Example, locale: Locale): SearchDocument {
  const { id, title, summary, terms, source, chip } = example;
  return {
    id,
    title: title[locale],
    summary: summary[locale],
    names: [],
    terms: terms[locale],
    argumentNames: [],
    parts: listParts(source),
    source,
    chip,
  };
}

export function createDocuments(locale: Locale): SearchDocument[] {
  return [
    ...loadExamples().map((example) => createProjectDocument(example, locale)),
    ...getReferenceEntries(locale).map(createEntryDocument),
  ];
}
