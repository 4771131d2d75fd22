import { expect, test } from 'vitest';
import { listAnswerCommands, verifyAnswer } from './verifyAnswer';

function verifyText(text, chip = 'S3') {
  return verifyAnswer({ text, commands: [] }, chip);
}

test('verifies a script with known commands and no errors', () => {
  expect(verifyText('```tin\nsleep(1s)\n```').verified).toBe(true);
});

test('names an unknown command in the command list', () => {
  const answer = { text: 'Use fade.', commands: ['sleep', 'fade'] };

  expect(verifyAnswer(answer, 'S3')).toMatchObject({ verified: false, unknownCommands: ['fade'] });
});

test.each([
  ['labelled tin', '```tin\nfade(1)\n```'],
  ['with another label', '```plaintext\nfade(1)\n```'],
  ['fenced with tildes', '~~~\nfade(1)\n~~~'],
  ['that is indented', 'Try:\n\n    fade(1)'],
  ['that is never closed', '```tin\nfade(1)'],
  ['inside a quoted list', '> - Try:\n>   ```\n>   fade(1)\n>   ```'],
])('names an unknown command in a block %s', (_, text) => {
  expect(verifyText(text).unknownCommands).toEqual(['fade']);
});

test('does not verify a script with a checker error', () => {
  expect(verifyText('```tin\nsleep(1)\n```')).toMatchObject({
    verified: false,
    errors: [{ code: 'missing-duration-unit' }],
  });
});

test.each([
  ['S3', true],
  ['C3', false],
])('checks pins against the given chip, %s', (chip, expected) => {
  const text = '```tin\nconfig\n  led = output(pin: 40)\nend\n```';

  expect(verifyText(text, chip).verified).toBe(expected);
});

test('verifies a script that has only a warning', () => {
  expect(verifyText('```tin\nconfig\n  led = output(pin: 0)\nend\n```').verified).toBe(true);
});

test('does not check a block of data as a script', () => {
  expect(verifyText('```text\nVCC (red) -> 3.3 V\n```').verified).toBe(true);
});

test('lists the calls in inline code', () => {
  expect(listAnswerCommands('Call `fade(1)` on `led`.')).toEqual(['fade']);
});

test("does not list a function of the user's script", () => {
  expect(listAnswerCommands('`blink()` runs twice.', 'function blink()\nend')).toEqual([]);
});
