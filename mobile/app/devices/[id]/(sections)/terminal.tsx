import { DeviceHeader } from '../../../../components/devices/DeviceHeader';
import { Screen } from '../../../../components/ui';

export default function TerminalScreen() {
  return <Screen header={<DeviceHeader section="terminal" />} />;
}
