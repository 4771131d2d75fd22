import type { Span } from '../parser/ast';
import type { SyntaxErrorReason } from '../parser/parseError';

const WARNING_CODES = [
  'strapping-pin',
  'usb-pin',
  'serial-pin',
  'psram-pin',
  'no-pull-pin',
  'shadowed-name',
  'uncalled-function',
  'blocked-handlers',
  'xor-as-power',
] as const;

/** Selects a message. It is a code, or `code/reason` where one code has several causes. */
export type DiagnosticKey =
  | `syntax-error/${SyntaxErrorReason}`
  | `syntax-error/${'wrong-spelling' | 'unused-value' | 'outside-loop' | 'outside-function'}`
  | 'config-not-first'
  | 'config-not-first/repeated'
  | 'config-not-literal'
  | 'duplicate-pin'
  | 'duplicate-address'
  | 'duplicate-name'
  | 'duplicate-argument'
  | 'unknown-peripheral'
  | 'unknown-command'
  | `unknown-command/${'method' | 'not-a-peripheral' | 'without-peripheral' | 'pin-function'}`
  | 'unknown-name'
  | `unknown-name/${'assigned' | 'declared-later' | 'out-of-scope' | 'not-called' | 'field' | 'peripheral'}`
  | 'unknown-event'
  | 'unknown-argument'
  | 'unknown-argument/surplus'
  | 'missing-argument'
  | `missing-argument/${'bus' | 'bus-pin'}`
  | 'missing-duration-unit'
  | 'missing-location'
  | `misplaced-command/${'peripheral' | 'control' | 'not-a-control'}`
  | 'type-mismatch'
  | `type-mismatch/${'operands' | 'duration' | 'no-value' | 'bus' | 'control'}`
  | `type-mismatch/${'peripheral' | 'peripheral-assigned' | 'peripheral-as-value'}`
  | `invalid-value/${'too-small' | 'too-large' | 'not-integer' | 'not-color' | 'not-allowed' | 'length' | 'empty-range'}`
  | 'invalid-pin'
  | 'reserved-pin'
  | 'input-only-pin'
  | 'no-adc-pin'
  | 'unsupported-peripheral'
  | `limit-exceeded/${'size' | 'nesting' | 'resource' | 'pwm-frequencies' | 'spi-devices' | 'variable-count' | 'diagnostic-count'}`
  | (typeof WARNING_CODES)[number];

type CodeOf<Key> = Key extends `${infer Code}/${string}` ? Code : Key;

export type DiagnosticParameters = Record<string, string | number>;

/** Replaces the UTF-16 range `from` to `to` of the checked source. */
export interface TextEdit {
  readonly from: number;
  readonly to: number;
  readonly insert: string;
}

export interface QuickFix {
  /** In source order, without overlaps. */
  readonly edits: readonly TextEdit[];
}

export interface Diagnostic {
  /** 1-based, like `column`. */
  readonly line: number;
  readonly column: number;
  readonly from: number;
  readonly to: number;
  readonly severity: 'error' | 'warning';
  readonly code: CodeOf<DiagnosticKey>;
  readonly parameters: DiagnosticParameters;
  readonly fix?: QuickFix;
}

export type SourceRange = Pick<Span, 'start' | 'end'>;

/** A diagnostic before its line and column are known. */
export interface Finding {
  readonly key: DiagnosticKey;
  readonly range: SourceRange;
  readonly parameters: DiagnosticParameters;
  readonly fix?: QuickFix;
}

export function createReplacement({ start, end }: SourceRange, insert: string): QuickFix {
  return { edits: [{ from: start, to: end, insert }] };
}

export function createInsertion(offset: number, insert: string): QuickFix {
  return createReplacement({ start: offset, end: offset }, insert);
}

export function createDiagnostic(
  { key, range, parameters, fix }: Finding,
  position: Pick<Diagnostic, 'line' | 'column'>,
): Diagnostic {
  const [code, reason] = key.split('/') as [Diagnostic['code'], string?];
  return {
    ...position,
    from: range.start,
    to: range.end,
    severity: WARNING_CODES.some((warningCode) => warningCode === code) ? 'warning' : 'error',
    code,
    parameters: reason ? { ...parameters, reason } : parameters,
    ...(fix && { fix }),
  };
}

/** `edits` are in source order and do not overlap. */
export function applyEdits(source: string, edits: readonly TextEdit[]): string {
  let result = '';
  let offset = 0;
  for (const { from, to, insert } of edits) {
    result += source.slice(offset, from) + insert;
    offset = to;
  }
  return result + source.slice(offset);
}
