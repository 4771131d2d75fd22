import { checkScript, CHIP_PROFILES } from '@tinwire/language';
import { CHIP_NAMES, LANGUAGE_NAMES, type CodedMessage } from '@tinwire/protocol';
import { adaptExample, formatMessage } from '@tinwire/reference';
import type { Verification } from '@tinwire/reference/answers';
import { formatScript, joinBlocks } from '../markdown';
import { searchExamples } from '../reference/search';
import type { Question } from '../types';
import { LANGUAGE_GUIDE } from './languageGuide';
import type { PromptMessage } from './languageModel';
import {
  estimatePromptTokens,
  estimateTokens,
  MAX_PROMPT_TOKENS,
  truncateLines,
} from './tokenBudget';

/** A longer script could not be repeated within the reply. */
const MAX_SCRIPT_TOKENS = 1600;
const MAX_ERROR_LIST_TOKENS = 300;
/** For the heading and the fence around the script. */
const SCRIPT_FRAME_TOKENS = 60;

const TASKS = {
  write: 'Write the script that the user describes, after one or two sentences about it.',
  explain: 'Explain what the user asks about, for a beginner.',
  fix: "Name the cause, then give the user's whole script with only the necessary changes.",
};

export interface Prompt {
  messages: PromptMessage[];
  isScriptTruncated: boolean;
}

function describeErrors(title: string, errors: CodedMessage[]): string {
  const lines = errors.map((error) => `Line ${error.line ?? '?'}: ${formatMessage(error, 'en')}`);
  if (lines.length === 0) return '';
  return `${title}\n${truncateLines(lines.join('\n'), MAX_ERROR_LIST_TOKENS)}`;
}

function describeTask({ mode, chip, locale, script, deviceErrors }: Question): string {
  const { preferredPins, analogPins, inputOnlyPins = [] } = CHIP_PROFILES[chip];
  const digitalPins = preferredPins.filter((pin) => !inputOnlyPins.includes(pin));
  return joinBlocks([
    `${TASKS[mode]} Answer in this language: ${LANGUAGE_NAMES[locale]}.`,
    `The board is an ${CHIP_NAMES[chip]}. Unless the user names pins, choose from ${digitalPins.join(' ')}. Analog pins: ${analogPins.join(' ')}.`,
    script && describeErrors("Problems in the user's script:", checkScript(script.content, chip)),
    describeErrors('Recent errors on the board:', deviceErrors),
  ]);
}

function describeScript(excerpt: string, isTruncated: boolean): string {
  const title = isTruncated
    ? "Only the start of the user's script fits here. Say so, and name changes by line instead of repeating the script:"
    : "The user's script:";
  return `${title}\n${formatScript(excerpt)}`;
}

function describeExample({ text, locale, chip }: Question): string {
  const [match] = searchExamples(text, locale);
  return match ? `A related example:\n${formatScript(adaptExample(match, chip))}` : '';
}

/** The turns that hand `reply` back to the model with what is wrong in it. */
export function createRepairMessages(reply: string, verification: Verification): PromptMessage[] {
  const { unknownCommands, errors } = verification;
  const request = joinBlocks([
    unknownCommands.length > 0 && `These commands do not exist: ${unknownCommands.join(', ')}.`,
    describeErrors('The checker rejected your script:', errors),
    'Give your whole answer again, corrected and in the same language, without mentioning this message.',
  ]);
  return [
    { role: 'assistant', content: reply },
    { role: 'user', content: request },
  ];
}

/**
 * Fits a prompt into `MAX_PROMPT_TOKENS`. The guide, the task, the question and `repairMessages`
 * are required, and the result is undefined if they do not fit. What is left goes to the script,
 * then to the newest exchanges, then to an example.
 */
export function buildPrompt(
  question: Question,
  repairMessages: PromptMessage[] = [],
): Prompt | undefined {
  const sections = [LANGUAGE_GUIDE, describeTask(question)];
  const turns: PromptMessage[] = [{ role: 'user', content: question.text }, ...repairMessages];
  const listMessages = () => [{ role: 'system' as const, content: joinBlocks(sections) }, ...turns];
  const countFreeTokens = () => MAX_PROMPT_TOKENS - estimatePromptTokens(listMessages());

  let isScriptTruncated = false;
  const script = question.script?.content;
  if (script && !question.text.includes(script)) {
    const maxTokens = Math.min(MAX_SCRIPT_TOKENS, countFreeTokens() - SCRIPT_FRAME_TOKENS);
    const excerpt = truncateLines(script, maxTokens);
    isScriptTruncated = excerpt !== script;
    sections.push(describeScript(excerpt, isScriptTruncated));
  }
  if (countFreeTokens() < 0) return undefined;

  const history = question.history.map(({ role, text }) => ({ role, content: text }));
  while (history.length > 0 && estimatePromptTokens(history.slice(-2)) <= countFreeTokens()) {
    turns.unshift(...history.splice(-2));
  }

  const example = describeExample(question);
  if (estimateTokens(example) < countFreeTokens()) sections.push(example);
  return { messages: listMessages(), isScriptTruncated };
}
