import type { ReferenceTopic } from '@tinwire/reference';
import type { ColorName } from '../../constants/theme';
import type { IconName } from '../ui';

export const TOPIC_ICONS: Record<ReferenceTopic, { icon: IconName; color: ColorName }> = {
  language: { icon: 'code-slash-outline', color: 'accent' },
  dashboard: { icon: 'speedometer-outline', color: 'chartBlue' },
  pins: { icon: 'flash-outline', color: 'statusWarning' },
  sensors: { icon: 'thermometer-outline', color: 'statusSuccess' },
  displays: { icon: 'bulb-outline', color: 'chartPurple' },
  time: { icon: 'time-outline', color: 'chartTeal' },
  values: { icon: 'shapes-outline', color: 'accent' },
  maths: { icon: 'calculator-outline', color: 'chartPurple' },
  data: { icon: 'list-outline', color: 'statusSuccess' },
  web: { icon: 'globe-outline', color: 'chartBlue' },
  storage: { icon: 'save-outline', color: 'statusWarning' },
  media: { icon: 'musical-notes-outline', color: 'accent' },
  buses: { icon: 'git-network-outline', color: 'chartTeal' },
  system: { icon: 'hardware-chip-outline', color: 'chartBlue' },
};

/** In the order of the list. */
export const TOPICS = Object.keys(TOPIC_ICONS) as ReferenceTopic[];
