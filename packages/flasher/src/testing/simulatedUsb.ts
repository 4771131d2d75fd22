import { UsbBoard, usbBoardSchema, type UsbBoardOptions } from '@tinwire/simulator/usb';
import { SerialFlasher } from '../serial/serialFlasher';
import { DriverSerialPort } from '../serial/serialPort';

/** Returns the real flasher, with a blank simulated board on its cable. */
export function plugSimulatedBoard(
  options: Partial<UsbBoardOptions> = {},
  environment?: ConstructorParameters<typeof UsbBoard>[1],
) {
  const board = new UsbBoard(usbBoardSchema.parse(options), environment);
  const requestPort = () => Promise.resolve(new DriverSerialPort(board));
  return { board, flasher: new SerialFlasher({ requestPort, findPort: requestPort }) };
}
