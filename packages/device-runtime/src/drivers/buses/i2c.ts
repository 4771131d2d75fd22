import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { toBytes } from './bytes';
import { I2cDevice } from './i2cDevice';

// The I2C specification reserves the addresses outside this range.
const FIRST_ADDRESS = 0x08;
const LAST_ADDRESS = 0x77;

export function createI2c(options: DriverOptions<'i2c'>, context: DriverContext): Driver<'i2c'> {
  const bus = context.addResource(
    context.io.openI2cBus({
      sdaPin: options.sda,
      sclPin: options.scl,
      frequencyHz: options.frequency,
    }),
  );
  const getDevice = (address: number) => new I2cDevice({ bus, address }, context);

  function scanAddresses(): number[] {
    const addresses = [];
    for (let address = FIRST_ADDRESS; address <= LAST_ADDRESS; address++) {
      if (bus.transfer(address, new Uint8Array(0), 0)) addresses.push(address);
    }
    return addresses;
  }

  return {
    bus,
    methods: {
      scan_addresses: scanAddresses,
      write_bytes: (address, bytes) => getDevice(address).write(toBytes(bytes)),
      read_bytes: (address, byteCount) => [...getDevice(address).read(byteCount)],
      read_register: (address, register, byteCount) => [
        ...getDevice(address).transfer([register], byteCount),
      ],
    },
  };
}
