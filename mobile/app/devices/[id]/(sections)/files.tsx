import { DeviceHeader } from '../../../../components/devices/DeviceHeader';
import { Screen } from '../../../../components/ui';

export default function FilesScreen() {
  return <Screen header={<DeviceHeader section="files" />} />;
}
