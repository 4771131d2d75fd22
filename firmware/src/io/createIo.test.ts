import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { gpio, ledc, spi, uart } from '../bindings';
import { createIo } from './createIo';

vi.mock('embedded:io/digital', () => ({ default: {} }));
vi.mock('embedded:io/i2c', () => ({ default: {} }));
vi.mock('onewire', () => ({ default: {} }));
vi.mock('../system/clock', () => import('../system/testing/nodeModules'));
vi.hoisted(() => vi.stubGlobal('native', () => vi.fn()));

let io;
beforeEach(() => {
  vi.useFakeTimers().resetAllMocks();
  io = createIo();
});
afterEach(() => void vi.useRealTimers());

test('stops driving the RX pin before it opens a UART', () => {
  io.openUart({ rxPin: 4, txPin: 5, baudRate: 9_600, onReceive() {} });

  expect(gpio.resetPin).toHaveBeenCalledExactlyOnceWith(4);
  expect(gpio.resetPin).toHaveBeenCalledBefore(uart.open);
});

test('stops driving the MISO pin before it opens an SPI bus', () => {
  io.openSpiBus({ sckPin: 4, mosiPin: 5, misoPin: 6 });

  expect(gpio.resetPin).toHaveBeenCalledExactlyOnceWith(6);
  expect(gpio.resetPin).toHaveBeenCalledBefore(spi.openBus);
});

test('ends the PWM signal of the previous script on the pin of a new output', () => {
  io.openPwmOutput({ pin: 7, frequencyHz: 1_000, initialDuty: 0 }).close();

  io.openDigitalOutput({ pin: 7, initialLevel: 0 });

  expect(ledc.stopChannel).toHaveBeenCalledOnce();
});

test('ends the PWM signal of the previous script on the CS pin of an SPI device', () => {
  io.openPwmOutput({ pin: 7, frequencyHz: 1_000, initialDuty: 0 }).close();

  io.openSpiBus({ sckPin: 4, mosiPin: 5, misoPin: 6 }).openDevice({
    csPin: 7,
    frequencyHz: 1e6,
    mode: 0,
  });

  expect(ledc.stopChannel).toHaveBeenCalledOnce();
});
