import type { SetupMode } from '@tinwire/flasher';
import { useServices } from '../../lib/services/services';
import { HandOver } from './HandOver';
import { UsbSetup } from './UsbSetup';

export function SetupScreen(props: { mode: SetupMode; deviceId?: string }) {
  const { flasher } = useServices();
  return flasher ? <UsbSetup flasher={flasher} {...props} /> : <HandOver {...props} />;
}
