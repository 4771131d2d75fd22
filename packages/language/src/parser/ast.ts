/** A range of the source in UTF-16 offsets, with the 1-based line on which it starts. */
export interface Span {
  readonly start: number;
  readonly end: number;
  readonly line: number;
}

export interface Identifier extends Span {
  readonly kind: 'identifier';
  /** Case-folded: two identifiers are the same if their names are equal. */
  readonly name: string;
  /** As written, for messages. */
  readonly text: string;
}

/** A minus sign directly before a number or a duration is part of the literal. */
export interface Literal extends Span {
  readonly kind: 'literal';
  readonly type: 'number' | 'duration' | 'bool' | 'string' | 'null';
  /** Milliseconds for a duration. */
  readonly value: number | boolean | string | null;
}

interface TimeLiteral extends Span {
  readonly kind: 'time';
  readonly minuteOfDay: number;
}

/** A string with interpolations. Its value is the concatenation of the formatted parts. */
export interface TemplateExpression extends Span {
  readonly kind: 'template';
  readonly parts: readonly Expression[];
}

export interface ListExpression extends Span {
  readonly kind: 'list';
  readonly items: readonly Expression[];
}

export interface MapEntry extends Span {
  /** Case-sensitive. */
  readonly key: string;
  readonly value: Expression;
}

export interface MapExpression extends Span {
  readonly kind: 'map';
  readonly entries: readonly MapEntry[];
}

export interface UnaryExpression extends Span {
  readonly kind: 'unary';
  readonly operator: '-' | 'not';
  readonly operand: Expression;
}

export type OrderingOperator = '<' | '<=' | '>' | '>=';

export type BinaryOperator =
  | 'or'
  | 'and'
  | '=='
  | '!='
  | OrderingOperator
  | '|'
  | '^'
  | '&'
  | '<<'
  | '>>'
  | '+'
  | '-'
  | '*'
  | '/'
  | '%';

/** The span is that of the operator. */
export interface Operation extends Span {
  readonly operator: BinaryOperator;
  readonly operand: Expression;
}

/**
 * A left-associative chain of operators of one precedence: `a - b + c` is `a` with the operations
 * `- b` and `+ c`. The chain is flat so that its length does not add to the depth of the tree.
 */
export interface BinaryExpression extends Span {
  readonly kind: 'binary';
  readonly first: Expression;
  readonly operations: readonly Operation[];
}

export interface FieldExpression extends Span {
  readonly kind: 'field';
  readonly target: Expression;
  /** Map keys are case-sensitive, so the key is `field.text`. */
  readonly field: Identifier;
}

export interface IndexExpression extends Span {
  readonly kind: 'index';
  readonly target: Expression;
  readonly index: Expression;
}

/** In source order. The parser rejects a positional argument after a named one. */
export interface Argument {
  readonly name: Identifier | null;
  readonly value: Expression;
}

/** Calls a function of the script, or else a command. Variables have a namespace of their own. */
export interface CallExpression extends Span {
  readonly kind: 'call';
  readonly callee: Identifier;
  readonly arguments: readonly Argument[];
}

export interface MethodCallExpression extends Span {
  readonly kind: 'methodCall';
  readonly target: Expression;
  readonly callee: Identifier;
  readonly arguments: readonly Argument[];
}

/** Stands for text with a syntax error. Only a parser with an error handler produces it. */
interface InvalidExpression extends Span {
  readonly kind: 'invalid';
}

export type Expression =
  | Identifier
  | Literal
  | TimeLiteral
  | TemplateExpression
  | ListExpression
  | MapExpression
  | UnaryExpression
  | BinaryExpression
  | FieldExpression
  | IndexExpression
  | CallExpression
  | MethodCallExpression
  | InvalidExpression;

export interface LetStatement extends Span {
  readonly kind: 'let';
  readonly name: Identifier;
  readonly value: Expression;
}

export interface AssignmentStatement extends Span {
  readonly kind: 'assignment';
  readonly target: Identifier | FieldExpression | IndexExpression;
  readonly value: Expression;
}

/** The terminal evaluates any expression; in a script the checker allows only a call. */
export interface ExpressionStatement extends Span {
  readonly kind: 'expression';
  readonly expression: Expression;
}

export interface IfBranch {
  readonly condition: Expression;
  readonly body: readonly Statement[];
}

export interface IfStatement extends Span {
  readonly kind: 'if';
  /** The `if`, then each `else if`. */
  readonly branches: readonly IfBranch[];
  readonly elseBody: readonly Statement[];
}

export interface WhileStatement extends Span {
  readonly kind: 'while';
  readonly condition: Expression;
  readonly body: readonly Statement[];
}

export interface ForRangeStatement extends Span {
  readonly kind: 'forRange';
  readonly variable: Identifier;
  readonly from: Expression;
  /** Inclusive. */
  readonly to: Expression;
  readonly body: readonly Statement[];
}

export interface ForEachStatement extends Span {
  readonly kind: 'forEach';
  readonly variable: Identifier;
  readonly list: Expression;
  readonly body: readonly Statement[];
}

export interface JumpStatement extends Span {
  readonly kind: 'break' | 'continue';
}

/** Leaves a function, or ends this run of a handler. */
export interface ReturnStatement extends Span {
  readonly kind: 'return';
  readonly value: Expression | null;
}

export interface AlertStatement extends Span {
  readonly kind: 'alert';
  readonly name: Identifier;
  /** `null` for an alert on a bool. */
  readonly comparison: { readonly operator: OrderingOperator; readonly limit: Expression } | null;
  readonly duration: Expression | null;
  readonly message: Expression | null;
  readonly hysteresis: Expression | null;
}

/** A statement with a syntax error in its first line, and the block that it seems to open. */
interface InvalidStatement extends Span {
  readonly kind: 'invalid';
  readonly body: readonly Statement[];
}

/** `name = type(arguments)`. The checker allows only literals and bus names as arguments. */
export interface PeripheralDeclaration extends Span {
  readonly name: Identifier;
  readonly call: CallExpression;
}

export interface ConfigStatement extends Span {
  readonly kind: 'config';
  readonly declarations: readonly PeripheralDeclaration[];
}

export interface ControlStatement extends Span {
  readonly kind: 'control';
  readonly name: Identifier;
  readonly call: CallExpression;
}

export interface FunctionStatement extends Span {
  readonly kind: 'function';
  readonly name: Identifier;
  readonly parameters: readonly Identifier[];
  readonly body: readonly Statement[];
}

/** `every period`, `at time`, `at sunrise`, `at sunset`, `on change control`, `on peripheral.event`. */
export type Trigger =
  | { readonly kind: 'every'; readonly period: Expression }
  | { readonly kind: 'at'; readonly time: Expression }
  | { readonly kind: 'sunrise' | 'sunset' }
  | { readonly kind: 'change'; readonly control: Identifier }
  | { readonly kind: 'event'; readonly peripheral: Identifier; readonly event: Identifier };

export interface HandlerStatement extends Span {
  readonly kind: 'handler';
  readonly trigger: Trigger;
  readonly body: readonly Statement[];
}

/** The parser accepts `config`, `control`, `function` and `handler` only at the top level. */
export type Statement =
  | LetStatement
  | AssignmentStatement
  | ExpressionStatement
  | IfStatement
  | WhileStatement
  | ForRangeStatement
  | ForEachStatement
  | JumpStatement
  | ReturnStatement
  | AlertStatement
  | InvalidStatement
  | ConfigStatement
  | ControlStatement
  | FunctionStatement
  | HandlerStatement;
