import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { shareMeasurement } from './shareMeasurement';

const START_SIGNAL_US = 1100;
const TRANSMISSION_MS = 10;
/** The sensor needs this long after power-on and between two requests. */
const MIN_INTERVAL_MS = 2000;
const MAX_READING_AGE_MS = 15_000;
const BIT_COUNT = 40;
/** The line is high for about 26 µs for a 0 and 70 µs for a 1. */
const ONE_BIT_THRESHOLD_US = 48;
const SIGN_BIT = 0x8000;
const MIN_TWOS_COMPLEMENT_WORD = 0xf000;
const MAX_CELSIUS = 125;

/** The datasheet specifies a sign and a magnitude, but many sensors send two's complement. */
function decodeTenths(word: number): number {
  if (word >= MIN_TWOS_COMPLEMENT_WORD) return word - 0x10000;
  return word >= SIGN_BIT ? SIGN_BIT - word : word;
}

function decodePulses(pulses: Uint16Array, context: DriverContext) {
  if (pulses.length < BIT_COUNT) throw context.createFault('part-missing');
  // The pulses before the last 40 are the handshake.
  const bits = pulses.subarray(-BIT_COUNT);
  const getByte = (index: number) =>
    bits
      .subarray(index * 8, index * 8 + 8)
      .reduce((byte, widthUs) => byte * 2 + Number(widthUs > ONE_BIT_THRESHOLD_US), 0);

  if (((getByte(0) + getByte(1) + getByte(2) + getByte(3)) & 0xff) !== getByte(4)) {
    throw context.createFault('part-checksum-mismatch');
  }
  const humidity = ((getByte(0) << 8) | getByte(1)) / 10;
  if (humidity === 0 || humidity > 100) throw context.createFault('invalid-reading');

  const temperature = decodeTenths((getByte(2) << 8) | getByte(3)) / 10;
  if (Math.abs(temperature) > MAX_CELSIUS) throw context.createFault('invalid-reading');
  return { humidity, temperature };
}

export function createDht22(
  options: DriverOptions<'dht22'>,
  context: DriverContext,
): Driver<'dht22'> {
  const reader = context.addResource(
    context.io.openPulseReader({
      triggerPin: options.pin,
      triggerLevel: 0,
      triggerUs: START_SIGNAL_US,
      inputPin: options.pin,
    }),
  );
  let previousRequestMs = 0;

  async function sendRequest(): Promise<void> {
    await context.sleep(previousRequestMs + MIN_INTERVAL_MS - context.getUptimeMs());
    previousRequestMs = context.getUptimeMs();
    reader.trigger();
  }

  // The sensor answers with what it measured at the previous request, so an old answer is skipped.
  async function readMeasurement() {
    if (context.getUptimeMs() - previousRequestMs > MAX_READING_AGE_MS) await sendRequest();
    await sendRequest();
    await context.sleep(TRANSMISSION_MS);
    return decodePulses(reader.readPulses(), context);
  }

  const measure = shareMeasurement(context, readMeasurement, MIN_INTERVAL_MS);
  return {
    methods: {
      read_temperature: async () => (await measure()).temperature,
      read_humidity: async () => (await measure()).humidity,
    },
  };
}
