import type { KeyValueStore, ResetReason } from '@tinwire/device-runtime';
import { system } from '../bindings';

// XS restarts the chip when it runs out of memory or meets an uncaught exception. The chip reports
// that as a software reset, so `rebootBoard` stores this key first.
const REBOOT_KEY = 'isRebooting';

export function rebootBoard(store: KeyValueStore): void {
  store.set(REBOOT_KEY, 'true');
  system.restartChip();
}

export function takeResetReason(store: KeyValueStore): ResetReason {
  const wasRequested = store.get(REBOOT_KEY) !== null;
  store.remove(REBOOT_KEY);
  const reason = system.getChipResetReason();
  return reason === 'software' && !wasRequested ? 'crash' : reason;
}
