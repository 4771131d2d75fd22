import { setStringAsync } from 'expo-clipboard';
import { playHaptic } from './haptics';
import { showToast } from './stores/toast';

export async function copyToClipboard(text: string, confirmation: string): Promise<void> {
  await setStringAsync(text);
  playHaptic('success');
  showToast(confirmation);
}
