import { DeviceHeader } from '../../../../components/devices/DeviceHeader';
import { Screen } from '../../../../components/ui';

export default function DashboardScreen() {
  return <Screen header={<DeviceHeader section="dashboard" />} />;
}
