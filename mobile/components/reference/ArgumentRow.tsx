import type { ReferenceArgument } from '@tinwire/reference';
import { fontSize } from '@tinwire/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Text } from '../ui';
import { Prose } from './Prose';

export function ArgumentRow({ argument }: { argument: ReferenceArgument }) {
  const { t } = useTranslation('reference', { keyPrefix: 'argument' });
  const { name, type, desc, isOptional, defaultValue, allowedValues } = argument;
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <Text variant="code" style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="chartPurple" style={styles.type}>
          {type}
        </Text>
        <Text variant="caption" color={isOptional ? 'textSecondary' : 'accent'}>
          {t(isOptional ? 'optional' : 'required')}
        </Text>
      </View>
      <Text color="textSecondary">{desc}</Text>
      {allowedValues !== undefined && (
        <Prose
          variant="caption"
          color="textSecondary"
          text={t('allowed', { values: allowedValues })}
        />
      )}
      {defaultValue !== undefined && (
        <Prose
          variant="caption"
          color="textSecondary"
          text={t('default', { value: defaultValue })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { fontSize: fontSize.md },
  type: { flex: 1, minWidth: 40 },
});
