import { View } from 'react-native';
import { Toggle } from '../ui';
import { tileStyles } from './tileStyles';
import { TileValue } from './TileValue';
import type { TileBodyProps } from './useTileState';

/** The toggle and the padding of its row. */
const RESERVED_WIDTH = 79;

export function SwitchBody({ state, width }: TileBodyProps) {
  return (
    <View style={tileStyles.controlRow}>
      <View aria-hidden style={tileStyles.controlValue}>
        <TileValue state={state} availableWidth={width - RESERVED_WIDTH} />
      </View>
      <Toggle
        label={state.label}
        value={state.value === true}
        disabled={!state.canWrite}
        onChange={state.setValue}
      />
    </View>
  );
}
