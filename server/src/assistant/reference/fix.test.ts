import { verifyAnswer } from '@tinwire/reference/answers';
import { expect, test } from 'vitest';
import { createQuestion } from '../testing/createQuestion';
import { TEXTS } from '../texts';
import { fixFromReference } from './fix';

function fixScript(content, fields = {}) {
  return fixFromReference(createQuestion({ script: { filename: 'main.tin', content }, ...fields }))
    .text;
}

test('applies a fix that another fix uncovers', () => {
  expect(fixScript('delay(1000)')).toContain('```tin\nsleep(1000ms)\n```');
});

test('explains what it cannot fix', () => {
  expect(fixScript('sleep(2)\nlevitate()')).toMatch(
    /For you to check\W+Line 2: Unknown command levitate/,
  );
});

test('an answer about a script that keeps its error does not verify', () => {
  expect(verifyAnswer({ text: fixScript('sleep("long")'), commands: [] }, 'S3').verified).toBe(
    false,
  );
});

test('says to move the wire when it changes a pin', () => {
  expect(fixScript('config\n  a = relay(pin: 4)\n  b = relay(pin: 4)\nend')).toContain(
    TEXTS.en.fix.rewire,
  );
});

test('says when the checker finds nothing', () => {
  expect(fixScript('print(1)')).toContain(TEXTS.en.fix.noErrors);
});

test('backticks in a script do not end its code block', () => {
  expect(fixScript('# ```\nsleep(2)')).toContain('````tin\n# ```\nsleep(2s)\n````');
});

test('does not repeat a very long script', () => {
  expect(fixScript(`${'print(1)\n'.repeat(5000)}sleep(2)`)).toContain(TEXTS.en.fix.tooLong);
});

test('asks for a script when there is none', () => {
  expect(fixFromReference(createQuestion()).text).toBe(TEXTS.en.noScript);
});
