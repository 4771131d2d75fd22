import type { Chip } from '@tinwire/protocol';
import { allocatePin, isSuitablePin } from '../checker/chips';
import { applyEdits, type TextEdit } from '../checker/diagnostic';
import { listPinUses } from '../checker/pins';
import { parseScript } from '../parser/parseScript';

/**
 * Replaces each pin that has an error or a warning on `chip` with a free one that has neither, as
 * far as such pins last. `source` is an example: a syntax error in it throws `ParseError`.
 */
export function adaptPins(source: string, chip: Chip): string {
  const [config] = parseScript(source);
  if (config?.kind !== 'config') return source;
  const uses = config.declarations.flatMap(listPinUses);
  const takenPins = new Set<number>();
  const edits: TextEdit[] = [];

  // Analog pins are scarce, so they are assigned first, and can displace another part.
  const analogUses = uses.filter(({ role }) => role === 'analog');
  const digitalUses = uses.filter(({ role }) => role !== 'analog');
  for (const group of [analogUses, digitalUses]) {
    const displaced = [];
    for (const use of group) {
      if (takenPins.has(use.pin) || !isSuitablePin(chip, use.pin, use)) displaced.push(use);
      else takenPins.add(use.pin);
    }
    for (const use of displaced) {
      const pin = allocatePin(chip, use, takenPins);
      if (pin !== undefined) edits.push({ from: use.start, to: use.end, insert: String(pin) });
    }
  }
  return applyEdits(
    source,
    edits.sort((a, b) => a.from - b.from),
  );
}
