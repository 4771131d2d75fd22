import { editorTranslations } from '@tinwire/editor/translations';
import { flashTranslations } from '@tinwire/flasher/translations';
import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import pt from './pt';

export const resources = {
  en: { ...en, ...editorTranslations.en, ...flashTranslations.en },
  de: { ...de, ...editorTranslations.de, ...flashTranslations.de },
  es: { ...es, ...editorTranslations.es, ...flashTranslations.es },
  fr: { ...fr, ...editorTranslations.fr, ...flashTranslations.fr },
  pt: { ...pt, ...editorTranslations.pt, ...flashTranslations.pt },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}
