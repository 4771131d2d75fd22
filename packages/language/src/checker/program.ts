import { findPeripheral } from '../catalog/lookup';
import { findNearestName } from '../findNearestName';
import type {
  ConfigStatement,
  ControlStatement,
  FunctionStatement,
  HandlerStatement,
  Identifier,
  Statement,
} from '../parser/ast';
import { checkControlCall } from './calls';
import { checkConfig } from './config';
import type { CheckContext } from './context';
import { checkDashboardKey } from './dashboard';
import { createReplacement } from './diagnostic';
import { checkArgumentValues, expectExpression } from './expressions';
import { resolveVariable } from './names';
import { checkBlock, checkOperand, checkStatement } from './statements';
import { checkUnreachableCode } from './unreachableCode';

/** Checks the top level in order, then the functions and handlers, which see every global. */
export function checkProgram(context: CheckContext, statements: readonly Statement[]): void {
  const configs = statements.filter((statement) => statement.kind === 'config');
  checkConfigPosition(context, configs, statements);
  checkConfig(
    context,
    configs.flatMap(({ declarations }) => declarations),
  );

  for (const statement of statements) {
    if (statement.kind === 'function') declareFunction(context, statement);
    if (statement.kind === 'let' || statement.kind === 'control') {
      context.globalLines.set(statement.name.name, statement.line);
    }
  }
  for (const statement of statements) {
    const { kind } = statement;
    if (kind === 'control') checkControl(context, statement);
    else if (kind !== 'config' && kind !== 'function') checkStatement(context, statement);
  }
  for (const statement of statements) {
    const { kind } = statement;
    if (kind === 'function') checkBlock(context, 'routine', statement.body, statement.parameters);
    if (kind === 'handler') checkBlock(context, 'routine', statement.body);
  }
  for (const statement of statements) {
    if (statement.kind === 'handler') checkTrigger(context, statement);
  }
  checkUnreachableCode(context, statements);
}

function checkConfigPosition(
  context: CheckContext,
  [config, ...laterConfigs]: readonly ConfigStatement[],
  statements: readonly Statement[],
): void {
  if (!config) return;
  const getKeywordRange = ({ start }: ConfigStatement) => ({ start, end: start + 'config'.length });
  for (const later of laterConfigs) {
    context.report('config-not-first/repeated', getKeywordRange(later), { firstLine: config.line });
  }
  const first = statements.find(({ kind }) => kind !== 'invalid');
  if (!first || first === config) return;

  const { source } = context;
  const top = source.findLine(first.start).start;
  const { start } = source.findLine(config.start);
  const { end, nextStart } = source.findLine(config.end);
  const edits = [
    { from: top, to: top, insert: source.getText({ start, end }) + source.lineBreak.repeat(2) },
    { from: start, to: nextStart, insert: '' },
  ];
  context.report('config-not-first', getKeywordRange(config), {}, { edits });
}

function declareFunction(context: CheckContext, statement: FunctionStatement): void {
  const earlier = context.functions.get(statement.name.name);
  if (earlier) context.reportName('duplicate-name', statement.name, { firstLine: earlier.line });
  else context.functions.set(statement.name.name, statement);
}

function checkControl(context: CheckContext, { name, call }: ControlStatement): void {
  checkDashboardKey(context, name.name, name);
  const type = checkControlCall(context, checkArgumentValues(context, call));
  context.declareVariable(name, type, 'control');
}

function checkTrigger(context: CheckContext, { trigger, start }: HandlerStatement): void {
  switch (trigger.kind) {
    case 'every':
      return checkOperand(context, trigger.period, { name: 'every', type: 'duration', min: 1 });
    case 'at':
      return expectExpression(context, trigger.time, 'time');
    case 'sunrise':
    case 'sunset':
      if (context.calledNames.has('set_location')) return;
      if (context.suppressedNames.has('set_location')) return;
      return context.report('missing-location', { start, end: context.source.findLine(start).end });
    case 'change': {
      const variable = resolveVariable(context, trigger.control);
      if (!variable || variable.kind === 'control') return;
      return context.reportName('type-mismatch/control', trigger.control);
    }
    case 'event':
      return checkEvent(context, trigger.peripheral, trigger.event);
  }
}

function checkEvent(context: CheckContext, peripheral: Identifier, event: Identifier): void {
  const variable = resolveVariable(context, peripheral, 'peripheral');
  if (!variable) return;
  if (variable.kind === 'control') {
    const range = { start: peripheral.start, end: event.end };
    const fix = createReplacement(range, `change ${peripheral.text}`);
    return context.report('syntax-error/invalid-trigger', range, {}, fix);
  }
  if (variable.kind !== 'peripheral') {
    return context.reportName('type-mismatch/peripheral', peripheral);
  }
  const definition = findPeripheral(variable.type);
  if (!definition || definition.events?.includes(event.name)) return;
  const events = definition.events ?? [];
  const suggestion = findNearestName(event.name, events) ?? events[0];
  context.reportUnknownName('unknown-event', event, suggestion, { peripheral: variable.type });
}
