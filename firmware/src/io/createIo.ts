import type { Io } from '@tinwire/device-runtime';
import { openI2cBus, openOneWireBus, openSpiBus, openUart } from './buses';
import { openCamera, openI2sOutput, openPixelOutput } from './media';
import {
  openAnalogInput,
  openDigitalInput,
  openDigitalOutput,
  openPulseCounter,
  openPulseReader,
} from './pins';
import { PwmController } from './pwm';

/** Matches `pin`, `sdaPin` and `dataPins`. */
const PIN_OPTION_PATTERN = /pins?$/i;

export function createIo(): Io {
  const pwm = new PwmController();

  /** A pin may still carry the signal of the previous script's PWM output. */
  function claimPins<Options extends object>(options: Options): Options {
    for (const [name, value] of Object.entries(options)) {
      if (!PIN_OPTION_PATTERN.test(name)) continue;
      for (const pin of [value as number | number[]].flat()) pwm.releasePin(pin);
    }
    return options;
  }

  return {
    openDigitalOutput: (options) => openDigitalOutput(claimPins(options)),
    openDigitalInput: (options) => openDigitalInput(claimPins(options)),
    openAnalogInput: (options) => openAnalogInput(claimPins(options)),
    openPwmOutput: (options) => pwm.openOutput(claimPins(options)),
    openPulseCounter: (options) => openPulseCounter(claimPins(options)),
    openPulseReader: (options) => openPulseReader(claimPins(options)),
    openI2cBus: (options) => openI2cBus(claimPins(options)),
    openSpiBus(options) {
      const bus = openSpiBus(claimPins(options));
      return { ...bus, openDevice: (deviceOptions) => bus.openDevice(claimPins(deviceOptions)) };
    },
    openUart: (options) => openUart(claimPins(options)),
    openOneWireBus: (options) => openOneWireBus(claimPins(options)),
    openPixelOutput: (options) => openPixelOutput(claimPins(options)),
    openI2sOutput: (options) => openI2sOutput(claimPins(options)),
    openCamera: (options) => openCamera(claimPins(options)),
  };
}
