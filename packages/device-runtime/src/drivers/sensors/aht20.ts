import { toDataView } from '../buses/bytes';
import { I2cDevice } from '../buses/i2cDevice';
import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { computeCrc8 } from './crc';
import { shareMeasurement } from './shareMeasurement';

const CALIBRATE_COMMAND = [0xbe, 0x08, 0x00];
const MEASURE_COMMAND = [0xac, 0x33, 0x00];
const STATUS_BUSY = 0x80;
const STATUS_CALIBRATED = 0x08;
const CALIBRATION_MS = 11;
const MEASUREMENT_MS = 85;
/** Some sensors take longer than the datasheet's 80 ms. */
const MAX_POLL_COUNT = 3;
/** A status byte, 20 bits of humidity, 20 bits of temperature and the CRC. */
const RESULT_BYTES = 7;
const FULL_SCALE = 2 ** 20;

export function createAht20(
  options: DriverOptions<'aht20'>,
  context: DriverContext,
): Driver<'aht20'> {
  const device = new I2cDevice(options, context);

  async function ensureCalibrated(): Promise<void> {
    if (toDataView(device.read(1)).getUint8(0) & STATUS_CALIBRATED) return;
    device.write(CALIBRATE_COMMAND);
    await context.sleep(CALIBRATION_MS);
  }

  async function waitForResult(): Promise<Uint8Array> {
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
      await context.sleep(MEASUREMENT_MS);
      const bytes = device.read(RESULT_BYTES);
      if (!(toDataView(bytes).getUint8(0) & STATUS_BUSY)) return bytes;
    }
    throw context.createFault('invalid-reading');
  }

  const measure = shareMeasurement(context, async () => {
    await ensureCalibrated();
    device.write(MEASURE_COMMAND);
    const bytes = await waitForResult();
    if (computeCrc8(bytes.subarray(0, -1)) !== bytes.at(-1)) {
      throw context.createFault('part-checksum-mismatch');
    }
    const view = toDataView(bytes);
    return {
      humidity: ((view.getUint32(1) >>> 12) / FULL_SCALE) * 100,
      temperature: ((view.getUint32(2) & 0xfffff) / FULL_SCALE) * 200 - 50,
    };
  });

  return {
    methods: {
      read_temperature: async () => (await measure()).temperature,
      read_humidity: async () => (await measure()).humidity,
    },
  };
}
