import { indentOnInput, indentService, indentUnit, type IndentContext } from '@codemirror/language';
import { EditorState } from '@codemirror/state';

const BLOCK_START = /^\s*(config|every|at|on|function|if|else|while|for)(\s|#|$)/i;
const BLOCK_END = /^\s*(end|else)(\s|#|$)/i;
const BRACKET_START = /[([{]\s*$/;
const BRACKET_END = /^\s*[)\]}]/;

/** The optional character restores the indent when `end` turns out to be the start of a name. */
const REINDENT_TRIGGER = /^\s*((end|else)\S?|[)\]}])$/i;

function findPreviousCodeLine(context: IndentContext, lineStart: number) {
  let position = lineStart;
  while (position > 0) {
    const line = context.lineAt(position - 1, -1);
    if (line.text.trim() !== '') return line;
    position = line.from;
  }
  return undefined;
}

function computeIndent(context: IndentContext, position: number): number {
  const lineStart = context.lineAt(position).from;
  const previousLine = findPreviousCodeLine(context, lineStart);
  if (!previousLine) return 0;

  const text = context.textAfterPos(lineStart);
  let indent = context.lineIndent(previousLine.from, -1);
  if (BLOCK_START.test(previousLine.text) || BRACKET_START.test(previousLine.text)) {
    indent += context.unit;
  }
  if (BLOCK_END.test(text) || BRACKET_END.test(text)) indent -= context.unit;
  return Math.max(0, indent);
}

export const indentation = [
  indentUnit.of('  '),
  indentService.of(computeIndent),
  indentOnInput(),
  EditorState.languageData.of(() => [{ indentOnInput: REINDENT_TRIGGER }]),
];
