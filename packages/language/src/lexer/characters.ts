/*
 * Character classes are explicit ranges, because XS builds may omit Unicode property escapes and
 * `String.prototype.normalize`. Each function takes one UTF-16 code unit, or '' past the end.
 */

const BYTE_ORDER_MARK = '\ufeff';

/** For each combining accent: the letters that it composes with, and the composed letters. */
const COMPOSITIONS: Readonly<Record<string, readonly [string, string]>> = {
  '\u0300': ['aeiou', 'àèìòù'],
  '\u0301': ['aeiouy', 'áéíóúý'],
  '\u0302': ['aeiou', 'âêîôû'],
  '\u0303': ['ano', 'ãñõ'],
  '\u0308': ['aeiouy', 'äëïöüÿ'],
  '\u030a': ['a', 'å'],
  '\u0327': ['c', 'ç'],
};

export function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

export function isLetter(character: string): boolean {
  if (character < '\u0080') {
    return (
      (character >= 'a' && character <= 'z') ||
      (character >= 'A' && character <= 'Z') ||
      character === '_'
    );
  }
  const isAlphabetic =
    character >= '\u00c0' && character < '\u2000' && character !== '×' && character !== '÷';
  const isEastAsian = character >= '\u3040' && character < '\ud800';
  return isAlphabetic || isEastAsian;
}

/** Includes the no-break, typographic and zero-width spaces that keyboards and web pages insert. */
export function isSpace(character: string): boolean {
  if (character < '\u0080') return character === ' ' || character === '\t';
  return (
    (character >= '\u2000' && character <= '\u200f') ||
    '\u00a0\u202f\u205f\u2060\u3000\ufeff'.includes(character)
  );
}

export function isNameCharacter(character: string): boolean {
  return isLetter(character) || isDigit(character);
}

/** Returns the first index from `start` whose character does not satisfy `predicate`. */
export function skipWhile(
  text: string,
  start: number,
  predicate: (character: string) => boolean,
): number {
  let index = start;
  while (predicate(text.charAt(index))) index++;
  return index;
}

/** The offset of the first line, which is after the byte order mark if there is one. */
export function getContentStart(source: string): number {
  return source.startsWith(BYTE_ORDER_MARK) ? BYTE_ORDER_MARK.length : 0;
}

/** Gives one spelling to names that differ only in letter case or in the encoding of an accent. */
export function foldName(text: string): string {
  const decomposedLetterPattern = /[a-z][\u0300-\u0327]/g;
  return text.toLowerCase().replace(decomposedLetterPattern, composeLetter);
}

function composeLetter(pair: string): string {
  const [letters = '', composedLetters = ''] = COMPOSITIONS[pair.charAt(1)] ?? [];
  return composedLetters.charAt(letters.indexOf(pair.charAt(0))) || pair;
}
