const CONTEXT_TOKENS = 8000;
export const MAX_REPLY_TOKENS = 1800;
export const MAX_PROMPT_TOKENS = CONTEXT_TOKENS - MAX_REPLY_TOKENS;

/** What a chat template adds around each message. */
const MESSAGE_OVERHEAD_TOKENS = 8;

/**
 * The operator's tokenizer is unknown, so this is meant to count too many: a token for up to five
 * letters, for a run of white space, and for each other character.
 */
const TOKEN_PATTERN = /[a-z]{1,5}|\s{2,8}|[^ ]/gi;

export function estimateTokens(text: string): number {
  return text.match(TOKEN_PATTERN)?.length ?? 0;
}

export function estimatePromptTokens(messages: { content: string }[]): number {
  return messages.reduce(
    (sum, { content }) => sum + estimateTokens(content) + MESSAGE_OVERHEAD_TOKENS,
    0,
  );
}

/** Returns as many whole lines from the start of `text` as fit into `maxTokens`. */
export function truncateLines(text: string, maxTokens: number): string {
  const lines = text.split('\n');
  let tokenCount = 0;
  for (const [index, line] of lines.entries()) {
    tokenCount += estimateTokens(line) + 1;
    if (tokenCount > maxTokens) return lines.slice(0, index).join('\n');
  }
  return text;
}
