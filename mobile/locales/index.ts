import { editorTranslations } from '@tinwire/editor/translations';
import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import pt from './pt';

export const resources = {
  en: { ...en, ...editorTranslations.en },
  de: { ...de, ...editorTranslations.de },
  es: { ...es, ...editorTranslations.es },
  fr: { ...fr, ...editorTranslations.fr },
  pt: { ...pt, ...editorTranslations.pt },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}
