import de from '../locales/de.json';
import en from '../locales/en.json';
import es from '../locales/es.json';
import fr from '../locales/fr.json';
import pt from '../locales/pt.json';

/** The i18next namespace that both the phone app and the browser page register. */
export const flashTranslations = {
  en: { flash: en },
  de: { flash: de },
  es: { flash: es },
  fr: { flash: fr },
  pt: { flash: pt },
};
