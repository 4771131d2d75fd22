import type { Io } from '@tinwire/device-runtime';
import type { SimulatedChip } from './simulatedChip';

type Media = Pick<Io, 'openPixelOutput' | 'openI2sOutput' | 'openCamera'>;

const I2S_BUFFER_MS = 100;
const CAMERA_CHUNK_BYTES = 1024;

export function createMedia({ clock, pins, circuit }: SimulatedChip): Media {
  return {
    openPixelOutput: ({ pin }) => ({
      close: pins.claimPins([pin]).close,
      write: (bytes) => circuit.findParts('pixels', pin)[0]?.receiveFrame([...bytes]),
    }),

    openI2sOutput(options) {
      const { bclkPin, lrclkPin, dataPin, mclkPin, sampleRateHz, channelCount } = options;
      let drainedAtMs = 0;
      return {
        close: pins.claimPins([bclkPin, lrclkPin, dataPin, mclkPin]).close,
        write(samples, gain) {
          const queuedMs = Math.max(0, drainedAtMs - clock.getUptimeMs());
          const freeFrameCount = Math.floor(((I2S_BUFFER_MS - queuedMs) * sampleRateHz) / 1000);
          const accepted = samples.subarray(0, Math.max(0, freeFrameCount) * channelCount);
          const acceptedMs = (accepted.length * 1000) / channelCount / sampleRateHz;
          drainedAtMs = clock.getUptimeMs() + queuedMs + acceptedMs;
          const [amplifier] = circuit.findParts('i2s', dataPin);
          amplifier?.receiveSamples([...accepted.map((sample) => sample * gain)], options);
          return accepted.length;
        },
      };
    },

    openCamera: ({ sdaPin, sclPin, dataPins, width, height }) => ({
      close: pins.claimPins([sdaPin, sclPin, ...dataPins]).close,
      capture(onChunk) {
        const jpeg = circuit.findParts('camera', sdaPin)[0]?.captureJpeg(width, height);
        if (!jpeg) return false;
        for (let offset = 0; offset < jpeg.length; offset += CAMERA_CHUNK_BYTES) {
          onChunk(new Uint8Array(jpeg.slice(offset, offset + CAMERA_CHUNK_BYTES)));
        }
        return true;
      },
    }),
  };
}
