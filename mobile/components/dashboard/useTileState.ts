import type { ControlValue } from '@tinwire/protocol';
import { formatVariableLabel } from '@tinwire/reference';
import { useClient } from '../../lib/api/client';
import type { VariableTile } from '../../lib/api/tiles';
import { useIsStale } from '../../lib/dashboard/staleness';
import { useValueFormatter } from '../../lib/format/useValueFormatter';
import { setControl, useControlCommand } from '../../lib/stores/controlCommands';
import { useReading } from '../../lib/stores/readings';
import { getVariableAppearance } from './variableAppearance';

/** `unreachable` means that the board or the phone is offline. */
export type DeviceActivity = 'active' | 'stopped' | 'unreachable';

export type TileState = ReturnType<typeof useTileState>;

/** What every kind of tile shows. While a command is pending, `value` is the one that was sent. */
export function useTileState(tile: VariableTile, activity: DeviceActivity) {
  const { variable } = tile;
  const { socket } = useClient();
  const formatValue = useValueFormatter(variable);
  const reading = useReading(variable);
  const command = useControlCommand(variable);
  const isPending = command?.status === 'pending';
  const isStale = useIsStale(variable, reading) && activity !== 'unreachable' && !isPending;
  const isMuted = isStale || activity !== 'active' || !variable.declared;
  const { icon, color } = getVariableAppearance(variable);
  const value = isPending ? command.value : reading?.value;

  return {
    tile,
    variable,
    label: formatVariableLabel(variable.key),
    value,
    valueText: formatValue(value),
    reading,
    command,
    isStale,
    isMuted,
    icon: isStale ? 'time-outline' : icon,
    color: isMuted ? 'textSecondary' : color,
    canWrite: variable.writable && variable.declared && activity === 'active',
    setValue: (newValue: ControlValue) => setControl(socket, variable, newValue),
  };
}

/** The props of the component that draws one kind of tile below its header. */
export interface TileBodyProps {
  state: TileState;
  /** Inside the tile's border. */
  width: number;
}
