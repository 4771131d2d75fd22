import type { Expression, HandlerStatement, Statement, Trigger } from '../parser/ast';
import { parseScript } from '../parser/parseScript';
import { Opcode, type Routine } from '../vm/bytecode';
import { compilePeripheral } from './config';
import { compileCall } from './expressions';
import type { CompiledHandler, CompiledTrigger, Program } from './program';
import { RoutineBuilder, type CompilationUnit } from './routineBuilder';
import { compileBlock, compileGlobalStatement, compileReturn } from './statements';

/** The names that a body refers to, kept until the functions below it are known too. */
interface References {
  readonly outputNames: readonly string[];
  readonly calleeNames: readonly string[];
}

/**
 * Compiles one top-level statement at a time, so that the syntax tree of the whole script never
 * exists. Throws `ParseError` or `RuntimeError`.
 */
export function compileProgram(source: string): Program {
  const unit: CompilationUnit = { peripherals: [], alertIds: [], hasLines: true };
  const topLevel = new RoutineBuilder(unit);
  const functions = new Map<string, Routine>();
  const functionReferences = new Map<string, References>();
  const handlers: (CompiledHandler & References)[] = [];

  for (const statement of parseScript(source)) {
    switch (statement.kind) {
      case 'config':
        for (const declaration of statement.declarations) {
          unit.peripherals.push(compilePeripheral(declaration, unit.peripherals));
        }
        break;
      case 'control':
        topLevel.emitLine(statement.line);
        topLevel.emitConstant(statement.name.name);
        compileCall(topLevel, Opcode.DeclareControl, statement.call);
        break;
      case 'function': {
        const parameterNames = statement.parameters.map(({ name }) => name);
        const { body, ...references } = compileBody(unit, statement.body, parameterNames);
        functions.set(statement.name.name, body);
        functionReferences.set(statement.name.name, references);
        break;
      }
      case 'handler':
        handlers.push(compileHandler(unit, statement));
        break;
      default:
        compileGlobalStatement(topLevel, statement);
    }
  }

  return {
    peripherals: unit.peripherals,
    alertIds: unit.alertIds,
    topLevel: topLevel.buildRoutine(),
    functions,
    handlers: handlers.map(({ trigger, body, line, ...references }) => {
      return { trigger, body, line, outputNames: listOutputs(references, functionReferences) };
    }),
  };
}

function compileBody(unit: CompilationUnit, body: readonly Statement[], parameterNames?: string[]) {
  const builder = new RoutineBuilder(unit, parameterNames);
  compileBlock(builder, body);
  return {
    body: builder.buildRoutine(),
    outputNames: [...builder.outputNames],
    calleeNames: [...builder.calleeNames],
  };
}

function compileHandler(unit: CompilationUnit, { trigger, body, line }: HandlerStatement) {
  return { trigger: compileTrigger(unit, trigger), line, ...compileBody(unit, body) };
}

function compileTrigger(unit: CompilationUnit, trigger: Trigger): CompiledTrigger {
  switch (trigger.kind) {
    case 'every':
      return { kind: 'every', period: compileValue(unit, trigger.period) };
    case 'at':
      return { kind: 'at', time: compileValue(unit, trigger.time) };
    case 'change':
      return { kind: 'change', control: trigger.control.name };
    case 'event':
      return { kind: 'event', peripheral: trigger.peripheral.name, event: trigger.event.name };
    default:
      return { kind: trigger.kind };
  }
}

function compileValue(unit: CompilationUnit, expression: Expression): Routine {
  const builder = new RoutineBuilder(unit);
  builder.emitLine(expression.line);
  compileReturn(builder, expression);
  return builder.buildRoutine();
}

function listOutputs(handler: References, functions: ReadonlyMap<string, References>): string[] {
  const reached = new Set([handler]);
  for (const { calleeNames } of reached) {
    for (const name of calleeNames) {
      const callee = functions.get(name);
      if (callee) reached.add(callee);
    }
  }
  return [...new Set([...reached].flatMap(({ outputNames }) => outputNames))];
}
