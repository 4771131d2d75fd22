import { SerialFlasher, type Flasher } from '@tinwire/flasher';
import { usbSerialModule } from '../../modules/usb-serial';
import { createUsbSerialHost } from './usbSerialHost';

/** Returns null on a phone without USB serial. */
export function createUsbFlasher(): Flasher | null {
  return usbSerialModule && new SerialFlasher(createUsbSerialHost(usbSerialModule));
}
