import type { TrackPoint, Variable } from '@tinwire/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStyles, radius, spacing } from '../../constants/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { useFormatters } from '../../lib/format/useFormatters';
import { useValueFormatter } from '../../lib/format/useValueFormatter';
import { computeTrackMetres, convertDistance } from '../../lib/map/trackGeometry';
import { useServices } from '../../lib/services/services';
import { Card, Dot, EmptyState, IconButton, StatisticsCard, Text } from '../ui';

export function TrackDetails({ variable, track }: { variable: Variable; track: TrackPoint[] }) {
  const { t } = useTranslation('dashboard', { keyPrefix: 'map' });
  const styles = useStyles();
  const { TrackMap } = useServices();
  const { formatNumber, formatTime } = useFormatters();
  const formatValue = useValueFormatter(variable);
  // A map that is mounted anew shows the whole track.
  const [mapKey, setMapKey] = useState(0);
  const lastPoint = track.at(-1);

  if (!lastPoint) {
    return (
      <EmptyState
        icon="map-outline"
        color="chartBlue"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  const distance = convertDistance(computeTrackMetres(track));
  return (
    <>
      <Card padded={false} style={styles.card}>
        <View accessible role="img" aria-label={t('label')} style={StyleSheet.absoluteFill}>
          <TrackMap key={mapKey} track={track} interactive />
        </View>
        <View style={styles.coordinates}>
          <Dot color="chartBlue" size={8} />
          <Text selectable variant="caption" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {formatValue(lastPoint)}
          </Text>
        </View>
        <View style={styles.fitButton}>
          <IconButton
            outlined
            icon="scan-outline"
            size={20}
            label={t('fit')}
            onPress={() => setMapKey(mapKey + 1)}
          />
        </View>
      </Card>
      <StatisticsCard
        statistics={[
          { label: t('distance'), value: formatNumber(distance.amount), unit: distance.unit },
          { label: t('lastPosition'), value: formatTime(lastPoint.ts) },
        ]}
      />
    </>
  );
}

const useStyles = createStyles((palette) => ({
  card: { flexGrow: 1, minHeight: 240 },
  coordinates: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 2,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  },
  fitButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
