import {
  DriverSerialPort,
  FlashError,
  SerialFlasher,
  type Flasher,
  type SerialDriver,
  type SerialHost,
  type SerialPort,
  type UsbIds,
} from '@tinwire/flasher';

/** The fields of `usbBoardSchema` in dev/simulator: `model`, `mac` and `fault`. */
type BoardOptions = Record<string, string>;

function createSocketDriver(socket: WebSocket, usbIds: UsbIds): SerialDriver {
  const sendSettings = (settings: object) => Promise.resolve(socket.send(JSON.stringify(settings)));
  return {
    usbIds,
    open(baudRate, listener) {
      socket.onmessage = ({ data }) => listener.onData(new Uint8Array(data as ArrayBuffer));
      socket.onclose = () => listener.onDisconnect();
      return sendSettings({ baudRate });
    },
    write: (bytes) => Promise.resolve(socket.send(new Uint8Array(bytes))),
    setSignals: (signals) => sendSettings({ signals }),
    setBaudRate: (baudRate) => sendSettings({ baudRate }),
    close() {
      socket.onmessage = null;
      return Promise.resolve();
    },
  };
}

/** A WebSocket to the dev server's USB bridge stands in for the cable. */
class BridgeHost implements SerialHost {
  private readonly serverUrl: string;
  private boardOptions: BoardOptions | null = {};
  private socket: WebSocket | null = null;

  constructor(serverUrl: string) {
    this.serverUrl = serverUrl;
  }

  plugBoard(boardOptions: BoardOptions = {}): void {
    this.socket?.close();
    this.boardOptions = boardOptions;
  }

  unplugBoard(): void {
    this.socket?.close();
    this.boardOptions = null;
  }

  async requestPort(): Promise<SerialPort> {
    if (!this.boardOptions) throw new FlashError('no-board');
    const query = new URLSearchParams(this.boardOptions).toString();
    const response = await fetch(`${this.serverUrl}/dev/usb`);
    const { bridgeUrl } = (await response.json()) as { bridgeUrl: string };

    this.socket?.close();
    const socket = new WebSocket(`${bridgeUrl}/?${query}`);
    socket.binaryType = 'arraybuffer';
    this.socket = socket;
    const usbIds = await new Promise<UsbIds>((resolve, reject) => {
      socket.onmessage = ({ data }) => resolve(JSON.parse(data as string) as UsbIds);
      socket.onclose = () => reject(new FlashError('no-board'));
    });
    return new DriverSerialPort(createSocketDriver(socket, usbIds));
  }

  findPort(): Promise<SerialPort> {
    return this.requestPort();
  }
}

/**
 * Flashes simulated boards. A blank ESP32-S3 is plugged in at the start; the console and the tests
 * exchange it with `previewUsb.host.plugBoard({ model, mac, fault })`.
 */
export function createFakeFlasher(serverUrl: string): Flasher {
  const host = new BridgeHost(serverUrl);
  const flasher = new SerialFlasher(host);
  Object.assign(globalThis, { previewUsb: { host, flasher, FlashError } });
  return flasher;
}
