import { filterTrackNoise } from '@tinwire/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, spacing } from '../../constants/theme';
import { LAST_DAY } from '../../lib/api/telemetry';
import { useLiveTrack } from '../../lib/map/useLiveTrack';
import { useServices } from '../../lib/services/services';
import { Text } from '../ui';
import { tileStyles } from './tileStyles';
import type { TileBodyProps } from './useTileState';

export function MapBody({ state: { variable, reading } }: TileBodyProps) {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const { TrackMap } = useServices();
  const { track } = useLiveTrack(variable, LAST_DAY);
  // Offline, or after a day without positions, the last known position is all there is.
  const lastKnown =
    typeof reading?.value === 'object' ? [{ ...reading.value, ts: reading.ts }] : [];
  const positions = track.length > 0 ? track : filterTrackNoise(lastKnown);

  return (
    <View style={[tileStyles.content, styles.map]}>
      {positions.length > 0 ? (
        <TrackMap track={positions} />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {t('map.noFix')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  map: {
    height: 164,
    justifyContent: 'center',
    marginTop: spacing.md,
    backgroundColor: palette.surfaceSecondary,
  },
}));
