import { CONTROL_COMMAND_NAMES } from '../catalog/commands';
import type { ValueParameter } from '../catalog/types';
import type {
  AlertStatement,
  AssignmentStatement,
  Expression,
  Identifier,
  LetStatement,
  Statement,
} from '../parser/ast';
import { checkArgument } from './arguments';
import type { CheckContext } from './context';
import { createReplacement } from './diagnostic';
import { expectType, type TypedValue } from './expectType';
import {
  checkExpression,
  checkInvocation,
  checkKey,
  checkValue,
  expectExpression,
} from './expressions';
import { resolveVariable } from './names';
import type { ScopeKind, StaticType } from './scope';

const NUMERIC_TYPES = ['number', 'duration'] as const;

/** Checks `body` in a scope of its own, which starts with `variables` of `variableType`. */
export function checkBlock(
  context: CheckContext,
  kind: ScopeKind,
  body: readonly Statement[],
  variables: readonly Identifier[] = [],
  variableType: StaticType = 'any',
): void {
  context.checkInScope(kind, () => {
    for (const variable of variables) context.declareVariable(variable, variableType);
    for (const statement of body) checkStatement(context, statement);
  });
}

/** Checks a statement that can stand in any block. */
export function checkStatement(context: CheckContext, statement: Statement): void {
  switch (statement.kind) {
    case 'let':
      return checkLet(context, statement);
    case 'assignment':
      return checkAssignment(context, statement);
    case 'expression':
      return checkExpressionStatement(context, statement.expression);
    case 'if':
      for (const { condition, body } of statement.branches) {
        expectExpression(context, condition, 'bool');
        checkBlock(context, 'block', body);
      }
      return checkBlock(context, 'block', statement.elseBody);
    case 'while':
      expectExpression(context, statement.condition, 'bool');
      return checkBlock(context, 'loop', statement.body);
    case 'forRange':
      expectExpression(context, statement.from, 'number');
      expectExpression(context, statement.to, 'number');
      return checkBlock(context, 'loop', statement.body, [statement.variable], 'number');
    case 'forEach':
      expectExpression(context, statement.list, 'list');
      return checkBlock(context, 'loop', statement.body, [statement.variable]);
    case 'break':
    case 'continue':
      if (context.scope.isInside('loop')) return;
      return context.report('syntax-error/outside-loop', statement, { found: statement.kind });
    case 'return':
      if (statement.value) checkExpression(context, statement.value);
      if (context.scope.isInside('routine')) return;
      return context.report('syntax-error/outside-function', statement);
    case 'alert':
      return checkAlert(context, statement);
    case 'invalid':
      // The unreadable header may be that of a loop or of a function.
      return context.checkInScope('routine', () => checkBlock(context, 'loop', statement.body));
    case 'config':
      // The parser has reported that this and the next two kinds belong at the top level.
      for (const { name } of statement.declarations) context.suppressedNames.add(name.name);
      return;
    case 'control':
    case 'function':
      context.suppressedNames.add(statement.name.name);
      return;
  }
}

function checkLet(context: CheckContext, statement: LetStatement): void {
  const { name, value, start } = statement;
  if (value.kind === 'call' && CONTROL_COMMAND_NAMES.includes(value.callee.name)) {
    const isGlobal = context.globalLines.get(name.name) === name.line;
    const fix = createReplacement({ start, end: start + 'let'.length }, 'control');
    context.reportName('misplaced-command/control', value.callee, {}, isGlobal ? fix : undefined);
    return context.declareVariable(name, 'any', 'control');
  }
  checkShadowing(context, statement);
  context.declareVariable(name, checkExpression(context, value));
  context.letLines.set(name.name, name.line);
}

/** A local `let` with the name of a global variable was probably meant to assign the global. */
function checkShadowing(context: CheckContext, { name, start }: LetStatement): void {
  const outer = context.scope.findVariable(name.name);
  if (!outer || outer.kind === 'peripheral' || context.scope.variables.has(name.name)) return;
  const firstLine = outer.declaration.line;
  if (firstLine !== context.globalLines.get(name.name)) return;
  const fix = createReplacement({ start, end: name.start }, '');
  context.reportName('shadowed-name', name, { firstLine }, fix);
}

function checkAssignment(context: CheckContext, { target, value }: AssignmentStatement): void {
  const assigned = checkValue(context, value);
  if (target.kind === 'identifier') return assignVariable(context, target, assigned);
  const container = checkValue(context, target.target);
  const isValid = expectType(
    context,
    container,
    target.kind === 'field' ? ['map'] : ['list', 'map'],
  );
  if (target.kind === 'index') checkKey(context, isValid ? container.type : 'any', target.index);
}

function assignVariable(context: CheckContext, target: Identifier, value: TypedValue): void {
  const lastFinding = context.findings.at(-1);
  if (lastFinding?.key.startsWith('misplaced-command') && lastFinding.range.start > target.start) {
    // The line is a declaration without its `config` block or its `control` keyword.
    context.suppressedNames.add(target.name);
  }
  const variable = resolveVariable(context, target, 'assign');
  if (!variable) return;
  if (variable.kind === 'peripheral') {
    return context.reportName('type-mismatch/peripheral-assigned', target);
  }
  if (variable.type === 'any' || variable.type === value.type) return;
  if (variable.kind === 'control') {
    expectType(context, value, [variable.type as 'number' | 'bool' | 'string']);
  } else if (variable.type === 'duration' && value.type === 'number') {
    expectType(context, value, ['duration']);
  } else {
    variable.type = 'any';
    context.dynamicVariables.add(variable.declaration);
  }
}

function checkExpressionStatement(context: CheckContext, expression: Expression): void {
  if (expression.kind === 'call' || expression.kind === 'methodCall') {
    checkInvocation(context, expression);
    return;
  }
  const findingCount = context.findings.length;
  checkExpression(context, expression);
  if (context.findings.length > findingCount) return;
  const operation = expression.kind === 'binary' ? expression.operations[0] : undefined;
  const fix = operation?.operator === '==' ? createReplacement(operation, '=') : undefined;
  context.report('syntax-error/unused-value', expression, {}, fix);
}

function checkAlert(context: CheckContext, alert: AlertStatement): void {
  const { name, comparison, duration, message, hysteresis } = alert;
  const watched = checkValue(context, name);
  expectType(context, watched, comparison ? NUMERIC_TYPES : ['bool']);
  const type = NUMERIC_TYPES.find((numericType) => numericType === watched.type) ?? NUMERIC_TYPES;
  if (comparison) checkOperand(context, comparison.limit, { name: 'limit', type });
  if (duration) checkOperand(context, duration, { name: 'for', type: 'duration', min: 0 });
  if (message) expectExpression(context, message, 'string');
  if (hysteresis) checkOperand(context, hysteresis, { name: 'hysteresis', type, min: 0 });
}

/** Checks an operand of `every` or `alert` by the rules for an argument of `parameter`. */
export function checkOperand(context: CheckContext, node: Expression, parameter: ValueParameter) {
  checkArgument(context, { parameter, argument: { name: null, ...checkValue(context, node) } });
}
