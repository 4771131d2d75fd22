import { LINE_FEED, ReceiveBuffer } from '../buses/receiveBuffer';
import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { parseFixQuality, parseMotion, splitSentence } from './nmea';

const DOLLAR_SIGN = 0x24;
const MAX_SENTENCE_BYTES = 128;
/** Receivers report once a second. */
const MAX_SENTENCE_AGE_MS = 2500;
const POLL_INTERVAL_MS = 100;

interface ReceivedSentence {
  text: string;
  receivedAtMs: number;
}

export function createGps(options: DriverOptions<'gps'>, context: DriverContext): Driver<'gps'> {
  const buffer = new ReceiveBuffer(MAX_SENTENCE_BYTES);
  // Sentences are parsed when the script reads, which is far less often than they arrive.
  const latest: { RMC?: ReceivedSentence; GGA?: ReceivedSentence } = {};

  function receiveByte(byte: number): void {
    buffer.appendByte(byte);
    const line = byte === LINE_FEED ? buffer.takeLine() : null;
    if (!line?.includes(DOLLAR_SIGN)) return;
    // A receiver can send binary messages between its sentences.
    const text = String.fromCharCode(...line.subarray(line.lastIndexOf(DOLLAR_SIGN)));
    // The type follows `$` and two letters for the satellite system.
    const type = text.slice(3, 6);
    if (type === 'RMC' || type === 'GGA') {
      latest[type] = { text, receivedAtMs: context.getUptimeMs() };
    }
  }

  async function waitForSentence(type: keyof typeof latest): Promise<string> {
    for (let waitedMs = 0; waitedMs < MAX_SENTENCE_AGE_MS; waitedMs += POLL_INTERVAL_MS) {
      const sentence = latest[type];
      if (sentence && context.getUptimeMs() - sentence.receivedAtMs <= MAX_SENTENCE_AGE_MS) {
        return sentence.text;
      }
      await context.sleep(POLL_INTERVAL_MS);
    }
    throw context.createFault('part-missing');
  }

  async function readFields(type: keyof typeof latest): Promise<string[]> {
    const fields = splitSentence(await waitForSentence(type));
    if (fields) return fields;
    // A retry then waits for the next sentence.
    latest[type] = undefined;
    throw context.createFault('part-checksum-mismatch');
  }

  context.addResource(
    context.io.openUart({
      rxPin: options.rx,
      txPin: options.tx,
      baudRate: options.baud_rate,
      onReceive: (bytes) => bytes.forEach(receiveByte),
    }),
  );
  return {
    methods: {
      read_position: async () => parseMotion(await readFields('RMC')).position,
      read_speed: async () => parseMotion(await readFields('RMC')).speed,
      read_course: async () => parseMotion(await readFields('RMC')).course,
      read_altitude: async () => parseFixQuality(await readFields('GGA')).altitude,
      read_satellite_count: async () => parseFixQuality(await readFields('GGA')).satelliteCount,
    },
  };
}
