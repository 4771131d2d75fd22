import type { DigitalOutput, I2sOutput } from '../../hardware/io';
import type { Timer } from '../../hardware/system';
import { I2cDevice } from '../buses/i2cDevice';
import type { Driver, DriverOptions } from '../driver';
import type { DriverContext } from '../driverContext';
import { initializeEs8311 } from './es8311';
import { type AudioFormat, createTone, type Sound } from './sound';
import { openWavFile } from './wavFile';

const REFILL_INTERVAL_MS = 20;
/** Outlasts the output's buffer, and the rests of a melody, in which a restart would pop. */
const IDLE_TIMEOUT_MS = 2000;

class Speaker {
  private stream?: AudioFormat & { output: I2sOutput };
  private readonly amplifier?: DigitalOutput;
  private idleTimer?: Timer;
  /** Null ends the playback in progress, and so does another sound. */
  private currentSound: Sound | null = null;
  private volume: number;

  constructor(
    private readonly options: DriverOptions<'speaker'>,
    private readonly context: DriverContext,
  ) {
    this.volume = options.volume;
    if (options.amplifier !== null) {
      this.amplifier = context.addResource(
        context.io.openDigitalOutput({ pin: options.amplifier, initialLevel: 0 }),
      );
    }
  }

  setVolume(volume: number): void {
    this.volume = volume;
  }

  /** Resolves when the sound has ended or was interrupted. */
  async playSound(sound: Sound): Promise<void> {
    this.idleTimer?.cancel();
    this.currentSound = sound;
    try {
      if (!this.stream) await this.initializeCodec();
      if (this.currentSound === sound) await this.writeSound(sound, this.openOutput(sound));
    } finally {
      if (this.currentSound === sound) {
        this.idleTimer = this.context.setTimeout(() => this.turnOff(), IDLE_TIMEOUT_MS);
      }
    }
  }

  turnOff(): void {
    this.currentSound = null;
    this.amplifier?.write(0);
    this.closeOutput();
  }

  private async initializeCodec(): Promise<void> {
    const { bus, address, mclk } = this.options;
    if (!bus) return;
    const codec = new I2cDevice({ bus, address }, this.context);
    await initializeEs8311(codec, mclk === null ? 'bclk' : 'mclk', this.context);
  }

  private openOutput({ sampleRateHz, channelCount }: AudioFormat): I2sOutput {
    if (this.stream?.sampleRateHz === sampleRateHz && this.stream.channelCount === channelCount) {
      return this.stream.output;
    }
    this.closeOutput();
    const { bclk: bclkPin, lrclk: lrclkPin, dout: dataPin, mclk: mclkPin } = this.options;
    const format = { sampleRateHz, channelCount };
    const output = this.context.io.openI2sOutput({
      bclkPin,
      lrclkPin,
      dataPin,
      mclkPin,
      ...format,
    });
    this.stream = { ...format, output };
    this.amplifier?.write(1);
    return output;
  }

  private closeOutput(): void {
    this.stream?.output.close();
    this.stream = undefined;
  }

  private async writeSound(sound: Sound, output: I2sOutput): Promise<void> {
    const startMs = this.context.getUptimeMs();
    let offset = 0;
    let samples = sound.readSamples(offset);
    while (samples.length > 0) {
      // Loudness is heard roughly as the square root of the amplitude.
      const acceptedCount = output.write(samples, (this.volume / 100) ** 2);
      const isBufferFull = acceptedCount < samples.length;
      offset += acceptedCount;
      await this.context.sleep(isBufferFull ? REFILL_INTERVAL_MS : 0);
      if (this.currentSound !== sound) return;
      samples = isBufferFull ? samples.subarray(acceptedCount) : sound.readSamples(offset);
    }
    const durationMs = (offset * 1000) / sound.channelCount / sound.sampleRateHz;
    await this.context.sleep(Math.max(0, startMs + durationMs - this.context.getUptimeMs()));
  }
}

export function createSpeaker(
  options: DriverOptions<'speaker'>,
  context: DriverContext,
): Driver<'speaker'> {
  const speaker = new Speaker(options, context);
  return {
    methods: {
      play_tone: (frequencyHz, durationMs) =>
        speaker.playSound(createTone(frequencyHz, durationMs)),
      play_file: (path) => speaker.playSound(openWavFile(context.files, path)),
      set_volume: (volume) => speaker.setVolume(volume),
      turn_off: () => speaker.turnOff(),
    },
    enterSafeState: () => speaker.turnOff(),
  };
}
