import type { TextEdit } from '@tinwire/language';

/** The smallest single edit that turns `oldText` into `newText`. */
export function computeTextEdit(oldText: string, newText: string): TextEdit {
  const maxSharedLength = Math.min(oldText.length, newText.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && oldText[prefixLength] === newText[prefixLength]) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    oldText.at(-1 - suffixLength) === newText.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  return {
    from: prefixLength,
    to: oldText.length - suffixLength,
    insert: newText.slice(prefixLength, newText.length - suffixLength),
  };
}
