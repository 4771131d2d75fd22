import { findOpenCall } from './openCall';
import { readOutline } from './outline';

export interface ArgumentHint {
  readonly name: string;
  /** The name of the Reference entry, or `null` for a function of the script. */
  readonly referenceName: string | null;
  readonly parameters: readonly { readonly name: string; readonly isOptional: boolean }[];
  /** The index of the parameter at the cursor, or -1 for an argument that has none. */
  readonly activeIndex: number;
  /** The name of the parameter at `activeIndex`. */
  readonly argumentName?: string;
}

/** Describes the innermost call whose parentheses hold `offset`. */
export function getArgumentHint(source: string, offset: number): ArgumentHint | null {
  const call = findOpenCall(readOutline(source, offset));
  if (!call) return null;
  const { name, referenceName, parameters, activeParameter } = call;
  return {
    name,
    referenceName,
    parameters: parameters.map((parameter) => {
      return { name: parameter.name, isOptional: parameter.default !== undefined };
    }),
    activeIndex: parameters.findIndex((parameter) => parameter === activeParameter),
    argumentName: activeParameter?.name,
  };
}
