import { I2cDevice } from '../buses/i2cDevice';
import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { convertClimateWords, readWords } from './sensirion';
import { shareMeasurement } from './shareMeasurement';

/** Single shot, high repeatability, no clock stretching. */
const MEASURE_COMMAND = [0x24, 0x00];
const MEASUREMENT_MS = 17;

export function createSht3x(
  options: DriverOptions<'sht3x'>,
  context: DriverContext,
): Driver<'sht3x'> {
  const device = new I2cDevice(options, context);
  const measure = shareMeasurement(context, async () => {
    device.write(MEASURE_COMMAND);
    await context.sleep(MEASUREMENT_MS);
    const getWord = readWords(device, 2, context);
    return convertClimateWords(getWord(0), getWord(1));
  });
  return {
    methods: {
      read_temperature: async () => (await measure()).temperature,
      read_humidity: async () => (await measure()).humidity,
    },
  };
}
