import { Screen, StackHeader } from '../components/ui';

export default function FlashScreen() {
  return <Screen header={<StackHeader />} />;
}
