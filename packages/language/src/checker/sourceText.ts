import { getContentStart } from '../lexer/characters';
import type { SourceRange } from './diagnostic';

const LINE_BREAK_PATTERN = /\r\n|\r|\n/g;

interface SourceLine extends SourceRange {
  /** 1-based. */
  readonly number: number;
  /** The offset after the line break. */
  readonly nextStart: number;
}

/** A script's text, indexed by line. */
export class SourceText {
  /** The line break that quick fixes insert. */
  readonly lineBreak: string;
  private readonly lines: SourceLine[] = [];
  private readonly lastLine: SourceLine;

  constructor(readonly text: string) {
    this.lineBreak = text.includes('\r\n') ? '\r\n' : '\n';
    let start = getContentStart(text);
    for (const match of text.matchAll(LINE_BREAK_PATTERN)) {
      const nextStart = match.index + match[0].length;
      this.lines.push({ number: this.lines.length + 1, start, end: match.index, nextStart });
      start = nextStart;
    }
    const end = text.length;
    this.lastLine = { number: this.lines.length + 1, start, end, nextStart: end };
  }

  getText({ start, end }: SourceRange): string {
    return this.text.slice(start, end);
  }

  findLine(offset: number): SourceLine {
    let low = 0;
    let high = this.lines.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (offset < (this.lines[middle]?.nextStart ?? 0)) high = middle;
      else low = middle + 1;
    }
    return this.lines[low] ?? this.lastLine;
  }

  getPosition(offset: number): { line: number; column: number } {
    const { number, start } = this.findLine(offset);
    return { line: number, column: offset - start + 1 };
  }
}

/** Whether `text` takes more than `maxBytes` as UTF-8. */
export function exceedsByteCount(text: string, maxBytes: number): boolean {
  if (text.length > maxBytes) return true;
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  // Each half of a surrogate pair counts as two bytes.
  const secondByteCount = countMatches(/[\u0080-\uffff]/g);
  const thirdByteCount = countMatches(/[\u0800-\ud7ff\ue000-\uffff]/g);
  return text.length + secondByteCount + thirdByteCount > maxBytes;
}
