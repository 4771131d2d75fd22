import { parseScript, type Statement } from '@tinwire/language';

/** One line of a script: a simple statement, a part's declaration, or the first line of a block. */
export interface OutlineItem {
  line: number;
  code: string;
  /** Absent for a declaration in the config block. */
  statement?: Statement;
}

function listChildStatements(statement: Statement): readonly Statement[] | undefined {
  if (statement.kind === 'if') {
    return [...statement.branches.flatMap(({ body }) => body), ...statement.elseBody];
  }
  return 'body' in statement ? statement.body : undefined;
}

function listItems(source: string, statement: Statement): OutlineItem[] {
  const { line, start, end } = statement;
  const code = source.slice(start, end);
  const children =
    statement.kind === 'config'
      ? statement.declarations.map((part) => ({
          line: part.line,
          code: source.slice(part.start, part.end),
        }))
      : listChildStatements(statement)?.flatMap((child) => listItems(source, child));
  if (!children) return [{ line, code, statement }];
  return [{ line, code: code.split('\n', 1).join(''), statement }, ...children];
}

/** Returns the items of each top-level statement. `source` must have no syntax error. */
export function outlineScript(source: string): OutlineItem[][] {
  return [...parseScript(source)].map((statement) => listItems(source, statement));
}
