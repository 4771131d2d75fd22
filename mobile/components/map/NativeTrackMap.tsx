import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { usePalette, useScheme } from '../../constants/theme';
import { getTrackRegion } from '../../lib/map/trackGeometry';
import type { TrackMapProps } from '../../lib/services/services';
import { PositionMarker } from './PositionMarker';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Apple Maps on iOS and Google Maps on Android, where it needs an API key. */
export function NativeTrackMap({ track, interactive = false }: TrackMapProps) {
  const scheme = useScheme();
  const palette = usePalette();
  const region = useMemo(() => getTrackRegion(track), [track]);
  const coordinates = useMemo(
    () => track.map(({ lat, lon }) => ({ latitude: lat, longitude: lon })),
    [track],
  );
  const latestCoordinate = coordinates.at(-1);

  return (
    <MapView
      // Google Maps reads the colour scheme only when the map is created.
      key={scheme}
      userInterfaceStyle={scheme}
      initialRegion={region}
      // A new position must not move a map that the user has panned.
      region={interactive ? undefined : region}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      {/* A geodesic takes the short way across the date line. */}
      <Polyline
        geodesic
        coordinates={coordinates}
        strokeColor={palette.chartBlue}
        strokeWidth={4}
      />
      {latestCoordinate && (
        <Marker coordinate={latestCoordinate} anchor={CENTER_ANCHOR}>
          <PositionMarker />
        </Marker>
      )}
    </MapView>
  );
}
