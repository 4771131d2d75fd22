import type { SetupSerial } from '@tinwire/device-runtime';
import { NO_PIN, uart, usbSerial } from '../bindings';
import { startPolling } from './clock';

const CONSOLE_PORT = 0;
const BAUD_RATE = 115_200;

/** A board's USB socket leads to UART0 or to the chip's own USB, so set-up uses both. */
export function openSetupSerial(): SetupSerial {
  // UART0 keeps the pins that the ROM gave it.
  uart.open(CONSOLE_PORT, BAUD_RATE, NO_PIN, NO_PIN);
  usbSerial.open();
  return {
    write(bytes) {
      uart.write(CONSOLE_PORT, bytes);
      usbSerial.write(bytes);
    },
    setListener(listener) {
      startPolling(() => {
        const buffer = usbSerial.read() ?? uart.read(CONSOLE_PORT);
        if (buffer) listener(new Uint8Array(buffer));
      });
    },
  };
}
