import { checkScript } from '@tinwire/language';
import { expect, test } from 'vitest';
import { formatQuickFix } from './formatQuickFix';

test.each([
  ['pritn(1)', 'Use print'],
  ['every 1s', 'Add end'],
  ['print(1);', 'Remove it'],
  ['print(1)\nconfig\nend', 'Move to the top'],
  ['config\nfan = relay(22)\nend', 'Use pin 4'],
  ['teleport()', null],
])('the quick fix of %j is labelled %j', (source, expectedLabel) => {
  expect(formatQuickFix(checkScript(source, 'S3')[0], 'en')).toBe(expectedLabel);
});
