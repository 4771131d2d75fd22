import type { CodedMessage, Locale } from '@tinwire/protocol';
import { formatMessage, getReferenceEntries, type ReferenceEntry } from '@tinwire/reference';
import {
  escapeMarkdown,
  formatInlineCode,
  formatScript,
  formatSection,
  joinBlocks,
} from '../markdown';
import { TEXTS } from '../texts';
import { listUnknownNames } from './search';

const MAX_LISTED_PROBLEM_COUNT = 12;

export function summarizeEntry({ id, summary, lang }: ReferenceEntry): string {
  return TEXTS[lang].labelled(formatInlineCode(id), summary);
}

/** The entry's page of the reference. `example` is absent when the board cannot run it. */
export function describeEntry(entry: ReferenceEntry, example: string | undefined): string {
  const { labelled, explain } = TEXTS[entry.lang];
  const parameters = entry.args.map(({ name, desc, isOptional }) =>
    labelled(formatInlineCode(name) + (isOptional ? ` (${explain.optional})` : ''), desc),
  );
  const members = getReferenceEntries(entry.lang).filter(({ parentId }) => parentId === entry.id);
  return joinBlocks([
    `${summarizeEntry(entry)}. ${entry.details ?? ''}`.trim(),
    example && formatScript(example),
    formatSection(explain.arguments, parameters),
    entry.returns && labelled(`**${explain.result}**`, entry.returns),
    formatSection(explain.members, members.map(summarizeEntry)),
    entry.wiring && labelled(`**${explain.wiring}**`, entry.wiring.note),
  ]);
}

export function describeUnknownNames(text: string, locale: Locale): string | undefined {
  const names = listUnknownNames(text, locale);
  if (names.length === 0) return undefined;
  return TEXTS[locale].notInReference(names.map(formatInlineCode).join(', '));
}

export function describeProblem(problem: CodedMessage, locale: Locale): string {
  const description = escapeMarkdown(formatMessage(problem, locale));
  return problem.line ? TEXTS[locale].atLine(problem.line, description) : description;
}

/** A section that lists the first of `descriptions` and counts the others. */
export function formatProblemSection(
  title: string,
  descriptions: string[],
  locale: Locale,
): string {
  const omittedCount = descriptions.length - MAX_LISTED_PROBLEM_COUNT;
  const items = descriptions.slice(0, MAX_LISTED_PROBLEM_COUNT);
  return formatSection(
    title,
    omittedCount > 0 ? [...items, TEXTS[locale].omitted(omittedCount)] : items,
  );
}
