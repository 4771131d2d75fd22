import type { Chip, Example } from '@tinwire/protocol';
import { adaptExample } from '@tinwire/reference';
import { createUniqueFilename } from './filenames';

const BLANK_SCRIPT_NAME = 'script';

/** Null stands for an empty script. */
export type Template = Example | null;

export function createTemplateContent(template: Template, chip: Chip): string {
  return template ? adaptExample(template, chip) : '';
}

export function suggestFilename(template: Template, existingFilenames: string[]): string {
  return createUniqueFilename(template?.id ?? BLANK_SCRIPT_NAME, existingFilenames);
}
