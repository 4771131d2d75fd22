import { DriverSerialPort, FlashError, type SerialDriver, type SerialHost } from '@tinwire/flasher';
import type { UsbDevice, UsbSerialModule } from '../../modules/usb-serial';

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
    },
    write: (bytes) => usbSerial.write(bytes),
    setSignals: (signals) => usbSerial.setSignals(signals.dataTerminalReady, signals.requestToSend),
    setBaudRate: (baudRate) => usbSerial.setBaudRate(baudRate),
    close() {
      usbSerial.removeAllListeners('onData');
      usbSerial.removeAllListeners('onDisconnect');
      return usbSerial.close();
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
