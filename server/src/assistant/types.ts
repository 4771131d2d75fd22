import type { AssistantMode, ChatMessage, Chip, CodedMessage, Locale } from '@tinwire/protocol';

/** What the user asked, with everything that an answer may draw on. */
export interface Question {
  mode: AssistantMode;
  text: string;
  locale: Locale;
  chip: Chip;
  /** `filename` is null for a script that has no file, such as one pasted into `text`. */
  script?: { filename: string | null; content: string };
  /** What the board has lately reported about `script`, newest first. */
  deviceErrors: CodedMessage[];
  /** The earlier questions about the same device, each followed by its answer. */
  history: Pick<ChatMessage, 'role' | 'text'>[];
}

export interface Answer {
  /** Markdown. */
  text: string;
  /** See `ChatMessage`. */
  filename?: string | null;
}
