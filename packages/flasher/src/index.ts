export type { DetectedBoard, Flasher, WifiCredentials, WifiNetwork } from './flasher';
export { FlashError, type FlashErrorCode } from './flashError';
export { SerialFlasher, type SerialHost } from './serial/serialFlasher';
export {
  DriverSerialPort,
  type SerialDriver,
  type SerialListener,
  type SerialPort,
  type SerialSignals,
  type UsbIds,
} from './serial/serialPort';
