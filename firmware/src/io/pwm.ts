import type { PwmOutput, PwmOutputOptions } from '@tinwire/device-runtime';
import { gpio, ledc } from '../bindings';

const CLOCK_HZ = 80_000_000;
/** Enough to divide the clock down to 10 Hz. At 14 bits the S3 and the C3 overflow at full duty. */
const MAX_RESOLUTION_BITS = 13;
const TIMER_INDEXES = [0, 1, 2, 3];

interface Channel {
  index: number;
  pin: number;
  timerIndex: number;
  frequencyHz: number;
  duty: number;
  /** A new channel is low until its timer's next period, so one that must start high is inverted. */
  isInverted: boolean;
  isClosed: boolean;
}

/** Shares the LEDC channels and timers. Channels of one frequency use one timer. */
export class PwmController {
  private channels: Channel[] = [];

  openOutput({ pin, frequencyHz, initialDuty }: PwmOutputOptions): PwmOutput {
    const timerIndex = this.acquireTimer(frequencyHz);
    const index = this.acquireChannelIndex();
    const isInverted = initialDuty === 1;
    const channel = {
      index,
      pin,
      timerIndex,
      frequencyHz,
      duty: initialDuty,
      isInverted,
      isClosed: false,
    };
    ledc.connectChannel(index, timerIndex, getDutyTicks(channel), pin, isInverted);
    this.channels.push(channel);
    return new ChannelOutput(this, channel);
  }

  /** Ends the signal that a closed output has left on `pin`. */
  releasePin(pin: number): void {
    const channel = this.channels.find((channel) => channel.pin === pin && channel.isClosed);
    if (channel) this.releaseChannel(channel);
  }

  /** Returns the index of a timer that runs at `frequencyHz`. `movingChannel` gives up its own. */
  acquireTimer(frequencyHz: number, movingChannel?: Channel): number {
    const channels = this.channels.filter((channel) => channel !== movingChannel);
    const match = channels.find((channel) => channel.frequencyHz === frequencyHz);
    if (match) return match.timerIndex;

    const freeIndex = TIMER_INDEXES.find((index) =>
      channels.every(({ timerIndex }) => timerIndex !== index),
    );
    if (freeIndex === undefined) {
      this.releaseOldestClosedChannel(`No PWM timer is free for frequencyHz ${frequencyHz}`);
      return this.acquireTimer(frequencyHz, movingChannel);
    }
    ledc.configureTimer(freeIndex, Math.round(frequencyHz), getResolutionBits(frequencyHz));
    return freeIndex;
  }

  private acquireChannelIndex(): number {
    if (this.channels.length === ledc.getChannelCount()) {
      this.releaseOldestClosedChannel(`All ${this.channels.length} PWM channels are in use`);
    }
    let index = 0;
    while (this.channels.some((channel) => channel.index === index)) index++;
    return index;
  }

  private releaseOldestClosedChannel(errorMessage: string): void {
    const channel = this.channels.find(({ isClosed }) => isClosed);
    if (!channel) throw new Error(errorMessage);
    this.releaseChannel(channel);
  }

  /** The pin is disconnected first, or it would follow the channel's next signal. */
  private releaseChannel(channel: Channel): void {
    gpio.drivePin(channel.pin, channel.duty > 0.5 ? 1 : 0);
    ledc.stopChannel(channel.index);
    this.channels = this.channels.filter((other) => other !== channel);
  }
}

class ChannelOutput implements PwmOutput {
  constructor(
    private readonly controller: PwmController,
    private readonly channel: Channel,
  ) {}

  write(duty: number): void {
    const { channel } = this;
    channel.duty = duty;
    ledc.updateChannel(channel.index, channel.timerIndex, getDutyTicks(channel));
  }

  setFrequency(frequencyHz: number): void {
    this.channel.timerIndex = this.controller.acquireTimer(frequencyHz, this.channel);
    this.channel.frequencyHz = frequencyHz;
    this.write(this.channel.duty);
  }

  close(): void {
    this.channel.isClosed = true;
  }
}

function getResolutionBits(frequencyHz: number): number {
  return Math.min(MAX_RESOLUTION_BITS, Math.floor(Math.log2(CLOCK_HZ / frequencyHz)));
}

function getDutyTicks({ duty, isInverted, frequencyHz }: Channel): number {
  return Math.round((isInverted ? 1 - duty : duty) * 2 ** getResolutionBits(frequencyHz));
}
