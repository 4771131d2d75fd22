import { expect, test } from 'vitest';
import { findPastedScript } from './findPastedScript';

const SCRIPT = 'every 5\n  print("hi")\nend';

test.each([
  ['alone', SCRIPT],
  ['between sentences', `Why does line 1 fail\n\n${SCRIPT}\nThanks!`],
  ['in a fence', `Look:\n\`\`\`\n${SCRIPT}\n\`\`\``],
  ['in a fence inside a sentence', `Fix \`\`\`${SCRIPT}\`\`\` please`],
  ['with Windows line breaks', `fix this\n${SCRIPT}`.replaceAll('\n', '\r\n')],
])('finds a script %s', (_, question) => {
  expect(findPastedScript(question)).toBe(SCRIPT);
});

test.each([
  'evry 5s\n  print(1)\nedn',
  '# My first script.\nprint(1)',
  'print("unclosed"',
  'delay(1000);',
  'print(round(1) + x) # a comment',
])('keeps every line of %j', (question) => {
  expect(findPastedScript(question)).toBe(question);
});

test.each([
  'The fan never turns on',
  'print(temp) shows nothing',
  'if temp > 30 the fan should start',
  'every 5s is too slow',
])('finds no script in "%s"', (question) => {
  expect(findPastedScript(question)).toBeUndefined();
});

test('a long run of comparison operators does not cause runaway backtracking', () => {
  expect(findPastedScript(`if ${'<'.repeat(6000)} a b c`)).toBeUndefined();
});
