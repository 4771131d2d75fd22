import { bindArguments } from './arguments';
import { Opcode, OPCODE_MASK, OPERAND_SHIFT, type Routine } from './bytecode';
import { getItem, setItem } from './containers';
import { Sleep, type CallResult, type Environment, type Suspension } from './environment';
import {
  createTypeError,
  expectBoolOrNull,
  expectCondition,
  expectList,
  expectNumber,
  expectString,
} from './expectations';
import { joinValues } from './formatValue';
import { MAX_CALL_DEPTH } from './limits';
import { BINARY_OPERATIONS } from './operators';
import { RuntimeError } from './runtimeError';
import { createUndefinedError } from './undefinedError';
import { PeripheralHandle, toFiniteOrNull, type Value } from './values';
import { popAlertEvaluation, popArguments, popEntries, popValue, popValues } from './valueStack';

interface Frame {
  readonly routine: Routine;
  readonly caller: Frame | null;
  readonly depth: number;
  /** The stack index of the first local. */
  readonly base: number;
  address: number;
  line: number;
}

/** 'preempted' means that the budget ran out. After a `Suspension`, call `resume`. */
export type TaskStatus = 'finished' | 'preempted' | Suspension;

/** One run of a routine. Its state is data, not native frames, so it can stop at any instruction. */
export class Task {
  /** The locals and operands of all frames. A finished task leaves only its result here. */
  readonly stack: Value[] = [];
  private frame: Frame;

  constructor(
    readonly routine: Routine,
    private readonly environment: Environment,
  ) {
    this.frame = this.createFrame(routine, [], null);
  }

  /** The line of the running statement, or 0 in code without lines. */
  get line(): number {
    return this.frame.line;
  }

  get result(): Value {
    return this.stack[0] ?? null;
  }

  /** Supplies the value of the call that suspended the task. */
  resume(value: Value): void {
    const { memory } = this.environment;
    this.stack.push(typeof value === 'number' ? toFiniteOrNull(value) : memory.admitValue(value));
  }

  /** Executes at most `instructionBudget` instructions. Script errors are thrown as `RuntimeError`. */
  run(instructionBudget: number): TaskStatus {
    const { stack, environment } = this;
    for (let remaining = instructionBudget; remaining > 0; remaining -= 1) {
      const frame = this.frame;
      const word = frame.routine.code[frame.address++] ?? Opcode.Return;
      const opcode: Opcode = word & OPCODE_MASK;
      const operand = word >> OPERAND_SHIFT;
      // On XS a call costs more than any of these instructions, and the cases are tested in order.
      switch (opcode) {
        case Opcode.PushConstant:
          stack.push(frame.routine.constants[operand] ?? null);
          break;
        case Opcode.Binary: {
          const right = stack.pop() ?? null;
          const result = BINARY_OPERATIONS[operand]?.(stack.pop() ?? null, right) ?? null;
          stack.push(typeof result === 'string' ? environment.memory.admitValue(result) : result);
          break;
        }
        case Opcode.GetLocal:
          stack.push(stack[frame.base + operand] ?? null);
          break;
        case Opcode.Line:
          frame.line = operand;
          break;
        case Opcode.GetGlobal:
          stack.push(this.getGlobal(this.getName(operand)));
          break;
        case Opcode.SetLocal:
          stack[frame.base + operand] = stack.pop() ?? null;
          break;
        case Opcode.JumpUnless:
          if (!expectCondition(stack.pop() ?? null)) frame.address = operand;
          break;
        case Opcode.Jump:
          frame.address = operand;
          break;
        case Opcode.Pop:
          stack.pop();
          break;
        default: {
          const status = this.executeOtherInstruction(opcode, operand);
          if (status) return status;
        }
      }
    }
    return 'preempted';
  }

  private executeOtherInstruction(opcode: Opcode, operand: number): TaskStatus | undefined {
    const { stack, frame, environment } = this;
    switch (opcode) {
      case Opcode.Call:
        return this.callRoutineOrCommand(this.getName(operand));
      case Opcode.CallMethod:
        return this.callMethod(this.getName(operand));
      case Opcode.SetGlobal: {
        const name = this.getName(operand);
        // Throws if no `let` has defined the name.
        this.getGlobal(name);
        environment.setGlobal(name, popValue(stack));
        return;
      }
      case Opcode.NextInRange:
        stack.push(this.advanceRange(frame.base + operand));
        return;
      case Opcode.NextInList:
        stack.push(this.advanceList(frame.base + operand));
        return;
      case Opcode.GetItem: {
        const key = popValue(stack);
        stack.push(getItem(popValue(stack), key));
        return;
      }
      case Opcode.Return:
        return this.leaveFrame();
      case Opcode.ShortCircuitAnd:
        if (stack.at(-1) === false) frame.address = operand;
        return;
      case Opcode.ShortCircuitOr:
        if (stack.at(-1) === true) frame.address = operand;
        return;
      case Opcode.Not: {
        const value = expectBoolOrNull(popValue(stack));
        stack.push(value === null ? null : !value);
        return;
      }
      case Opcode.Negate: {
        const value = popValue(stack);
        stack.push(value === null ? null : 0 - expectNumber(value));
        return;
      }
      case Opcode.SetItem: {
        const [container = null, key = null, item = null] = popValues(stack, 3);
        setItem(container, key, item, environment.memory);
        return;
      }
      case Opcode.MakeString:
        return this.pushResult(joinValues(popValues(stack, operand), ''));
      case Opcode.MakeList:
        return this.pushResult(popValues(stack, operand));
      case Opcode.MakeMap:
        return this.pushResult(new Map(popEntries(stack, operand)));
      case Opcode.Alert:
        environment.evaluateAlert(popAlertEvaluation(stack));
        return;
      case Opcode.DefineGlobal:
        environment.setGlobal(this.getName(operand), popValue(stack));
        return;
      case Opcode.DeclareControl: {
        const callArguments = this.readArguments();
        const key = expectString(popValue(stack));
        environment.declareControl(key, this.getName(operand), callArguments);
        return;
      }
    }
  }

  private readWord(): number {
    return this.frame.routine.code[this.frame.address++] ?? Opcode.Return;
  }

  private readArguments() {
    return popArguments(this.stack, this.readWord(), this.readWord());
  }

  private getName(constantIndex: number): string {
    return this.frame.routine.constants[constantIndex] as string;
  }

  private getGlobal(name: string): Value {
    const { globals } = this.environment;
    const value = globals.get(name);
    if (value === undefined) throw createUndefinedError('undefined-name', name, globals.keys());
    return value;
  }

  private callRoutineOrCommand(name: string): Suspension | undefined {
    const callArguments = this.readArguments();
    const routine = this.environment.functions.get(name);
    if (!routine) return this.pushResult(this.environment.callCommand(name, callArguments));
    const values = bindArguments(name, routine.parameters, callArguments);
    this.frame = this.createFrame(routine, values, this.frame);
  }

  private callMethod(name: string): Suspension | undefined {
    const callArguments = this.readArguments();
    const target = popValue(this.stack);
    if (!(target instanceof PeripheralHandle)) throw createTypeError(target, 'peripheral');
    return this.pushResult(this.environment.callMethod(target, name, callArguments, this.routine));
  }

  private pushResult(result: CallResult): Suspension | undefined {
    if (result instanceof Sleep || result instanceof Promise) return result;
    this.resume(result);
  }

  private createFrame(routine: Routine, values: Value[], caller: Frame | null): Frame {
    const depth = caller ? caller.depth + 1 : 0;
    if (depth > MAX_CALL_DEPTH) {
      throw new RuntimeError('call-depth-exceeded', { max: MAX_CALL_DEPTH });
    }
    const base = this.stack.length;
    for (let index = 0; index < routine.localCount; index += 1) {
      this.stack.push(values[index] ?? null);
    }
    return { routine, caller, depth, base, address: 0, line: 0 };
  }

  private leaveFrame(): TaskStatus | undefined {
    const result = popValue(this.stack);
    this.stack.length = this.frame.base;
    this.stack.push(result);
    if (!this.frame.caller) return 'finished';
    this.frame = this.frame.caller;
  }

  private advanceRange(counterIndex: number): boolean {
    const { stack } = this;
    const counter = expectNumber(stack[counterIndex] ?? null);
    stack[counterIndex] = counter + 1;
    stack[counterIndex + 2] = counter;
    return counter <= expectNumber(stack[counterIndex + 1] ?? null);
  }

  private advanceList(counterIndex: number): boolean {
    const { stack } = this;
    const counter = expectNumber(stack[counterIndex] ?? null);
    const list = expectList(stack[counterIndex + 1] ?? null);
    stack[counterIndex] = counter + 1;
    stack[counterIndex + 2] = list[counter] ?? null;
    return counter < list.length;
  }
}
