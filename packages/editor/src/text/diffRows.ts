import { diffArrays } from 'diff';
import { normalizeLineBreaks } from './lineBreaks';

/** `lineNumber` counts in the old text for a removed line, and in the new text otherwise. */
export type DiffRow =
  | { kind: 'added' | 'removed' | 'unchanged'; lineNumber: number; text: string }
  | { kind: 'collapsed'; lineCount: number };

export const DIFF_MARKERS = { added: '+', removed: '−', unchanged: ' ' };

const CONTEXT_LINE_COUNT = 3;

/** Diff time grows with the square of the edit count; past this, the texts count as unrelated. */
const MAX_EDIT_COUNT = 1000;

function splitLines(text: string): string[] {
  return text === '' ? [] : normalizeLineBreaks(text).replace(/\n$/, '').split('\n');
}

function compareLines(oldLines: string[], newLines: string[]) {
  return (
    diffArrays(oldLines, newLines, { maxEditLength: MAX_EDIT_COUNT }) ?? [
      { value: oldLines, added: false, removed: true },
      { value: newLines, added: true, removed: false },
    ]
  );
}

function collapseRows(rows: DiffRow[], leadingCount: number, trailingCount: number): DiffRow[] {
  const lineCount = rows.length - leadingCount - trailingCount;
  if (lineCount < 2) return rows;
  return [
    ...rows.slice(0, leadingCount),
    { kind: 'collapsed', lineCount },
    ...rows.slice(leadingCount + lineCount),
  ];
}

/** A unified diff with long unchanged runs collapsed. Texts with equal lines give no rows. */
export function computeDiffRows(oldText: string, newText: string): DiffRow[] {
  const changes = compareLines(splitLines(oldText), splitLines(newText));
  if (!changes.some(({ added, removed }) => added || removed)) return [];

  let oldLineNumber = 1;
  let newLineNumber = 1;
  return changes.flatMap(({ value: lines, added, removed }, index): DiffRow[] => {
    if (removed) {
      return lines.map((text) => ({ kind: 'removed', lineNumber: oldLineNumber++, text }));
    }
    if (added) return lines.map((text) => ({ kind: 'added', lineNumber: newLineNumber++, text }));

    oldLineNumber += lines.length;
    return collapseRows(
      lines.map((text) => ({ kind: 'unchanged', lineNumber: newLineNumber++, text })),
      index === 0 ? 0 : CONTEXT_LINE_COUNT,
      index === changes.length - 1 ? 0 : CONTEXT_LINE_COUNT,
    );
  });
}
