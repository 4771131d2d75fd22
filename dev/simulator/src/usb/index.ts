export { ROM_BAUD_RATE } from './romBootloader';
export { APP_OFFSET, UsbBoard } from './usbBoard';
export { usbBoardSchema, type UsbBoardOptions } from './usbBoardOptions';
