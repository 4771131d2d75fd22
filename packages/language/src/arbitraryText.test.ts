import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyEdits } from './checker/diagnostic';
import {
  applyQuickFixes,
  checkScript,
  COMMANDS,
  getArgumentHint,
  getCompletions,
  highlightLine,
  KEYWORDS,
  parseScript,
  PERIPHERALS,
} from './index';

const OPTIONS = { seed: 20270108, numRuns: 1000 };

const EXAMPLES = [...Object.values(COMMANDS), ...Object.values(PERIPHERALS)].map(
  ({ example }) => example,
);
const SYMBOLS = '( ) [ ] { } , . : = == < + - * " “ ” \\ # ; &&'.split(' ');
const WORDS = '1 5s 07:30 x led print relay pin edn loop __proto__ constructor'.split(' ');
const SPECIAL_CHARACTERS = ['🔥', '\ud83d', '\ufeff', '\0', '\r', '\r\n', '\n', '\n  '];
const FRAGMENTS = [...KEYWORDS, ...SYMBOLS, ...WORDS, '} else {', ...SPECIAL_CHARACTERS];

const fragment = fc.constantFrom(...FRAGMENTS);
const example = fc.constantFrom(...EXAMPLES);
const edit = fc.record({
  position: fc.nat(),
  removedCount: fc.nat(8),
  insert: fc.oneof(fragment, fc.constant('')),
});

function applyEdit(text, { position, removedCount, insert }) {
  const from = position % (text.length + 1);
  return applyEdits(text, [{ from, to: from + removedCount, insert }]);
}

function isParseable(source) {
  try {
    Array.from(parseScript(source));
    return true;
  } catch {
    return false;
  }
}

function expectAscendingOffsets(ranges, text) {
  const offsets = [0, ...ranges.flatMap(({ from, to }) => [from, to]), text.length];
  expect(offsets).toEqual(offsets.toSorted((a, b) => a - b));
}

describe.each([
  ['any characters', fc.string({ unit: 'binary', size: 'medium' })],
  ['shuffled tokens', fc.array(fragment, { size: 'medium' }).map((words) => words.join(' '))],
  [
    'mutated examples',
    fc
      .tuple(example, fc.array(edit, { maxLength: 4 }))
      .map(([text, edits]) => edits.reduce(applyEdit, text)),
  ],
])('%s', (_kind, arbitrarySource) => {
  function assertForEachSource(check) {
    fc.assert(fc.property(arbitrarySource, fc.nat(), check), OPTIONS);
  }

  test('diagnostics and their fixes lie within the text', () => {
    assertForEachSource((source) => {
      for (const diagnostic of checkScript(source, 'S3')) {
        expectAscendingOffsets([diagnostic], source);
        expectAscendingOffsets(diagnostic.fix?.edits ?? [], source);
      }
    });
  });

  test('the checker reports an error for whatever a board cannot parse', () => {
    assertForEachSource((source) => {
      const hasError = checkScript(source, 'S3').some(({ severity }) => severity === 'error');
      expect(hasError || isParseable(source)).toBe(true);
    });
  });

  test('applying all fixes ends, with the diagnostics of its result', () => {
    assertForEachSource((original) => {
      const { source, remaining } = applyQuickFixes(original, 'C3');
      expect(remaining).toEqual(checkScript(source, 'C3'));
    });
  });

  test('a completion replaces a range around the cursor', () => {
    assertForEachSource((source, position) => {
      const offset = position % (source.length + 1);
      const { from, to } = getCompletions(source, offset) ?? { from: offset, to: offset };
      expectAscendingOffsets(
        [
          { from, to: offset },
          { from: offset, to },
        ],
        source,
      );
    });
  });

  test('an argument hint marks the parameter that it names', () => {
    assertForEachSource((source, position) => {
      const hint = getArgumentHint(source, position % (source.length + 1));
      expect(hint?.parameters[hint.activeIndex]?.name).toBe(hint?.argumentName);
    });
  });

  test('highlighted spans have ascending offsets', () => {
    assertForEachSource((source) => expectAscendingOffsets(highlightLine(source), source));
  });
});

test('CRLF, a byte order mark and no-break indentation change no diagnostic', () => {
  const listDiagnostics = (text) =>
    checkScript(text, 'C3').map(({ line, column, code }) => [line, column, code]);
  for (const source of EXAMPLES) {
    const variant = `\ufeff${source.replaceAll('\n  ', '\n\u00a0\u00a0').replaceAll('\n', '\r\n')}`;

    expect(listDiagnostics(variant)).toEqual(listDiagnostics(source));
  }
});

test('omitting any one letter, digit, quote or closing bracket gives at most one error', () => {
  const mutatedSources = EXAMPLES.flatMap((source) =>
    Array.from(
      source.matchAll(/[\w")\]}]/g),
      ({ index }) => source.slice(0, index) + source.slice(index + 1),
    ),
  );

  const multipleErrorSources = mutatedSources.filter(
    (source) => checkScript(source, 'S3').filter(({ severity }) => severity === 'error').length > 1,
  );

  expect(multipleErrorSources).toEqual([]);
});
