import type { Locale } from '@tinwire/protocol';
import { de } from './de';
import { en, type AssistantTexts } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';

export type { AssistantTexts };

/** The Markdown phrases of answers from the reference. */
export const TEXTS: Record<Locale, AssistantTexts> = { en, de, es, fr, pt };
