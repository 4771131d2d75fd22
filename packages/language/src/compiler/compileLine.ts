import { findCommand } from '../catalog/lookup';
import type { Expression } from '../parser/ast';
import { parseScript } from '../parser/parseScript';
import type { Routine } from '../vm/bytecode';
import { findCalledMethod } from './expressions';
import type { Program } from './program';
import { RoutineBuilder } from './routineBuilder';
import { compileGlobalStatement, compileReturn } from './statements';

interface CompiledLine {
  /** Gives the value of the line's final expression. */
  readonly routine: Routine;
  /** Whether a `null` result is a missing value, as opposed to a call that gives nothing. */
  readonly hasValue: boolean;
}

/** Compiles a terminal line that runs inside `program`. Throws `ParseError` or `RuntimeError`. */
export function compileLine(text: string, program: Program): CompiledLine {
  const builder = new RoutineBuilder({
    peripherals: [...program.peripherals],
    alertIds: [...program.alertIds],
    hasLines: false,
  });
  const statements = [...parseScript(text)];
  const last = statements.at(-1);
  const result = last?.kind === 'expression' ? last.expression : null;
  if (result) statements.pop();
  for (const statement of statements) compileGlobalStatement(builder, statement);
  compileReturn(builder, result);
  return {
    routine: builder.buildRoutine(),
    hasValue: result !== null && hasValue(builder, result),
  };
}

function hasValue(builder: RoutineBuilder, expression: Expression): boolean {
  if (expression.kind === 'call') return Boolean(findCommand(expression.callee.name)?.returns);
  return (
    expression.kind !== 'methodCall' || Boolean(findCalledMethod(builder, expression)?.returns)
  );
}
