import { applyEdits, checkScript, type Diagnostic } from '@tinwire/language';
import type { Chip, Locale } from '@tinwire/protocol';
import { formatMessage, formatQuickFix } from '@tinwire/reference';

/** A diagnostic in the user's language. */
export interface Problem extends Diagnostic {
  message: string;
  /** Null when there is no quick fix. */
  fixLabel: string | null;
}

export function describeDiagnostic(diagnostic: Diagnostic, locale: Locale): Problem {
  return {
    ...diagnostic,
    message: formatMessage(diagnostic, locale),
    fixLabel: formatQuickFix(diagnostic, locale),
  };
}

export function isError({ severity }: Diagnostic): boolean {
  return severity === 'error';
}

/** `content` may have been edited since `diagnostic` was found, so its fix is computed again. */
export function applyQuickFix(content: string, chip: Chip, diagnostic: Diagnostic): string {
  const currentDiagnostic = checkScript(content, chip).find(
    ({ code, line, column }) =>
      code === diagnostic.code && line === diagnostic.line && column === diagnostic.column,
  );
  return applyEdits(content, currentDiagnostic?.fix?.edits ?? []);
}

/** The problem to show where only one fits: on the cursor's line, or else the first error. */
export function findMainProblem(problems: Problem[], cursorLine: number): Problem | undefined {
  return problems.find(({ line }) => line === cursorLine) ?? problems.find(isError) ?? problems[0];
}
