import type { TileKind } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../constants/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import type { VariableTile } from '../../lib/api/tiles';
import { Icon, Text, Touchable, type IconName } from '../ui';

const KIND_ICONS: Record<TileKind | 'text', IconName> = {
  number: 'calculator-outline',
  text: 'text-outline',
  gauge: 'speedometer-outline',
  chart: 'analytics-outline',
  switch: 'toggle-outline',
  slider: 'options-outline',
  map: 'map-outline',
};

interface KindPickerProps {
  tile: VariableTile;
  kinds: TileKind[];
  onChange: (kind: TileKind) => void;
}

export function KindPicker({ tile, kinds, onChange }: KindPickerProps) {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t('options.kind')} style={styles.options}>
      {kinds.map((kind) => {
        const isSelected = kind === tile.kind;
        const name = kind === 'number' && tile.variable.type !== 'number' ? 'text' : kind;
        const color = isSelected ? 'onAccent' : 'textPrimary';
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(kind)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon name={KIND_ICONS[name]} size={24} color={color} />
            <Text
              variant="captionEmphasized"
              color={color}
              align="center"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t(`kinds.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.lg,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
