import {
  foldName,
  getContentStart,
  isDigit,
  isLetter,
  isNameCharacter,
  isSpace,
  skipWhile,
} from './characters';
import { scanNumber } from './scanNumber';
import { getClosingQuotes, isOpeningQuote, scanStringPiece } from './scanString';
import { KEYWORDS, type ScanResult, type Token } from './token';

const RESERVED_WORDS: readonly string[] = KEYWORDS;
const TWO_CHARACTER_SYMBOLS = ['==', '!=', '<=', '>=', '<<', '>>'];
const ONE_CHARACTER_SYMBOLS = '()[]{},.:=+-*/%<>&|^';
const TYPOGRAPHIC_SYMBOLS: Readonly<Record<string, string>> = {
  '−': '-',
  '–': '-',
  '×': '*',
  '÷': '/',
  '≤': '<=',
  '≥': '>=',
  '≠': '!=',
};

/**
 * Produces one token at a time and never throws: text that is not Tin becomes an invalid token.
 * It scans a copy of the current line, because on XS indexing a string takes time proportional to
 * the index. No token spans lines, so lexing can start at any line.
 */
export class Lexer {
  private readonly lineBreakPattern = /\r\n?|\n/g;
  private lineText = '';
  private lineNumber = 0;
  private lineStart = 0;
  /** `null` on the last line. */
  private nextLineStart: number | null = null;
  private index = 0;
  /** For each open `{` of this line: the closing quotes of its string, or `null` for a map. */
  private openBraces: (string | null)[] = [];

  constructor(private readonly source: string) {
    this.loadLine(getContentStart(source), 1);
  }

  /** Continues from the start of the line that holds `token`. */
  seekToLineOf(token: Token): void {
    this.loadLine(token.start - token.column + 1, token.line);
  }

  readToken(): Token {
    const start = skipWhile(this.lineText, this.index, isSpace);
    const { kind, value, end } = this.scanToken(start);
    const token: Token = {
      kind,
      value,
      text: this.lineText.slice(start, end),
      start: this.lineStart + start,
      end: this.lineStart + end,
      line: this.lineNumber,
      column: start + 1,
    };
    this.index = end;
    if (kind === 'newline' && this.nextLineStart !== null) {
      this.loadLine(this.nextLineStart, this.lineNumber + 1);
    }
    return token;
  }

  private loadLine(start: number, lineNumber: number): void {
    this.lineBreakPattern.lastIndex = start;
    const lineBreak = this.lineBreakPattern.exec(this.source);
    this.nextLineStart = lineBreak && this.lineBreakPattern.lastIndex;
    this.lineText = this.source.slice(start, lineBreak?.index);
    this.lineNumber = lineNumber;
    this.lineStart = start;
    this.index = 0;
    this.openBraces = [];
  }

  private scanToken(start: number): ScanResult {
    const line = this.lineText;
    const character = line.charAt(start);
    if (character === '') return this.scanLineEnd(start);
    if (isLetter(character)) return scanWord(line, start);
    if (isDigit(character) || (character === '.' && isDigit(line.charAt(start + 1)))) {
      return scanNumber(line, start);
    }
    if (character === '#') return { kind: 'comment', value: '', end: line.length };
    if (isOpeningQuote(character)) return this.scanString(start, getClosingQuotes(line, start));
    if (character === '{') this.openBraces.push(null);
    const closingQuotes = character === '}' ? this.openBraces.pop() : null;
    return closingQuotes ? this.scanString(start, closingQuotes) : scanSymbol(line, start);
  }

  private scanLineEnd(end: number): ScanResult {
    if (this.openBraces.some((closingQuotes) => closingQuotes !== null)) {
      this.openBraces = [];
      return { kind: 'unterminated-string', value: '', end };
    }
    return { kind: this.nextLineStart === null ? 'eof' : 'newline', value: '', end };
  }

  /** `start` is the index of the opening quote, or of the `}` that ends an interpolation. */
  private scanString(start: number, closingQuotes: string): ScanResult {
    const piece = scanStringPiece(this.lineText, start + 1, closingQuotes);
    const { contents: value, end, terminator } = piece;
    const isFirstPiece = this.lineText.charAt(start) !== '}';
    if (terminator === 'interpolation') this.openBraces.push(closingQuotes);

    if (terminator === 'lineEnd') return { kind: 'unterminated-string', value, end };
    if (piece.hasInvalidEscape) return { kind: 'invalid-escape', value, end };
    if (terminator === 'quote') return { kind: isFirstPiece ? 'string' : 'stringEnd', value, end };
    return { kind: isFirstPiece ? 'stringStart' : 'stringMiddle', value, end };
  }
}

function scanWord(line: string, start: number): ScanResult {
  const end = skipWhile(line, start, isNameCharacter);
  const value = foldName(line.slice(start, end));
  return { kind: RESERVED_WORDS.includes(value) ? 'keyword' : 'name', value, end };
}

function scanSymbol(line: string, start: number): ScanResult {
  const pair = line.slice(start, start + 2);
  if (TWO_CHARACTER_SYMBOLS.includes(pair)) return { kind: 'symbol', value: pair, end: start + 2 };

  const character = line.charAt(start);
  const value = ONE_CHARACTER_SYMBOLS.includes(character)
    ? character
    : TYPOGRAPHIC_SYMBOLS[character];
  if (value) return { kind: 'symbol', value, end: start + 1 };

  // Iterating by code point keeps both halves of an emoji in one token.
  const [codePoint = character] = pair;
  return { kind: 'invalid-character', value: codePoint, end: start + codePoint.length };
}
