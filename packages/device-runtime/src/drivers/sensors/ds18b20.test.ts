import { startSimulation, wirePeripherals } from '@tinwire/simulator';
import { describe, expect, test } from 'vitest';
import { computeOneWireCrc } from './crc';

const PROBE = 'probe = ds18b20(pin: 4)';
const POWER_ON_SCRATCHPAD = [0x50, 0x05, 0x4b, 0x46, 0x7f, 0xff, 0x0c, 0x10, 0x1c];
const SCRATCHPAD_23_125 = [0x72, 0x01, 0x4b, 0x46, 0x7f, 0xff, 0x0e, 0x10, 0x57];
const PROBE_ID = '28FF4C1A0B0000A5';

function attachProbe(simulation, name, scratchpad) {
  const romCode = [...Buffer.from(PROBE_ID, 'hex')];
  simulation.io.attachPart(name, { kind: 'oneWire', pin: 4, romCode, transfer: () => scratchpad });
  return simulation;
}

function readTemperature(scratchpad) {
  const bench = attachProbe(wirePeripherals(PROBE), 'probe', scratchpad);
  return bench.readValue('probe.read_temperature()');
}

// The datasheet's table of temperature and data.
test.each([
  [125, 0x07d0],
  [85, 0x0550],
  [25.0625, 0x0191],
  [0, 0x0000],
  [-10.125, 0xff5e],
  [-55, 0xfc90],
])('decodes %f °C', async (expected, word) => {
  const bytes = [word & 0xff, word >> 8, 0x4b, 0x46, 0x7f, 0xff, 0x10 - (word & 0x0f), 0x10];
  expect(await readTemperature([...bytes, computeOneWireCrc(bytes)])).toBe(expected);
});

test.each([
  ['the 85 °C of a probe that has just powered on', POWER_ON_SCRATCHPAD, 'invalid-reading'],
  ['a flipped bit', SCRATCHPAD_23_125.with(0, 0x73), 'part-checksum-mismatch'],
  ['a line that is stuck low', Array(9).fill(0), 'part-checksum-mismatch'],
])('%s is a fault', async (_cause, scratchpad, code) => {
  await expect(readTemperature(scratchpad)).rejects.toThrow(code);
});

describe('with two probes on one pin', () => {
  const wireProbes = () => attachProbe(wirePeripherals(PROBE), 'second', SCRATCHPAD_23_125);

  test('scan_probes lists both', async () => {
    const ids = JSON.parse(await wireProbes().runLine('probe.scan_probes()'));
    expect(ids).toEqual([expect.stringMatching(/^28[0-9A-F]{14}$/), PROBE_ID]);
  });

  test('an id in either letter case selects a probe', async () => {
    const call = `probe.read_temperature("${PROBE_ID.toLowerCase()}")`;
    expect(await wireProbes().readValue(call)).toBe(23.125);
  });

  test('a read without an id is a fault', async () => {
    await expect(wireProbes().runLine('probe.read_temperature()')).rejects.toThrow(
      'multiple-probes',
    );
  });

  test('a missing probe raises an alert although the other one answers', async () => {
    const source = `config\n${PROBE}\nend
      every 5s
        probe.read_temperature(probe.scan_probes()[0])
        probe.read_temperature("${PROBE_ID}")
      end`;
    const simulation = await startSimulation(source, { durationMs: 300_000 });
    expect(simulation.getEvents('alert')).toMatchObject([{ kind: 'sensor_fault', key: 'probe' }]);
  });
});
