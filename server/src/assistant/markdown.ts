/** Makes `text` render as it is. */
export function escapeMarkdown(text: string): string {
  return text.replace(/[\\`*[\]<~]|\b_|_\b/g, '\\$&');
}

/** Returns a run of backticks that is longer than any in `code`. */
function createFence(code: string, minLength: number): string {
  const runs: string[] = code.match(/`+/g) ?? [];
  return '`'.repeat(runs.reduce((length, run) => Math.max(length, run.length + 1), minLength));
}

/** Joins the lines of a call that is spread over several. */
function collapseLines(code: string): string {
  const lines = code.split('\n').map((line) => line.trim());
  return lines.join('\n').replaceAll('(\n', '(').replaceAll('\n)', ')').replaceAll('\n', ' ');
}

export function formatInlineCode(code: string): string {
  const fence = createFence(code, 1);
  const padding = code.includes('`') ? ' ' : '';
  return fence + padding + collapseLines(code) + padding + fence;
}

export function formatScript(source: string): string {
  const fence = createFence(source, 3);
  return `${fence}tin\n${source.trimEnd()}\n${fence}`;
}

/** A bold title over a list, or nothing when there are no items. */
export function formatSection(title: string, items: string[]): string {
  if (items.length === 0) return '';
  return joinBlocks([`**${title}**`, formatList(items)]);
}

/** A line break inside an item is kept. */
function formatList(items: string[]): string {
  return items.map((item) => `- ${item.replaceAll('\n', '  \n  ')}`).join('\n');
}

export function joinBlocks(blocks: (string | false | undefined)[]): string {
  return blocks.filter(Boolean).join('\n\n');
}
