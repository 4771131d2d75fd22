import type { Locale } from '@tinwire/protocol';
import { getCalendars, getLocales } from 'expo-localization';
import { getFixedT } from 'i18next';
import { useLocale } from '../i18n/locale';
import { createFormatters, type Formatters } from './formatters';

const formattersByLocale: Partial<Record<Locale, Formatters>> = {};

function getFormatters(locale: Locale): Formatters {
  return (formattersByLocale[locale] ??= createFormatters({
    t: getFixedT(locale),
    languageTag:
      getLocales().find(({ languageCode }) => languageCode === locale)?.languageTag ?? locale,
    uses24HourClock: getCalendars()[0].uses24hourClock,
  }));
}

/** Formats for the language on screen, in the phone's regional variant of it. */
export function useFormatters(): Formatters {
  return getFormatters(useLocale());
}
