import { useLocalSearchParams } from 'expo-router';
import { SetupScreen } from '../components/flash/SetupScreen';

export default function FlashScreen() {
  const { deviceId, mode } = useLocalSearchParams<{ deviceId?: string; mode?: string }>();
  return <SetupScreen mode={deviceId && mode === 'wifi' ? 'wifi' : 'flash'} deviceId={deviceId} />;
}
