import { expect, test } from 'vitest';
import { applyQuickFixes } from './applyQuickFixes';

test('also fixes the errors that a fix uncovers', () => {
  expect(applyQuickFixes('int pause = millis();\ndelay(500);', 'S3')).toMatchObject({
    source: 'let pause = get_uptime()\nsleep(500ms)',
    remaining: [],
  });
});

test('returns an error without a fix as remaining', () => {
  expect(applyQuickFixes('teleport();', 'S3')).toMatchObject({
    source: 'teleport()',
    applied: [{ code: 'syntax-error' }],
    remaining: [{ code: 'unknown-command' }],
  });
});
