import { applyQuickFixes, type Diagnostic } from '@tinwire/language';
import type { CodedMessage, Locale } from '@tinwire/protocol';
import { formatQuickFix } from '@tinwire/reference';
import { escapeMarkdown, formatScript, joinBlocks } from '../markdown';
import { TEXTS } from '../texts';
import type { Answer, Question } from '../types';
import { describeProblem, formatProblemSection } from './descriptions';

/** A longer script is not repeated in a chat message. */
const MAX_SCRIPT_LENGTH = 16_000;

function describeFix(diagnostic: Diagnostic, locale: Locale): string {
  const change = escapeMarkdown(formatQuickFix(diagnostic, locale) ?? '');
  return `${describeProblem(diagnostic, locale)}\n→ ${change}`;
}

/** Applies the checker's quick fixes, and lists what remains and what the board has reported. */
export function fixFromReference({ script, chip, locale, deviceErrors }: Question): Answer {
  const { fix, noScript } = TEXTS[locale];
  if (!script) return { text: noScript };

  function formatProblems(title: string, problems: CodedMessage[]): string {
    const descriptions = problems.map((problem) => describeProblem(problem, locale));
    return formatProblemSection(title, descriptions, locale);
  }

  const { source, applied, remaining } = applyQuickFixes(script.content, chip);
  const openProblems = [
    formatProblems(fix.remaining, remaining),
    formatProblems(fix.deviceErrors, deviceErrors),
  ];
  if (applied.length === 0 && remaining.every(({ severity }) => severity === 'warning')) {
    const advice = deviceErrors.length === 0 && fix.debuggingAdvice;
    return { text: joinBlocks([fix.noErrors, ...openProblems, advice]) };
  }

  const changes = applied
    .sort((a, b) => a.line - b.line)
    .map((diagnostic) => describeFix(diagnostic, locale));
  return {
    filename: script.filename,
    text: joinBlocks([
      formatProblemSection(fix.applied, changes, locale) || fix.noQuickFix,
      applied.some(({ parameters }) => 'pin' in parameters) && `**${fix.rewire}**`,
      source.length > MAX_SCRIPT_LENGTH ? fix.tooLong : formatScript(source),
      ...openProblems,
    ]),
  };
}
