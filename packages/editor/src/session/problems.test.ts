import { checkScript } from '@tinwire/language';
import { expect, test } from 'vitest';
import { applyQuickFix, findMainProblem } from './problems';

const [TYPO] = checkScript('prnt(1)', 'S3');
const WARNING = { line: 1, severity: 'warning' };
const ERROR = { line: 5, severity: 'error' };

test('a quick fix keeps what was typed after the check', () => {
  expect(applyQuickFix('prnt(1)\n# new', 'S3', TYPO)).toBe('print(1)\n# new');
});

test('a quick fix changes nothing once other text is in its place', () => {
  expect(applyQuickFix('# new\nprnt(1)', 'S3', TYPO)).toBe('# new\nprnt(1)');
});

test('the main problem is the one on the cursor line', () => {
  expect(findMainProblem([WARNING, ERROR], 1)).toBe(WARNING);
});

test('away from the cursor, an error comes before an earlier warning', () => {
  expect(findMainProblem([WARNING, ERROR], 3)).toBe(ERROR);
});
