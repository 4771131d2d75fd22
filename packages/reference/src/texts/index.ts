import type {
  CommandName,
  COMMANDS,
  PERIPHERALS,
  PeripheralType,
  ValueType,
} from '@tinwire/language';
import type { Locale } from '@tinwire/protocol';
import type { KEYWORD_DEFINITIONS, KeywordId } from '../entries/keywordDefinitions';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';

type KeyOf<Table> = Table extends unknown ? keyof Table : never;
type ValueOf<Table> = Table extends unknown ? Table[keyof Table] : never;

type Peripheral = ValueOf<typeof PERIPHERALS>;
type EventName = Extract<Peripheral, { events: unknown }>['events'][number];
type MemberName = KeyOf<Peripheral['methods']> | EventName;
type Definition =
  Peripheral | ValueOf<typeof COMMANDS | typeof KEYWORD_DEFINITIONS | Peripheral['methods']>;
type ParameterName = Extract<Definition, { parameters: unknown }>['parameters'][number]['name'];

/** Has a text for each `Name`. A key of the form `owner.name` overrides it for one owner. */
type SharedTexts<Name extends string> = Record<Name, string> & Record<string, string>;

interface EntryText {
  summary: string;
  /** Backticks enclose code. */
  details?: string;
  /** Further words that a search finds the entry by. */
  terms?: string;
}

export interface ReferenceTexts {
  keywords: Record<KeywordId, EntryText>;
  commands: Record<CommandName, EntryText>;
  peripherals: Record<PeripheralType, EntryText & { wiring: string }>;
  members: SharedTexts<MemberName>;
  parameters: SharedTexts<ParameterName>;
  types: Record<ValueType | 'pin' | 'bus', string>;
  /** Words that a search ignores, without accents. */
  stopWords: string;
}

/** The annotation demands a text for all of the catalog, and `satisfies` for all that English has. */
export const TEXTS: Record<Locale, ReferenceTexts> = { en, de, es, fr, pt } satisfies Record<
  Locale,
  typeof en
>;

export function getSharedText(texts: Record<string, string>, owner: string, name: string): string {
  const text = texts[`${owner}.${name}`] ?? texts[name];
  if (text === undefined) throw new Error(`no reference text for ${name} of ${owner}`);
  return text;
}
