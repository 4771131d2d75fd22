import { I2cDevice } from '../buses/i2cDevice';
import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';

const SHUNT_VOLTAGE_REGISTER = 0x01;
const BUS_VOLTAGE_REGISTER = 0x02;
const SHUNT_VOLTS_PER_COUNT = 10e-6;
const BUS_VOLTS_PER_COUNT = 4e-3;
const SHUNT_FULL_SCALE_COUNT = 32_000;

/**
 * Uses the power-on configuration (continuous, 32 V, ±320 mV) and no calibration register, so the
 * readings stay right after the part loses power.
 */
export function createIna219(
  options: DriverOptions<'ina219'>,
  context: DriverContext,
): Driver<'ina219'> {
  const device = new I2cDevice(options, context);

  function readVoltage(): number {
    // The low three bits are status flags.
    return (device.readRegisters(BUS_VOLTAGE_REGISTER, 2).getUint16(0) >> 3) * BUS_VOLTS_PER_COUNT;
  }

  function readCurrent(): number {
    const count = device.readRegisters(SHUNT_VOLTAGE_REGISTER, 2).getInt16(0);
    if (Math.abs(count) >= SHUNT_FULL_SCALE_COUNT) throw context.createFault('invalid-reading');
    return (count * SHUNT_VOLTS_PER_COUNT) / options.shunt_resistance;
  }

  return {
    methods: {
      read_voltage: readVoltage,
      read_current: readCurrent,
      read_power: () => readVoltage() * readCurrent(),
    },
  };
}
