import type { Statement } from '../parser/ast';
import type { CheckContext } from './context';

/** Arduino calls these functions by itself. */
const ARDUINO_ENTRY_POINTS = ['setup', 'loop'];

/** Warns where a script is laid out like an Arduino sketch, so that part of it never runs. */
export function checkUnreachableCode(
  context: CheckContext,
  statements: readonly Statement[],
): void {
  for (const name of ARDUINO_ENTRY_POINTS) {
    const declaration = context.functions.get(name);
    const mayBeCalled = context.calledNames.has(name) || context.suppressedNames.has(name);
    if (declaration && !mayBeCalled) context.reportName('uncalled-function', declaration.name);
  }

  const endlessLoop = statements.find(isEndlessLoop);
  if (endlessLoop && statements.some(({ kind }) => kind === 'handler')) {
    const { start } = endlessLoop;
    context.report('blocked-handlers', { start, end: start + 'while'.length });
  }
}

function isEndlessLoop(statement: Statement): boolean {
  if (statement.kind !== 'while') return false;
  const { condition, body } = statement;
  return condition.kind === 'literal' && condition.value === true && !body.some(canBreak);
}

function canBreak(statement: Statement): boolean {
  if (statement.kind !== 'if') return statement.kind === 'break';
  const { branches, elseBody } = statement;
  return branches.some(({ body }) => body.some(canBreak)) || elseBody.some(canBreak);
}
