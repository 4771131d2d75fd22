import type { TileKind } from '@tinwire/protocol';
import { memo, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import Sortable from 'react-native-sortables';
import { applyOpacity, createStyles } from '../../constants/theme';
import type { VariableTile } from '../../lib/api/tiles';
import { hasHistory, openHistory } from '../../lib/dashboard/openHistory';
import type { TileSize } from '../../lib/dashboard/tileLayout';
import { Card } from '../ui';
import { ChartBody } from './ChartBody';
import { GaugeBody } from './GaugeBody';
import { MapBody } from './MapBody';
import { NumberBody } from './NumberBody';
import { SliderBody } from './SliderBody';
import { SwitchBody } from './SwitchBody';
import { TileHeader } from './TileHeader';
import { useTileState, type DeviceActivity, type TileBodyProps } from './useTileState';
import { ValueSheet } from './ValueSheet';

export const LONG_PRESS_DELAY_MS = 350;

const NARROW_WIDTH = 240;
const BORDER_WIDTH = 1;

const BODIES: Record<TileKind, ComponentType<TileBodyProps>> = {
  number: NumberBody,
  gauge: GaugeBody,
  chart: ChartBody,
  switch: SwitchBody,
  slider: SliderBody,
  map: MapBody,
};

interface DashboardTileProps extends TileSize {
  tile: VariableTile;
  activity: DeviceActivity;
  onOpenOptions: (tileId: string) => void;
}

export const DashboardTile = memo(function DashboardTile({
  tile,
  activity,
  width,
  minHeight,
  onOpenOptions,
}: DashboardTileProps) {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const state = useTileState(tile, activity);
  const [isEditing, setIsEditing] = useState(false);
  const { variable, label, command } = state;
  const isOn = tile.kind === 'switch' && state.value === true && !state.isMuted;
  const hasFailed = command !== undefined && command.status !== 'pending';
  const Body = BODIES[tile.kind];

  function handlePress(): void {
    const hasRange = variable.min !== null && variable.max !== null;
    const isEditable = variable.type === 'string' || (hasRange && tile.kind !== 'chart');
    if (state.canWrite && isEditable) setIsEditing(true);
    else if (hasHistory(variable)) openHistory(variable);
    else onOpenOptions(tile.id);
  }

  return (
    <Card
      role="group"
      aria-label={label}
      padded={false}
      style={[{ width, minHeight }, isOn && styles.onBorder, hasFailed && styles.failedBorder]}
    >
      {/* This layer lies under the content, so a finger that rests on a control lifts no tile. */}
      <Sortable.Handle style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label={`${label}, ${state.valueText} ${variable.unit ?? ''}`.trim()}
          accessibilityActions={[{ name: 'options', label: t('tile.options') }]}
          onAccessibilityAction={() => onOpenOptions(tile.id)}
          onPress={handlePress}
          // The grid handles a long press. This handler keeps it from also counting as a tap.
          onLongPress={() => {}}
          delayLongPress={LONG_PRESS_DELAY_MS}
          style={({ pressed }) => [styles.surface, isOn && styles.on, pressed && styles.pressed]}
        />
      </Sortable.Handle>
      <TileHeader state={state} isNarrow={width / fontScale < NARROW_WIDTH} />
      <Body state={state} width={width - 2 * BORDER_WIDTH} />
      {isEditing && <ValueSheet state={state} onClose={() => setIsEditing(false)} />}
    </Card>
  );
});

const useStyles = createStyles((palette) => ({
  surface: { flex: 1 },
  on: { backgroundColor: applyOpacity(palette.accent, 0.08) },
  pressed: { backgroundColor: applyOpacity(palette.textPrimary, 0.06) },
  onBorder: { borderColor: applyOpacity(palette.accent, 0.4) },
  failedBorder: { borderColor: palette.statusError },
}));
