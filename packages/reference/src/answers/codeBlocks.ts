import { marked, type MarkedToken } from 'marked';

const CALL_PATTERN = /\w\(/;

/** Each matches a line that is Tin and is unlikely to be a sentence. */
const CODE_LINE_PATTERNS = [
  /^(config|end)$/i,
  /^(every|at) \d\S*$/i,
  /^on (change \S+|\w+\.\w+)$/i,
  /^(if|while|alert) .*[<>=(]/i,
  /^for \S+ in /i,
  /^((let|control) )?\S+ ?= ?\S/i,
  /^(function )?[\w.]+\(/i,
  /^\)$/,
];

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

/** Returns the code in a question: its fenced block, or its first to its last line of Tin. */
export function findPastedScript(question: string): string | undefined {
  if (question.includes('```')) return extractCode(question).scripts[0];
  const lines = question.split(/\r?\n/);
  const isCode = lines.map((line) =>
    CODE_LINE_PATTERNS.some((pattern) => pattern.test(line.trim())),
  );
  if (!isCode.includes(true)) return undefined;
  return lines.slice(isCode.indexOf(true), isCode.lastIndexOf(true) + 1).join('\n');
}
