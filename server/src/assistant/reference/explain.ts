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

/** Walks through the script when the question pastes or names it, and else describes an entry. */
export function explainFromReference(question: Question): Answer {
  const { text, locale, chip, script } = question;
  const { explain } = TEXTS[locale];
  const isScriptQuoted = script?.filename
    ? text.toLowerCase().includes(script.filename.toLowerCase())
    : text.includes('\n');
  if (script && isScriptQuoted) return { text: describeScript(script.content, chip, locale) };

  const unknownNames = describeUnknownNames(text, locale);
  const [entry, ...otherEntries] = findEntries(text, locale);
  if (entry) {
    const caveat = !text.toLowerCase().includes(entry.id) && explain.closest;
    return {
      text: joinBlocks([unknownNames, caveat, explainEntry(entry, otherEntries, question)]),
    };
  }

  const mentionsScript = splitWords(text).some((word) => explain.scriptWords.includes(word));
  if (!mentionsScript) return { text: joinBlocks([unknownNames, explain.noMatch]) };
  return { text: script ? describeScript(script.content, chip, locale) : TEXTS[locale].noScript };
}
