import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing, type ColorName } from '../../constants/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { goBack } from '../../lib/navigation';
import { Dot } from './Dot';
import { IconButton } from './IconButton';
import { Text } from './Text';

const LEADING_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  /** Draws a status dot before the subtitle. */
  dotColor?: ColorName;
  leading?: keyof typeof LEADING_ICONS;
  onBack?: () => void;
  /** Usually one IconButton. */
  actions?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  dotColor,
  leading = 'back',
  onBack = goBack,
  actions,
}: StackHeaderProps) {
  const { t } = useTranslation();
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };
  return (
    <View style={styles.header}>
      <IconButton
        icon={LEADING_ICONS[leading]}
        size={26}
        label={t(`actions.${leading}`)}
        onPress={onBack}
      />
      <View style={styles.titles}>
        {title !== undefined && (
          <Text role="heading" variant="headline" align="center" {...lineProps}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <View style={styles.subtitleRow}>
            {dotColor && <Dot color={dotColor} />}
            <Text variant="caption" color="textSecondary" style={styles.subtitle} {...lineProps}>
              {subtitle}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  titles: { flex: 1 },
  subtitleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  subtitle: { flexShrink: 1 },
  actions: { minWidth: MIN_TOUCH_TARGET, flexDirection: 'row' },
});
