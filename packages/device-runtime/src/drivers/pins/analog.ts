import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';

const SUPPLY_VOLTAGE = 3.3;
/** Single conversions of the ESP32's ADC are noisy. */
const SAMPLE_COUNT = 8;

export function createAnalog(
  options: DriverOptions<'analog'>,
  context: DriverContext,
): Driver<'analog'> {
  const input = context.addResource(context.io.openAnalogInput({ pin: options.pin }));

  function readVoltage(): number {
    let sum = 0;
    for (let index = 0; index < SAMPLE_COUNT; index++) sum += input.readVoltage();
    return sum / SAMPLE_COUNT;
  }

  return {
    methods: {
      read_voltage: readVoltage,
      read_level: () => Math.min(100, (readVoltage() / SUPPLY_VOLTAGE) * 100),
    },
  };
}
