import type { CodedMessage } from '@tinwire/protocol';
import { startSimulation } from '../scriptSimulation';

/** Long enough for top-level code that takes many slices. */
const DEFAULT_DURATION_MS = 900;

type Options = Parameters<typeof startSimulation>[1];

/** Returns what `source` prints, and throws when it has a runtime error. */
export async function getOutput(source: string, options?: Options): Promise<string[]> {
  const simulation = await startSimulation(source, { durationMs: DEFAULT_DURATION_MS, ...options });
  const [error] = simulation.getEvents('error');
  if (error) throw new Error(`source must run without an error, got ${JSON.stringify(error)}`);
  return simulation.getPrintedTexts();
}

/** Returns the value of `expression` as `print` shows it. */
export async function evaluateExpression(expression: string, options?: Options): Promise<string> {
  return (await getOutput(`print(${expression})`, options)).join('\n');
}

export async function getFirstError(source: string): Promise<CodedMessage | undefined> {
  const simulation = await startSimulation(source, { durationMs: DEFAULT_DURATION_MS });
  return simulation.getEvents('error')[0];
}
