import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

/** Touches pass through a tile's content to the layer that handles taps and drags. */
export const tileStyles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', pointerEvents: 'none' },
  controlRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: 'auto',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm - 1,
    pointerEvents: 'box-none',
  },
  controlValue: { flexShrink: 1, pointerEvents: 'none' },
});
