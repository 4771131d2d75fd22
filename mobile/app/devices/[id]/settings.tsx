import { Screen, StackHeader } from '../../../components/ui';

export default function DeviceSettingsScreen() {
  return <Screen header={<StackHeader />} />;
}
