// The flasher runs here on the phone's polyfills, in place of Node's streams and events.
import 'expo/virtual/streams';
import { EventEmitter } from 'node:events';
import { createSimulatedImage } from '@tinwire/simulator';
import { APP_OFFSET, UsbBoard } from '@tinwire/simulator/usb';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

jest.mock('expo-keep-awake');
jest.requireActual('react-native/src/private/setup/setUpDOM').default();
const { SerialFlasher } = jest.requireActual('@tinwire/flasher');
const { createUsbSerialHost } = jest.requireActual('./usbSerialHost');

let board, usbSerial, flasher;

/** Has the interface of UsbSerialModule.kt. */
function createNativeModule() {
  const emitter = new EventEmitter();
  return Object.assign(emitter, {
    listDevices: async () => [{ usbDeviceId: 1002, ...board.usbIds }],
    requestPermission: async () => true,
    open: (_usbDeviceId, baudRate) =>
      board.open(baudRate, {
        onData: (bytes) => emitter.emit('onData', { bytes }),
        onDisconnect: () => emitter.emit('onDisconnect'),
      }),
    write: (bytes) => board.write(bytes),
    setSignals: (dataTerminalReady, requestToSend) =>
      board.setSignals({ dataTerminalReady, requestToSend }),
    setBaudRate: (baudRate) => board.setBaudRate(baudRate),
    close: () => board.close(),
  });
}

async function detectBoard() {
  await flasher.connect();
  await flasher.detect();
}

beforeEach(() => {
  jest.clearAllMocks();
  board = new UsbBoard({ model: 'c3', mac: 'F412FA5C7E30' });
  usbSerial = createNativeModule();
  flasher = new SerialFlasher(createUsbSerialHost(usbSerial));
});
afterEach(async () => {
  await flasher.disconnect();
  board.stop();
});

test('flashes a board and talks to its firmware through the native module', async () => {
  const data = Uint8Array.from(createSimulatedImage({ build: 'c3', version: '1.0.0' }, 4096));
  await detectBoard();

  await flasher.flash({ images: [{ offset: APP_OFFSET, data }] }, () => {});
  await flasher.startFirmware();

  expect(await flasher.scanNetworks()).toHaveLength(1);
});

test('reports a missing board', async () => {
  usbSerial.listDevices = async () => [];
  await expect(flasher.connect()).rejects.toMatchObject({ code: 'no-board' });
});

test('reports a denied permission', async () => {
  usbSerial.requestPermission = async () => false;
  await expect(flasher.connect()).rejects.toMatchObject({ code: 'permission-denied' });
});

test('keeps the screen awake until the port closes', async () => {
  await detectBoard();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await flasher.disconnect();

  expect(deactivateKeepAwake).toHaveBeenCalled();
});
