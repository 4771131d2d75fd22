import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Sortable, { type SortableFlexDragEndParams } from 'react-native-sortables';
import { ANIMATION_DURATION_MS, spacing } from '../../constants/theme';
import { useReorderTiles, type VariableTile } from '../../lib/api/tiles';
import { layOutTiles, TILE_GAP } from '../../lib/dashboard/tileLayout';
import { playHaptic } from '../../lib/haptics';
import { Text } from '../ui';
import { DashboardTile, LONG_PRESS_DELAY_MS } from './DashboardTile';
import { TileOptionsSheet } from './TileOptionsSheet';
import type { DeviceActivity } from './useTileState';

interface TileGridProps {
  deviceId: string;
  tiles: VariableTile[];
  activity: DeviceActivity;
}

/** A long press lifts a tile. Dragging it reorders the grid; releasing it in place opens its options. */
export const TileGrid = memo(function TileGrid({ deviceId, tiles, activity }: TileGridProps) {
  const { t } = useTranslation('dashboard');
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const reordering = useReorderTiles(deviceId);
  const hasMovedRef = useRef(false);
  const [optionsTileId, setOptionsTileId] = useState<string | null>(null);
  const optionsTile = tiles.find(({ id }) => id === optionsTileId);
  const gridWidth = width - insets.left - insets.right - 2 * spacing.lg;

  function handleDragStart(): void {
    hasMovedRef.current = false;
    playHaptic('impact');
  }

  function handleOrderChange(): void {
    hasMovedRef.current = true;
    playHaptic('selection');
  }

  function handleDragEnd({ fromIndex, toIndex, order }: SortableFlexDragEndParams): void {
    if (fromIndex !== toIndex) reordering.mutate(order(tiles));
    else if (!hasMovedRef.current) setOptionsTileId(tiles[fromIndex]?.id ?? null);
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
    >
      <Sortable.Flex
        customHandle
        // Tiles are measured in whole pixels, which can add up to slightly more than `gridWidth`.
        width={gridWidth + 2}
        gap={TILE_GAP}
        scrollableRef={scrollRef}
        dragActivationDelay={LONG_PRESS_DELAY_MS}
        activationAnimationDuration={ANIMATION_DURATION_MS}
        dropAnimationDuration={ANIMATION_DURATION_MS}
        activeItemScale={1.03}
        inactiveItemOpacity={0.7}
        enableActiveItemSnap={false}
        onDragStart={handleDragStart}
        onOrderChange={handleOrderChange}
        onDragEnd={handleDragEnd}
      >
        {layOutTiles(tiles, gridWidth, fontScale).map((layout) => (
          <DashboardTile
            key={layout.tile.id}
            {...layout}
            activity={activity}
            onOpenOptions={setOptionsTileId}
          />
        ))}
      </Sortable.Flex>
      <Text variant="caption" color="textSecondary" align="center">
        {t('hint')}
      </Text>
      {optionsTile && (
        <TileOptionsSheet tile={optionsTile} tiles={tiles} onClose={() => setOptionsTileId(null)} />
      )}
    </Animated.ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
