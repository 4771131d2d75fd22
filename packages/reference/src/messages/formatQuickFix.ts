import type { Diagnostic, TextEdit } from '@tinwire/language';
import type { Locale } from '@tinwire/protocol';
import { interpolateParameters, type MessageTable } from './messageTable';

const LABELS = {
  insert: {
    en: 'Add {text}',
    de: '{text} einfügen',
    es: 'Añadir {text}',
    fr: 'Ajouter {text}',
    pt: 'Adicionar {text}',
  },
  replace: {
    en: 'Use {text}',
    de: '{text} verwenden',
    es: 'Usar {text}',
    fr: 'Utiliser {text}',
    pt: 'Usar {text}',
  },
  replacePin: {
    en: 'Use pin {text}',
    de: 'Pin {text} verwenden',
    es: 'Usar el pin {text}',
    fr: 'Utiliser la broche {text}',
    pt: 'Usar o pino {text}',
  },
  remove: { en: 'Remove it', de: 'Entfernen', es: 'Quitar', fr: 'Supprimer', pt: 'Remover' },
  move: {
    en: 'Move to the top',
    de: 'Nach oben verschieben',
    es: 'Mover al principio',
    fr: 'Déplacer au début',
    pt: 'Mover para o início',
  },
} satisfies MessageTable<string>;

/** The label of the button that applies the diagnostic's quick fix, or `null` if it has none. */
export function formatQuickFix(diagnostic: Diagnostic, locale: Locale): string | null {
  const edit = diagnostic.fix?.edits[0];
  if (!edit) return null;
  const label = LABELS[classifyFix(diagnostic, edit)][locale];
  return interpolateParameters(label, { text: edit.insert.trim() });
}

function classifyFix({ code, parameters }: Diagnostic, { from, to, insert }: TextEdit) {
  if (code === 'config-not-first') return 'move';
  if ('pin' in parameters) return 'replacePin';
  if (insert === '') return 'remove';
  return from === to ? 'insert' : 'replace';
}
