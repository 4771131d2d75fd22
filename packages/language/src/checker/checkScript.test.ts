import { MAX_SCRIPT_BYTES } from '@tinwire/protocol/limits';
import { describe, expect, test } from 'vitest';
import { checkScript } from './checkScript';

test('an empty script is correct', () => {
  expect(checkScript('', 'S3')).toEqual([]);
});

test('a diagnostic has a position, a severity, a code, parameters and a fix', () => {
  expect(checkScript('let temp = 1\nprint(tmep)', 'S3')).toEqual([
    {
      line: 2,
      column: 7,
      from: 19,
      to: 23,
      severity: 'error',
      code: 'unknown-name',
      parameters: { name: 'tmep', suggestion: 'temp' },
      fix: { edits: [{ from: 19, to: 23, insert: 'temp' }] },
    },
  ]);
});

test('reports every mistake, in source order', () => {
  const source = 'every 5\n  pritn(1)\n  print(1 +)\nend\nsleep()';

  expect(checkScript(source, 'S3').map(({ line, code }) => [line, code])).toEqual([
    [1, 'missing-duration-unit'],
    [2, 'unknown-command'],
    [3, 'syntax-error'],
    [5, 'missing-argument'],
  ]);
});

test('a script typed on a phone and saved on Windows is correct', () => {
  const source =
    '\ufeffLet Kühlung\u00a0= −5\r\nEvery 5S\r\n\tPrint(“It’s {kühlung} °C”)\r\nEnd\r\n';

  expect(checkScript(source, 'S3')).toEqual([]);
});

describe('limits', () => {
  const SIZE_ERROR = { code: 'limit-exceeded', parameters: { reason: 'size', limit: 256 } };

  test('a script may have exactly 256 KB', () => {
    expect(checkScript('#'.repeat(MAX_SCRIPT_BYTES), 'S3')).toEqual([]);
  });

  test('a larger script is refused without being read', () => {
    expect(checkScript('?'.repeat(MAX_SCRIPT_BYTES + 1), 'S3')).toMatchObject([SIZE_ERROR]);
  });

  test.each([
    ['é', 2],
    ['€', 3],
    ['🔥', 4],
  ])('%s counts as %i bytes', (character, byteCount) => {
    const fullScript = '#'.repeat(MAX_SCRIPT_BYTES - byteCount) + character;

    expect(checkScript(fullScript, 'S3')).toEqual([]);
    expect(checkScript(`#${fullScript}`, 'S3')).toMatchObject([SIZE_ERROR]);
  });

  test('nesting deeper than 64 is one error', () => {
    expect(checkScript('if true\n'.repeat(1000), 'S3')).toMatchObject([
      { code: 'limit-exceeded', line: 65, parameters: { reason: 'nesting', limit: 64 } },
    ]);
  });

  test.each(['?\n', 'sleep()\n'])(
    'a limit error replaces the diagnostics after 200 lines of %j',
    (line) => {
      const diagnostics = checkScript(line.repeat(1000), 'S3');

      expect(diagnostics).toHaveLength(201);
      expect(diagnostics.at(-1)).toMatchObject({ code: 'limit-exceeded', line: 201 });
    },
  );

  test('a message quotes only the start of a long name', () => {
    const [{ parameters }] = checkScript(`print(${'a'.repeat(10_000)})`, 'S3');

    expect(parameters.name).toBe(`${'a'.repeat(39)}…`);
  });
});
