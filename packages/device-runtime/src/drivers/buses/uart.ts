import type { Driver, DriverOptions } from '../driver';
import { type DriverContext, MAX_QUEUED_EVENT_COUNT } from '../driverContext';
import { toBytes } from './bytes';
import { PacedWriter } from './pacedWriter';
import { LINE_FEED, ReceiveBuffer } from './receiveBuffer';

const RECEIVE_CAPACITY_BYTES = 1024;

export function createUart(options: DriverOptions<'uart'>, context: DriverContext): Driver<'uart'> {
  const buffer = new ReceiveBuffer(RECEIVE_CAPACITY_BYTES);

  function receiveBytes(bytes: Uint8Array): void {
    for (const byte of bytes) {
      buffer.appendByte(byte);
      if (byte === LINE_FEED) context.emitEvent('line');
    }
  }

  function readLine(): string | null {
    const line = buffer.takeLine();
    // Replaces an event that the full queue dropped, or `on line` would lag by that line forever.
    if (buffer.countLines() >= MAX_QUEUED_EVENT_COUNT) context.emitEvent('line');
    return line && context.encoding.decodeUtf8(line);
  }

  const uart = context.addResource(
    context.io.openUart({
      rxPin: options.rx,
      txPin: options.tx,
      baudRate: options.baud_rate,
      onReceive: receiveBytes,
    }),
  );
  const writer = new PacedWriter(uart, options.baud_rate, context);
  return {
    methods: {
      write_text: (text) => writer.writeBytes(context.encoding.encodeUtf8(text)),
      write_bytes: (bytes) => writer.writeBytes(toBytes(bytes)),
      read_line: readLine,
      read_bytes: (byteCount) => [...buffer.takeBytes(byteCount)],
    },
  };
}
