import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Muted text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Marks a row that opens another screen. */
  chevron?: boolean;
  /** When defined, the row is one choice of several. */
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  value,
  trailing,
  onPress,
  chevron,
  selected,
  destructive,
  disabled,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconDisc icon={icon} color={destructive ? 'statusError' : iconColor} size={32} />}
      <View style={styles.titles}>
        <Text color={destructive ? 'statusError' : 'textPrimary'}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="textSecondary" align="right" selectable={!onPress} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {selected && <Icon name="checkmark" color="accent" />}
      {chevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.sm },
  value: { maxWidth: '58%' },
  disabled: { opacity: 0.45 },
});
