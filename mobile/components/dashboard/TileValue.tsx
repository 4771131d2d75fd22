import { useWindowDimensions } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { Quantity } from '../ui';
import type { TileState } from './useTileState';

/** The width of an average character at each size, largest first. */
const CHARACTER_WIDTHS = [
  { size: 'large', width: 16 },
  { size: 'medium', width: 12 },
] as const;
const UNIT_WIDTH_RATIO = 0.55;

interface TileValueProps {
  state: TileState;
  availableWidth: number;
}

/** The value at the largest size that fits. Only the smallest size wraps. */
export function TileValue({ state, availableWidth }: TileValueProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_MAX_FONT_SCALE);
  const { valueText, variable, isMuted } = state;
  const characterCount = valueText.length + (variable.unit?.length ?? 0) * UNIT_WIDTH_RATIO;
  const size = CHARACTER_WIDTHS.find(
    ({ width }) => characterCount * width * fontScale <= availableWidth,
  )?.size;

  return (
    <Quantity
      value={valueText}
      unit={variable.unit}
      size={size ?? 'small'}
      numberOfLines={size ? 1 : 2}
      muted={isMuted}
    />
  );
}
