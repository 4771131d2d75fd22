import { wirePeripherals } from '@tinwire/simulator';
import { expect, test } from 'vitest';

function readDistance(echoUs) {
  const bench = wirePeripherals('sonar = hcsr04(trigger: 4, echo: 5)');
  bench.io.attachPart('sonar', { kind: 'pulses', pin: 5, emitPulses: () => [echoUs] });
  return bench.readValue('sonar.read_distance()');
}

test('58 µs of echo are one centimetre', async () => {
  expect(await readDistance(5800)).toBe(100);
});

test('nothing in range is null without a fault', async () => {
  expect(await readDistance(38_000)).toBeNull();
});
