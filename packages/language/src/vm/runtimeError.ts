export type RuntimeErrorCode =
  | 'null-condition'
  | 'null-value'
  | 'null-argument'
  | 'wrong-value-type'
  | 'wrong-operand-types'
  | 'wrong-argument-type'
  | 'argument-too-small'
  | 'argument-too-large'
  | 'argument-not-integer'
  | 'argument-not-allowed'
  | 'argument-length'
  | 'argument-absent'
  | 'argument-unexpected'
  | 'argument-repeated'
  | 'argument-count'
  | 'range-empty'
  | 'undefined-name'
  | 'undefined-command'
  | 'undefined-method'
  | 'peripheral-assigned'
  | 'index-out-of-range'
  | 'call-depth-exceeded'
  | 'too-many-items'
  | 'string-too-long'
  | 'out-of-memory'
  | 'value-not-serializable'
  | 'statement-not-allowed'
  | 'config-not-constant'
  | 'trigger-not-immediate'
  | 'period-too-short'
  | 'too-many-variables'
  | 'key-is-control'
  | 'storage-full'
  | 'location-not-set'
  | 'request-invalid'
  | 'request-unreachable'
  | 'request-timeout'
  | 'response-too-large'
  | 'response-status'
  | 'response-not-json'
  | 'terminal-busy'
  | 'terminal-undefined-name'
  | 'interpreter-error';

export type ErrorParameters = Record<string, string | number>;

/** An error of the script. The board sends `code` and `parameters`; the app supplies the words. */
export class RuntimeError<Code extends string = RuntimeErrorCode> extends Error {
  /** @param line The 1-based source line, when it is not the line that the task is running. */
  constructor(
    readonly code: NoInfer<Code>,
    readonly parameters: ErrorParameters = {},
    readonly line?: number,
  ) {
    super(`${code} ${JSON.stringify(parameters)}`);
  }
}
