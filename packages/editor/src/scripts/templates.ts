import { adaptPins } from '@tinwire/language';
import { CHIP_NAMES, type Chip, type Example } from '@tinwire/protocol';
import { createUniqueFilename } from './filenames';

const BLANK_SCRIPT_NAME = 'script';

/** Null stands for an empty script. */
export type Template = Example | null;

export function createTemplateContent(template: Template, chip: Chip): string {
  if (!template) return '';
  // The opening comment names the chip that the pins are for.
  return adaptPins(template.source, chip).replace(CHIP_NAMES[template.chip], CHIP_NAMES[chip]);
}

export function suggestFilename(template: Template, existingFilenames: string[]): string {
  return createUniqueFilename(template?.id ?? BLANK_SCRIPT_NAME, existingFilenames);
}
