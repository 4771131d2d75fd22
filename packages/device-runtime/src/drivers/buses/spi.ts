import type { SpiDevice } from '../../hardware/io';
import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { toBytes } from './bytes';

export function createSpi(options: DriverOptions<'spi'>, context: DriverContext): Driver<'spi'> {
  const bus = context.addResource(
    context.io.openSpiBus({ sckPin: options.sck, mosiPin: options.mosi, misoPin: options.miso }),
  );
  let rawDevice: SpiDevice | undefined;

  // Opened on first use, because a bus has as few as three device slots.
  function getRawDevice(): SpiDevice {
    rawDevice ??= context.addResource(
      bus.openDevice({ csPin: options.cs, frequencyHz: options.frequency, mode: options.mode }),
    );
    return rawDevice;
  }

  return {
    bus,
    methods: {
      write_bytes: (bytes) => getRawDevice().write(toBytes(bytes)),
      read_bytes: (byteCount) => [...getRawDevice().transfer(new Uint8Array(byteCount))],
      transfer_bytes: (bytes) => [...getRawDevice().transfer(toBytes(bytes))],
    },
  };
}
