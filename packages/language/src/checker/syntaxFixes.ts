import { findOwn } from '../catalog/lookup';
import type { ParseError } from '../parser/parseError';
import {
  createInsertion,
  createReplacement,
  type Finding,
  type QuickFix,
  type SourceRange,
} from './diagnostic';
import { findRewrite } from './rewrites';
import type { SourceText } from './sourceText';

const CLOSING_BRACKETS: Readonly<Record<string, string>> = { '(': ')', '[': ']', '{': '}' };

/** Describes a syntax error, in terms of what the writer probably meant where that is known. */
export function describeParseError(source: SourceText, error: ParseError): Finding {
  const { reason, span: range, parameters } = error;
  if (reason === 'nesting') return { key: 'limit-exceeded/nesting', range, parameters };
  const isStructuralError = ['missing-end', 'unclosed-bracket', 'top-level-only'].includes(reason);
  const rewrite = isStructuralError ? undefined : findRewrite(source, range);
  return (
    rewrite ?? { key: `syntax-error/${reason}`, range, parameters, fix: findFix(source, error) }
  );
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
      return createRemoval(source, span);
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

/** Removes the first token of a line, or the whole line if nothing follows the token. */
function createRemoval(source: SourceText, token: SourceRange): QuickFix {
  const line = source.findLine(token.start);
  const remainder = source.getText({ start: token.end, end: line.end }).trimStart();
  if (remainder === '') return createReplacement({ start: line.start, end: line.nextStart }, '');
  return createReplacement({ start: token.start, end: line.end - remainder.length }, '');
}

function findSymbolFix({ span, parameters, insertionOffset }: ParseError): QuickFix | undefined {
  const symbol = String(parameters.expected);
  if (symbol === '(') return undefined;
  if (span.kind !== 'symbol') {
    return createInsertion(insertionOffset, symbol === '=' ? ' =' : symbol);
  }
  return ['=', '==', ':'].includes(span.text) ? createReplacement(span, symbol) : undefined;
}
