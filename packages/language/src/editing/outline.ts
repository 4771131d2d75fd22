import { listTokens } from '../lexer/listTokens';
import {
  BLOCK_KEYWORDS,
  isKeywordIn,
  isToken,
  TOP_LEVEL_KEYWORDS,
  type Token,
} from '../lexer/token';

export interface Declaration {
  readonly kind: 'peripheral' | 'control' | 'variable' | 'function';
  readonly token: Token;
  /** The type of a peripheral. */
  readonly type?: string;
  /** The parameters of a function. */
  readonly parameters?: readonly Token[];
}

/** What surrounds the cursor. It is read from tokens, because text being typed seldom parses. */
export interface Outline {
  /** Every global, and the locals that are in scope at the cursor. */
  readonly declarations: readonly Declaration[];
  /** The keywords of the blocks that are open at the cursor, outermost first. */
  readonly blockKeywords: readonly Token['value'][];
  /** The tokens that start before the cursor. */
  readonly precedingTokens: readonly Token[];
}

interface Block {
  readonly keyword: Token['value'];
  readonly locals: Declaration[];
}

export function readOutline(source: string, offset: number): Outline {
  const tokens = listTokens(source);
  const globals: Declaration[] = [];
  const blocks: Block[] = [];
  let cursorBlocks: Block[] | undefined;
  let line: Token[] = [];
  for (const token of tokens) {
    if (token.kind !== 'newline') {
      line.push(token);
      continue;
    }
    if (token.start >= offset) cursorBlocks ??= copyBlocks(blocks);
    readLine(line, blocks, globals);
    line = [];
  }
  cursorBlocks ??= copyBlocks(blocks);
  readLine(line, blocks, globals);

  return {
    declarations: [...cursorBlocks.flatMap(({ locals }) => locals).reverse(), ...globals],
    blockKeywords: cursorBlocks.map(({ keyword }) => keyword),
    precedingTokens: tokens.filter(({ start }) => start < offset),
  };
}

export function findDeclaration(outline: Outline, kind: Declaration['kind'], name?: Token) {
  return outline.declarations.find(
    (declaration) => declaration.kind === kind && declaration.token.value === name?.value,
  );
}

function copyBlocks(blocks: readonly Block[]): Block[] {
  return blocks.map(({ keyword, locals }) => ({ keyword, locals: [...locals] }));
}

function readLine(line: readonly Token[], blocks: Block[], globals: Declaration[]): void {
  const [first, second, third] = line;
  if (!first) return;
  if (isToken(first, 'end')) blocks.pop();
  if (isKeywordIn(first, TOP_LEVEL_KEYWORDS)) blocks.length = 0;
  if (isKeywordIn(first, BLOCK_KEYWORDS)) blocks.push({ keyword: first.value, locals: [] });

  const block = blocks.at(-1);
  if (block?.keyword === 'config' && first.kind === 'name' && third?.kind === 'name') {
    globals.push({ kind: 'peripheral', token: first, type: String(third.value) });
  }
  if (second?.kind !== 'name') return;
  if (isToken(first, 'control')) globals.push({ kind: 'control', token: second });
  if (isToken(first, 'let') || isToken(first, 'for')) {
    (block?.locals ?? globals).push({ kind: 'variable', token: second });
  }
  if (isToken(first, 'function')) {
    const parameters = line.slice(2).filter(({ kind }) => kind === 'name');
    globals.push({ kind: 'function', token: second, parameters });
    for (const token of parameters) block?.locals.push({ kind: 'variable', token });
  }
}
