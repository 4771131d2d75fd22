// A script counts characters, so that it cannot cut an emoji into two UTF-16 code units. A long
// string would not fit in a board's memory as an array, so these functions do not spread it.

const SURROGATE_PATTERN = /[\ud800-\udfff]/;

export function countCharacters(text: string): number {
  if (!SURROGATE_PATTERN.test(text)) return text.length;
  let count = 0;
  for (let offset = 0; offset < text.length; offset = skipCharacter(text, offset)) count += 1;
  return count;
}

/** Like `text.slice`: a negative index counts from the end. */
export function sliceCharacters(text: string, fromIndex: number, untilIndex = Infinity): string {
  if (!SURROGATE_PATTERN.test(text)) return text.slice(fromIndex, untilIndex);
  return text.slice(findOffset(text, fromIndex), findOffset(text, untilIndex));
}

function findOffset(text: string, index: number): number {
  const skipCount = index < 0 ? index + countCharacters(text) : index;
  let offset = 0;
  for (let count = 0; count < skipCount && offset < text.length; count += 1) {
    offset = skipCharacter(text, offset);
  }
  return offset;
}

function skipCharacter(text: string, offset: number): number {
  return offset + ((text.codePointAt(offset) ?? 0) > 0xffff ? 2 : 1);
}
