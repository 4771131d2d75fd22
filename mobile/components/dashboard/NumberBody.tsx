import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { tileStyles } from './tileStyles';
import { TileValue } from './TileValue';
import type { TileBodyProps } from './useTileState';

export function NumberBody({ state, width }: TileBodyProps) {
  return (
    <View aria-hidden style={[tileStyles.content, styles.body]}>
      <TileValue state={state} availableWidth={width - 2 * spacing.md} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
