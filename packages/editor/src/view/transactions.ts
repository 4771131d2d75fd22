import { insertBracket } from '@codemirror/autocomplete';
import { isolateHistory } from '@codemirror/commands';
import type { EditorState, Transaction } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { computeTextEdit } from '../text/textEdits';

/** Changes only the part that differs, so that the cursor and the scroll position stay. */
export function replaceContent(state: EditorState, content: string): Transaction {
  return state.update({
    changes: computeTextEdit(state.doc.toString(), content),
    annotations: isolateHistory.of('full'),
  });
}

/** Acts like a key of the keyboard: it closes brackets, indents and opens completions. */
export function insertText(state: EditorState, text: string): Transaction {
  return (
    insertBracket(state, text) ??
    state.update(state.replaceSelection(text), { userEvent: 'input.type', scrollIntoView: true })
  );
}

/** Both numbers are 1-based, and are clamped because they may refer to an earlier text. */
export function moveCursor(state: EditorState, lineNumber: number, column: number): Transaction {
  const line = state.doc.line(Math.min(lineNumber, state.doc.lines));
  const anchor = Math.min(line.from + column - 1, line.to);
  return state.update({
    selection: { anchor },
    effects: EditorView.scrollIntoView(anchor, { y: 'center' }),
  });
}
