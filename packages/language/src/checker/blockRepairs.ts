import { applyEdits, type Finding, type TextEdit } from './diagnostic';
import { createRewriteFinding, findIntendedKeyword, MAX_REWRITTEN_LINE_LENGTH } from './rewrites';
import { SourceText } from './sourceText';

const STANDALONE_KEYWORDS = ['config', 'else', 'end', 'break', 'continue', 'return'];
const BRACED_ELSE_PATTERN = /^\}\s*(else\b.*?)\s*\{?$/i;

/**
 * A line such as `edn` or `} else {` unbalances the blocks, which causes findings far from it. This
 * reports those lines, and takes every other finding from the script as it would be with them fixed.
 */
export function checkWithRepairedBlocks(
  source: SourceText,
  collectFindings: (source: SourceText) => Finding[],
): Finding[] {
  const findings = collectFindings(source);
  const reportedLines = new Set(findings.map(({ range }) => source.findLine(range.start)));
  const repairs = [...reportedLines]
    .flatMap((line) => findRepair(source.getText(line), line.start) ?? [])
    .sort((a, b) => a.from - b.from);
  if (repairs.length === 0) return findings;

  const repairedSource = new SourceText(applyEdits(source.text, repairs));
  const repairedLineNumbers = new Set(repairs.map(({ from }) => source.findLine(from).number));
  const otherFindings = collectFindings(repairedSource).filter(
    ({ range }) => !repairedLineNumbers.has(repairedSource.findLine(range.start).number),
  );
  return [
    ...repairs.map(({ from, to, insert }) =>
      createRewriteFinding(source, { start: from, end: to }, insert),
    ),
    ...otherFindings.map((finding) => restoreOffsets(finding, repairs)),
  ];
}

function findRepair(lineText: string, lineStart: number): TextEdit | undefined {
  if (lineText.length > MAX_REWRITTEN_LINE_LENGTH) return undefined;
  const code = lineText.replace(/#.*/, '').trim();
  const from = lineStart + lineText.indexOf(code);
  const insert = findIntendedLine(code);
  return insert === undefined ? undefined : { from, to: from + code.length, insert };
}

function findIntendedLine(code: string): string | undefined {
  const word = code.toLowerCase();
  if (word === 'loop' || word === 'forever') return 'every 1s';
  if (/^every\d\w*$/.test(word)) return word.replace('every', 'every ');
  const keyword = /^\w+$/.test(word) ? findIntendedKeyword(word) : undefined;
  if (keyword && STANDALONE_KEYWORDS.includes(keyword)) return keyword;
  return BRACED_ELSE_PATTERN.exec(code)?.[1];
}

function restoreOffsets(finding: Finding, repairs: readonly TextEdit[]): Finding {
  const restoreOffset = (offset: number) => getOriginalOffset(offset, repairs);
  const edits = finding.fix?.edits.map(({ from, to, insert }) => {
    return { from: restoreOffset(from), to: restoreOffset(to), insert };
  });
  const range = {
    start: restoreOffset(finding.range.start),
    end: restoreOffset(finding.range.end),
  };
  return { ...finding, range, fix: edits && { edits } };
}

/** An offset inside a repair maps to the start of the text that it replaced. */
function getOriginalOffset(repairedOffset: number, repairs: readonly TextEdit[]): number {
  let offset = repairedOffset;
  for (const { from, to, insert } of repairs) {
    if (offset < from + insert.length) return Math.min(offset, from);
    offset += to - from - insert.length;
  }
  return offset;
}
