import { Stack } from 'expo-router';
import { SCREEN_OPTIONS } from '../../lib/navigation';

export function StackLayout() {
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}
