import { localeSchema, type Locale } from '@tinwire/protocol';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { resources } from './translations';

function getBrowserLocale(): Locale {
  const locales = navigator.languages.map((tag) => localeSchema.safeParse(tag.split('-')[0]).data);
  return locales.find((locale) => locale !== undefined) ?? 'en';
}

export async function initializeI18n(): Promise<void> {
  i18next.on('languageChanged', (locale) => (document.documentElement.lang = locale));
  await i18next.use(initReactI18next).init({
    resources,
    lng: getBrowserLocale(),
    fallbackLng: 'en',
    defaultNS: 'common',
    // React escapes what it renders.
    interpolation: { escapeValue: false },
  });
}

export function useLocale(): Locale {
  return localeSchema.parse(useTranslation().i18n.language);
}
