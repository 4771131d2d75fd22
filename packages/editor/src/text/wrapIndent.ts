/** A deeper indent would leave a phone no room for the text. */
const MAX_WRAP_INDENT = 12;

/** The number of columns by which the wrapped part of `line` is indented. */
export function getWrapIndent(line: string): number {
  return Math.min(line.length - line.trimStart().length, MAX_WRAP_INDENT);
}
