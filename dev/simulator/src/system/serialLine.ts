import type { SetupSerial } from '@tinwire/device-runtime';

type Listener = (bytes: Uint8Array) => void;

/** Returns the two ends of a USB cable. Bytes arrive asynchronously, and are lost without a listener. */
export function createSerialLine(): { hostEnd: SetupSerial; boardEnd: SetupSerial } {
  const listeners: { host?: Listener; board?: Listener } = {};
  const createEnd = (side: 'host' | 'board', otherSide: 'host' | 'board'): SetupSerial => ({
    write: (bytes) => queueMicrotask(() => listeners[otherSide]?.(bytes)),
    setListener: (listener) => (listeners[side] = listener),
  });
  return { hostEnd: createEnd('host', 'board'), boardEnd: createEnd('board', 'host') };
}
