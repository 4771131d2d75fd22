import { View } from 'react-native';
import type { TrackMapProps } from '../../lib/services/services';

export function TrackDrawing(_props: TrackMapProps) {
  return <View />;
}
