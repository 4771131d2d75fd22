import { redo, undo } from '@codemirror/commands';
import { setDiagnostics } from '@codemirror/lint';
import { Compartment, EditorState, type Extension } from '@codemirror/state';
import { EditorView, placeholder } from '@codemirror/view';
import type { ColorScheme } from '@tinwire/theme';
import { pressTab, tinExtensions } from './extensions';
import type { ViewCommand, ViewListeners } from './messages';
import { createReporting } from './reporting';
import { createEditorTheme } from './theme';
import { insertText, moveCursor, replaceContent } from './transactions';

export interface Appearance {
  colorScheme: ColorScheme;
  fontSize: number;
  /** Read by screen readers. */
  label: string;
  placeholder: string;
  /** For a page whose Content Security Policy restricts style elements. */
  cspNonce?: string;
}

/** CodeMirror set up for Tin. It cannot be edited before its first `load` command. */
export class CodeView {
  private readonly view: EditorView;
  private readonly appearance = new Compartment();

  constructor(
    parent: HTMLElement,
    appearance: Appearance,
    private readonly listeners: ViewListeners,
  ) {
    const extensions = [
      EditorView.editable.of(false),
      this.appearance.of(createAppearance(appearance)),
    ];
    this.view = new EditorView({ parent, extensions });
  }

  setAppearance(appearance: Appearance): void {
    this.view.dispatch({ effects: this.appearance.reconfigure(createAppearance(appearance)) });
  }

  runCommand(command: ViewCommand): void {
    const { view } = this;
    switch (command.type) {
      case 'load':
        this.loadContent(command.content);
        break;
      case 'replace':
        view.dispatch(replaceContent(view.state, command.content));
        break;
      case 'mark':
        if (command.contentLength !== view.state.doc.length) break;
        view.dispatch(setDiagnostics(view.state, command.marks));
        break;
      case 'goTo':
        view.dispatch(moveCursor(view.state, command.line, command.column));
        view.focus();
        break;
      case 'insert':
        view.focus();
        view.dispatch(insertText(view.state, command.text));
        break;
      case 'tab':
        view.focus();
        pressTab(view);
        break;
      case 'undo':
        undo(view);
        break;
      case 'redo':
        redo(view);
        break;
      case 'blur':
        view.contentDOM.blur();
    }
  }

  destroy(): void {
    this.view.destroy();
  }

  private loadContent(doc: string): void {
    const appearance = this.appearance.of(this.appearance.get(this.view.state) ?? []);
    const extensions = [tinExtensions, appearance, createReporting(this.listeners)];
    this.view.setState(EditorState.create({ doc, extensions }));
  }
}

function createAppearance(appearance: Appearance): Extension {
  return [
    createEditorTheme(appearance.colorScheme, appearance.fontSize),
    placeholder(appearance.placeholder),
    EditorView.contentAttributes.of({ 'aria-label': appearance.label, tabindex: '0' }),
    EditorView.cspNonce.of(appearance.cspNonce ?? ''),
  ];
}
