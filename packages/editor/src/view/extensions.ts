import {
  acceptCompletion,
  closeBrackets,
  closeBracketsKeymap,
  nextSnippetField,
} from '@codemirror/autocomplete';
import {
  defaultKeymap,
  history,
  historyKeymap,
  indentLess,
  indentMore,
} from '@codemirror/commands';
import { EditorState, Prec } from '@codemirror/state';
import {
  EditorView,
  gutters,
  highlightActiveLine,
  highlightActiveLineGutter,
  keymap,
  lineNumbers,
  tooltips,
  ViewPlugin,
} from '@codemirror/view';
import { spacing } from '@tinwire/theme';
import { completion } from './completion';
import { errorLines } from './errorLines';
import { highlighting } from './highlighting';
import { indentation } from './indentation';

const LANGUAGE_DATA = {
  closeBrackets: { brackets: ['(', '[', '{', '"'], before: ')]}:,"' },
  commentTokens: { line: '#' },
};

export function pressTab(view: EditorView): boolean {
  return acceptCompletion(view) || nextSnippetField(view) || indentMore(view);
}

function getPopupBounds(view: EditorView) {
  const { top, bottom, left, right } = view.dom.getBoundingClientRect();
  return { top, bottom: bottom - spacing.sm, left: left + spacing.sm, right: right - spacing.md };
}

/** The keyboard and the problem list shrink the editor, which can leave the cursor below its edge. */
const cursorVisibility = ViewPlugin.define((view) => {
  const observer = new ResizeObserver(() => {
    if (view.hasFocus) view.dispatch({ scrollIntoView: true });
  });
  observer.observe(view.dom);
  return { destroy: () => observer.disconnect() };
});

/** CodeMirror itself turns off autocorrect, capitalisation and spell checking. */
export const tinExtensions = [
  EditorState.languageData.of(() => [LANGUAGE_DATA]),
  EditorView.lineWrapping,
  gutters({ fixed: false }),
  lineNumbers(),
  highlightActiveLine(),
  highlightActiveLineGutter(),
  history(),
  closeBrackets(),
  tooltips({ tooltipSpace: getPopupBounds }),
  highlighting,
  indentation,
  completion,
  errorLines,
  cursorVisibility,
  Prec.highest(keymap.of([{ key: 'Tab', run: pressTab }])),
  keymap.of([
    { key: 'Shift-Tab', run: indentLess },
    ...closeBracketsKeymap,
    ...defaultKeymap,
    ...historyKeymap,
  ]),
];
