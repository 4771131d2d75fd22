import type { PeripheralType } from '@tinwire/language/board';
import { createI2c } from './buses/i2c';
import { createSpi } from './buses/spi';
import { createUart } from './buses/uart';
import { createLedMatrix } from './displays/ledMatrix';
import { createLedStrip } from './displays/ledStrip';
import { createMax7219 } from './displays/max7219';
import { createSsd1306 } from './displays/ssd1306';
import { createSt7789 } from './displays/st7789';
import type { Driver, DriverOptions } from './driver';
import type { DriverContext } from './driverContext';
import { createCamera } from './media/camera';
import { createSpeaker } from './media/speaker';
import { createAnalog } from './pins/analog';
import { createBuzzer } from './pins/buzzer';
import { createCounter } from './pins/counter';
import { createButton, createInput } from './pins/input';
import { createMotor } from './pins/motor';
import { createPwm } from './pins/pwm';
import { createOutput, createRelay } from './pins/relay';
import { createServo } from './pins/servo';
import { createAht20 } from './sensors/aht20';
import { createBh1750 } from './sensors/bh1750';
import { createBme280 } from './sensors/bme280';
import { createDht22 } from './sensors/dht22';
import { createDs18b20 } from './sensors/ds18b20';
import { createGps } from './sensors/gps';
import { createHcsr04 } from './sensors/hcsr04';
import { createIna219 } from './sensors/ina219';
import { createMax31855 } from './sensors/max31855';
import { createMpu6050 } from './sensors/mpu6050';
import { createScd4x } from './sensors/scd4x';
import { createSht3x } from './sensors/sht3x';

type DriverFactories = {
  [Type in PeripheralType]: (options: DriverOptions<Type>, context: DriverContext) => Driver<Type>;
};

/** A peripheral type that is in the catalog but not here fails the type check. */
export const DRIVER_FACTORIES: DriverFactories = {
  output: createOutput,
  relay: createRelay,
  pwm: createPwm,
  servo: createServo,
  buzzer: createBuzzer,
  motor: createMotor,
  input: createInput,
  button: createButton,
  counter: createCounter,
  analog: createAnalog,
  i2c: createI2c,
  spi: createSpi,
  uart: createUart,
  bme280: createBme280,
  sht3x: createSht3x,
  aht20: createAht20,
  bh1750: createBh1750,
  scd4x: createScd4x,
  ina219: createIna219,
  mpu6050: createMpu6050,
  max31855: createMax31855,
  ds18b20: createDs18b20,
  dht22: createDht22,
  hcsr04: createHcsr04,
  gps: createGps,
  ssd1306: createSsd1306,
  st7789: createSt7789,
  led_strip: createLedStrip,
  led_matrix: createLedMatrix,
  max7219: createMax7219,
  speaker: createSpeaker,
  camera: createCamera,
};
