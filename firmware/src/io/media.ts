import type {
  Camera,
  CameraOptions,
  I2sOutput,
  I2sOutputOptions,
  PixelOutput,
  PixelOutputOptions,
} from '@tinwire/device-runtime';
import { camera, i2s, NO_PIN, pixels } from '../bindings';

export function openPixelOutput({ pin }: PixelOutputOptions): PixelOutput {
  const strip = pixels.open(pin);
  return { write: (bytes) => pixels.write(strip, bytes), close: () => pixels.close(strip) };
}

export function openI2sOutput(options: I2sOutputOptions): I2sOutput {
  const { sampleRateHz, bclkPin, lrclkPin, dataPin, mclkPin, channelCount } = options;
  const channel = i2s.open(sampleRateHz, bclkPin, lrclkPin, dataPin, mclkPin ?? NO_PIN);
  return {
    // The engine passes only arrays of bytes to C.
    write: ({ buffer, byteOffset, byteLength }, gain) =>
      i2s.write(channel, new Uint8Array(buffer, byteOffset, byteLength), channelCount, gain),
    close: () => i2s.close(channel),
  };
}

export function openCamera(options: CameraOptions): Camera {
  const pins = Int8Array.of(
    options.sdaPin,
    options.sclPin,
    options.xclkPin,
    options.pclkPin,
    options.vsyncPin,
    options.hrefPin,
    options.powerDownPin ?? NO_PIN,
    options.resetPin ?? NO_PIN,
    ...options.dataPins,
  );
  const startCamera = () => camera.start(pins, options.width, options.height);
  // Starting early lets the exposure settle before the first capture.
  let isRunning = startCamera();
  return {
    capture(onChunk) {
      isRunning ||= startCamera();
      return isRunning && camera.captureFrame((buffer) => onChunk(new Uint8Array(buffer)));
    },
    close() {
      if (isRunning) camera.stop();
    },
  };
}
