import { startSimulation, wirePeripherals } from '@tinwire/simulator';
import { expect, test } from 'vitest';

const AIR = 'air = dht22(pin: 4)';
const HANDSHAKE_US = 80;
const DATASHEET_FRAME = '028C015FEE';

function encodeFrame(hexFrame) {
  const bits = [...parseInt(hexFrame, 16).toString(2).padStart(40, '0')];
  return [HANDSHAKE_US, ...bits.map((bit) => (bit === '1' ? 70 : 27))];
}

function readPulses(pulses) {
  const bench = wirePeripherals(AIR);
  bench.io.attachPart('air', { kind: 'pulses', pin: 4, emitPulses: () => pulses });
  return bench.runLine('[air.read_humidity(), air.read_temperature()]');
}

test.each([
  ["the datasheet's example", DATASHEET_FRAME, '[65.2, 35.1]'],
  ["the datasheet's frost, as sign and magnitude", '028C806573', '[65.2, -10.1]'],
  ["frost as two's complement", '0233FFF72B', '[56.3, -0.9]'],
])('decodes %s', async (_name, hexFrame, expected) => {
  expect(await readPulses(encodeFrame(hexFrame))).toBe(expected);
});

test.each([
  ['a flipped bit', encodeFrame('028D015FEE'), 'part-checksum-mismatch'],
  ['a frame of zeros', encodeFrame('0000000000'), 'invalid-reading'],
  ['the frame of a DHT11', encodeFrame('350018004D'), 'invalid-reading'],
  ['a truncated frame', encodeFrame(DATASHEET_FRAME).slice(0, 30), 'part-missing'],
])('%s is a fault', async (_cause, pulses, code) => {
  await expect(readPulses(pulses)).rejects.toThrow(code);
});

async function listRequestSeconds(period, durationMs) {
  const source = `config\n${AIR}\nend\nevery ${period}\nair.read_humidity()\nend`;
  const simulation = await startSimulation(source);
  const seconds = [];
  const emitPulses = () => {
    seconds.push(Math.floor(simulation.clock.getUptimeMs() / 1000));
    return encodeFrame(DATASHEET_FRAME);
  };
  simulation.io.attachPart('air', { kind: 'pulses', pin: 4, emitPulses });
  await simulation.advanceBy(durationMs);
  return seconds;
}

test('the sensor gets two seconds after power-on and between requests', async () => {
  expect(await listRequestSeconds('100ms', 7000)).toEqual([2, 4, 6]);
});

test('after a long pause the sensor is asked twice, because its first answer is old', async () => {
  expect(await listRequestSeconds('1min', 90_000)).toEqual([2, 60, 62]);
});
