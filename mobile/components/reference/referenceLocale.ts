import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Locale } from '@tinwire/protocol';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getLocale } from '../../lib/i18n/locale';

interface ReferenceLocaleState {
  /** Null while the Reference follows the app's language. */
  chosenLocale: Locale | null;
}

export const useReferenceLocaleStore = create<ReferenceLocaleState>()(
  persist((): ReferenceLocaleState => ({ chosenLocale: null }), {
    name: 'tinwire.referenceLocale',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setReferenceLocale(locale: Locale): void {
  useReferenceLocaleStore.setState({ chosenLocale: locale === getLocale() ? null : locale });
}
