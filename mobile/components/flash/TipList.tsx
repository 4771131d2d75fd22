import type { SetupView, TipName } from '@tinwire/flasher';
import { ListGroup, ListRow, type IconName } from '../ui';

const TIP_ICONS: Record<TipName, IconName> = {
  dataCable: 'swap-horizontal',
  usbSupport: 'bulb-outline',
  permission: 'shield-checkmark-outline',
  closePrograms: 'apps-outline',
  holdBoot: 'radio-button-on',
  removeWiring: 'git-branch-outline',
  supportedChips: 'hardware-chip-outline',
  stayConnected: 'hand-left-outline',
  power: 'flash-outline',
  flashAgain: 'shield-checkmark-outline',
  pressReset: 'refresh',
  otherSocket: 'swap-horizontal',
  band: 'wifi',
  password: 'key-outline',
  signInPage: 'globe-outline',
  moveCloser: 'wifi',
  anyCharger: 'flash-outline',
};

export function TipList({ tips }: Pick<SetupView, 'tips'>) {
  return (
    <ListGroup>
      {tips.map(({ name, title, message }) => (
        <ListRow key={name} icon={TIP_ICONS[name]} title={title} subtitle={message} />
      ))}
    </ListGroup>
  );
}
