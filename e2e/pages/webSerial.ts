import type { Page } from '@playwright/test';
import { UsbBoard, usbBoardSchema, type UsbBoardOptions } from '@tinwire/simulator/usb';

type Signals = Parameters<UsbBoard['setSignals']>[0];

declare global {
  function openUsbBoard(baudRate: number): Promise<void>;
  function closeUsbBoard(): Promise<void>;
  function writeUsbBytes(bytes: number[]): Promise<void>;
  function setUsbSignals(signals: Signals): Promise<void>;
  var receiveUsbBytes: ((bytes: number[]) => void) | undefined;
}

/** Runs in the page. As in Web Serial, the rate is fixed while open, and a locked port cannot close. */
function defineNavigatorSerial(usbIds: UsbBoard['usbIds']): void {
  let signals = { dataTerminalReady: false, requestToSend: false };
  const port = Object.assign(new EventTarget(), {
    readable: null as ReadableStream<Uint8Array> | null,
    writable: null as WritableStream<Uint8Array> | null,
    getInfo: () => usbIds,
    async open({ baudRate }: { baudRate: number }) {
      await openUsbBoard(baudRate);
      port.readable = new ReadableStream({
        start(controller) {
          globalThis.receiveUsbBytes = (bytes) => controller.enqueue(Uint8Array.from(bytes));
        },
        cancel() {
          globalThis.receiveUsbBytes = undefined;
        },
      });
      port.writable = new WritableStream({ write: (bytes) => writeUsbBytes([...bytes]) });
    },
    async close() {
      if (port.readable?.locked || port.writable?.locked) throw new TypeError('A stream is locked');
      await port.readable?.cancel();
      port.readable = null;
      port.writable = null;
      await closeUsbBoard();
    },
    setSignals(changes: Partial<Signals>) {
      signals = { ...signals, ...changes };
      return setUsbSignals(signals);
    },
  });
  const serial = {
    requestPort: () => Promise.resolve(port),
    getPorts: () => Promise.resolve([port]),
  };
  Object.defineProperty(navigator, 'serial', { value: serial });
}

/** Gives the page a `navigator.serial` with one simulated board, which runs until the page closes. */
export async function attachSerialBoard(page: Page, options: Partial<UsbBoardOptions> = {}) {
  const board = new UsbBoard(usbBoardSchema.parse(options));
  const listener = {
    onData(bytes: Uint8Array) {
      // The board may still send after the page has closed.
      page.evaluate((values) => globalThis.receiveUsbBytes?.(values), [...bytes]).catch(() => {});
    },
    onDisconnect() {},
  };
  await page.exposeFunction('openUsbBoard', (baudRate: number) => board.open(baudRate, listener));
  await page.exposeFunction('closeUsbBoard', () => board.close());
  await page.exposeFunction('writeUsbBytes', (bytes: number[]) => board.write(Buffer.from(bytes)));
  await page.exposeFunction('setUsbSignals', (signals: Signals) => board.setSignals(signals));
  await page.addInitScript(defineNavigatorSerial, board.usbIds);
  page.on('close', () => board.stop());
}

/** Makes the user close the browser's list of ports without a choice. */
export async function dismissPortChooser(page: Page): Promise<void> {
  await page.evaluate(`void (navigator.serial.requestPort = () =>
    Promise.reject(new DOMException('No port selected by the user.', 'NotFoundError')))`);
}

/** Makes the page look like Safari. Call it before the first navigation. */
export async function removeWebSerial(page: Page): Promise<void> {
  await page.addInitScript('delete Navigator.prototype.serial');
}
