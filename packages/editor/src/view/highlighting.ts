import { RangeSetBuilder } from '@codemirror/state';
import { Decoration, ViewPlugin, type DecorationSet, type EditorView } from '@codemirror/view';
import { highlightLine } from '@tinwire/language';
import { getWrapIndent } from '../text/wrapIndent';

/** The rest of a longer line stays plain, so that one huge line cannot slow typing down. */
const MAX_HIGHLIGHTED_LENGTH = 2000;

/** The columns by which a wrapped line is indented beyond its own indent. */
const HANGING_INDENT = 2;

/** The theme starts the wrapped part of a line at `--wrap-indent`. */
function createWrapIndent(lineText: string): Decoration {
  return Decoration.line({
    attributes: { style: `--wrap-indent: ${getWrapIndent(lineText) + HANGING_INDENT}ch` },
  });
}

function highlightViewport({ state: { doc }, viewport }: EditorView): DecorationSet {
  const builder = new RangeSetBuilder<Decoration>();
  for (let position = viewport.from; position <= viewport.to;) {
    const line = doc.lineAt(position);
    builder.add(line.from, line.from, createWrapIndent(line.text));
    for (const { from, to, kind } of highlightLine(line.text.slice(0, MAX_HIGHLIGHTED_LENGTH))) {
      builder.add(line.from + from, line.from + to, Decoration.mark({ class: `tin-${kind}` }));
    }
    position = line.to + 1;
  }
  return builder.finish();
}

export const highlighting = ViewPlugin.define(
  (view) => ({
    decorations: highlightViewport(view),
    update({ docChanged, viewportChanged }) {
      if (docChanged || viewportChanged) this.decorations = highlightViewport(view);
    },
  }),
  { decorations: (plugin) => plugin.decorations },
);
