import { findMethod } from '../catalog/lookup';
import type {
  BinaryExpression,
  CallExpression,
  Expression,
  MethodCallExpression,
} from '../parser/ast';
import { Opcode } from '../vm/bytecode';
import { BINARY_OPERATORS } from '../vm/operators';
import { TimeOfDay } from '../vm/values';
import type { RoutineBuilder } from './routineBuilder';

/** Emits code that leaves one value on the stack: `null` when the expression is absent. */
export function compileExpression(builder: RoutineBuilder, expression: Expression | null): void {
  switch (expression?.kind) {
    case undefined:
    case 'invalid':
      return builder.emitConstant(null);
    case 'literal':
      return builder.emitConstant(expression.value);
    case 'time':
      return builder.emitConstant(new TimeOfDay(expression.minuteOfDay));
    case 'identifier':
      // A peripheral that is passed on as a value may be driven wherever it arrives.
      if (findDeclaration(builder, expression)) builder.outputNames.add(expression.name);
      return compileVariable(builder, expression.name);
    case 'template':
      return compileSequence(builder, Opcode.MakeString, expression.parts);
    case 'list':
      return compileSequence(builder, Opcode.MakeList, expression.items);
    case 'map':
      for (const { key, value } of expression.entries) {
        builder.emitConstant(key);
        compileExpression(builder, value);
      }
      builder.emit(Opcode.MakeMap, expression.entries.length);
      return;
    case 'unary':
      compileExpression(builder, expression.operand);
      builder.emit(expression.operator === 'not' ? Opcode.Not : Opcode.Negate);
      return;
    case 'binary':
      return compileBinary(builder, expression);
    case 'field':
      compileExpression(builder, expression.target);
      builder.emitConstant(expression.field.text);
      builder.emit(Opcode.GetItem);
      return;
    case 'index':
      compileExpression(builder, expression.target);
      compileExpression(builder, expression.index);
      builder.emit(Opcode.GetItem);
      return;
    case 'call':
      builder.calleeNames.add(expression.callee.name);
      return compileCall(builder, Opcode.Call, expression);
    case 'methodCall':
      return compileMethodCall(builder, expression);
  }
}

export function compileCall(
  builder: RoutineBuilder,
  opcode: Opcode,
  call: CallExpression | MethodCallExpression,
): void {
  for (const { name, value } of call.arguments) {
    if (name) builder.emitConstant(name.name);
    compileExpression(builder, value);
  }
  const namedCount = call.arguments.filter(({ name }) => name).length;
  builder.emitWithConstant(opcode, call.callee.name);
  builder.emitWord(call.arguments.length - namedCount);
  builder.emitWord(namedCount);
}

function compileVariable(builder: RoutineBuilder, name: string): void {
  const localIndex = builder.findLocal(name);
  if (localIndex >= 0) builder.emit(Opcode.GetLocal, localIndex);
  else builder.emitWithConstant(Opcode.GetGlobal, name);
}

function compileSequence(builder: RoutineBuilder, opcode: Opcode, items: readonly Expression[]) {
  for (const item of items) compileExpression(builder, item);
  builder.emit(opcode, items.length);
}

function compileBinary(builder: RoutineBuilder, { first, operations }: BinaryExpression): void {
  const shortCircuitJumps: number[] = [];
  compileExpression(builder, first);
  for (const { operator, operand } of operations) {
    if (operator === 'and') shortCircuitJumps.push(builder.emit(Opcode.ShortCircuitAnd));
    if (operator === 'or') shortCircuitJumps.push(builder.emit(Opcode.ShortCircuitOr));
    compileExpression(builder, operand);
    builder.emit(Opcode.Binary, BINARY_OPERATORS.indexOf(operator));
  }
  for (const jump of shortCircuitJumps) builder.patchJump(jump);
}

function compileMethodCall(builder: RoutineBuilder, call: MethodCallExpression): void {
  const declaration = findDeclaration(builder, call.target);
  if (declaration) {
    if (findCalledMethod(builder, call)?.drivesOutput) builder.outputNames.add(declaration.name);
    compileVariable(builder, declaration.name);
  } else {
    compileExpression(builder, call.target);
  }
  compileCall(builder, Opcode.CallMethod, call);
}

/** Finds the catalog entry of a method that is called directly on a declared peripheral. */
export function findCalledMethod(builder: RoutineBuilder, call: MethodCallExpression) {
  const declaration = findDeclaration(builder, call.target);
  return declaration && findMethod(declaration.type, call.callee.name);
}

function findDeclaration(builder: RoutineBuilder, expression: Expression) {
  if (expression.kind !== 'identifier' || builder.findLocal(expression.name) >= 0) return undefined;
  return builder.unit.peripherals.find(({ name }) => name === expression.name);
}
