import { redoDepth, undoDepth } from '@codemirror/commands';
import type { EditorState, Extension } from '@codemirror/state';
import { EditorView, ViewPlugin } from '@codemirror/view';
import { getHint } from './completion';
import type { ViewListeners, ViewState } from './messages';

/** A report renders the controls around the view, so it waits for a gap between keystrokes. */
const STATE_REPORT_DELAY_MS = 80;

function getViewState(state: EditorState): ViewState {
  return {
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
    cursorLine: state.doc.lineAt(state.selection.main.head).number,
    hint: getHint(state),
  };
}

export function createReporting({ onChange, onStateChange, onFocus }: ViewListeners): Extension {
  const stateReporter = ViewPlugin.define((view) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    return {
      update({ transactions }) {
        if (transactions.length === 0) return;
        clearTimeout(timer);
        timer = setTimeout(() => onStateChange(getViewState(view.state)), STATE_REPORT_DELAY_MS);
      },
      destroy: () => clearTimeout(timer),
    };
  });
  return [
    stateReporter,
    EditorView.domEventObservers({ focus: () => onFocus?.() }),
    EditorView.updateListener.of(({ docChanged, state }) => {
      if (docChanged) onChange(state.doc.toString());
    }),
  ];
}
