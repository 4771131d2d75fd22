import type { Chip } from '@tinwire/protocol';
import type { FunctionStatement, Identifier } from '../parser/ast';
import { abbreviateText } from '../parser/parseError';
import {
  createReplacement,
  type DiagnosticKey,
  type DiagnosticParameters,
  type Finding,
  type QuickFix,
  type SourceRange,
} from './diagnostic';
import { Scope, type ScopeKind, type StaticType, type Variable } from './scope';
import type { SourceText } from './sourceText';

export const MAX_DIAGNOSTIC_COUNT = 200;

/** Aborts a pass that has more than `MAX_DIAGNOSTIC_COUNT` findings. */
export class DiagnosticLimitError extends Error {
  constructor(readonly findings: readonly Finding[]) {
    super(`more than ${MAX_DIAGNOSTIC_COUNT} diagnostics`);
  }
}

/** The state of one pass over a syntax tree. */
export class CheckContext {
  readonly findings: Finding[] = [];
  readonly functions = new Map<string, FunctionStatement>();
  /** The line of each peripheral, top-level `let` and `control`, even before it is in scope. */
  readonly globalLines = new Map<string, number>();
  /** The line of the latest `let` of each name, whether or not its block has ended. */
  readonly letLines = new Map<string, number>();
  /** The commands and functions that the script calls, and those suggested for a misspelled call. */
  readonly calledNames = new Set<string>();
  readonly dashboardKeys = new Set<string>();
  scope = new Scope('block');

  /**
   * @param suppressedNames Names whose absence an earlier diagnostic explains.
   * @param dynamicVariables The declarations of variables that are assigned more than one type.
   */
  constructor(
    readonly source: SourceText,
    readonly chip: Chip,
    readonly suppressedNames: Set<string>,
    readonly dynamicVariables: Set<Identifier>,
  ) {}

  report(
    key: DiagnosticKey,
    range: SourceRange,
    parameters: DiagnosticParameters = {},
    fix?: QuickFix,
  ): void {
    this.findings.push({ key, range, parameters, fix });
    if (this.findings.length > MAX_DIAGNOSTIC_COUNT) throw new DiagnosticLimitError(this.findings);
  }

  /** Reports `identifier` as the parameter `name`. */
  reportName(
    key: DiagnosticKey,
    identifier: Identifier,
    parameters: DiagnosticParameters = {},
    fix?: QuickFix,
  ): void {
    this.report(key, identifier, { name: abbreviateText(identifier.text), ...parameters }, fix);
  }

  /** Offers to replace `identifier` with `suggestion`, if there is one. */
  reportUnknownName(
    key: DiagnosticKey,
    identifier: Identifier,
    suggestion: string | undefined,
    parameters: DiagnosticParameters = {},
  ): void {
    if (suggestion === undefined) return this.reportName(key, identifier, parameters);
    const fix = createReplacement(identifier, suggestion);
    this.reportName(key, identifier, { ...parameters, suggestion }, fix);
  }

  declareVariable(declaration: Identifier, type: StaticType, kind: Variable['kind'] = 'variable') {
    const earlier = this.scope.variables.get(declaration.name);
    if (earlier) {
      earlier.type = 'any';
      return this.reportName('duplicate-name', declaration, {
        firstLine: earlier.declaration.line,
      });
    }
    const isDynamic = this.dynamicVariables.has(declaration);
    this.scope.variables.set(declaration.name, {
      kind,
      declaration,
      type: isDynamic ? 'any' : type,
    });
  }

  checkInScope(kind: ScopeKind, check: () => void): void {
    const outerScope = this.scope;
    this.scope = new Scope(kind, outerScope);
    check();
    this.scope = outerScope;
  }
}
