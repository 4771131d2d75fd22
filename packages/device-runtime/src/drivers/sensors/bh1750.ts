import { toDataView } from '../buses/bytes';
import { I2cDevice } from '../buses/i2cDevice';
import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { shareMeasurement } from './shareMeasurement';

const POWER_ON = 0x01;
const MEASURE_ONCE_HIGH_RESOLUTION = 0x20;
const SET_SENSITIVITY_HIGH_BITS = 0x40;
const SET_SENSITIVITY_LOW_BITS = 0x60;

// Values of the measurement time register. The default saturates at 54,612 lx, below direct sun.
const DEFAULT_SENSITIVITY = 69;
const LOWEST_SENSITIVITY = 31;

const MEASUREMENT_MS = 180;
const COUNTS_PER_LUX = 1.2;
const SATURATED_COUNT = 0xffff;

export function createBh1750(
  options: DriverOptions<'bh1750'>,
  context: DriverContext,
): Driver<'bh1750'> {
  const device = new I2cDevice(options, context);

  async function readCount(sensitivity: number): Promise<number> {
    device.write([POWER_ON]);
    device.write([SET_SENSITIVITY_HIGH_BITS | (sensitivity >> 5)]);
    device.write([SET_SENSITIVITY_LOW_BITS | (sensitivity & 0x1f)]);
    device.write([MEASURE_ONCE_HIGH_RESOLUTION]);
    await context.sleep(MEASUREMENT_MS);
    return toDataView(device.read(2)).getUint16(0);
  }

  const readIlluminance = shareMeasurement(context, async () => {
    const count = await readCount(DEFAULT_SENSITIVITY);
    if (count < SATURATED_COUNT) return count / COUNTS_PER_LUX;
    const reducedCount = await readCount(LOWEST_SENSITIVITY);
    return (reducedCount / COUNTS_PER_LUX) * (DEFAULT_SENSITIVITY / LOWEST_SENSITIVITY);
  });

  return { methods: { read_illuminance: readIlluminance } };
}
