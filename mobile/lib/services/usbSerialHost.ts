import { DriverSerialPort, FlashError, type SerialDriver, type SerialHost } from '@tinwire/flasher';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { UsbDevice, UsbSerialModule } from '../../modules/usb-serial';

const KEEP_AWAKE_TAG = 'usb-serial';

/**
 * Android suspends JavaScript timers while the screen is off, so an open port keeps it on. That
 * includes a write that finishes after the user has left the set-up.
 */
function createDriver(
  usbSerial: UsbSerialModule,
  { usbDeviceId, ...usbIds }: UsbDevice,
): SerialDriver {
  return {
    usbIds,
    async open(baudRate, listener) {
      await usbSerial.open(usbDeviceId, baudRate);
      usbSerial.addListener('onData', ({ bytes }) => listener.onData(bytes));
      usbSerial.addListener('onDisconnect', () => listener.onDisconnect());
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    },
    write: (bytes) => usbSerial.write(bytes),
    setSignals: (signals) => usbSerial.setSignals(signals.dataTerminalReady, signals.requestToSend),
    setBaudRate: (baudRate) => usbSerial.setBaudRate(baudRate),
    async close() {
      usbSerial.removeAllListeners('onData');
      usbSerial.removeAllListeners('onDisconnect');
      await usbSerial.close();
      await deactivateKeepAwake(KEEP_AWAKE_TAG);
    },
  };
}

/** A phone has one USB socket, so the board is the first serial device. */
export function createUsbSerialHost(usbSerial: UsbSerialModule): SerialHost {
  async function requestPort() {
    const [device] = await usbSerial.listDevices();
    if (!device) throw new FlashError('no-board');
    const hasPermission = await usbSerial.requestPermission(device.usbDeviceId);
    if (!hasPermission) throw new FlashError('permission-denied');
    return new DriverSerialPort(createDriver(usbSerial, device));
  }

  // Android forgets the permission when a device leaves the bus, so it is requested again.
  return { requestPort, findPort: requestPort };
}
