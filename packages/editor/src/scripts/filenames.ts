import { fileNameSchema, MAX_FILE_NAME_LENGTH } from '@tinwire/protocol';
import type { TFunction } from 'i18next';

const SCRIPT_EXTENSION = '.tin';

export function isScriptFilename(filename: string): boolean {
  return filename.toLowerCase().endsWith(SCRIPT_EXTENSION);
}

function getBaseName(name: string): string {
  // The server stores names trimmed and in NFC, and a draft must have the name that it returns.
  const cleanName = name.trim().normalize();
  return isScriptFilename(cleanName) ? cleanName.slice(0, -SCRIPT_EXTENSION.length) : cleanName;
}

/** Adds the extension to a name as the user typed it. A blank name stays empty. */
export function toScriptFilename(name: string): string {
  const baseName = getBaseName(name);
  return baseName === '' ? '' : baseName + SCRIPT_EXTENSION;
}

/** Drops the half of a surrogate pair that the cut may leave, which is not valid text. */
function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** Returns the first of `name.tin`, `name-2.tin`, `name-3.tin` ... that is not taken. */
export function createUniqueFilename(name: string, existingFilenames: string[]): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = (copyNumber === 1 ? '' : `-${copyNumber}`) + SCRIPT_EXTENSION;
    const filename = truncateText(getBaseName(name), MAX_FILE_NAME_LENGTH - suffix.length) + suffix;
    if (!existingFilenames.includes(filename)) return filename;
  }
}

/** Returns the reason why `filename` cannot be used, in the user's language. */
export function validateFilename(
  filename: string,
  existingFilenames: string[],
  t: TFunction<'editor'>,
): string | undefined {
  if (filename === '') return t('filenameErrors.empty');
  if (filename.length > MAX_FILE_NAME_LENGTH) {
    return t('filenameErrors.tooLong', { maxLength: MAX_FILE_NAME_LENGTH });
  }
  if (!fileNameSchema.safeParse(filename).success) return t('filenameErrors.invalid');
  if (existingFilenames.includes(filename)) return t('filenameErrors.exists');
  return undefined;
}
