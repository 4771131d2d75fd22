import { Opcode, OPERAND_SHIFT, type Routine } from '../vm/bytecode';
import type { Value } from '../vm/values';
import type { PeripheralConfig } from './program';

/** What the routines of one source share while it compiles. */
export interface CompilationUnit {
  readonly peripherals: PeripheralConfig[];
  readonly alertIds: string[];
  /** False for a terminal line, which is no line of the script. */
  readonly hasLines: boolean;
}

interface Loop {
  readonly startAddress: number;
  readonly exitJumps: number[];
}

/** Collects the instructions, constants and locals of one routine. */
export class RoutineBuilder {
  readonly loops: Loop[] = [];
  readonly outputNames = new Set<string>();
  readonly calleeNames = new Set<string>();
  private readonly code: number[] = [];
  private readonly constantIndexes = new Map<Value, number>();
  /** The names of the locals in scope, by index. */
  private readonly localNames: string[];
  private localCount: number;

  constructor(
    readonly unit: CompilationUnit,
    private readonly parameterNames: readonly string[] = [],
  ) {
    this.localNames = [...parameterNames];
    this.localCount = parameterNames.length;
  }

  get address(): number {
    return this.code.length;
  }

  /** Returns the address of the instruction. */
  emit(opcode: Opcode, operand = 0): number {
    return this.emitWord(opcode | (operand << OPERAND_SHIFT));
  }

  emitWord(word: number): number {
    return this.code.push(word) - 1;
  }

  emitWithConstant(opcode: Opcode, constant: Value): void {
    const index = this.constantIndexes.get(constant) ?? this.constantIndexes.size;
    this.constantIndexes.set(constant, index);
    this.emit(opcode, index);
  }

  emitConstant(constant: Value): void {
    this.emitWithConstant(Opcode.PushConstant, constant);
  }

  emitLine(line: number): void {
    if (this.unit.hasLines) this.emit(Opcode.Line, line);
  }

  /** Points the jump at `jumpAddress`, emitted without an operand, to the next instruction. */
  patchJump(jumpAddress: number): void {
    this.code[jumpAddress] = (this.code[jumpAddress] ?? 0) | (this.address << OPERAND_SHIFT);
  }

  /** Returns the index of the new local. */
  declareLocal(name: string): number {
    this.localCount = Math.max(this.localCount, this.localNames.push(name));
    return this.localNames.length - 1;
  }

  /** Returns -1 when no local of that name is in scope. */
  findLocal(name: string): number {
    return this.localNames.lastIndexOf(name);
  }

  /** The locals that `compile` declares go out of scope when it returns. */
  compileInScope(compile: () => void): void {
    const outerCount = this.localNames.length;
    compile();
    this.localNames.length = outerCount;
  }

  /** Ends the routine, which gives `null` unless it has returned earlier. */
  buildRoutine(): Routine {
    this.emitConstant(null);
    this.emit(Opcode.Return);
    return {
      parameters: this.parameterNames.map((name) => ({ name })),
      localCount: this.localCount,
      code: Int32Array.from(this.code),
      constants: [...this.constantIndexes.keys()],
    };
  }
}
