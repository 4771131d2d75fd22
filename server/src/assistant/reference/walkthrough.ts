import { checkScript, listCommandNames, type Statement } from '@tinwire/language';
import type { Chip, Locale } from '@tinwire/protocol';
import { findReferenceEntry } from '@tinwire/reference';
import { formatInlineCode, formatSection, joinBlocks } from '../markdown';
import { TEXTS } from '../texts';
import { describeProblem, formatProblemSection } from './descriptions';
import { outlineScript, type OutlineItem } from './outline';

const MAX_ITEM_COUNT = 60;
const MAX_CODE_LENGTH = 160;

type Config = Extract<Statement, { kind: 'config' }>;

/** The reference entries of a line's keyword and of what the line calls. */
function listEntryIds({ code, statement }: OutlineItem, config: Config | undefined): string[] {
  const lowerCaseCode = code.toLowerCase();
  const calledIds = listCommandNames(code).map((name) => {
    const part = config?.declarations.find((other) =>
      lowerCaseCode.includes(`${other.name.name}.${name}`),
    );
    return part ? `${part.call.callee.name}.${name}` : name;
  });
  const keyword = lowerCaseCode.split(/\W/, 1);
  switch (statement?.kind) {
    case undefined:
    case 'expression':
    case 'assignment':
      return calledIds;
    case 'let':
    case 'control':
      return calledIds.length > 0 ? calledIds : keyword;
    default:
      return [...keyword, ...calledIds];
  }
}

function describeItem(item: OutlineItem, config: Config | undefined, locale: Locale): string {
  const { explain } = TEXTS[locale];
  const code = truncateCode(item.code);
  const summaries = listEntryIds({ ...item, code }, config).map(
    (id) => findReferenceEntry(id, locale)?.summary ?? explain.ownFunction,
  );
  return `${formatInlineCode(code)}\n${summaries.join(' · ') || explain.assignment}`;
}

function truncateCode(code: string): string {
  const characters = [...code];
  if (characters.length <= MAX_CODE_LENGTH) return code;
  return `${characters.slice(0, MAX_CODE_LENGTH).join('')}…`;
}

/** Makes a group of each block, and of each run of statements between blocks. */
function groupItems(outline: OutlineItem[][]): OutlineItem[][] {
  const groups: OutlineItem[][] = [];
  outline.forEach((items, index) => {
    const continuesRun = items.length === 1 && outline[index - 1]?.length === 1;
    if (continuesRun) groups.at(-1)?.push(...items);
    else groups.push([...items]);
  });
  return groups;
}

/** Describes a script line by line with the summaries of the reference. */
export function describeScript(source: string, chip: Chip, locale: Locale): string {
  const { explain, omitted, fix } = TEXTS[locale];
  const diagnostics = checkScript(source, chip);
  const problems = diagnostics.map((diagnostic) => describeProblem(diagnostic, locale));
  const problemSection = formatProblemSection(fix.remaining, problems, locale);
  if (diagnostics.some(({ code }) => code === 'syntax-error' || code === 'limit-exceeded')) {
    return joinBlocks([explain.unreadable, problemSection]);
  }

  const outline = outlineScript(source);
  const items = outline.flat();
  const config = items.map(({ statement }) => statement).find((other) => other?.kind === 'config');
  const listedItems = new Set(items.slice(0, MAX_ITEM_COUNT));
  const sections = groupItems(outline).map((group) =>
    formatSection(
      explain.fromLine(group[0]?.line ?? 1),
      group
        .filter((item) => listedItems.has(item))
        .map((item) => describeItem(item, config, locale)),
    ),
  );
  const omittedCount = items.length - listedItems.size;
  return joinBlocks([
    explain.walkthrough,
    ...sections,
    omittedCount > 0 && omitted(omittedCount),
    problemSection,
  ]);
}
