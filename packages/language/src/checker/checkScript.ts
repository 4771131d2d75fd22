import type { Chip } from '@tinwire/protocol';
import { MAX_SCRIPT_BYTES } from '@tinwire/protocol/limits';
import type { Identifier } from '../parser/ast';
import { ParseError } from '../parser/parseError';
import { checkWithRepairedBlocks } from './blockRepairs';
import { CheckContext, DiagnosticLimitError, MAX_DIAGNOSTIC_COUNT } from './context';
import { createDiagnostic, type Diagnostic, type Finding } from './diagnostic';
import { parseTolerantly } from './parseTolerantly';
import { checkProgram } from './program';
import { exceedsByteCount, SourceText } from './sourceText';
import { describeParseError } from './syntaxFixes';

const SIZE_FINDING: Finding = {
  key: 'limit-exceeded/size',
  range: { start: 0, end: 0 },
  parameters: { limit: MAX_SCRIPT_BYTES / 1024 },
};

/** Returns the errors and warnings of a script for `chip`, in source order. Never throws. */
export function checkScript(text: string, chip: Chip): Diagnostic[] {
  if (exceedsByteCount(text, MAX_SCRIPT_BYTES)) {
    return [createDiagnostic(SIZE_FINDING, { line: 1, column: 1 })];
  }
  const source = new SourceText(text);
  const findings = checkWithRepairedBlocks(source, (version) => collectFindings(version, chip));
  findings.sort((a, b) => a.range.start - b.range.start);
  const firstOmitted = findings[MAX_DIAGNOSTIC_COUNT];
  if (firstOmitted) {
    findings.splice(MAX_DIAGNOSTIC_COUNT, Infinity, {
      key: 'limit-exceeded/diagnostic-count',
      range: firstOmitted.range,
      parameters: { limit: MAX_DIAGNOSTIC_COUNT },
    });
  }
  return findings.map((finding) =>
    createDiagnostic(finding, source.getPosition(finding.range.start)),
  );
}

function collectFindings(source: SourceText, chip: Chip): Finding[] {
  const findings: Finding[] = [];
  try {
    const { statements, skippedNames, findings: syntaxFindings } = parseTolerantly(source);
    findings.push(...syntaxFindings);

    const dynamicVariables = new Set<Identifier>();
    const runPass = () => {
      const context = new CheckContext(source, chip, new Set(skippedNames), dynamicVariables);
      checkProgram(context, statements);
      return context.findings;
    };
    // The first pass may have judged a variable by its initial type before it saw that type change.
    const firstPassFindings = runPass();
    const isConclusive = firstPassFindings.length === 0 || dynamicVariables.size === 0;
    findings.push(...(isConclusive ? firstPassFindings : runPass()));
  } catch (error) {
    if (error instanceof ParseError) findings.push(describeParseError(source, error));
    else if (error instanceof DiagnosticLimitError) findings.push(...error.findings);
    else throw error;
  }
  return findings;
}
