import AsyncStorage from '@react-native-async-storage/async-storage';
import { localeSchema, type Locale } from '@tinwire/protocol';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { initReactI18next, useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { resources } from '../../locales';
import { subscribeToSignOut } from '../auth/session';

interface LocaleState {
  /** Null while the app follows the phone's language. */
  chosenLocale: Locale | null;
  /** True from a choice on this phone until the account has stored it. */
  isChoiceUnsent: boolean;
}

export const useLocaleStore = create<LocaleState>()(
  persist((): LocaleState => ({ chosenLocale: null, isChoiceUnsent: false }), {
    name: 'tinwire.locale',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function getPhoneLocale(): Locale {
  const locales = getLocales().map(({ languageCode }) => localeSchema.safeParse(languageCode).data);
  return locales.find(Boolean) ?? 'en';
}

export function getLocale(): Locale {
  return useLocaleStore.getState().chosenLocale ?? getPhoneLocale();
}

export function chooseLocale(chosenLocale: Locale): void {
  useLocaleStore.setState({ chosenLocale, isChoiceUnsent: true });
}

export function applyAccountLocale(chosenLocale: Locale | null): void {
  useLocaleStore.setState({ chosenLocale, isChoiceUnsent: false });
}

/** The language on screen. */
export function useLocale(): Locale {
  return localeSchema.parse(useTranslation().i18n.language);
}

void i18next.use(initReactI18next).init({
  resources,
  lng: getLocale(),
  fallbackLng: 'en',
  defaultNS: 'common',
  interpolation: { escapeValue: false },
});
useLocaleStore.subscribe(() => void i18next.changeLanguage(getLocale()));
subscribeToSignOut(() => applyAccountLocale(null));
