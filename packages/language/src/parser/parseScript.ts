import { isKeywordIn, TOP_LEVEL_KEYWORDS, type Token } from '../lexer/token';
import type { ConfigStatement, IfBranch, IfStatement, Statement } from './ast';
import { BlockParser, type ParseErrorHandler } from './blockParser';
import { parseExpression } from './expressions';
import {
  parseForHeader,
  parseFunctionHeader,
  parseHandlerHeader,
  parsePeripheralDeclaration,
  parseSimpleStatement,
  parseWhileHeader,
} from './lines';
import { ParseError } from './parseError';
import type { TokenStream } from './tokenStream';

type BlockHeader = ReturnType<
  | typeof parseWhileHeader
  | typeof parseForHeader
  | typeof parseFunctionHeader
  | typeof parseHandlerHeader
>;

/**
 * Yields one top-level statement at a time, so that a board never holds the whole syntax tree.
 * Without `handleError`, the first error is thrown as a `ParseError`. With it, parsing continues
 * after a syntax error, and only exceeding the nesting limit throws.
 */
export function* parseScript(
  source: string,
  handleError?: ParseErrorHandler,
): Generator<Statement> {
  const parser = new BlockParser(source, handleError);
  while (parser.tokens.skipBlankLines().kind !== 'eof') {
    if (parser.tokens.isAt('end')) parser.skipSurplusEnd();
    else yield parseStatement(parser);
  }
}

function parseStatement(parser: BlockParser): Statement {
  const firstToken = parser.tokens.current;
  if (!parser.isAtTopLevel && isKeywordIn(firstToken, TOP_LEVEL_KEYWORDS)) {
    parser.reportError(new ParseError('top-level-only', firstToken));
  }
  switch (firstToken.kind === 'keyword' ? firstToken.value : null) {
    case 'config':
      return parseConfig(parser);
    case 'if':
      return parseIf(parser);
    case 'while':
      return parseBlockStatement(parser, parseWhileHeader);
    case 'for':
      return parseBlockStatement(parser, parseForHeader);
    case 'function':
      return parseBlockStatement(parser, parseFunctionHeader);
    case 'every':
    case 'at':
    case 'on':
      return parseBlockStatement(parser, parseHandlerHeader);
    default: {
      const isBlockBrace = !parser.isAtTopLevel && parser.tokens.isAt('{');
      const statement = parser.parseLine(isBlockBrace ? rejectLine : parseSimpleStatement);
      return statement ?? parseAfterInvalidLine(parser, firstToken);
    }
  }
}

/** A `{` that opens a block as in C must not be read as a map that spans the block. */
function rejectLine(tokens: TokenStream): never {
  throw tokens.createError('unexpected-token');
}

function parseBlockStatement(
  parser: BlockParser,
  parseHeader: (tokens: TokenStream) => BlockHeader,
): Statement {
  const opener = parser.tokens.current;
  const header = parser.parseLine(parseHeader);
  if (!header) return parseAfterInvalidLine(parser, opener);
  const body = parser.parseBlock(opener, () => parser.parseBody(parseStatement));
  return { ...header, body, ...parser.tokens.getSpanFrom(opener) };
}

function parseAfterInvalidLine(parser: BlockParser, firstToken: Token): Statement {
  let body: Statement[] = [];
  if (parser.isBlockOpener(firstToken)) {
    body = parser.parseBlock(firstToken, () => parser.parseBody(parseStatement), {
      hasInvalidHeader: true,
    });
  } else if (firstToken.kind === 'name') {
    // It may be a misspelled keyword in a script without indentation.
    parser.tolerateSurplusEnd();
  }
  return { kind: 'invalid', body, ...parser.tokens.getSpanFrom(firstToken) };
}

function parseConfig(parser: BlockParser): ConfigStatement {
  const opener = parser.tokens.current;
  const declarations = parser.parseBlock(opener, () => {
    parser.parseLine((tokens) => tokens.expect('config'));
    return parser.parseBody(() => parser.parseLine(parsePeripheralDeclaration));
  });
  return { kind: 'config', declarations, ...parser.tokens.getSpanFrom(opener) };
}

function parseIf(parser: BlockParser): IfStatement {
  const { tokens } = parser;
  const opener = tokens.current;
  const clauses = parser.parseBlock(opener, () => {
    const branches = [parseIfBranch(parser)];
    let elseBody: Statement[] | null = null;
    while (tokens.isAt('else')) {
      const elseToken = tokens.advance();
      if (elseBody) parser.reportError(new ParseError('unexpected-else', elseToken));
      if (tokens.isAt('if')) {
        branches.push(parseIfBranch(parser));
      } else {
        parser.parseLine(() => tokens.expectLineEnd());
        elseBody = parser.parseBody(parseStatement);
      }
    }
    return { branches, elseBody: elseBody ?? [] };
  });
  return { kind: 'if', ...clauses, ...tokens.getSpanFrom(opener) };
}

function parseIfBranch(parser: BlockParser): IfBranch {
  const keyword = parser.tokens.advance();
  const condition = parser.parseLine(parseExpression) ?? {
    kind: 'invalid',
    ...parser.tokens.getSpanFrom(keyword),
  };
  return { condition, body: parser.parseBody(parseStatement) };
}
