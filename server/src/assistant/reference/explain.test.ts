import { LOCALES } from '@tinwire/protocol';
import { getReferenceEntries } from '@tinwire/reference';
import { listAnswerCommands, verifyAnswer } from '@tinwire/reference/answers';
import { expect, test } from 'vitest';
import { loadExamples } from '../../examples';
import { createQuestion } from '../testing/createQuestion';
import { TEXTS } from '../texts';
import { summarizeEntry } from './descriptions';
import { explainFromReference } from './explain';

const SCRIPT = 'config\n  fan = relay(pin: 4)\nend\nevery 5s\n  fan.set_state(true)\nend';

function explainText(text, fields = {}) {
  return explainFromReference(createQuestion({ text, ...fields })).text;
}

function explainScript(content, text = 'Explain main.tin') {
  return explainText(text, { script: { filename: 'main.tin', content } });
}

test.each([
  ['en', 'What does every do?', 'every'],
  ['en', 'How do alerts work?', 'alert'],
  ['en', 'How do I wire a DS18B20?', 'ds18b20'],
  ['en', 'what does if do', 'if'],
  ['en', 'how does the for loop work', 'for'],
  ['en', 'How do I use delay?', 'sleep'],
  ['en', 'how do I keep a value after a reboot', 'save_value'],
  ['de', 'Wie funktionieren Alarme?', 'alert'],
  ['de', 'Wie schließe ich ein Relais an?', 'relay'],
  ['es', '¿Cómo funcionan las alertas?', 'alert'],
  ['es', '¿Qué es una variable?', 'let'],
  ['fr', 'Comment fonctionnent les alertes\u00a0?', 'alert'],
  ['fr', 'Comment on branche un relais ?', 'relay'],
  ['pt', 'Como funcionam os alertas?', 'alert'],
  ['pt', 'como salvar um valor', 'save_value'],
])('in %s, "%s" describes %s', (locale, text, expectedId) => {
  expect(explainText(text, { locale }).match(/`(.+?)`/)[1]).toBe(expectedId);
});

test.each(LOCALES)('in %s, describes each entry when given its name', (locale) => {
  const missedEntries = getReferenceEntries(locale).filter(
    (entry) => !explainText(entry.id, { locale }).startsWith(summarizeEntry(entry)),
  );

  expect(missedEntries.map(({ id }) => id)).toEqual([]);
});

test.each(['S3', 'C3', 'CLASSIC'])('the description of each entry verifies on %s', (chip) => {
  const unverifiedEntries = getReferenceEntries('en').filter(({ id }) => {
    const text = explainText(id, { chip });
    return !verifyAnswer({ text, commands: listAnswerCommands(text) }, chip).verified;
  });

  expect(unverifiedEntries.map(({ id }) => id)).toEqual([]);
});

test('says that a made-up command is not in the reference', () => {
  expect(explainText('What is blink_led?')).toContain('The reference has nothing on `blink_led`.');
});

test('says when no entry matches', () => {
  expect(explainText('Who is the president?')).toBe(TEXTS.en.explain.noMatch);
});

test.each(['Explain main.tin', 'What does my script do?', 'explain this script line by line'])(
  '"%s" walks through the script',
  (text) => {
    expect(explainScript(SCRIPT, text)).toMatch(/`fan.set_state\(true\)`\s+Turns it on or off/);
  },
);

test('asks for a script when there is none', () => {
  expect(explainText('What does my script do?')).toBe(TEXTS.en.noScript);
});

test('names the syntax error of a script that it cannot read', () => {
  expect(explainScript('print(1)\nprint("a)')).toMatch(/Try Fix first[^]*Line 2: /);
});

test('counts the lines that it leaves out of a long script', () => {
  expect(explainScript('print(1)\n'.repeat(100))).toContain('… and 40 more');
});

test.each(loadExamples())('the walk-through of $id verifies', ({ source }) => {
  const text = explainScript(source);

  expect(verifyAnswer({ text, commands: listAnswerCommands(text, source) }, 'S3').verified).toBe(
    true,
  );
});
