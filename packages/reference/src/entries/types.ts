import type { Topic } from '@tinwire/language';
import type { Locale } from '@tinwire/protocol';

export type ReferenceTopic = 'language' | 'values' | Topic;

export interface ReferenceArgument {
  readonly name: string;
  /** The accepted types, in words. */
  readonly type: string;
  readonly desc: string;
  readonly isOptional: boolean;
  /** As a script would write it. */
  readonly defaultValue?: string;
  /** The choices or the range, such as `0 … 100 %`. */
  readonly allowedValues?: string;
}

export interface Wire {
  readonly kind: 'power' | 'ground' | 'signal';
  readonly boardPin: string;
  readonly partPin: string;
  /** The value of a resistor in series. */
  readonly resistor?: string;
}

/** How the part in an entry's example is connected. */
export interface Wiring {
  readonly partName: string;
  readonly wires: readonly Wire[];
  /** Backticks enclose code. */
  readonly note: string;
}

export interface ReferenceEntry {
  /** The `referenceName` of completions and hints: `sleep`, `every`, `relay`, `relay.set_state`. */
  readonly id: string;
  /** `syntax` is a notation without a keyword, such as a list. */
  readonly kind: 'keyword' | 'syntax' | 'command' | 'peripheral' | 'method' | 'event';
  readonly topic: ReferenceTopic;
  /** The title: `id`, or a sample of the notation for the kind `syntax`. */
  readonly command: string;
  readonly lang: Locale;
  /** One line without a full stop. */
  readonly summary: string;
  /** Backticks enclose code. */
  readonly details?: string;
  /** Further words that a search finds the entry by. */
  readonly terms?: string;
  readonly syntax: string;
  readonly args: readonly ReferenceArgument[];
  /** The type of the result in words, with its unit. */
  readonly returns?: string;
  /** A whole script for an ESP32-S3. */
  readonly example: string;
  /** Entry ids. */
  readonly related: readonly string[];
  /** The id of the peripheral that has this method or event. */
  readonly parentId?: string;
  readonly wiring?: Wiring;
}
