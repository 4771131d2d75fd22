import type { Clock } from '@tinwire/device-runtime';
import type { PeripheralConfig } from '@tinwire/language/board';
import type { ReadQuantity } from '../readings';
import { createBme280 } from './bme280';
import { createCamera } from './camera';
import {
  createAht20,
  createBh1750,
  createIna219,
  createMpu6050,
  createScd4x,
  createSht3x,
} from './i2cSensors';
import {
  createDht22,
  createDs18b20,
  createGps,
  createHcsr04,
  createMax31855,
} from './otherSensors';
import type { I2cTransfer, Part } from './part';

interface PartContext {
  /** The declaration of the bus that the part is on. */
  bus: PeripheralConfig | undefined;
  read: ReadQuantity;
  clock: Clock;
}

/** Returns the part that a declaration describes, or null when nothing answers on its pins. */
export function createPart(
  { type, options }: PeripheralConfig,
  { bus, read, clock }: PartContext,
): Part | null {
  const pin = Number(options.pin);
  const createI2cPart = (transfer: I2cTransfer): Part => ({
    kind: 'i2c',
    pin: Number(bus?.options.sda),
    address: Number(options.address),
    transfer,
  });

  switch (type) {
    case 'bme280':
      return createI2cPart(createBme280(read));
    case 'sht3x':
      return createI2cPart(createSht3x(read, clock));
    case 'aht20':
      return createI2cPart(createAht20(read, clock));
    case 'bh1750':
      return createI2cPart(createBh1750(read));
    case 'scd4x':
      return createI2cPart(createScd4x(read, clock));
    case 'ina219':
      return createI2cPart(createIna219(read, Number(options.shunt_resistance)));
    case 'mpu6050':
      return createI2cPart(createMpu6050(read));
    case 'ssd1306':
    case 'speaker':
      return bus ? createI2cPart(() => []) : null;
    case 'max31855':
      return createMax31855(Number(options.cs), read);
    case 'ds18b20':
      return createDs18b20(pin, read);
    case 'dht22':
      return createDht22(pin, read);
    case 'hcsr04':
      return createHcsr04(Number(options.echo), read);
    case 'gps':
      return createGps(Number(options.rx), read);
    case 'input':
      return { kind: 'digital', pin, idleLevel: options.inverted ? 1 : 0 };
    case 'analog':
      return { kind: 'analog', pin, getVoltage: () => read('pinVoltage') };
    case 'counter':
      return { kind: 'counter', pin, getFrequencyHz: () => read('frequency') };
    case 'camera':
      return createCamera(Number(options.sda));
    default:
      return null;
  }
}
