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

/** Returns undefined for a statement that is not a block. */
function listChildItems(source: string, statement: Statement): OutlineItem[] | undefined {
  if (statement.kind === 'config') {
    return statement.declarations.map(({ line, start, end }) => ({
      line,
      code: source.slice(start, end),
    }));
  }
  return listChildStatements(statement)?.flatMap((child) => listItems(source, child));
}

function listItems(source: string, statement: Statement): OutlineItem[] {
  const { line, start, end } = statement;
  const code = source.slice(start, end);
  const children = listChildItems(source, statement);
  if (!children) return [{ line, code, statement }];
  const [firstLine = ''] = code.split('\n', 1);
  return [{ line, code: firstLine, statement }, ...children];
}

/** Returns the items of each top-level statement. `source` must have no syntax error. */
export function outlineScript(source: string): OutlineItem[][] {
  return [...parseScript(source)].map((statement) => listItems(source, statement));
}
