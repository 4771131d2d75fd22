import { Screen, StackHeader } from '../components/ui';

export default function OnboardingScreen() {
  return <Screen header={<StackHeader />} />;
}
