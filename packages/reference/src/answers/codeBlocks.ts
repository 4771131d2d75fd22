import { marked, type MarkedToken } from 'marked';

const CALL_PATTERN = /\w\(/;

/** Models do not know Tin and label it as they like, so any block with a call counts. */
export function isScriptBlock(code: string, language?: string): boolean {
  return !language || /^tin\b/i.test(language) || CALL_PATTERN.test(code);
}

/** Returns the scripts and the inline code of `markdown`, at any depth. */
export function extractCode(markdown: string) {
  const scripts: string[] = [];
  const codeSpans: string[] = [];
  void marked.walkTokens(marked.lexer(markdown), (anyToken) => {
    const token = anyToken as MarkedToken;
    if (token.type === 'code' && isScriptBlock(token.text, token.lang)) scripts.push(token.text);
    if (token.type === 'codespan') codeSpans.push(token.text);
  });
  return { scripts, codeSpans };
}
