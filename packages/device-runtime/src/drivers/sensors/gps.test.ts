import { wirePeripherals } from '@tinwire/simulator';
import { expect, test } from 'vitest';

const RECEIVER = 'receiver = gps(rx: 18)';
// The customary NMEA 0183 example sentences.
const RMC = '$GPRMC,123519,A,4807.038,N,01131.000,E,022.4,084.4,230394,003.1,W*6A\r\n';
const GGA = '$GPGGA,123519,4807.038,N,01131.000,E,1,08,0.9,545.4,M,46.9,M,,*47\r\n';

function wireReceiver(emitText) {
  const bench = wirePeripherals(RECEIVER);
  bench.io.attachPart('receiver', { kind: 'uart', pin: 18, emitText });
  return bench;
}

test.each([
  ['position', '(48.1173, 11.516667)'],
  ['speed', '41.48'],
  ['course', '84.4'],
  ['altitude', '545.4'],
  ['satellite_count', '8'],
])('the %s of the example sentences is %s', async (quantity, expected) => {
  const bench = wireReceiver(() => RMC + GGA);
  expect(await bench.runLine(`receiver.read_${quantity}()`)).toBe(expected);
});

test('south and west are negative', async () => {
  const bench = wirePeripherals(RECEIVER);
  bench.io.setReading('receiver', 'latitude', -22.95);
  bench.io.setReading('receiver', 'longitude', -43.21);
  expect(await bench.runLine('receiver.read_position()')).toBe('(-22.95, -43.21)');
});

test('a sentence may arrive in pieces', async () => {
  const pieces = [RMC.slice(0, 30), RMC.slice(30)];
  expect(await wireReceiver(() => pieces.shift()).runLine('receiver.read_course()')).toBe('84.4');
});

test('binary messages between the sentences are skipped', async () => {
  const bench = wireReceiver(() => `\xb5\x62\x01\x07\x00${RMC}`);
  expect(await bench.runLine('receiver.read_course()')).toBe('84.4');
});

test.each(['position', 'speed', 'altitude'])(
  'without a fix the %s is null and no fault',
  async (quantity) => {
    const bench = wirePeripherals(RECEIVER);
    bench.io.setReading('receiver', 'satelliteCount', 2);
    expect(await bench.readValue(`receiver.read_${quantity}()`)).toBeNull();
  },
);

test('a changed digit fails the checksum', async () => {
  const bench = wireReceiver(() => RMC.replace('4807', '4907'));
  await expect(bench.runLine('receiver.read_position()')).rejects.toThrow('part-checksum-mismatch');
});
