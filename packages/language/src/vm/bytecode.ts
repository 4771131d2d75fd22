import type { Value } from './values';

/** An instruction is one 32-bit word: the opcode in the low byte and an operand above it. */
export enum Opcode {
  /** Starts a statement. Operand: its line. */
  Line,
  /** Operand: an index into `constants`. */
  PushConstant,
  Pop,
  /** Operand: the index of a local. */
  GetLocal,
  SetLocal,
  /** Operand: the constant that holds the name. */
  GetGlobal,
  SetGlobal,
  DefineGlobal,
  /** Pops a key and a container. */
  GetItem,
  /** Pops a value, a key and a container. */
  SetItem,
  /** Operand: an index into `BINARY_OPERATORS`. */
  Binary,
  Negate,
  Not,
  /** Operand: the address. */
  Jump,
  /** Pops a condition. */
  JumpUnless,
  /** Jumps when the top of the stack decides an `and` or an `or`, and leaves it there. */
  ShortCircuitAnd,
  ShortCircuitOr,
  /**
   * Operand: the first of three locals, which are the counter, the last number or the list, and the
   * loop variable. Pushes whether there was another item.
   */
  NextInRange,
  NextInList,
  /** Operand: the number of items, of key and value pairs, or of parts. */
  MakeList,
  MakeMap,
  MakeString,
  /**
   * Operand: the constant that holds the callee's name. Two more words follow, the counts of the
   * positional arguments and of the name and value pairs on the stack. Below the arguments lies the
   * peripheral for `CallMethod`, and the control's name for `DeclareControl`.
   */
  Call,
  CallMethod,
  DeclareControl,
  /** Pops the fields of an `AlertEvaluation`. */
  Alert,
  Return,
}

export const OPERAND_SHIFT = 8;
export const OPCODE_MASK = 0xff;

/** The compiled form of a function, a handler, a trigger's expression or the top-level code. */
export interface Routine {
  readonly parameters: readonly { readonly name: string }[];
  /** Includes the parameters, which come first. */
  readonly localCount: number;
  readonly code: Int32Array;
  readonly constants: readonly Value[];
}
