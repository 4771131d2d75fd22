import { COMMANDS } from '../catalog/commands';
import { PERIPHERALS } from '../catalog/peripherals';
import { computeEditDistance } from '../findNearestName';
import { STATEMENT_KEYWORDS, type Token } from '../lexer/token';
import { abbreviateText } from '../parser/parseError';
import { createReplacement, type Finding, type SourceRange } from './diagnostic';
import type { SourceText } from './sourceText';

/** Bounds the time that the patterns below can take. */
export const MAX_REWRITTEN_LINE_LENGTH = 300;

const COMMAND_NAMES = Object.keys(COMMANDS).join('|');
const ARGUMENT_NAMES = [...Object.values(PERIPHERALS), COMMANDS.create_slider]
  .flatMap(({ parameters }) => parameters.map(({ name }) => name))
  .join('|');
const TYPE_NAMES = 'const|static|unsigned|int|long|byte|char|float|double|bool|boolean|u?int\\d+_t';

/** `\w` and the other characters that `isNameCharacter` accepts. */
const NAME_CHARACTERS = '\\wÀ-ÖØ-öø-\\u1fff\\u3040-\\ud7ff';
const NAME = `[${NAME_CHARACTERS}]+`;
/** A number, or a name with its fields, that is not part of a call or an index expression. */
const OPERAND = `(?<![${NAME_CHARACTERS}.)\\]])[${NAME_CHARACTERS}.]+(?![${NAME_CHARACTERS}.([])`;
/** The target of an assignment. It contains no call, so it is safe to evaluate twice. */
const TARGET = `(?<=^\\s*)[${NAME_CHARACTERS}.[\\]]+`;

function createPattern(source: string): RegExp {
  return new RegExp(source, 'gi');
}

/** How other languages start a line that Tin starts with a keyword. */
const KEYWORD_ALIASES: readonly (readonly [RegExp, string])[] = [
  [/^(var|local|string)$/, 'let'],
  [/^(def|func|fn|void)$/, 'function'],
  [/^(elif|elsif|elseif)$/, 'else if'],
  [/^(end_?(if|for|while|function|every|config)|fi|done|en|ed|nd)$/, 'end'],
];

/** Notations of other languages and of prose. A rule applies if its match contains the error. */
const REWRITES: readonly (readonly [RegExp, string])[] = [
  // Operators
  [/ ?&& ?/g, ' and '],
  [/ ?\|\| ?/g, ' or '],
  [/([=!]=)=/g, '$1'],
  [/=([<>])/g, '$1='],
  [/<>|\bis not\b/gi, '!='],
  [/\bis\b/gi, '=='],
  [/!(?!=) ?/g, 'not '],
  [createPattern(`(${OPERAND}) *\\*\\* *(${OPERAND})(?! *\\*\\*)`), 'pow($1, $2)'],
  [/ ?\.\.+ ?(\w+)/g, ' to $1'],
  // Comments, line ends and Markdown
  [/\/\//g, '#'],
  [/\/\*(.*?) *\*\/\s*$/g, '#$1'],
  [/(;|:|\s*\{|\s+then|\s+do)(?=\s*(#|\/\/|$))/gi, ''],
  [/\bend +(if|for|while|function|every|config)\b/gi, 'end'],
  [/```\w*/g, ''],
  // Declarations and assignments
  [createPattern(`\\b(?:(?:${TYPE_NAMES}) +)+(${NAME})(?= *=)`), 'let $1'],
  [createPattern(`\\b(let|control) +(${NAME})[ -](${NAME})(?= *=)`), '$1 $2_$3'],
  [createPattern(`\\b(let +${NAME}) *: *\\w+(?= *=)`), '$1'],
  [createPattern(`(${TARGET}) *([+-])\\2(?=;?\\s*(#|$))`), '$1 = $1 $2 1'],
  [createPattern(`(${TARGET}) *\\+=`), '$1 = $1 +'],
  [createPattern(`(${TARGET}) *([-*/])=(?= *${OPERAND};?\\s*(#|$))`), '$1 = $1 $2'],
  // Calls and handlers
  [createPattern(`\\b(${ARGUMENT_NAMES}) +(${OPERAND}|"[^"]*")(?= *[,)])`), '$1: $2'],
  [createPattern(`\\b(${COMMAND_NAMES}) +([${NAME_CHARACTERS}"“„][^#]*?)(?=\\s*$)`), '$1($2)'],
  [createPattern(`\\bwhen +(${NAME}\\.\\w+)(?=\\s*$)`), 'on $1'],
  [createPattern(`\\b(on +${NAME}\\.\\w+)\\(\\)`), '$1'],
  // Values
  [/\bon(?= *(\)|$))/gi, 'true'],
  [/\bf"/g, '"'],
  // A decimal comma, unless it may be a thousands separator
  [/\b(?![1-9]\d{0,2},\d{3}(?!\d))(\d+),(\d+)/g, '$1.$2'],
  [/([\d.]+) ?°[CF]?/g, '$1'],
  [/([\d.]+) *(ms|mil+is[a-zé]*)\b/gi, '$1ms'],
  [/([\d.]+) *(s|se[cgk][a-z]*)\b/gi, '$1s'],
  [/([\d.]+) *(m|min[a-z]*)\b/gi, '$1min'],
  [/([\d.]+) *(h|hrs?|hours?|horas?|heures?|std|stunden?)\b/gi, '$1h'],
];

/** The keyword that `word` at the start of a line was probably meant to be. */
export function findIntendedKeyword(word: string): string | undefined {
  const alias = KEYWORD_ALIASES.find(([pattern]) => pattern.test(word));
  if (alias || word.length < 3) return alias?.[1];
  return STATEMENT_KEYWORDS.find(
    (keyword) => keyword.length > 2 && computeEditDistance(word, keyword, 1) === 1,
  );
}

export function createRewriteFinding(
  source: SourceText,
  range: SourceRange,
  text: string,
): Finding {
  const found = abbreviateText(source.getText(range).trim());
  const key = text === '' ? 'syntax-error/unexpected-token' : 'syntax-error/wrong-spelling';
  const parameters = { found, expected: abbreviateText(text.trim()) };
  return { key, range, parameters, fix: createReplacement(range, text) };
}

/** Says how Tin writes what the text around `errorToken` probably means. */
export function findRewrite(source: SourceText, errorToken: Token): Finding | undefined {
  const line = source.findLine(errorToken.start);
  if (line.end - line.start > MAX_REWRITTEN_LINE_LENGTH) return undefined;
  const lineText = source.getText(line);
  const textBefore = lineText.slice(0, errorToken.start - line.start);

  const firstWord = textBefore.trim();
  const keyword = errorToken.kind !== 'symbol' && findIntendedKeyword(firstWord.toLowerCase());
  // `send "Hi"` is not a misspelled `end`, which nothing follows.
  if (keyword && keyword !== 'end') {
    const start = line.start + textBefore.indexOf(firstWord);
    return createRewriteFinding(source, { start, end: start + firstWord.length }, keyword);
  }
  if (errorToken.text === '}' && lineText.trim() === '}') {
    return createRewriteFinding(source, errorToken, 'end');
  }
  return (
    findPatternRewrite(source, line, errorToken) ??
    findEqualsRewrite(source, textBefore, errorToken)
  );
}

function findPatternRewrite(source: SourceText, line: SourceRange, errorToken: Token) {
  const lineText = source.getText(line);
  for (const [pattern, template] of REWRITES) {
    for (const match of lineText.matchAll(pattern)) {
      const start = line.start + match.index;
      const end = start + match[0].length;
      if (errorToken.start < start || errorToken.start >= end) continue;
      const text = template.replace(/\$(\d)/g, (_, group: string) => match[Number(group)] ?? '');
      if (text !== match[0]) return createRewriteFinding(source, { start, end }, text);
    }
  }
  return undefined;
}

/** A misplaced `=` is `==` in a condition, and `:` after the name of an argument. */
function findEqualsRewrite(source: SourceText, textBefore: string, errorToken: Token) {
  if (errorToken.text !== '=') return undefined;
  if (/^\s*(else\s+)?(if|while)\b/i.test(textBefore)) {
    return createRewriteFinding(source, errorToken, '==');
  }
  const space = /[(,]\s*\w+(\s*)$/.exec(textBefore)?.[1];
  if (space === undefined) return undefined;
  return createRewriteFinding(
    source,
    { start: errorToken.start - space.length, end: errorToken.end },
    ':',
  );
}
