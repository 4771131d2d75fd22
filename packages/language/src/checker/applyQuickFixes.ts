import type { Chip } from '@tinwire/protocol';
import { checkScript } from './checkScript';
import { applyEdits, type Diagnostic, type TextEdit } from './diagnostic';

/** A fix can uncover the next mistake on its line, so fixing is repeated this many times. */
const MAX_ROUND_COUNT = 5;

interface QuickFixResult {
  readonly source: string;
  /** The diagnostics whose fixes were applied. Their positions refer to earlier texts. */
  readonly applied: Diagnostic[];
  /** The diagnostics of `source`. */
  readonly remaining: Diagnostic[];
}

/** Applies every quick fix that the checker offers. */
export function applyQuickFixes(original: string, chip: Chip): QuickFixResult {
  const applied: Diagnostic[] = [];
  let source = original;
  let remaining = checkScript(source, chip);
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const edits: TextEdit[] = [];
    for (const diagnostic of remaining) {
      const [firstEdit, ...otherEdits] = diagnostic.fix?.edits ?? [];
      // A fix that overlaps an earlier one waits for the next round.
      if (!firstEdit || firstEdit.from <= (edits.at(-1)?.to ?? -1)) continue;
      edits.push(firstEdit, ...otherEdits);
      applied.push(diagnostic);
    }
    if (edits.length === 0) break;
    source = applyEdits(source, edits);
    remaining = checkScript(source, chip);
  }
  return { source, applied, remaining };
}
