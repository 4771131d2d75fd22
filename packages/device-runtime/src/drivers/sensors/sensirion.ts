import { toDataView } from '../buses/bytes';
import type { I2cDevice } from '../buses/i2cDevice';
import type { DriverContext } from '../driverContext';
import { computeCrc8 } from './crc';

/** A 16-bit word is followed by its CRC. */
const BYTES_PER_WORD = 3;
const FULL_SCALE = 0xffff;

/** Reads and verifies `wordCount` words, and returns a function that gives a word by its index. */
export function readWords(
  device: I2cDevice,
  wordCount: number,
  context: DriverContext,
): (index: number) => number {
  const bytes = device.read(wordCount * BYTES_PER_WORD);
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_WORD) {
    if (computeCrc8(bytes.subarray(offset, offset + 2)) !== bytes[offset + 2]) {
      throw context.createFault('part-checksum-mismatch');
    }
  }
  return (index) => toDataView(bytes).getUint16(index * BYTES_PER_WORD);
}

export function convertClimateWords(temperatureWord: number, humidityWord: number) {
  return {
    temperature: -45 + (175 * temperatureWord) / FULL_SCALE,
    humidity: (100 * humidityWord) / FULL_SCALE,
  };
}
