import { I2cDevice } from '../buses/i2cDevice';
import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { shareMeasurement } from './shareMeasurement';

const GYROSCOPE_CONFIG_REGISTER = 0x1b;
const ACCELEROMETER_CONFIG_REGISTER = 0x1c;
const DATA_REGISTER = 0x3b;
const POWER_REGISTER = 0x6b;
const WHO_AM_I_REGISTER = 0x75;

const DATA_BYTES = 14;
const DATA_OFFSETS = { acceleration: 0, temperature: 6, rotation: 8 };

/** The MPU-6050, and the two chips with the same motion registers that are sold as one. */
const CHIP_IDS = { mpu6050: 0x68, mpu6500: 0x70, icm20689: 0x98 };

const AWAKE_WITH_GYROSCOPE_CLOCK = 0x01;
const RANGE_500_DEGREES_PER_SECOND = 0x08;
const RANGE_4_G = 0x08;
const COUNTS_PER_DEGREE_PER_SECOND = 65.5;
const COUNTS_PER_G = 8192;

const START_UP_MS = 100;
const VIBRATION_SAMPLE_COUNT = 32;
/** Not a divisor of the mains period, so that a motor's hum does not alias to a constant. */
const VIBRATION_SAMPLE_INTERVAL_MS = 7;

type Vector = Record<'x' | 'y' | 'z', number>;

function decodeVector(data: DataView, offset: number, countsPerUnit: number): Vector {
  return {
    x: data.getInt16(offset) / countsPerUnit,
    y: data.getInt16(offset + 2) / countsPerUnit,
    z: data.getInt16(offset + 4) / countsPerUnit,
  };
}

/** Each chip's thermometer has its own scale. */
function decodeCelsius(count: number, chipId: number): number {
  if (chipId === CHIP_IDS.mpu6500) return count / 333.87 + 21;
  if (chipId === CHIP_IDS.icm20689) return count / 326.8 + 25;
  return count / 340 + 36.53;
}

function computeTiltDegrees({ x, y, z }: Vector): number {
  return (Math.atan2(Math.hypot(x, y), z) * 180) / Math.PI;
}

function computeSquaredLength({ x, y, z }: Vector): number {
  return x * x + y * y + z * z;
}

export function createMpu6050(
  options: DriverOptions<'mpu6050'>,
  context: DriverContext,
): Driver<'mpu6050'> {
  const device = new I2cDevice(options, context);
  let isConfigured = false;

  // A DS3231 clock has the same address.
  function readChipId(): number {
    const chipId = device.readRegisters(WHO_AM_I_REGISTER, 1).getUint8(0);
    if (Object.values(CHIP_IDS).includes(chipId)) return chipId;
    throw context.createFault('wrong-part', { type: 'MPU-6050' });
  }

  // The part sleeps after a loss of power, and then reports zeros without any error.
  async function ensureAwake(): Promise<void> {
    const powerMode = device.readRegisters(POWER_REGISTER, 1).getUint8(0);
    if (isConfigured && powerMode === AWAKE_WITH_GYROSCOPE_CLOCK) return;
    isConfigured = false;
    device.write([POWER_REGISTER, AWAKE_WITH_GYROSCOPE_CLOCK]);
    device.write([GYROSCOPE_CONFIG_REGISTER, RANGE_500_DEGREES_PER_SECOND]);
    device.write([ACCELEROMETER_CONFIG_REGISTER, RANGE_4_G]);
    await context.sleep(START_UP_MS);
    isConfigured = true;
  }

  async function readSample() {
    const chipId = readChipId();
    await ensureAwake();
    const data = device.readRegisters(DATA_REGISTER, DATA_BYTES);
    return {
      acceleration: decodeVector(data, DATA_OFFSETS.acceleration, COUNTS_PER_G),
      temperature: decodeCelsius(data.getInt16(DATA_OFFSETS.temperature), chipId),
      rotation: decodeVector(data, DATA_OFFSETS.rotation, COUNTS_PER_DEGREE_PER_SECOND),
    };
  }

  const measure = shareMeasurement(context, readSample, 0);

  /** The root mean square of the acceleration about its mean, which removes gravity. */
  async function readVibration(): Promise<number> {
    const mean = { x: 0, y: 0, z: 0 };
    let meanSquare = 0;
    for (let index = 0; index < VIBRATION_SAMPLE_COUNT; index++) {
      const { acceleration } = await measure();
      mean.x += acceleration.x / VIBRATION_SAMPLE_COUNT;
      mean.y += acceleration.y / VIBRATION_SAMPLE_COUNT;
      mean.z += acceleration.z / VIBRATION_SAMPLE_COUNT;
      meanSquare += computeSquaredLength(acceleration) / VIBRATION_SAMPLE_COUNT;
      await context.sleep(VIBRATION_SAMPLE_INTERVAL_MS);
    }
    return Math.sqrt(Math.max(0, meanSquare - computeSquaredLength(mean)));
  }

  return {
    methods: {
      read_acceleration: async () => new Map(Object.entries((await measure()).acceleration)),
      read_rotation: async () => new Map(Object.entries((await measure()).rotation)),
      read_tilt: async () => computeTiltDegrees((await measure()).acceleration),
      read_vibration: readVibration,
      read_temperature: async () => (await measure()).temperature,
    },
  };
}
