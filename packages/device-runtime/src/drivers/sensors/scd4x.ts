import { I2cDevice } from '../buses/i2cDevice';
import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { convertClimateWords, readWords } from './sensirion';
import { shareMeasurement } from './shareMeasurement';

const START_PERIODIC_COMMAND = [0x21, 0xb1];
const STOP_PERIODIC_COMMAND = [0x3f, 0x86];
const GET_DATA_READY_COMMAND = [0xe4, 0xb8];
const READ_MEASUREMENT_COMMAND = [0xec, 0x05];
const DATA_READY_MASK = 0x07ff;

const COMMAND_MS = 2;
const STOP_MS = 510;
const MEASUREMENT_PERIOD_MS = 5000;
const POLL_INTERVAL_MS = 250;
const DATA_READY_TIMEOUT_MS = 6000;

export function createScd4x(
  options: DriverOptions<'scd4x'>,
  context: DriverContext,
): Driver<'scd4x'> {
  const device = new I2cDevice(options, context);
  let isMeasuring = false;

  async function sendQuery(command: number[], wordCount: number) {
    device.write(command);
    await context.sleep(COMMAND_MS);
    return readWords(device, wordCount, context);
  }

  // The sensor keeps measuring while the board restarts, and refuses a second start command.
  async function restartMeasuring(): Promise<void> {
    device.write(STOP_PERIODIC_COMMAND);
    await context.sleep(STOP_MS);
    device.write(START_PERIODIC_COMMAND);
  }

  async function waitForData(): Promise<void> {
    for (let waitedMs = 0; waitedMs <= DATA_READY_TIMEOUT_MS; waitedMs += POLL_INTERVAL_MS) {
      const getWord = await sendQuery(GET_DATA_READY_COMMAND, 1);
      if (getWord(0) & DATA_READY_MASK) return;
      await context.sleep(POLL_INTERVAL_MS);
    }
    throw context.createFault('invalid-reading');
  }

  async function readMeasurement() {
    if (!isMeasuring) await restartMeasuring();
    // After a fault the sensor may have lost power, so the next read starts it again.
    isMeasuring = false;
    await waitForData();
    isMeasuring = true;
    const getWord = await sendQuery(READ_MEASUREMENT_COMMAND, 3);
    return { co2: getWord(0), ...convertClimateWords(getWord(1), getWord(2)) };
  }

  const measure = shareMeasurement(
    context,
    readMeasurement,
    MEASUREMENT_PERIOD_MS - POLL_INTERVAL_MS,
  );
  return {
    methods: {
      read_co2: async () => (await measure()).co2,
      read_temperature: async () => (await measure()).temperature,
      read_humidity: async () => (await measure()).humidity,
    },
  };
}
