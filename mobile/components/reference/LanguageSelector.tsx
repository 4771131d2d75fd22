import { LANGUAGE_NAMES } from '@tinwire/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { useLocale } from '../../lib/i18n/locale';
import { LanguageSheet } from '../settings/LanguageSheet';
import { Icon, Text, Touchable } from '../ui';
import { setReferenceLocale } from './referenceLocale';

/** `compact` leaves out the name of the language, to fit a stack header. */
export function LanguageSelector({ compact }: { compact?: boolean }) {
  const { t } = useTranslation('reference');
  const currentLocale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${t('language')}: ${LANGUAGE_NAMES[currentLocale]}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="language-outline" size={22} color="accent" />
        {!compact && (
          <Text variant="label" color="accent" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {LANGUAGE_NAMES[currentLocale]}
          </Text>
        )}
      </Touchable>
      {isOpen && (
        <LanguageSheet
          title={t('language')}
          onSelect={setReferenceLocale}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
