import { COMMANDS, PERIPHERALS } from '@tinwire/language';
import { expect, test } from 'vitest';
import { loadExamples } from '../../examples';
import { formatScript } from '../markdown';
import { createQuestion } from '../testing/createQuestion';
import { buildPrompt, createRepairMessages } from './prompt';
import { estimatePromptTokens, MAX_REPLY_TOKENS } from './tokenBudget';

const LONG_SCRIPT = { filename: 'main.tin', content: 'print(temp + 1)\n'.repeat(10_000) };
const LONG_TEXT = 'Water the plants when the soil is dry. '.repeat(100);
const LONG_HISTORY = Array.from({ length: 50 }, (_, index) => [
  { role: 'user', text: `Question ${index}` },
  { role: 'assistant', text: 'An answer. '.repeat(50) },
]).flat();
const VERIFICATION = { verified: false, unknownCommands: ['fade'], errors: [] };

function getSystemPrompt(fields) {
  return buildPrompt(createQuestion(fields)).messages[0].content;
}

test('lists each command and peripheral of the catalog', () => {
  const prompt = getSystemPrompt();

  expect(
    Object.keys({ ...COMMANDS, ...PERIPHERALS }).filter((name) => !prompt.includes(`${name}(`)),
  ).toEqual([]);
});

test("holds the checker's findings in the script", () => {
  const script = { filename: 'main.tin', content: 'levitate()' };

  expect(getSystemPrompt({ script })).toContain('Line 1: Unknown command levitate');
});

test('holds the closest example', () => {
  expect(getSystemPrompt({ text: 'Watch my freezer' })).toContain('# Freezer monitor');
});

test.each([
  ['script', { script: LONG_SCRIPT }],
  ['history', { history: LONG_HISTORY }],
  ['question, script and history', { text: LONG_TEXT, script: LONG_SCRIPT, history: LONG_HISTORY }],
])('fits 8,000 tokens, the reply included, with a long %s', (_, fields) => {
  const { messages } = buildPrompt(createQuestion(fields));

  expect(estimatePromptTokens(messages) + MAX_REPLY_TOKENS).toBeLessThanOrEqual(8000);
});

test('drops the oldest exchanges first', () => {
  const { messages } = buildPrompt(createQuestion({ history: LONG_HISTORY }));
  const keptHistory = messages.slice(1, -1).map(({ role, content }) => ({ role, text: content }));

  expect(keptHistory[0].role).toBe('user');
  expect(keptHistory).toEqual(LONG_HISTORY.slice(-keptHistory.length));
});

test.each(loadExamples())('a repair of $id holds the whole script', ({ source }) => {
  const question = createQuestion({
    mode: 'fix',
    script: { filename: 'main.tin', content: source },
  });

  const prompt = buildPrompt(question, createRepairMessages(formatScript(source), VERIFICATION));

  expect(prompt.isScriptTruncated).toBe(false);
});

test('builds no prompt for a question that cannot fit', () => {
  expect(buildPrompt(createQuestion({ text: '温'.repeat(4000) }))).toBeUndefined();
});
