import { listTileKinds, type TileKind } from '@tinwire/protocol';
import { formatVariableLabel } from '@tinwire/reference';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useChangeTileKind,
  useDeleteTile,
  useReorderTiles,
  type VariableTile,
} from '../../lib/api/tiles';
import { hasHistory, openHistory } from '../../lib/dashboard/openHistory';
import { playHaptic } from '../../lib/haptics';
import { useReading } from '../../lib/stores/readings';
import { ConfirmSheet, ListGroup, ListRow, Sheet } from '../ui';
import { KindPicker } from './KindPicker';

interface TileOptionsSheetProps {
  tile: VariableTile;
  /** All tiles of the dashboard, in order. */
  tiles: VariableTile[];
  onClose: () => void;
}

export function TileOptionsSheet({ tile, tiles, onClose }: TileOptionsSheetProps) {
  const { t } = useTranslation('dashboard');
  const { variable } = tile;
  const reading = useReading(variable);
  const kindChange = useChangeTileKind(tile);
  const reordering = useReorderTiles(tile.deviceId);
  const deletion = useDeleteTile(tile);
  const [isRemoving, setIsRemoving] = useState(false);
  const name = formatVariableLabel(variable.key);
  const kinds = listTileKinds(variable);
  const index = tiles.indexOf(tile);

  function changeKind(kind: TileKind): void {
    playHaptic('selection');
    kindChange.mutate(kind);
    onClose();
  }

  function moveTile(toIndex: number): void {
    const orderedTiles = tiles.filter((other) => other !== tile);
    orderedTiles.splice(toIndex, 0, tile);
    reordering.mutate(orderedTiles);
    onClose();
  }

  function showHistory(): void {
    onClose();
    openHistory(variable);
  }

  if (isRemoving) {
    return (
      <ConfirmSheet
        title={t('remove.title', { name })}
        message={t('remove.message')}
        confirmLabel={t('remove.action')}
        destructive
        onConfirm={deletion.mutateAsync}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={name}
      // A tile has room for only the start of a long text.
      message={typeof reading?.value === 'string' ? reading.value : undefined}
      onClose={onClose}
    >
      {kinds.length > 1 && <KindPicker tile={tile} kinds={kinds} onChange={changeKind} />}
      <ListGroup>
        {hasHistory(variable) && (
          <ListRow icon="time-outline" title={t('options.history')} onPress={showHistory} chevron />
        )}
        <ListRow
          icon="arrow-up"
          title={t('options.moveUp')}
          disabled={index === 0}
          onPress={() => moveTile(index - 1)}
        />
        <ListRow
          icon="arrow-down"
          title={t('options.moveDown')}
          disabled={index === tiles.length - 1}
          onPress={() => moveTile(index + 1)}
        />
        {!variable.declared && (
          <ListRow
            icon="trash-outline"
            title={t('remove.action')}
            subtitle={t('remove.hint')}
            onPress={() => setIsRemoving(true)}
            destructive
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
