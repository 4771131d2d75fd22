import { LANGUAGE_NAMES, LOCALES, type Locale } from '@tinwire/protocol';
import { useLocale } from '../../lib/i18n/locale';
import { ActionSheet } from '../ui';

interface LanguageSheetProps {
  title: string;
  onSelect: (locale: Locale) => void;
  onClose: () => void;
}

export function LanguageSheet({ title, onSelect, onClose }: LanguageSheetProps) {
  const currentLocale = useLocale();
  return (
    <ActionSheet
      title={title}
      actions={LOCALES.map((locale) => ({
        title: LANGUAGE_NAMES[locale],
        selected: locale === currentLocale,
        onPress: () => onSelect(locale),
      }))}
      onClose={onClose}
    />
  );
}
