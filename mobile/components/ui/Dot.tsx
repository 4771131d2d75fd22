import { View } from 'react-native';
import { usePalette, type ColorName } from '../../constants/theme';

export function Dot({ color, size = 6 }: { color: ColorName; size?: number }) {
  const backgroundColor = usePalette()[color];
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}
