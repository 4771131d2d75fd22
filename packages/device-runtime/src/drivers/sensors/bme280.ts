import { I2cDevice } from '../buses/i2cDevice';
import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import {
  computeCelsius,
  computeFineTemperature,
  computeHumidity,
  computePascals,
} from './bme280Compensation';
import { shareMeasurement } from './shareMeasurement';

const TRIMMING_REGISTER = 0x88;
const CHIP_ID_REGISTER = 0xd0;
const HUMIDITY_TRIMMING_REGISTER = 0xe1;
const HUMIDITY_CONTROL_REGISTER = 0xf2;
const MEASUREMENT_CONTROL_REGISTER = 0xf4;
const DATA_REGISTER = 0xf7;

const TRIMMING_BYTES = 26;
const HUMIDITY_TRIMMING_BYTES = 7;
/** Pressure and temperature, each as the high 20 bits of three bytes, then 16 bits of humidity. */
const DATA_BYTES = 8;

const BME280_CHIP_ID = 0x60;
/** Often sold as a BME280. It has the same registers, but no humidity sensor. */
const BMP280_CHIP_ID = 0x58;

// One sample of each quantity in forced mode, which keeps the chip from heating itself.
const HUMIDITY_ONE_SAMPLE = 0b001;
const FORCED_ONE_SAMPLE = 0b001_001_01;
const MEASUREMENT_MS = 11;
const RAW_VALUE_AFTER_RESET = 0x80000;

export function createBme280(
  options: DriverOptions<'bme280'>,
  context: DriverContext,
): Driver<'bme280'> {
  const device = new I2cDevice(options, context);

  function readChipId(): number {
    const chipId = device.readRegisters(CHIP_ID_REGISTER, 1).getUint8(0);
    if (chipId === BME280_CHIP_ID || chipId === BMP280_CHIP_ID) return chipId;
    throw context.createFault('wrong-part', { type: 'BME280' });
  }

  // The trimming is read each time, so that a replaced sensor never uses its predecessor's.
  function readResults(chipId: number) {
    const data = device.readRegisters(DATA_REGISTER, DATA_BYTES);
    const trimming = device.readRegisters(TRIMMING_REGISTER, TRIMMING_BYTES);
    const humidityTrimming =
      chipId === BME280_CHIP_ID
        ? device.readRegisters(HUMIDITY_TRIMMING_REGISTER, HUMIDITY_TRIMMING_BYTES)
        : null;
    const rawPressure = data.getUint32(0) >>> 12;
    const rawTemperature = data.getUint32(3) >>> 12;
    if (rawPressure === RAW_VALUE_AFTER_RESET && rawTemperature === RAW_VALUE_AFTER_RESET) {
      throw context.createFault('invalid-reading');
    }
    const fineTemperature = computeFineTemperature(rawTemperature, trimming);
    return {
      temperature: computeCelsius(fineTemperature),
      pressure: computePascals(rawPressure, fineTemperature, trimming) / 100,
      humidity:
        humidityTrimming &&
        computeHumidity(data.getUint16(6), fineTemperature, trimming, humidityTrimming),
    };
  }

  const measure = shareMeasurement(context, async () => {
    const chipId = readChipId();
    if (chipId === BME280_CHIP_ID) device.write([HUMIDITY_CONTROL_REGISTER, HUMIDITY_ONE_SAMPLE]);
    device.write([MEASUREMENT_CONTROL_REGISTER, FORCED_ONE_SAMPLE]);
    await context.sleep(MEASUREMENT_MS);
    return readResults(chipId);
  });

  async function readHumidity(): Promise<number> {
    const { humidity } = await measure();
    if (humidity === null) throw context.createFault('humidity-unsupported');
    return humidity;
  }

  return {
    methods: {
      read_temperature: async () => (await measure()).temperature,
      read_pressure: async () => (await measure()).pressure,
      read_humidity: readHumidity,
    },
  };
}
