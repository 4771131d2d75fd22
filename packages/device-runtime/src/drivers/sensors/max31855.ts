import { toDataView } from '../buses/bytes';
import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';

const CLOCK_FREQUENCY_HZ = 1_000_000;
const OPEN_CIRCUIT_BIT = 1 << 0;
const FAULT_BIT = 1 << 16;
const ALWAYS_ZERO_BITS = (1 << 17) | (1 << 3);
const TEMPERATURE_SHIFT = 18;
const CELSIUS_PER_COUNT = 0.25;

export function createMax31855(
  options: DriverOptions<'max31855'>,
  context: DriverContext,
): Driver<'max31855'> {
  const device = context.addResource(
    options.bus.openDevice({ csPin: options.cs, frequencyHz: CLOCK_FREQUENCY_HZ, mode: 0 }),
  );

  function readTemperature(): number {
    const word = toDataView(device.transfer(new Uint8Array(4))).getInt32(0);
    // SPI has no acknowledgement: without a part, the data line reads all zeros or all ones.
    if (word === 0 || word & ALWAYS_ZERO_BITS) throw context.createFault('part-missing');
    if (word & OPEN_CIRCUIT_BIT) throw context.createFault('thermocouple-open');
    if (word & FAULT_BIT) throw context.createFault('thermocouple-shorted');
    return (word >> TEMPERATURE_SHIFT) * CELSIUS_PER_COUNT;
  }

  return { methods: { read_temperature: readTemperature } };
}
