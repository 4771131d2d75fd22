import type { I2cDevice } from '../buses/i2cDevice';
import type { DriverContext } from '../driverContext';

const RESET_REGISTER = 0x00;
const RESET_ALL = 0x1f;
const RESET_MS = 20;

/**
 * Sets the codec up for 16-bit playback. It needs an internal clock of 256 times the sample rate:
 * MCLK as it is, or else the bit clock (32 times the rate) multiplied by 8. The settings therefore
 * hold for every sample rate.
 */
export async function initializeEs8311(
  device: I2cDevice,
  clockSource: 'mclk' | 'bclk',
  context: DriverContext,
): Promise<void> {
  device.write([RESET_REGISTER, RESET_ALL]);
  await context.sleep(RESET_MS);
  const hasMclk = clockSource === 'mclk';
  const settings = [
    [RESET_REGISTER, 0x00], // Release the reset
    [RESET_REGISTER, 0x80], // Power on, as an I2S slave
    [0x01, hasMclk ? 0x3f : 0xbf], // All clocks on; bit 7 takes them from the bit clock
    [0x02, hasMclk ? 0x00 : 0x18], // Clock multiplier: 1 or 8
    [0x04, 0x10], // DAC oversampling
    [0x05, 0x00], // ADC and DAC clock dividers: 1
    [0x09, 0x0c], // Input: I2S, 16 bits
    [0x0d, 0x01], // Analog circuits on
    [0x12, 0x00], // DAC on
    [0x13, 0x10], // Output driver on
    [0x32, 0xbf], // DAC volume: 0 dB
    [0x37, 0x08], // Equalizer bypassed
  ];
  for (const setting of settings) device.write(setting);
}
