import { editorTranslations } from '@tinwire/editor/translations';
import { flashTranslations } from '@tinwire/flasher/translations';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import pt from './locales/pt.json';

export const resources = {
  en: { common: en, ...editorTranslations.en, ...flashTranslations.en },
  de: { common: de, ...editorTranslations.de, ...flashTranslations.de },
  es: { common: es, ...editorTranslations.es, ...flashTranslations.es },
  fr: { common: fr, ...editorTranslations.fr, ...flashTranslations.fr },
  pt: { common: pt, ...editorTranslations.pt, ...flashTranslations.pt },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}
