import i18next from 'i18next';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useLocale } from '../../lib/i18n/locale';
import { StackLayout } from '../app/StackLayout';
import { useReferenceLocaleStore } from './referenceLocale';

/** Within it, `useTranslation` and `useLocale` give the language chosen for the Reference. */
export function ReferenceLayout() {
  const appLocale = useLocale();
  const locale = useReferenceLocaleStore((state) => state.chosenLocale) ?? appLocale;
  const i18n = useMemo(() => i18next.cloneInstance({ lng: locale }), [locale]);
  return (
    <I18nextProvider i18n={i18n}>
      <StackLayout />
    </I18nextProvider>
  );
}
