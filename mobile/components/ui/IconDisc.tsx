import { StyleSheet, View } from 'react-native';
import { applyOpacity, radius, usePalette, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';

const ICON_TO_DISC_RATIO = 0.54;

interface IconDiscProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconDisc({ icon, color = 'accent', size = 36 }: IconDiscProps) {
  const backgroundColor = applyOpacity(usePalette()[color]);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * ICON_TO_DISC_RATIO)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
