import { SetupScreen } from '../components/flash/SetupScreen';

export default function OnboardingScreen() {
  return <SetupScreen mode="guide" />;
}
