import { fontSize } from '@tinwire/theme';
import { StyleSheet } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { Text } from './Text';

const SIZES = {
  small: { valueSize: fontSize.lg, unitSize: fontSize.sm },
  medium: { valueSize: fontSize.xl, unitSize: fontSize.sm },
  large: { valueSize: fontSize.xxl, unitSize: fontSize.md },
  hero: { valueSize: 44, unitSize: fontSize.xl },
};

const THIN_SPACE = '\u2009';

interface QuantityProps {
  value: string;
  unit?: string | null;
  size: keyof typeof SIZES;
  muted?: boolean;
  numberOfLines?: number;
}

/** A bold value with its muted unit on the same baseline. */
export function Quantity({ value, unit, size, muted, numberOfLines = 1 }: QuantityProps) {
  const { valueSize, unitSize } = SIZES[size];
  return (
    <Text
      color={muted ? 'textSecondary' : 'textPrimary'}
      numberOfLines={numberOfLines}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={[styles.value, { fontSize: valueSize, lineHeight: Math.round(valueSize * 1.2) }]}
    >
      {value}
      {unit ? (
        <Text color="textSecondary" style={[styles.unit, { fontSize: unitSize }]}>
          {THIN_SPACE + unit}
        </Text>
      ) : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  value: { fontWeight: '700', fontVariant: ['tabular-nums'], letterSpacing: -0.4 },
  // A line height of its own would override that of the value on Android.
  unit: { fontWeight: '400', letterSpacing: 0, lineHeight: undefined },
});
