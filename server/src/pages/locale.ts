import { localeSchema, type Locale } from '@tinwire/protocol';
import type { Request } from 'express';
import { de } from './texts/de';
import { en, type PageTexts } from './texts/en';
import { es } from './texts/es';
import { fr } from './texts/fr';
import { pt } from './texts/pt';

export const PAGE_TEXTS: Record<Locale, PageTexts> = { en, de, es, fr, pt };

/** Takes the first supported language of `ui_locales`, then of Accept-Language. */
export function selectLocale(request: Request): Locale {
  const uiLocales = request.query.ui_locales;
  const requestedTags = typeof uiLocales === 'string' ? uiLocales.split(' ') : [];
  const locales = [...requestedTags, ...request.acceptsLanguages()].map(
    (tag) => localeSchema.safeParse(tag.toLowerCase().split(/[-_]/)[0]).data,
  );
  return locales.find(Boolean) ?? 'en';
}

export function getPageTexts(request: Request): PageTexts {
  return PAGE_TEXTS[selectLocale(request)];
}
