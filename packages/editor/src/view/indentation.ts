import { indentOnInput, indentService, indentUnit, type IndentContext } from '@codemirror/language';
import { EditorState } from '@codemirror/state';
import { BLOCK_KEYWORDS } from '@tinwire/language';

const BLOCK_START = new RegExp(`^\\s*(${BLOCK_KEYWORDS.join('|')})([\\s#(]|$)`, 'i');
const BLOCK_BRANCH = /^\s*else(\s|#|$)/i;
const BLOCK_END = /^\s*end(\s|#|$)/i;
const BRACKET_START = /[([{]\s*$/;
const BRACKET_END = /^\s*[)\]}]/;

/** The optional character restores the indent when `end` turns out to be the start of a name. */
const REINDENT_TRIGGER = /^\s*((end|else)\S?|[)\]}])$/i;

/** Yields the lines above `lineStart` that are not blank, nearest first. */
function* listPreviousCodeLines(context: IndentContext, lineStart: number) {
  let position = lineStart;
  while (position > 0) {
    const line = context.lineAt(position - 1, -1);
    if (line.text.trim() !== '') yield line;
    position = line.from;
  }
}

function findOpenBlockStart(context: IndentContext, lineStart: number) {
  let closedBlockCount = 0;
  for (const line of listPreviousCodeLines(context, lineStart)) {
    if (BLOCK_END.test(line.text)) closedBlockCount++;
    if (!BLOCK_START.test(line.text)) continue;
    if (closedBlockCount === 0) return line;
    closedBlockCount--;
  }
  return undefined;
}

function computeIndent(context: IndentContext, position: number): number {
  const lineStart = context.lineAt(position).from;
  const text = context.textAfterPos(lineStart);
  if (BLOCK_END.test(text) || BLOCK_BRANCH.test(text)) {
    const blockStart = findOpenBlockStart(context, lineStart);
    return blockStart ? context.lineIndent(blockStart.from, -1) : 0;
  }

  const [previousLine] = listPreviousCodeLines(context, lineStart);
  if (!previousLine) return 0;
  let indent = context.lineIndent(previousLine.from, -1);
  if (
    [BLOCK_START, BLOCK_BRANCH, BRACKET_START].some((pattern) => pattern.test(previousLine.text))
  ) {
    indent += context.unit;
  }
  if (BRACKET_END.test(text)) indent -= context.unit;
  return Math.max(0, indent);
}

export const indentation = [
  indentUnit.of('  '),
  indentService.of(computeIndent),
  indentOnInput(),
  EditorState.languageData.of(() => [{ indentOnInput: REINDENT_TRIGGER }]),
];
