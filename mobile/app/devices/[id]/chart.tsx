import { Screen, StackHeader } from '../../../components/ui';

export default function ChartScreen() {
  return <Screen header={<StackHeader />} />;
}
