/** Unlike Markdown, this accepts a fence in the middle of a line. */
const FENCED_CODE_PATTERN = /```(?:\w*\r?\n)?([\s\S]*?)(?:\r?\n)?(?:```|$)/;

const CODE_PATTERNS = [
  /^(config|end|while true:?)$/i,
  /^(every|at) \d\S*$/i,
  /^on (change \S+|\w+\.\w+)$/i,
  // The operator is bounded and disjoint from the left operand, or backtracking would be cubic.
  /^(if|while|alert) !?[^\s<>=!]+ ?[<>=!]{1,3} ?\S+($| for \d| ")/i,
  /^for \S+ in \S+( to \S+)?$/i,
  /^((let|control) )?\S+ ?= ?.*[^?]$/i,
  // A call, unless words follow its closing bracket.
  /^(function )?[\w.]+\((?!.*\) [^()#]*[a-z][^()]*$)/i,
];

/** Ends like a sentence, or is several words without the punctuation of code. */
const SENTENCE_PATTERN =
  /^$|^[^#].*[.?!:]$|^[^#=(){}\d]+ [^=(){}\d]+$|^[^#=(){} ]+( [^=(){} ]+){3,}$/;

function isCode(line: string): boolean {
  return CODE_PATTERNS.some((pattern) => pattern.test(line.trim()));
}

/** Returns the code in a question: its fenced block, or what lies between its sentences. */
export function findPastedScript(question: string): string | undefined {
  if (question.includes('```')) return FENCED_CODE_PATTERN.exec(question)?.[1];
  const lines = question.split(/\r?\n/);
  if (!lines.some(isCode)) return undefined;
  // A line that is neither may be the mistyped code that the question is about.
  const isKept = lines.map((line) => isCode(line) || !SENTENCE_PATTERN.test(line.trim()));
  return lines.slice(isKept.indexOf(true), isKept.lastIndexOf(true) + 1).join('\n');
}
