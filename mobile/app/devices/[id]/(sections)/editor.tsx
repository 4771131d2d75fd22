import { DeviceHeader } from '../../../../components/devices/DeviceHeader';
import { Screen } from '../../../../components/ui';

export default function EditorScreen() {
  return <Screen header={<DeviceHeader section="editor" />} />;
}
