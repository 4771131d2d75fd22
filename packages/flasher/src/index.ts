export type { Flasher } from './flasher';
export { FlashError } from './flashError';
export { SerialFlasher, type SerialHost } from './serial/serialFlasher';
export {
  DriverSerialPort,
  type SerialDriver,
  type SerialListener,
  type SerialPort,
  type SerialSignals,
  type UsbIds,
} from './serial/serialPort';
export type { SetupMode } from './setup/boardSetup';
export { drawScene, ILLUSTRATION_VIEW_BOX, type SceneName } from './view/illustration';
export type { Step } from './view/steps';
export type { TipName } from './view/tips';
export { useBoardSetup, type SetupView } from './view/useBoardSetup';
export type { WifiForm } from './view/useWifiForm';
