export type RuntimeErrorCode =
  | 'null-condition'
  | 'null-argument'
  | 'wrong-value-type'
  | 'wrong-argument-type'
  | 'argument-out-of-range';

export type ErrorParameters = Record<string, string | number>;

/** An error of the script. The board sends `code` and `parameters`; the app supplies the words. */
export class RuntimeError<Code extends string = RuntimeErrorCode> extends Error {
  /** @param line The 1-based source line. The VM fills it in when the thrower leaves it null. */
  constructor(
    readonly code: NoInfer<Code>,
    readonly parameters: ErrorParameters = {},
    public line: number | null = null,
  ) {
    super(`${code} ${JSON.stringify(parameters)}`);
  }
}
