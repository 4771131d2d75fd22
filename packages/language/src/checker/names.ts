import { findCommand, findOwn } from '../catalog/lookup';
import { findNearestName } from '../findNearestName';
import type { Identifier } from '../parser/ast';
import type { CheckContext } from './context';
import { createInsertion } from './diagnostic';
import type { Variable } from './scope';

/** What other languages and prose call Tin's constants. */
const CONSTANT_ALIASES = {
  high: 'true',
  low: 'false',
  off: 'false',
  none: 'null',
  nil: 'null',
  second: '1s',
  pi: '3.14159',
};

/** `peripheral` is a read before a method or an event. */
type Usage = 'read' | 'assign' | 'peripheral';

/** Finds the variable that `identifier` reads or assigns. An unknown name is reported once. */
export function resolveVariable(
  context: CheckContext,
  identifier: Identifier,
  usage: Usage = 'read',
): Variable | undefined {
  const variable = context.scope.findVariable(identifier.name);
  if (!variable && !context.suppressedNames.has(identifier.name)) {
    context.suppressedNames.add(identifier.name);
    reportUnknownVariable(context, identifier, usage);
  }
  return variable;
}

function reportUnknownVariable(context: CheckContext, identifier: Identifier, usage: Usage): void {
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
  const localLine = context.letLines.get(name);
  if (localLine !== undefined) {
    return context.reportName('unknown-name/out-of-scope', identifier, {
      declarationLine: localLine,
    });
  }
  const alias = usage === 'read' ? findOwn(CONSTANT_ALIASES, name) : undefined;
  const suggestion = alias ?? findNearestName(name, context.scope.listNames());
  if (suggestion === undefined && usage === 'assign') {
    const fix = createInsertion(start, 'let ');
    return context.reportName('unknown-name/assigned', identifier, {}, fix);
  }
  if (suggestion === undefined && usage === 'peripheral') {
    return context.reportName('unknown-name/peripheral', identifier);
  }
  const constant = findNearestName(name, ['true', 'false', 'null']);
  context.reportUnknownName('unknown-name', identifier, suggestion ?? constant);
}
