import type { Clock } from '@tinwire/device-runtime';
import type { PeripheralConfig } from '@tinwire/language/board';
import type { ReadQuantity } from '../readings';
import { createAht20 } from './aht20';
import { createBh1750 } from './bh1750';
import { createBme280 } from './bme280';
import { createCamera } from './camera';
import { createDht22 } from './dht22';
import { createDs18b20 } from './ds18b20';
import { createGps } from './gps';
import { createHcsr04 } from './hcsr04';
import { createIna219 } from './ina219';
import { createMax31855 } from './max31855';
import { createMpu6050 } from './mpu6050';
import type { I2cTransfer, Part } from './part';
import { createScd4x, createSht3x } from './sensirion';

interface PartContext {
  /** The declaration of the bus that the part is on. */
  bus: PeripheralConfig | undefined;
  readQuantity: ReadQuantity;
  clock: Clock;
}

/** Returns the part that a declaration describes, or null when nothing answers on its pins. */
export function createPart(
  { type, options }: PeripheralConfig,
  { bus, readQuantity, clock }: PartContext,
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
      return createI2cPart(createBme280(readQuantity));
    case 'sht3x':
      return createI2cPart(createSht3x(readQuantity, clock));
    case 'aht20':
      return createI2cPart(createAht20(readQuantity, clock));
    case 'bh1750':
      return createI2cPart(createBh1750(readQuantity));
    case 'scd4x':
      return createI2cPart(createScd4x(readQuantity, clock));
    case 'ina219':
      return createI2cPart(createIna219(readQuantity, Number(options.shunt_resistance)));
    case 'mpu6050':
      return createI2cPart(createMpu6050(readQuantity));
    case 'ssd1306':
    case 'speaker':
      return bus ? createI2cPart(() => []) : null;
    case 'max31855':
      return createMax31855(Number(options.cs), readQuantity);
    case 'ds18b20':
      return createDs18b20(pin, readQuantity);
    case 'dht22':
      return createDht22(pin, readQuantity);
    case 'hcsr04':
      return createHcsr04(Number(options.echo), readQuantity);
    case 'gps':
      return createGps(Number(options.rx), readQuantity);
    case 'input':
      return { kind: 'digital', pin, idleLevel: options.inverted ? 1 : 0 };
    case 'analog':
      return { kind: 'analog', pin, getVoltage: () => readQuantity('pinVoltage') };
    case 'counter':
      return { kind: 'counter', pin, getFrequencyHz: () => readQuantity('frequency') };
    case 'camera':
      return createCamera(Number(options.sda));
    default:
      return null;
  }
}
