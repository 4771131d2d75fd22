import type { Text } from '@codemirror/state';
import { BLOCK_KEYWORDS, TOP_LEVEL_KEYWORDS } from '@tinwire/language';

const STRUCTURE_KEYWORDS = [...BLOCK_KEYWORDS, ...TOP_LEVEL_KEYWORDS, 'let', 'end'];

/** Matches a line that starts with one of the keywords, up to its first `=`. */
const HEAD_PATTERN = new RegExp(
  `^[^\\S\\n]*(${STRUCTURE_KEYWORDS.join('|')})(?=[\\s#(]|$)[^=\\n]*`,
  'gim',
);

/** A top-level statement, and the text up to the next one. */
interface Section {
  keyword: string;
  head: string;
  from: number;
}

function listSections(source: string): Section[] {
  const sections: Section[] = [{ keyword: '', head: '', from: 0 }];
  let depth = 0;
  for (const { 0: head, 1: word = '', index: from } of source.matchAll(HEAD_PATTERN)) {
    const keyword = word.toLowerCase();
    if (TOP_LEVEL_KEYWORDS.some((other) => other === keyword)) depth = 0;
    if (depth === 0) sections.push({ keyword, head, from });
    if (BLOCK_KEYWORDS.some((other) => other === keyword)) depth++;
    if (keyword === 'end' && depth > 0) depth--;
  }
  return sections;
}

function getDeclaration({ keyword, head }: Section): string {
  if (keyword === 'function') return `${head}\nend\n`;
  return keyword === 'let' || keyword === 'control' ? `${head}\n` : '';
}

/**
 * The part of a script that completions and hints at `position` depend on: the config block, the
 * statement at the cursor, and the names that the others declare. Reading every token of the
 * largest script would take longer than a frame. `offset` is the cursor's offset in the excerpt.
 */
export function createExcerpt(doc: Text, position: number) {
  const source = doc.toString();
  const sections = listSections(source);
  const cursorSection = sections.findLast(({ from }) => from <= position);
  let text = '';
  let offset = 0;
  sections.forEach((section, index) => {
    if (section === cursorSection) offset = text.length + position - section.from;
    const isKept = section === cursorSection || section.keyword === 'config';
    text += isKept
      ? source.slice(section.from, sections[index + 1]?.from)
      : getDeclaration(section);
  });
  return { text, offset };
}
