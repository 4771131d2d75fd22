import { StateField, type EditorState, type Transaction } from '@codemirror/state';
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
  for (const match of source.matchAll(HEAD_PATTERN)) {
    const [head, word = ''] = match;
    const keyword = word.toLowerCase();
    if (TOP_LEVEL_KEYWORDS.some((other) => other === keyword)) depth = 0;
    if (depth === 0) sections.push({ keyword, head, from: match.index });
    if (BLOCK_KEYWORDS.some((other) => other === keyword)) depth++;
    if (keyword === 'end' && depth > 0) depth--;
  }
  return sections;
}

function getDeclaration({ keyword, head }: Section): string {
  if (keyword === 'function') return `${head}\nend\n`;
  return keyword === 'let' || keyword === 'control' ? `${head}\n` : '';
}

/** The excerpt's text before and after the cursor's line. */
function readLineContext(state: EditorState) {
  const source = state.doc.toString();
  const line = getCursorLine(state);
  const sections = listSections(source);
  let before = '';
  let after = '';
  sections.forEach((section, index) => {
    const { from, keyword } = section;
    const to = sections[index + 1]?.from ?? Infinity;
    if (from <= line.from && line.from < to) {
      before += source.slice(from, line.from);
      after += source.slice(line.to, to);
      return;
    }
    const text = keyword === 'config' ? source.slice(from, to) : getDeclaration(section);
    if (to <= line.from) before += text;
    else after += text;
  });
  return { before, after };
}

function getCursorLine({ doc, selection }: EditorState) {
  return doc.lineAt(selection.main.head);
}

function staysOnCursorLine({ startState, state, changes }: Transaction): boolean {
  const { number, from, to } = getCursorLine(startState);
  let isWithinLine =
    getCursorLine(state).number === number && state.doc.lines === startState.doc.lines;
  changes.iterChangedRanges((changeFrom, changeTo) => {
    if (changeFrom < from || changeTo > to) isWithinLine = false;
  });
  return isWithinLine;
}

export const excerptField = StateField.define({
  create: readLineContext,
  update: (lineContext, transaction) =>
    staysOnCursorLine(transaction) ? lineContext : readLineContext(transaction.state),
});

/**
 * The part of a script that completions and hints depend on: the config block, the statement at the
 * cursor, and the names that the others declare. Reading every token of the largest script would
 * take longer than a frame. `offset` is the cursor's offset in the excerpt.
 */
export function getExcerpt(state: EditorState) {
  const { before, after } = state.field(excerptField);
  const line = getCursorLine(state);
  return {
    text: before + line.text + after,
    offset: before.length + state.selection.main.head - line.from,
  };
}
