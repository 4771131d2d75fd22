import { listTokens } from '../lexer/listTokens';
import type { Token } from '../lexer/token';
import type { Statement } from '../parser/ast';
import { parseScript } from '../parser/parseScript';
import { DiagnosticLimitError, MAX_DIAGNOSTIC_COUNT } from './context';
import type { Finding } from './diagnostic';
import type { SourceText } from './sourceText';
import { describeParseError } from './syntaxFixes';

interface ParsedScript {
  readonly statements: readonly Statement[];
  readonly findings: readonly Finding[];
  /** The names on lines with a syntax error, any of which that line may have meant to declare. */
  readonly skippedNames: ReadonlySet<string>;
}

/** Parses past syntax errors. Throws `ParseError` at the nesting limit, and `DiagnosticLimitError`. */
export function parseTolerantly(source: SourceText): ParsedScript {
  const findings: Finding[] = [];
  const skippedNames = new Set<string>();
  const keywordsUsedAsNames = new Set<Token['value']>();
  let errorCount = 0;
  const statements = parseScript(source.text, (error, skipped) => {
    const { reason, span } = error;
    if (reason === 'keyword-as-name') keywordsUsedAsNames.add(span.value);
    const isConsequence = reason === 'unexpected-token' && keywordsUsedAsNames.has(span.value);
    if (!isConsequence) findings.push(describeParseError(source, error));
    if (++errorCount > MAX_DIAGNOSTIC_COUNT) throw new DiagnosticLimitError(findings);
    for (const { kind, value } of listTokens(source.getText(skipped))) {
      if (kind === 'name') skippedNames.add(String(value));
    }
  });
  return { statements: [...statements], findings, skippedNames };
}
