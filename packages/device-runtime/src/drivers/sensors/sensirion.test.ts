import { wireI2cPeripherals } from '@tinwire/simulator';
import { describe, expect, test } from 'vitest';

// The words of the SCD4x datasheet's example, each with its CRC. The SHT3x has the same scales.
const CO2_500_PPM = [0x01, 0xf4, 0x33];
const CELSIUS_25 = [0x66, 0x67, 0xa2];
const HUMIDITY_37 = [0x5e, 0xb9, 0x3c];
const CORRUPT_HUMIDITY = [0x5f, 0xb9, 0x3c];
/** The CRC example of both datasheets. */
const NONZERO_WORD = [0xbe, 0xef, 0x92];

describe('sht3x', () => {
  function wireSht3x(response = [...CELSIUS_25, ...HUMIDITY_37]) {
    const bench = wireI2cPeripherals('air = sht3x(bus: bus)');
    return { bench, writes: bench.attachI2cPart('air', 0x44, () => response) };
  }

  test('converts its two words', async () => {
    const { bench } = wireSht3x();
    expect(await bench.runLine('[air.read_temperature(), air.read_humidity()]')).toBe('[25, 37]');
  });

  test('measures once without clock stretching', async () => {
    const { bench, writes } = wireSht3x();
    await bench.runLine('air.read_temperature()');
    expect(writes).toEqual([[0x24, 0x00]]);
  });

  test('a flipped bit fails the checksum', async () => {
    const { bench } = wireSht3x([...CELSIUS_25, ...CORRUPT_HUMIDITY]);
    await expect(bench.runLine('air.read_humidity()')).rejects.toThrow('part-checksum-mismatch');
  });
});

describe('scd4x', () => {
  function wireScd4x(response = [...CO2_500_PPM, ...CELSIUS_25, ...HUMIDITY_37]) {
    const bench = wireI2cPeripherals('air = scd4x(bus: bus)');
    const respond = (_bytes, readCount) => (readCount === 3 ? NONZERO_WORD : response);
    return { bench, writes: bench.attachI2cPart('air', 0x62, respond) };
  }

  test('converts its three words', async () => {
    const { bench } = wireScd4x();
    const line = '[air.read_co2(), air.read_temperature(), air.read_humidity()]';
    expect(await bench.runLine(line)).toBe('[500, 25, 37]');
  });

  test('stops a measurement left from an earlier script before it starts its own', async () => {
    const { bench, writes } = wireScd4x();
    await bench.runLine('air.read_co2()');
    expect(writes.slice(0, 2)).toEqual([
      [0x3f, 0x86],
      [0x21, 0xb1],
    ]);
  });

  test('starts measuring again after the sensor has lost power', async () => {
    const bench = wireI2cPeripherals('air = scd4x(bus: bus)');
    bench.io.setReading('air', 'co2', 800);
    await bench.runLine('air.read_co2()');
    bench.resetParts();
    await bench.advanceBy(5000);
    expect(await bench.runLine('air.read_co2()')).toBe('800');
  });

  test('a flipped bit fails the checksum', async () => {
    const { bench } = wireScd4x([...CO2_500_PPM, ...CELSIUS_25, ...CORRUPT_HUMIDITY]);
    await expect(bench.runLine('air.read_co2()')).rejects.toThrow('part-checksum-mismatch');
  });
});
