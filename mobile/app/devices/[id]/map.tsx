import { Screen, StackHeader } from '../../../components/ui';

export default function MapScreen() {
  return <Screen header={<StackHeader />} />;
}
