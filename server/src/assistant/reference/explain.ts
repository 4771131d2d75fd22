import { checkScript } from '@tinwire/language';
import type { Locale } from '@tinwire/protocol';
import {
  adaptExample,
  findReferenceEntry,
  getReferenceEntries,
  type ReferenceEntry,
} from '@tinwire/reference';
import { formatSection, joinBlocks } from '../markdown';
import { TEXTS } from '../texts';
import type { Answer, Question } from '../types';
import {
  describeEntry,
  describeProblem,
  describeUnknownNames,
  summarizeEntry,
} from './descriptions';
import { searchEntries } from './search';
import { describeScript } from './walkthrough';
import { splitWords } from './words';

const MAX_RELATED_COUNT = 3;
/** `if`, `for` and `at` are stop words to the search. In a question this short, they are the subject. */
const MAX_KEYWORD_QUESTION_WORD_COUNT = 6;

function listNamedEntries(names: string[], locale: Locale): ReferenceEntry[] {
  return getReferenceEntries(locale).filter(({ id }) => names.includes(id));
}

function findEntries(text: string, locale: Locale): ReferenceEntry[] {
  const memberIds = text.toLowerCase().match(/\b\w+\.\w+/g) ?? [];
  const entries = [...listNamedEntries(memberIds, locale), ...searchEntries(text, locale)];
  const words = splitWords(text);
  if (entries.length > 0 || words.length > MAX_KEYWORD_QUESTION_WORD_COUNT) return entries;
  return listNamedEntries(words, locale);
}

function explainEntry(
  entry: ReferenceEntry,
  otherEntries: ReferenceEntry[],
  { chip, locale }: Question,
) {
  const example = adaptExample({ source: entry.example, chip: 'S3' }, chip);
  const error = checkScript(example, chip).find(({ severity }) => severity === 'error');
  const relatedEntries = new Set([
    ...otherEntries.filter(({ parentId }) => !parentId),
    ...entry.related.flatMap((id) => findReferenceEntry(id, locale) ?? []),
  ]);
  relatedEntries.delete(entry);
  return joinBlocks([
    describeEntry(entry, error ? undefined : example),
    error && describeProblem({ ...error, line: undefined }, locale),
    formatSection(
      TEXTS[locale].seeAlso,
      [...relatedEntries].slice(0, MAX_RELATED_COUNT).map(summarizeEntry),
    ),
  ]);
}

function isScriptQuoted({ text, script }: Question): boolean {
  if (!script) return false;
  // A single pasted line is better served by the entry of its command.
  if (!script.filename) return text.includes('\n');
  return text.toLowerCase().includes(script.filename.toLowerCase());
}

/** Walks through the script when the question pastes or mentions it, and else describes an entry. */
export function explainFromReference(question: Question): Answer {
  const { text, locale, chip, script } = question;
  const { explain, noScript } = TEXTS[locale];
  const [entry, ...otherEntries] = findEntries(text, locale);
  const isEntryNamed = entry !== undefined && text.toLowerCase().includes(entry.id);
  const hasScriptWord = splitWords(text).some((word) => explain.scriptWords.includes(word));
  if (script && (isScriptQuoted(question) || (hasScriptWord && !isEntryNamed))) {
    return { text: describeScript(script.content, chip, locale) };
  }

  const unknownNames = describeUnknownNames(text, locale);
  if (!entry) {
    return { text: joinBlocks([unknownNames, hasScriptWord ? noScript : explain.noMatch]) };
  }
  const description = explainEntry(entry, otherEntries, question);
  return { text: joinBlocks([unknownNames, !isEntryNamed && explain.closest, description]) };
}
