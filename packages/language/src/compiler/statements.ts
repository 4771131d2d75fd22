import type {
  AlertStatement,
  AssignmentStatement,
  Expression,
  ForEachStatement,
  ForRangeStatement,
  IfStatement,
  JumpStatement,
  Statement,
} from '../parser/ast';
import { Opcode } from '../vm/bytecode';
import { RuntimeError } from '../vm/runtimeError';
import { compileExpression } from './expressions';
import type { RoutineBuilder } from './routineBuilder';

/** No script can name a local with this. */
const HIDDEN_LOCAL = '';

export function compileBlock(builder: RoutineBuilder, body: readonly Statement[]): void {
  builder.compileInScope(() => {
    for (const statement of body) compileStatement(builder, statement);
  });
}

/** Compiles a statement outside any block, where `let` defines a global. */
export function compileGlobalStatement(builder: RoutineBuilder, statement: Statement): void {
  if (statement.kind !== 'let') return compileStatement(builder, statement);
  builder.emitLine(statement.line);
  compileExpression(builder, statement.value);
  builder.emitWithConstant(Opcode.DefineGlobal, statement.name.name);
}

export function compileReturn(builder: RoutineBuilder, value: Expression | null): void {
  compileExpression(builder, value);
  builder.emit(Opcode.Return);
}

function compileStatement(builder: RoutineBuilder, statement: Statement): void {
  const startAddress = builder.address;
  builder.emitLine(statement.line);
  switch (statement.kind) {
    case 'let':
      compileExpression(builder, statement.value);
      builder.emit(Opcode.SetLocal, builder.declareLocal(statement.name.name));
      return;
    case 'assignment':
      return compileAssignment(builder, statement);
    case 'expression':
      compileExpression(builder, statement.expression);
      builder.emit(Opcode.Pop);
      return;
    case 'if':
      return compileIf(builder, statement);
    case 'while':
      compileExpression(builder, statement.condition);
      return compileLoopBody(builder, startAddress, statement.body);
    case 'forRange':
    case 'forEach':
      return builder.compileInScope(() => compileFor(builder, statement));
    case 'break':
    case 'continue':
      return compileJump(builder, statement);
    case 'return':
      return compileReturn(builder, statement.value);
    case 'alert':
      return compileAlert(builder, statement);
    default:
      throw new RuntimeError('statement-not-allowed', {}, statement.line);
  }
}

function compileAssignment(builder: RoutineBuilder, { target, value }: AssignmentStatement): void {
  if (target.kind === 'identifier') {
    compileExpression(builder, value);
    const localIndex = builder.findLocal(target.name);
    if (localIndex >= 0) builder.emit(Opcode.SetLocal, localIndex);
    else builder.emitWithConstant(Opcode.SetGlobal, target.name);
    return;
  }
  compileExpression(builder, target.target);
  if (target.kind === 'field') builder.emitConstant(target.field.text);
  else compileExpression(builder, target.index);
  compileExpression(builder, value);
  builder.emit(Opcode.SetItem);
}

function compileIf(builder: RoutineBuilder, { branches, elseBody, line }: IfStatement): void {
  const endJumps = branches.map(({ condition, body }) => {
    if (condition.line !== line) builder.emitLine(condition.line);
    compileExpression(builder, condition);
    const nextBranchJump = builder.emit(Opcode.JumpUnless);
    compileBlock(builder, body);
    const endJump = builder.emit(Opcode.Jump);
    builder.patchJump(nextBranchJump);
    return endJump;
  });
  compileBlock(builder, elseBody);
  for (const jump of endJumps) builder.patchJump(jump);
}

function compileFor(builder: RoutineBuilder, loop: ForRangeStatement | ForEachStatement): void {
  if (loop.kind === 'forRange') {
    compileExpression(builder, loop.from);
    compileExpression(builder, loop.to);
  } else {
    builder.emitConstant(0);
    compileExpression(builder, loop.list);
  }
  const counterIndex = builder.declareLocal(HIDDEN_LOCAL);
  builder.emit(Opcode.SetLocal, builder.declareLocal(HIDDEN_LOCAL));
  builder.emit(Opcode.SetLocal, counterIndex);
  builder.declareLocal(loop.variable.name);
  const opcode = loop.kind === 'forRange' ? Opcode.NextInRange : Opcode.NextInList;
  compileLoopBody(builder, builder.emit(opcode, counterIndex), loop.body);
}

/** The code from `startAddress` on has left the loop's condition on the stack. */
function compileLoopBody(
  builder: RoutineBuilder,
  startAddress: number,
  body: readonly Statement[],
): void {
  const exitJumps = [builder.emit(Opcode.JumpUnless)];
  builder.loops.push({ startAddress, exitJumps });
  compileBlock(builder, body);
  builder.loops.pop();
  builder.emit(Opcode.Jump, startAddress);
  for (const jump of exitJumps) builder.patchJump(jump);
}

function compileJump(builder: RoutineBuilder, { kind, line }: JumpStatement): void {
  const loop = builder.loops.at(-1);
  if (!loop) throw new RuntimeError('statement-not-allowed', {}, line);
  if (kind === 'break') loop.exitJumps.push(builder.emit(Opcode.Jump));
  else builder.emit(Opcode.Jump, loop.startAddress);
}

function compileAlert(builder: RoutineBuilder, alert: AlertStatement): void {
  const key = alert.name.name;
  const operator = alert.comparison?.operator ?? null;
  // The id omits the line, so that an edit elsewhere in the script does not fire the alert again.
  const idPrefix = `${key}${operator ?? ''}#`;
  const { alertIds } = builder.unit;
  const id = idPrefix + alertIds.filter((other) => other.startsWith(idPrefix)).length;
  alertIds.push(id);

  for (const constant of [id, key, operator]) builder.emitConstant(constant);
  const limit = alert.comparison?.limit ?? null;
  for (const operand of [alert.name, limit, alert.duration, alert.message, alert.hysteresis]) {
    compileExpression(builder, operand);
  }
  builder.emit(Opcode.Alert);
}
