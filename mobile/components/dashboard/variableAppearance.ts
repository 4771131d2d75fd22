import type { Variable } from '@tinwire/protocol';
import type { ColorName } from '../../constants/theme';
import type { IconName } from '../ui';

interface Appearance {
  icon: IconName;
  color: ColorName;
}

/** The first rule that matches the key or the unit wins. */
const QUANTITY_RULES: (Appearance & { key?: RegExp; unit?: RegExp })[] = [
  { unit: /^(°[CF]|K)$/, key: /temp/i, icon: 'thermometer-outline', color: 'accent' },
  { key: /batt|akku/i, icon: 'battery-half-outline', color: 'statusSuccess' },
  { key: /rain/i, icon: 'rainy-outline', color: 'chartBlue' },
  { key: /soil|moist/i, icon: 'leaf-outline', color: 'statusSuccess' },
  { unit: /^(%RH|m?l)$/i, key: /humid|water/i, icon: 'water-outline', color: 'chartBlue' },
  { unit: /^(lx|lux|lm)$/i, key: /bright/i, icon: 'sunny-outline', color: 'statusWarning' },
  { unit: /^([hk]?Pa|m?bar|psi)$/, icon: 'speedometer-outline', color: 'chartPurple' },
  { unit: /^(km\/h|m\/s|mph|rpm)$/, icon: 'speedometer-outline', color: 'chartTeal' },
  { unit: /^[mk]?(V|A|W|Wh)$/, icon: 'flash-outline', color: 'statusWarning' },
  { unit: /^(pp[mb]|µg\/m³)$/, icon: 'cloud-outline', color: 'chartTeal' },
  { unit: /^dBm$/, icon: 'wifi-outline', color: 'chartBlue' },
  { unit: /^dBA?$/, icon: 'volume-medium-outline', color: 'chartPurple' },
  { unit: /^[mck]?m$/, icon: 'resize-outline', color: 'chartPurple' },
  { unit: /^(m?s|min|h)$/, icon: 'timer-outline', color: 'chartPurple' },
];

export function getVariableAppearance({ type, key, unit, writable }: Variable): Appearance {
  switch (type) {
    case 'position':
      return { icon: 'navigate-outline', color: 'chartBlue' };
    case 'string':
      return { icon: writable ? 'create-outline' : 'text-outline', color: 'chartPurple' };
    case 'bool':
      return { icon: writable ? 'power' : 'radio-button-on', color: 'accent' };
    case 'number':
      return (
        QUANTITY_RULES.find((rule) => rule.key?.test(key) || rule.unit?.test(unit ?? '')) ?? {
          icon: writable ? 'options-outline' : 'pulse-outline',
          color: 'chartTeal',
        }
      );
  }
}
