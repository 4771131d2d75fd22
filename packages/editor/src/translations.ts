import deEditor from '../locales/de/editor.json';
import deTerminal from '../locales/de/terminal.json';
import enEditor from '../locales/en/editor.json';
import enTerminal from '../locales/en/terminal.json';
import esEditor from '../locales/es/editor.json';
import esTerminal from '../locales/es/terminal.json';
import frEditor from '../locales/fr/editor.json';
import frTerminal from '../locales/fr/terminal.json';
import ptEditor from '../locales/pt/editor.json';
import ptTerminal from '../locales/pt/terminal.json';

/** The i18next namespaces that both the phone app and the browser editor register. */
export const editorTranslations = {
  en: { editor: enEditor, terminal: enTerminal },
  de: { editor: deEditor, terminal: deTerminal },
  es: { editor: esEditor, terminal: esTerminal },
  fr: { editor: frEditor, terminal: frTerminal },
  pt: { editor: ptEditor, terminal: ptTerminal },
};
