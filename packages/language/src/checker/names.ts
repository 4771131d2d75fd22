import { findCommand, findOwn } from '../catalog/lookup';
import { findNearestName } from '../findNearestName';
import type { Identifier } from '../parser/ast';
import type { CheckContext } from './context';
import { createInsertion } from './diagnostic';
import type { Variable } from './scope';

/** What other languages call Tin's constants. */
const CONSTANT_ALIASES = { high: 'true', low: 'false', off: 'false', none: 'null', nil: 'null' };

/** Finds the variable that `identifier` reads or assigns. An unknown name is reported once. */
export function resolveVariable(
  context: CheckContext,
  identifier: Identifier,
  usage: 'read' | 'assign' = 'read',
): Variable | undefined {
  const variable = context.scope.findVariable(identifier.name);
  if (!variable && !context.suppressedNames.has(identifier.name)) {
    context.suppressedNames.add(identifier.name);
    reportUnknownVariable(context, identifier, usage);
  }
  return variable;
}

function reportUnknownVariable(
  context: CheckContext,
  identifier: Identifier,
  usage: 'read' | 'assign',
): void {
  const { name, start, end } = identifier;
  const declarationLine = context.globalLines.get(name);
  if (declarationLine !== undefined) {
    return context.reportName('unknown-name/declared-later', identifier, { declarationLine });
  }
  if (usage === 'read' && (context.functions.has(name) || findCommand(name))) {
    return context.reportName(
      'unknown-name/not-called',
      identifier,
      {},
      createInsertion(end, '()'),
    );
  }
  const alias = usage === 'read' ? findOwn(CONSTANT_ALIASES, name) : undefined;
  const suggestion = alias ?? findNearestName(name, context.scope.listNames());
  if (usage === 'assign' && suggestion === undefined) {
    return context.reportName(
      'unknown-name/assigned',
      identifier,
      {},
      createInsertion(start, 'let '),
    );
  }
  const constant = findNearestName(name, ['true', 'false', 'null']);
  context.reportUnknownName('unknown-name', identifier, suggestion ?? constant);
}
