import { wirePeripherals } from '@tinwire/simulator';
import { describe, expect, test } from 'vitest';

const getDuty = (bench, pin = 4) => bench.io.getPwmSignal(pin).duty;

describe.each(['output', 'relay'])('%s', (type) => {
  test('on is a high level', async () => {
    const bench = wirePeripherals(`lamp = ${type}(pin: 4)`);
    await bench.runLine('lamp.set_state(true)');
    expect(bench.io.getPinLevel(4)).toBe(1);
  });

  test('on is a low level when inverted', async () => {
    const bench = wirePeripherals(`lamp = ${type}(pin: 4, inverted: true)`);
    await bench.runLine('lamp.set_state(true)');
    expect(bench.io.getPinLevel(4)).toBe(0);
  });

  test('toggle_state starts from the safe state', async () => {
    const bench = wirePeripherals(`lamp = ${type}(pin: 4, safe_state: true)`);
    await bench.runLine('lamp.toggle_state()');
    expect(await bench.runLine('lamp.get_state()')).toBe('false');
  });
});

describe('pwm', () => {
  test('a level is a duty cycle at the declared frequency', async () => {
    const bench = wirePeripherals('fan = pwm(pin: 4, frequency: 25000)');
    await bench.runLine('fan.set_level(25)');
    expect(bench.io.getPwmSignal(4)).toEqual({ duty: 0.25, frequencyHz: 25_000 });
  });

  test('an inverted level is the share of time that the pin is low', async () => {
    const bench = wirePeripherals('fan = pwm(pin: 4, inverted: true)');
    await bench.runLine('fan.set_level(25)');
    expect(getDuty(bench)).toBe(0.75);
  });

  test('a level above 100 is an error', async () => {
    const bench = wirePeripherals('fan = pwm(pin: 4)');
    await expect(bench.runLine('fan.set_level(255)')).rejects.toThrow('argument-too-large');
  });
});

test.each([
  [0, 1000],
  [90, 1500],
  [180, 2000],
])('a servo at %i° gets a pulse of %i µs', async (angle, pulseUs) => {
  const bench = wirePeripherals('vent = servo(pin: 4, min_pulse: 1000, max_pulse: 2000)');
  await bench.runLine(`vent.set_angle(${angle})`);
  expect(bench.io.getPwmSignal(4)).toEqual({ duty: pulseUs / 20_000, frequencyHz: 50 });
});

test.each([
  [60, [0.6, 0]],
  [-60, [0, 0.6]],
  [0, [0, 0]],
])('a motor at speed %i drives its bridge with %j', async (speed, duties) => {
  const bench = wirePeripherals('wheel = motor(in1: 4, in2: 5)');
  await bench.runLine(`wheel.set_speed(${speed})`);
  expect([getDuty(bench, 4), getDuty(bench, 5)]).toEqual(duties);
});

test('a reversing motor releases one bridge input before it drives the other', async () => {
  const bench = wirePeripherals('wheel = motor(in1: 4, in2: 5)');
  await bench.runLine('wheel.set_speed(100)');
  await bench.runLine('wheel.set_speed(-100)');
  expect(bench.getEvents('pin').slice(-2)).toMatchObject([
    { pin: 4, level: 0 },
    { pin: 5, level: 1 },
  ]);
});

describe('buzzer', () => {
  test('a tone is a square wave', () => {
    const bench = wirePeripherals('beeper = buzzer(pin: 4)');
    void bench.script.evaluateLine('beeper.play_tone(880, 200ms)');
    expect(bench.io.getPwmSignal(4)).toEqual({ duty: 0.5, frequencyHz: 880 });
  });

  test('a tone ends after its duration', async () => {
    const bench = wirePeripherals('beeper = buzzer(pin: 4)');
    await bench.runLine('beeper.play_tone(880, 200ms)');
    expect(bench.getEvents('pin').at(-1)).toMatchObject({ level: 0, uptimeMs: 200 });
  });

  test('the end of a replaced tone does not cut the newer one short', async () => {
    const bench = wirePeripherals('beeper = buzzer(pin: 4)');
    void bench.script.evaluateLine('beeper.play_tone(440, 100ms)');
    await bench.runLine('beeper.play_tone(880, 300ms)');
    expect(bench.getEvents('pin').at(-1)).toMatchObject({ level: 0, uptimeMs: 300 });
  });
});

describe.each([
  ['output(pin: 4)', 'set_state(true)', 0],
  ['relay(pin: 4, inverted: true)', 'set_state(true)', 1],
  ['pwm(pin: 4)', 'set_level(70)', 0],
  ['pwm(pin: 4, safe_state: true)', 'set_level(30)', 1],
  ['pwm(pin: 4, inverted: true)', 'set_level(70)', 1],
  ['servo(pin: 4)', 'set_angle(90)', 0],
  ['servo(pin: 4, safe_state: 0)', 'set_angle(90)', 0.025],
  ['buzzer(pin: 4)', 'play_tone(440, 1min)', 0],
  ['buzzer(pin: 4, inverted: true)', 'play_tone(440, 1min)', 1],
  ['motor(in1: 4, in2: 5)', 'set_speed(100)', 0],
])('the safe state of %s', (declaration, call, safeDuty) => {
  test('holds from the start', () => {
    expect(getDuty(wirePeripherals(`part = ${declaration}`))).toBe(safeDuty);
  });

  test('returns on Stop', () => {
    const bench = wirePeripherals(`part = ${declaration}`);
    void bench.script.evaluateLine(`part.${call}`);
    expect(getDuty(bench)).not.toBe(safeDuty);
    bench.script.stop();
    expect(getDuty(bench)).toBe(safeDuty);
  });
});
