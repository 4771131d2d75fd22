import { adaptPins } from '@tinwire/language';
import { CHIP_NAMES, type Chip, type Example } from '@tinwire/protocol';

/** Returns the source of `example` with pins that suit `chip`. */
export function adaptExample(example: Pick<Example, 'source' | 'chip'>, chip: Chip): string {
  // The opening comment names the chip that the pins are for.
  return adaptPins(example.source, chip).replace(CHIP_NAMES[example.chip], CHIP_NAMES[chip]);
}
