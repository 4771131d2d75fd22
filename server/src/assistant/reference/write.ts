import { checkScript } from '@tinwire/language';
import { CHIP_NAMES } from '@tinwire/protocol';
import { adaptExample, formatMessage } from '@tinwire/reference';
import {
  escapeMarkdown,
  formatInlineCode,
  formatScript,
  formatSection,
  joinBlocks,
} from '../markdown';
import { TEXTS, type AssistantTexts } from '../texts';
import type { Answer, Question } from '../types';
import { describeUnknownNames, summarizeEntry } from './descriptions';
import { outlineScript, type OutlineItem } from './outline';
import {
  countNamedParts,
  listMatchedWords,
  listUnknownWords,
  searchExamples,
  type Match,
} from './search';

const MAX_ADJUSTMENT_COUNT = 8;
const MAX_SUPPLEMENT_COUNT = 3;
const MAX_UNKNOWN_WORD_COUNT = 12;

type Adjustment = keyof AssistantTexts['write']['adjustments'];

/** The first pattern that matches a line of an example says what to adjust in it. */
const ADJUSTMENT_PATTERNS: [Adjustment, RegExp][] = [
  ['pins', /\b(pin|sda|sck|cs|rx|in1|trigger|bclk): \d/],
  ['alert', /^alert /],
  ['location', /^set_location|latitude=/],
  ['url', /"https:\/\/example/],
  ['time', /\b\d\d:\d\d\b/],
  ['threshold', /^if .*[<>]=? -?\d/],
  ['range', /create_slider/],
  ['text', /_text(_input)?\(\s*"\w/],
];

function describeAdjustment({ line, code }: OutlineItem, texts: AssistantTexts): string[] {
  const [adjustment] = ADJUSTMENT_PATTERNS.find(([, pattern]) => pattern.test(code)) ?? [];
  if (!adjustment) return [];
  return [`${texts.atLine(line, texts.write.adjustments[adjustment])}\n${formatInlineCode(code)}`];
}

/** Picks entries for the words of the question that `example` does not cover. */
function listSupplements(example: Match, otherMatches: Match[]): string[] {
  const coveredTerms = new Set(example.matchedTerms);
  const usedNames = new Set(example.source.split(/\W+/));
  const supplements = [];
  for (const { entry, matchedTerms } of otherMatches) {
    if (!entry || matchedTerms.every((term) => coveredTerms.has(term))) continue;
    for (const term of matchedTerms) coveredTerms.add(term);
    if (!usedNames.has(entry.id)) supplements.push(summarizeEntry(entry));
  }
  return supplements.slice(0, MAX_SUPPLEMENT_COUNT);
}

function formatTitle({ entry, title }: Match): string {
  return entry ? formatInlineCode(title) : `**${title}**`;
}

function formatSummary({ entry, summary }: Match): string {
  return entry ? `${summary}.` : summary;
}

/** The script of `example` on pins that suit the chip, with what to adjust in it. */
function describeExample(
  example: Match,
  otherMatches: Match[],
  { locale, chip }: Question,
): Answer {
  const texts = TEXTS[locale];
  const introduction = `${texts.write.closest(formatTitle(example))} ${formatSummary(example)}`;
  const source = adaptExample(example, chip);
  const error = checkScript(source, chip).find(({ severity }) => severity === 'error');
  if (error) {
    const reason = `${texts.write.unsupported} ${escapeMarkdown(formatMessage(error, locale))}`;
    return { text: joinBlocks([introduction, reason]) };
  }

  const adjustments = outlineScript(source)
    .flat()
    .flatMap((item) => describeAdjustment(item, texts));
  return {
    filename: example.id,
    text: joinBlocks([
      introduction,
      texts.write.notTailored(CHIP_NAMES[chip]),
      formatScript(source),
      formatSection(texts.write.adjust, adjustments.slice(0, MAX_ADJUSTMENT_COUNT)),
      example.entry
        ? example.entry.wiring?.note
        : example.parts.length > 1 && texts.write.deleteParts,
      formatSection(texts.seeAlso, listSupplements(example, otherMatches)),
    ]),
  };
}

/**
 * Answers with the closest example. A word search cannot tell whether an unknown word matters
 * ("stepper motor") or not ("spin a motor"), so the answer starts by naming those words. When they
 * outnumber the matched words, it has no script, unless the question names one of its parts.
 */
export function writeFromReference(question: Question): Answer {
  const { text, locale } = question;
  const { write } = TEXTS[locale];
  const [example, ...otherMatches] = searchExamples(text, locale);
  if (!example) return { text: joinBlocks([describeUnknownNames(text, locale), write.noMatch]) };

  const answer = describeExample(example, otherMatches, question);
  const unknownWords = listUnknownWords(text, locale).map(escapeMarkdown);
  if (unknownWords.length === 0) return answer;

  const notFound = `**${write.notFound(unknownWords.slice(0, MAX_UNKNOWN_WORD_COUNT).join(', '))}**`;
  const matchedWords = listMatchedWords(example, text, locale).map(escapeMarkdown);
  if (matchedWords.length >= unknownWords.length || countNamedParts(example, text) > 0) {
    return { ...answer, text: joinBlocks([`${notFound} ${write.partialMatch}`, answer.text]) };
  }
  const suggestion = write.askInstead(matchedWords.join(' '), formatTitle(example));
  return {
    text: joinBlocks([`${notFound} ${write.notClose}`, `${suggestion} ${formatSummary(example)}`]),
  };
}
