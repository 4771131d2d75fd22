const DOUBLE_QUOTES = '"“”„';
const SINGLE_QUOTES = "'‘’‚";

const ESCAPES: Readonly<Record<string, string>> = {
  n: '\n',
  r: '\r',
  t: '\t',
  '{': '{',
  '}': '}',
  '\\': '\\',
};

/** The literal text of a string up to its closing quote or its next interpolation. */
interface StringPiece {
  readonly contents: string;
  readonly end: number;
  readonly terminator: 'quote' | 'interpolation' | 'lineEnd';
  readonly hasInvalidEscape: boolean;
}

export function isOpeningQuote(character: string): boolean {
  return (
    DOUBLE_QUOTES.includes(character) || SINGLE_QUOTES.includes(character) || character === '«'
  );
}

/**
 * Returns the characters that close the string which opens at `start`. A keyboard may curl either
 * quote in either direction, but curly quotes between two straight ones are contents.
 */
export function getClosingQuotes(line: string, start: number): string {
  const quote = line.charAt(start);
  if (quote === '«') return '»"';
  const isStraight = quote === '"' || quote === "'";
  if (isStraight && line.includes(quote, start + 1)) return quote;
  return DOUBLE_QUOTES.includes(quote) ? DOUBLE_QUOTES : SINGLE_QUOTES;
}

export function scanStringPiece(line: string, start: number, closingQuotes: string): StringPiece {
  let contents = '';
  let hasInvalidEscape = false;
  let runStart = start;
  for (let index = start; index < line.length; index++) {
    const character = line.charAt(index);
    if (character === '\\') {
      const decoded = decodeEscape(line.charAt(index + 1));
      hasInvalidEscape ||= decoded === undefined;
      contents += line.slice(runStart, index) + (decoded ?? '');
      index++;
      runStart = index + 1;
    } else if (character === '{' || closingQuotes.includes(character)) {
      contents += line.slice(runStart, index);
      const terminator = character === '{' ? 'interpolation' : 'quote';
      return { contents, end: index + 1, terminator, hasInvalidEscape };
    }
  }
  return { contents, end: line.length, terminator: 'lineEnd', hasInvalidEscape };
}

/** A keyboard curls the quote of `\"` too, so an escaped curly quote is a straight one. */
function decodeEscape(character: string): string | undefined {
  if (DOUBLE_QUOTES.includes(character)) return '"';
  if (SINGLE_QUOTES.includes(character)) return "'";
  return ESCAPES[character];
}
