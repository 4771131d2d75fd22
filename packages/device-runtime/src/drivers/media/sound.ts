export interface AudioFormat {
  sampleRateHz: number;
  channelCount: number;
}

export interface Sound extends AudioFormat {
  /** Returns some of the interleaved samples from `offset` on, and none at the end. */
  readSamples(offset: number): Int16Array;
}

const TONE_SAMPLE_RATE_HZ = 22_050;
const TONE_AMPLITUDE = 0x7fff;
/** Keeps the rounding of the loop's length below 0.1% of the pitch. */
const MIN_LOOP_LENGTH = 512;

/** Repeats a loop of whole cycles, because a board cannot compute a sine for each sample. */
export function createTone(frequencyHz: number, durationMs: number): Sound {
  const cycleCount = Math.ceil((MIN_LOOP_LENGTH * frequencyHz) / TONE_SAMPLE_RATE_HZ);
  const length = Math.round((cycleCount * TONE_SAMPLE_RATE_HZ) / frequencyHz);
  const loop = new Int16Array(length).map(
    (_, index) => TONE_AMPLITUDE * Math.sin((2 * Math.PI * cycleCount * index) / length),
  );
  // A tone that ends within a cycle clicks.
  const totalCycleCount = Math.max(1, Math.round((frequencyHz * durationMs) / 1000));
  const sampleCount = Math.round((totalCycleCount * length) / cycleCount);
  return {
    sampleRateHz: TONE_SAMPLE_RATE_HZ,
    channelCount: 1,
    readSamples: (offset) =>
      loop.subarray(offset % length, (offset % length) + sampleCount - offset),
  };
}
