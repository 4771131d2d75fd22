import { BUS_PERIPHERALS } from './buses';
import { DISPLAY_PERIPHERALS } from './displays';
import { I2C_SENSOR_PERIPHERALS } from './i2cSensors';
import { INPUT_PERIPHERALS } from './inputs';
import { MEDIA_PERIPHERALS } from './media';
import { OTHER_SENSOR_PERIPHERALS } from './otherSensors';
import { OUTPUT_PERIPHERALS } from './outputs';

export const PERIPHERALS = {
  ...OUTPUT_PERIPHERALS,
  ...INPUT_PERIPHERALS,
  ...BUS_PERIPHERALS,
  ...I2C_SENSOR_PERIPHERALS,
  ...OTHER_SENSOR_PERIPHERALS,
  ...DISPLAY_PERIPHERALS,
  ...MEDIA_PERIPHERALS,
};

export type PeripheralType = keyof typeof PERIPHERALS;
