import type { Scheduler } from '../scheduler';
import { StoredMap } from '../storedMap';
import type { ScriptAlert, ScriptHost } from '../types';

const COOLDOWN_MS = 60_000;

interface AlertRequest {
  alert: ScriptAlert;
  onRaised?: () => void;
}

/** Raises at most one alert a minute for each key. A request inside that minute waits for its end. */
export class AlertLimiter {
  private readonly keysInCooldown = new Set<string>();
  private readonly waitingRequests = new Map<string, AlertRequest>();
  private readonly raisedTimestamps: StoredMap<number>;

  constructor(
    private readonly host: ScriptHost,
    private readonly scheduler: Scheduler,
  ) {
    this.raisedTimestamps = new StoredMap(host.values, 'alertTimes');
  }

  /** Resumes the cooldowns that began before a restart. */
  restoreCooldowns(): void {
    const ts = this.host.wallClock.getTimestamp();
    if (ts === null) return;
    for (const [key, raisedTs] of this.raisedTimestamps.readAll()) {
      const remainingMs = Math.min(raisedTs + COOLDOWN_MS - ts, COOLDOWN_MS);
      if (remainingMs > 0) this.startCooldown(key, remainingMs);
    }
  }

  /** Replaces a waiting request with the same `id`. */
  requestAlert(id: string, request: AlertRequest): void {
    this.waitingRequests.set(id, request);
    if (!this.keysInCooldown.has(request.alert.key)) this.raiseWaitingAlert(request.alert.key);
  }

  withdrawAlert(id: string): void {
    this.waitingRequests.delete(id);
  }

  private raiseWaitingAlert(key: string): void {
    const entry = [...this.waitingRequests].find(([, { alert }]) => alert.key === key);
    if (!entry) return;
    const [id, { alert, onRaised }] = entry;
    this.waitingRequests.delete(id);
    this.startCooldown(key, COOLDOWN_MS);
    this.host.raiseAlert(alert);
    onRaised?.();

    const ts = this.host.wallClock.getTimestamp();
    this.raisedTimestamps.removeWhere((storedKey) => !this.keysInCooldown.has(storedKey));
    if (ts !== null) this.raisedTimestamps.set(key, ts);
  }

  private startCooldown(key: string, durationMs: number): void {
    this.keysInCooldown.add(key);
    this.scheduler.setTimer(() => {
      this.keysInCooldown.delete(key);
      this.raiseWaitingAlert(key);
    }, durationMs);
  }
}
