import { findPeripheral } from '../catalog/lookup';
import { METHOD_NAMES } from '../catalog/methodNames';
import type { ValueType } from '../catalog/types';
import { findNearestName } from '../findNearestName';
import type {
  BinaryExpression,
  CallExpression,
  Expression,
  FieldExpression,
  IndexExpression,
  MethodCallExpression,
  UnaryExpression,
} from '../parser/ast';
import type { TypedCall } from './arguments';
import { checkCall, checkMethodCall, type ResultType } from './calls';
import type { CheckContext } from './context';
import { expectType, type TypedValue } from './expectType';
import { reportForeignCall } from './foreignCalls';
import { resolveVariable } from './names';
import { checkOperation } from './operators';
import { describePeripheral, type StaticType } from './scope';

const POSITION_FIELDS = ['lat', 'lon'];

/** Checks an expression whose value is used. Returns its type, which is `any` after a mistake. */
export function checkExpression(context: CheckContext, expression: Expression): StaticType {
  switch (expression.kind) {
    case 'invalid':
      return 'any';
    case 'literal':
      return expression.type === 'null' ? 'any' : expression.type;
    case 'time':
      return 'time';
    case 'identifier':
      return resolveVariable(context, expression)?.type ?? 'any';
    case 'template':
      for (const part of expression.parts) checkExpression(context, part);
      return 'string';
    case 'list':
      for (const item of expression.items) checkExpression(context, item);
      return 'list';
    case 'map':
      for (const { value } of expression.entries) checkExpression(context, value);
      return 'map';
    case 'unary':
      return checkUnary(context, expression);
    case 'binary':
      return checkBinary(context, expression);
    case 'field':
      return checkField(context, expression);
    case 'index':
      return checkIndex(context, expression);
    case 'call':
    case 'methodCall': {
      const type = checkInvocation(context, expression);
      if (type === null) context.reportName('type-mismatch/no-value', expression.callee);
      return type ?? 'any';
    }
  }
}

export function checkValue(context: CheckContext, node: Expression) {
  return { node, type: checkExpression(context, node) };
}

export function expectExpression(context: CheckContext, node: Expression, type: ValueType): void {
  expectType(context, checkValue(context, node), [type]);
}

/** Checks a call whose value may be unused. */
export function checkInvocation(
  context: CheckContext,
  call: CallExpression | MethodCallExpression,
): ResultType {
  if (reportForeignCall(context, call)) return 'any';
  if (call.kind === 'call') return checkCall(context, checkArgumentValues(context, call));
  const { target } = call;
  const usage = METHOD_NAMES.has(call.callee.name) ? 'peripheral' : 'read';
  const targetType =
    target.kind === 'identifier'
      ? resolveVariable(context, target, usage)?.type
      : checkExpression(context, target);
  const typedCall = checkArgumentValues(context, call);
  return targetType ? checkMethodCall(context, targetType, typedCall) : 'any';
}

export function checkArgumentValues(
  context: CheckContext,
  call: CallExpression | MethodCallExpression,
): TypedCall {
  return {
    callee: call.callee,
    arguments: call.arguments.map(({ name, value }) => {
      return { name, node: value, type: checkExpression(context, value) };
    }),
  };
}

function checkUnary(context: CheckContext, { operator, operand }: UnaryExpression): StaticType {
  const value = checkValue(context, operand);
  const isValid = expectType(
    context,
    value,
    operator === 'not' ? ['bool'] : ['number', 'duration'],
  );
  return isValid ? value.type : 'any';
}

function checkBinary(context: CheckContext, { first, operations }: BinaryExpression): StaticType {
  let left: TypedValue = checkValue(context, first);
  for (const operation of operations) {
    const type = checkOperation(context, left, operation, checkValue(context, operation.operand));
    left = { type, node: { kind: 'chain', start: first.start, end: operation.operand.end } };
  }
  return left.type;
}

function checkField(context: CheckContext, { target, field }: FieldExpression): StaticType {
  const type = checkExpression(context, target);
  if (type === 'map' || type === 'any') return 'any';
  if (type === 'position' && POSITION_FIELDS.includes(field.name)) return 'number';

  const methods = findPeripheral(type)?.methods;
  if (methods) {
    const method = findNearestName(field.name, Object.keys(methods));
    context.reportUnknownName(
      'type-mismatch/peripheral-as-value',
      field,
      method && `${method}()`,
      describePeripheral(type),
    );
  } else {
    const coordinate =
      type === 'position' ? findNearestName(field.name, POSITION_FIELDS) : undefined;
    context.reportUnknownName('unknown-name/field', field, coordinate, { actualType: type });
  }
  return 'any';
}

function checkIndex(context: CheckContext, { target, index }: IndexExpression): StaticType {
  const container = checkValue(context, target);
  const isContainer = expectType(context, container, ['list', 'map', 'string']);
  checkKey(context, isContainer ? container.type : 'any', index);
  return container.type === 'string' ? 'string' : 'any';
}

/** Checks what stands between the brackets after a list, a map or a string. */
export function checkKey(context: CheckContext, containerType: StaticType, key: Expression): void {
  if (containerType === 'any') checkExpression(context, key);
  else expectExpression(context, key, containerType === 'map' ? 'string' : 'number');
}
