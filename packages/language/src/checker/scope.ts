import { findPeripheral } from '../catalog/lookup';
import type { PeripheralType } from '../catalog/peripherals';
import type { ValueType } from '../catalog/types';
import type { Identifier } from '../parser/ast';

/** What the checker knows of a value. `null` has the type `any`, since any value can be missing. */
export type StaticType = ValueType | PeripheralType;

export interface Variable {
  readonly kind: 'variable' | 'control' | 'peripheral';
  readonly declaration: Identifier;
  type: StaticType;
}

export function isPeripheralType(type: string): type is PeripheralType {
  return findPeripheral(type) !== undefined;
}

/** The name of `type` in a message. */
export function describeType(type: StaticType): ValueType | 'peripheral' {
  return isPeripheralType(type) ? 'peripheral' : type;
}

/** The parameters of a message that lists the methods of a peripheral. */
export function describePeripheral(type: StaticType) {
  const methodNames = Object.keys(findPeripheral(type)?.methods ?? {});
  return { peripheral: type, available: methodNames.join(', ') };
}

/** `routine` is the body of a function or of a handler. */
export type ScopeKind = 'block' | 'loop' | 'routine';

/** The variables of one block. */
export class Scope {
  readonly variables = new Map<string, Variable>();

  constructor(
    private readonly kind: ScopeKind,
    private readonly parent?: Scope,
  ) {}

  findVariable(name: string): Variable | undefined {
    return this.variables.get(name) ?? this.parent?.findVariable(name);
  }

  isInside(kind: ScopeKind): boolean {
    return this.kind === kind || (this.parent?.isInside(kind) ?? false);
  }

  /** Innermost first. */
  *listNames(): Generator<string> {
    yield* this.variables.keys();
    if (this.parent) yield* this.parent.listNames();
  }
}
