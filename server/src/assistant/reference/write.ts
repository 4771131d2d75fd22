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
import { searchExamples, type Match } from './search';

const MAX_ADJUSTMENT_COUNT = 8;
const MAX_SUPPLEMENT_COUNT = 3;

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

/** Answers with the closest example, on pins that suit the chip. */
export function writeFromReference({ text, locale, chip }: Question): Answer {
  const texts = TEXTS[locale];
  const unknownNames = describeUnknownNames(text, locale);
  const [example, ...otherMatches] = searchExamples(text, locale);
  if (!example) return { text: joinBlocks([unknownNames, texts.write.noMatch]) };

  const title = example.entry ? formatInlineCode(example.title) : `**${example.title}**`;
  const summary = example.entry ? `${example.summary}.` : example.summary;
  const introduction = `${texts.write.closest(title)} ${summary}`;
  const source = adaptExample(example, chip);
  const error = checkScript(source, chip).find(({ severity }) => severity === 'error');
  if (error) {
    const reason = `${texts.write.unsupported} ${escapeMarkdown(formatMessage(error, locale))}`;
    return { text: joinBlocks([unknownNames, introduction, reason]) };
  }

  const adjustments = outlineScript(source)
    .flat()
    .flatMap((item) => describeAdjustment(item, texts));
  return {
    filename: example.id,
    text: joinBlocks([
      unknownNames,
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
