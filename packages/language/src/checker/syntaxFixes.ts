import { findOwn } from '../catalog/lookup';
import { computeEditDistance } from '../findNearestName';
import { STATEMENT_KEYWORDS } from '../lexer/token';
import { abbreviateText, type ParseError } from '../parser/parseError';
import {
  createInsertion,
  createReplacement,
  type Finding,
  type QuickFix,
  type SourceRange,
} from './diagnostic';
import type { SourceText } from './sourceText';

/** Bounds the time that the patterns below can take. */
const MAX_REWRITTEN_LINE_LENGTH = 300;

const CLOSING_BRACKETS: Readonly<Record<string, string>> = { '(': ')', '[': ']', '{': '}' };

/** How other languages start a line that Tin starts with a keyword. */
const KEYWORD_ALIASES: readonly (readonly [RegExp, string])[] = [
  [/^(var|const|local|int|long|float|double|bool|string)$/, 'let'],
  [/^(def|func|fn|void)$/, 'function'],
  [/^(elif|elsif|elseif)$/, 'else if'],
  [/^(end_?(if|for|while|function)|fi|done)$/, 'end'],
];

/** Habits from other languages and from prose. A rule applies where its match touches the error. */
const REWRITES: readonly (readonly [RegExp, string])[] = [
  [/ ?&& ?/g, ' and '],
  [/ ?\|\| ?/g, ' or '],
  [/([=!]=)=/g, '$1'],
  [/=([<>])/g, '$1='],
  [/<>/g, '!='],
  [/!(?!=) ?/g, 'not '],
  [/\/\//g, '#'],
  [/(;|:|\s*\{|\s+then|\s+do)(?=\s*(#|$))/gi, ''],
  [/([\w.]+) *([+-])\2(?=;?\s*(#|$))/g, '$1 = $1 $2 1'],
  [/([\w.]+) *\+=/g, '$1 = $1 +'],
  [/([\w.]+) *([-*/])=(?= *[\w.]+;?\s*(#|$))/g, '$1 = $1 $2'],
  [/(\d+),(\d+)/g, '$1.$2'],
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

/** Describes a syntax error, in terms of what the writer probably meant where that is known. */
export function describeParseError(source: SourceText, error: ParseError): Finding {
  const { reason, span: range, parameters } = error;
  if (reason === 'nesting') return { key: 'limit-exceeded/nesting', range, parameters };
  const isAboutStructure = ['missing-end', 'unclosed-bracket', 'top-level-only'].includes(reason);
  const rewrite = isAboutStructure ? undefined : findRewrite(source, error);
  return (
    rewrite ?? { key: `syntax-error/${reason}`, range, parameters, fix: findFix(source, error) }
  );
}

function findRewrite(source: SourceText, { span }: ParseError): Finding | undefined {
  const line = source.findLine(span.start);
  if (line.end - line.start > MAX_REWRITTEN_LINE_LENGTH) return undefined;
  const lineText = source.getText(line);
  const textBefore = lineText.slice(0, span.start - line.start);

  const firstWord = textBefore.trim();
  const keyword = span.kind === 'symbol' ? undefined : findIntendedKeyword(firstWord.toLowerCase());
  if (keyword) {
    const start = line.start + textBefore.indexOf(firstWord);
    return createRewriteFinding(source, { start, end: start + firstWord.length }, keyword);
  }
  if (span.text === '}' && lineText.trim() === '}')
    return createRewriteFinding(source, span, 'end');

  for (const [pattern, template] of REWRITES) {
    for (const match of lineText.matchAll(pattern)) {
      const start = line.start + match.index;
      const end = start + match[0].length;
      const text = template.replace(/\$(\d)/g, (_, group: string) => match[Number(group)] ?? '');
      if (span.start < start || span.start >= end || text === match[0]) continue;
      return createRewriteFinding(source, { start, end }, text);
    }
  }
  if (span.text !== '=') return undefined;
  if (/^\s*(else\s+)?(if|while)\b/i.test(textBefore))
    return createRewriteFinding(source, span, '==');
  return /[(,]\s*\w+\s*$/.test(textBefore) ? createRewriteFinding(source, span, ':') : undefined;
}

function findFix(source: SourceText, error: ParseError): QuickFix | undefined {
  const { span, insertionOffset } = error;
  const line = source.findLine(span.start);
  switch (error.reason) {
    case 'missing-end': {
      const indentation = source.getText({ start: line.start, end: span.start });
      const offset = source.findLine(insertionOffset).end;
      return createInsertion(offset, `${source.lineBreak}${indentation}end`);
    }
    case 'unexpected-end':
      return createReplacement({ start: line.start, end: line.nextStart }, '');
    case 'unclosed-bracket':
      return createInsertion(insertionOffset, findOwn(CLOSING_BRACKETS, span.text) ?? '');
    case 'expected-symbol':
      return span.text === '' ? undefined : findSymbolFix(error);
    case 'unterminated-string': {
      if (!span.text.startsWith('"')) return undefined;
      const text = span.text.trimEnd();
      return createInsertion(span.start + text.length - (text.endsWith(')') ? 1 : 0), '"');
    }
    default:
      return undefined;
  }
}

function findSymbolFix({ span, parameters, insertionOffset }: ParseError): QuickFix | undefined {
  const symbol = String(parameters.expected);
  if (symbol === '(') return undefined;
  if (span.kind !== 'symbol')
    return createInsertion(insertionOffset, symbol === '=' ? ' =' : symbol);
  return ['=', '==', ':'].includes(span.text) ? createReplacement(span, symbol) : undefined;
}
