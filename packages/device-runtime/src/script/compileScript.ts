import { compileProgram, type PeripheralConfig, type Program } from '@tinwire/language/board';
import type { CodedMessage } from '@tinwire/protocol';
import { describeError } from './errors';

export interface CompiledScript extends Program {
  /** Equal for two config blocks that differ only in comments, spacing, case or argument order. */
  readonly configFingerprint: string;
}

/** Touches no hardware, so the running script is undisturbed when the new one does not compile. */
export function compileScript(
  source: string,
): { script: CompiledScript } | { error: CodedMessage } {
  try {
    const program = compileProgram(source);
    return { script: { ...program, configFingerprint: createFingerprint(program.peripherals) } };
  } catch (error) {
    return { error: describeError(error) };
  }
}

function createFingerprint(peripherals: readonly PeripheralConfig[]): string {
  return JSON.stringify(
    peripherals.map(({ name, type, options }) => [name, type, ...Object.values(options)]),
  );
}
