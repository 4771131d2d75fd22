import { ParseError, RuntimeError, type ErrorParameters } from '@tinwire/language/board';
import type { CodedMessage } from '@tinwire/protocol';
import { FileError } from '../hardware/system';

/** Parameters can hold a script's own text, which may be far longer than a frame allows. */
const MAX_PARAMETER_LENGTH = 120;

/** Converts anything thrown while a script compiles or runs. `runningLine` is 0 when there is none. */
export function describeError(error: unknown, runningLine = 0): CodedMessage {
  const { code, parameters, line = runningLine } = classifyError(error);
  return { code, parameters: truncateParameters(parameters), ...(line > 0 && { line }) };
}

/** Runs `action`, and attributes whatever it throws to `line`. */
export function runAtLine<Result>(line: number, action: () => Result): Result {
  try {
    return action();
  } catch (error) {
    const { code, parameters } = classifyError(error);
    throw new RuntimeError<string>(code, parameters, line);
  }
}

function classifyError(error: unknown): CodedMessage {
  if (error instanceof RuntimeError) return error;
  if (error instanceof FileError) return { code: error.code, parameters: { path: error.path } };
  if (error instanceof ParseError) {
    return { code: error.code, parameters: error.parameters, line: error.span.line };
  }
  return new RuntimeError('interpreter-error', { detail: String(error) });
}

function truncateParameters(parameters: ErrorParameters): ErrorParameters {
  return Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.slice(0, MAX_PARAMETER_LENGTH) : value,
    ]),
  );
}
