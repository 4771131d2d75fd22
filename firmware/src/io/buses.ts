import type {
  I2cBus,
  I2cBusOptions,
  OneWireBus,
  SpiBus,
  SpiBusOptions,
  SpiDevice,
  SpiDeviceOptions,
  Uart,
  UartOptions,
} from '@tinwire/device-runtime';
import I2C from 'embedded:io/i2c';
import OneWire from 'onewire';
import { gpio, NO_PIN, spi, uart } from '../bindings';
import { startPolling } from '../system/clock';

export function openI2cBus(options: I2cBusOptions): I2cBus {
  return new SharedI2cBus(options);
}

/** ECMA-419 has one I2C object for each address. */
class SharedI2cBus implements I2cBus {
  private readonly devices = new Map<number, I2C>();

  constructor(private readonly options: I2cBusOptions) {}

  transfer(address: number, bytes: Uint8Array, readCount: number): Uint8Array | undefined {
    const { sdaPin: data, sclPin: clock, frequencyHz: hz } = this.options;
    const device = this.devices.get(address) ?? new I2C({ data, clock, hz, address });
    const response = transferI2c(device, bytes, readCount);
    if (response) {
      this.devices.set(address, device);
    } else {
      // A scan of the bus would otherwise keep an object for every address.
      device.close();
      this.devices.delete(address);
    }
    return response;
  }

  close(): void {
    for (const device of this.devices.values()) device.close();
    gpio.floatPin(this.options.sdaPin);
    gpio.floatPin(this.options.sclPin);
  }
}

function transferI2c(device: I2C, bytes: Uint8Array, readCount: number): Uint8Array | undefined {
  try {
    if (readCount === 0) return device.write(bytes) === undefined ? new Uint8Array(0) : undefined;
    return new Uint8Array(
      bytes.length === 0 ? device.read(readCount) : device.writeRead(bytes, readCount),
    );
  } catch {
    return undefined;
  }
}

/** The previous script may have left `pin` an output, which ESP-IDF's bus drivers do not undo. */
function prepareInputPin(pin: number | null): void {
  if (pin !== null) gpio.resetPin(pin);
}

export function openSpiBus({ sckPin, mosiPin, misoPin }: SpiBusOptions): SpiBus {
  prepareInputPin(misoPin);
  const host = spi.openBus(sckPin, mosiPin ?? NO_PIN, misoPin ?? NO_PIN);
  return { openDevice: (options) => openSpiDevice(host, options), close: () => spi.closeBus(host) };
}

function openSpiDevice(host: number, { csPin, frequencyHz, mode }: SpiDeviceOptions): SpiDevice {
  const device = spi.openDevice(host, csPin ?? NO_PIN, frequencyHz, mode);
  return {
    write: (bytes) => spi.transfer(device, bytes),
    transfer(bytes) {
      const response = new Uint8Array(bytes.length);
      spi.transfer(device, bytes, response);
      return response;
    },
    close: () => spi.closeDevice(device),
  };
}

export function openUart({ rxPin, txPin, baudRate, onReceive }: UartOptions): Uart {
  const port = uart.findFreePort();
  prepareInputPin(rxPin);
  uart.open(port, baudRate, txPin ?? NO_PIN, rxPin ?? NO_PIN);
  const pollTimer = startPolling(() => {
    const buffer = uart.read(port);
    if (buffer) onReceive(new Uint8Array(buffer));
  });
  return {
    write: (bytes) => uart.write(port, bytes),
    close() {
      pollTimer.cancel();
      uart.close(port);
    },
  };
}

export function openOneWireBus({ pin }: { pin: number }): OneWireBus {
  const bus = new OneWire({ pin });
  return {
    reset: () => bus.reset(),
    // The SDK returns a ROM code with its CRC first, the reverse of its order on the wire.
    search: () => bus.search().map((romCode) => new Uint8Array(romCode).reverse()),
    write: (bytes) => bytes.forEach((byte) => bus.write(byte)),
    read: (byteCount) => new Uint8Array(bus.read(byteCount)),
    close() {
      bus.close();
      gpio.floatPin(pin);
    },
  };
}
