import type { UtcOffset } from '@tinwire/protocol';
import type { Clock } from '../hardware/system';
import { MS_PER_MINUTE } from '../script/localTime';

/** The time of day. A board has no battery clock, so it learns the time from the server. */
export class WallClock {
  /** Fixed by the first `setTime`, so that an elapsed time always converts to the same timestamp. */
  private bootTs: number | null = null;
  private driftMs = 0;
  private utcOffsets: UtcOffset[] = [];

  constructor(private readonly clock: Clock) {}

  /**
   * Takes a reading that is up to `roundTripMs` old. The clock moves only when it contradicts the
   * reading, so a reply that a stalled connection delivers late cannot set it back.
   */
  setTime(serverTime: number, roundTripMs = 0): void {
    this.bootTs ??= serverTime - this.clock.getUptimeMs();
    const ts = this.bootTs + this.getElapsedMs();
    this.driftMs += Math.min(Math.max(ts, serverTime), serverTime + roundTripMs) - ts;
  }

  /** Uptime with the corrections of `setTime`. It is available before the time is known. */
  getElapsedMs(): number {
    return this.clock.getUptimeMs() + this.driftMs;
  }

  convertToTimestamp(elapsedMs: number): number {
    if (this.bootTs === null) {
      throw new Error(`Cannot convert elapsedMs ${elapsedMs} before setTime`);
    }
    return this.bootTs + elapsedMs;
  }

  getTimestamp(): number | null {
    return this.bootTs === null ? null : this.bootTs + this.getElapsedMs();
  }

  /** `utcOffsets` is ordered by `startTs`. */
  setUtcOffsets(utcOffsets: UtcOffset[]): void {
    this.utcOffsets = utcOffsets;
  }

  getUtcOffsetMs(ts: number): number {
    const offset = this.utcOffsets.findLast(({ startTs }) => startTs <= ts) ?? this.utcOffsets[0];
    return (offset?.offsetMinutes ?? 0) * MS_PER_MINUTE;
  }
}
