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

/** How other languages start a line that Tin starts with a keyword. */
const KEYWORD_ALIASES: readonly (readonly [RegExp, string])[] = [
  [/^(var|local|string)$/, 'let'],
  [/^(def|func|fn|void)$/, 'function'],
  [/^(elif|elsif|elseif)$/, 'else if'],
  [/^(end_?(if|for|while|function|every|config)|fi|done|en|ed|nd)$/, 'end'],
];

/** Habits from other languages and from prose. A rule applies where its match holds the error. */
const REWRITES: readonly (readonly [RegExp, string])[] = [
  // Operators
  [/ ?&& ?/g, ' and '],
  [/ ?\|\| ?/g, ' or '],
  [/([=!]=)=/g, '$1'],
  [/=([<>])/g, '$1='],
  [/<>|\bis not\b/gi, '!='],
  [/\bis\b/gi, '=='],
  [/!(?!=) ?/g, 'not '],
  [/([\w.]+) *\*\* *([\w.]+)(?![\w.([])/g, 'pow($1, $2)'],
  [/ ?\.\.+ ?(\w+)/g, ' to $1'],
  // Comments, line ends and Markdown
  [/\/\//g, '#'],
  [/\/\*(.*?) *\*\/\s*$/g, '#$1'],
  [/(;|:|\s*\{|\s+then|\s+do)(?=\s*(#|\/\/|$))/gi, ''],
  [/\bend +(if|for|while|function|every|config)\b/gi, 'end'],
  [/```\w*/g, ''],
  // Declarations and assignments
  [new RegExp(`\\b(?:(?:${TYPE_NAMES}) +)+(\\w+)(?= *=)`, 'gi'), 'let $1'],
  [/\b(let|control) +(\w+)[ -](\w+)(?= *=)/gi, '$1 $2_$3'],
  [/\b(let +\w+) *: *\w+(?= *=)/gi, '$1'],
  [/([\w.]+) *([+-])\2(?=;?\s*(#|$))/g, '$1 = $1 $2 1'],
  [/([\w.]+) *\+=/g, '$1 = $1 +'],
  [/([\w.]+) *([-*/])=(?= *[\w.]+;?\s*(#|$))/g, '$1 = $1 $2'],
  // Calls and handlers
  [new RegExp(`\\b(${ARGUMENT_NAMES}) +([\\w.]+|"[^"]*")(?= *[,)])`, 'gi'), '$1: $2'],
  [new RegExp(`\\b(${COMMAND_NAMES}) +([\\w"“„][^#]*?)(?=\\s*$)`, 'gi'), '$1($2)'],
  [/\bwhen +(\w+\.\w+)(?=\s*$)/gi, 'on $1'],
  [/\b(on +\w+\.\w+)\(\)/gi, '$1'],
  // Values
  [/\bon(?= *(\)|$))/gi, 'true'],
  [/\bf"/g, '"'],
  [/(\d+),(\d+)/g, '$1.$2'],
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
