import { beforeEach, expect, test, vi } from 'vitest';
import { gpio, ledc } from '../bindings';
import { PwmController } from './pwm';

vi.mock('../bindings', () => ({
  gpio: { drivePin: vi.fn() },
  ledc: {
    getChannelCount: () => 6,
    configureTimer: vi.fn(),
    connectChannel: vi.fn(),
    updateChannel: vi.fn(),
    stopChannel: vi.fn(),
  },
}));

let controller;
beforeEach(() => {
  vi.clearAllMocks();
  controller = new PwmController();
});

function openOutput(pin, frequencyHz = 1000, initialDuty = 0) {
  return controller.openOutput({ pin, frequencyHz, initialDuty });
}

test('shares one timer between outputs of one frequency', () => {
  [1, 2, 3, 4, 5, 6].forEach((pin) => openOutput(pin, 50));
  expect(ledc.configureTimer).toHaveBeenCalledOnce();
});

test.each([10, 50, 9_766, 40_000])(
  'needs a clock divider from 1 to 1023 at %i Hz',
  (frequencyHz) => {
    openOutput(4, frequencyHz);
    const [, , resolutionBits] = ledc.configureTimer.mock.lastCall;
    const divider = 80_000_000 / frequencyHz / 2 ** resolutionBits;
    expect(divider).toBeGreaterThanOrEqual(1);
    expect(divider).toBeLessThan(1024);
  },
);

test('starts an output at full duty as an inverted output at duty 0', () => {
  openOutput(4, 1000, 1);
  expect(ledc.connectChannel).toHaveBeenCalledWith(0, 0, 0, 4, true);
});

test('writes the complement of the duty to an inverted output', () => {
  openOutput(4, 1000, 1).write(0.25);
  expect(ledc.updateChannel).toHaveBeenCalledWith(0, 0, 0.75 * 2 ** 13);
});

test('moves an output to a timer of its own when its frequency changes', () => {
  openOutput(4);
  openOutput(5).setFrequency(440);
  expect(ledc.configureTimer).toHaveBeenLastCalledWith(1, 440, 13);
});

test('keeps the signal of a closed output', () => {
  openOutput(4, 50, 0.075).close();
  openOutput(5);
  expect(ledc.stopChannel).not.toHaveBeenCalled();
});

test('holds the level of a closed output whose channel another output takes', () => {
  openOutput(1, 1000, 1).close();
  [2, 3, 4, 5, 6, 7].forEach((pin) => openOutput(pin));
  expect(gpio.drivePin.mock.calls).toEqual([[1, 1]]);
});

test('takes the timer of a closed output for a fifth frequency', () => {
  [1, 2, 3, 4].map((pin) => openOutput(pin, 100 * pin))[2].close();
  openOutput(5, 500);
  expect(ledc.configureTimer).toHaveBeenLastCalledWith(2, 500, 13);
});

test('refuses a fifth frequency while four are in use', () => {
  [1, 2, 3, 4].forEach((pin) => openOutput(pin, 100 * pin));
  expect(() => openOutput(5, 500)).toThrow('No PWM timer is free');
});
