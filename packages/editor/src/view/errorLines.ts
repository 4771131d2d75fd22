import { setDiagnosticsEffect } from '@codemirror/lint';
import { RangeSet, StateField, type EditorState, type RangeValue } from '@codemirror/state';
import { Decoration, EditorView, gutterLineClass, GutterMarker } from '@codemirror/view';

const CLASS_NAME = 'tin-error-line';

class ErrorGutterMarker extends GutterMarker {
  override elementClass = CLASS_NAME;
}

const GUTTER_MARKER = new ErrorGutterMarker();
const LINE_DECORATION = Decoration.line({ class: CLASS_NAME });

const errorOffsets = StateField.define<number[]>({
  create: () => [],
  update(offsets, { effects, changes }) {
    const diagnostics = effects.find((effect) => effect.is(setDiagnosticsEffect))?.value;
    if (!diagnostics) return offsets.map((offset) => changes.mapPos(offset));
    return diagnostics.filter(({ severity }) => severity === 'error').map(({ from }) => from);
  },
});

function markErrorLines<Value extends RangeValue>(state: EditorState, value: Value) {
  const lineStarts = state.field(errorOffsets).map((offset) => state.doc.lineAt(offset).from);
  return RangeSet.of([...new Set(lineStarts)].map((lineStart) => value.range(lineStart)));
}

/** Tints each line that has an error, and its line number. */
export const errorLines = [
  errorOffsets,
  EditorView.decorations.compute([errorOffsets], (state) => markErrorLines(state, LINE_DECORATION)),
  gutterLineClass.compute([errorOffsets], (state) => markErrorLines(state, GUTTER_MARKER)),
];
