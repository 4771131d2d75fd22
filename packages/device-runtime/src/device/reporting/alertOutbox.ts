import type { DeviceAlert } from '@tinwire/protocol';
import type { System } from '../../hardware/system';
import type { ScriptAlert } from '../../script/types';
import type { Session } from '../connection/session';
import { createMessage } from '../messages';
import { StoredRecord } from '../storage/storedRecord';
import type { WallClock } from '../wallClock';
import type { Terminal } from './terminal';

const MAX_ALERT_COUNT = 100;

interface StoredAlert {
  alert: Omit<DeviceAlert, 'ts'>;
  /** Null when the alert was raised before the time was known. */
  ts: number | null;
  elapsedMs: number;
}

/** The outbox holds the alerts numbered from `firstIndex` up to, but excluding, `endIndex`. */
interface OutboxState {
  firstIndex: number;
  endIndex: number;
  droppedCount: number;
}

/** Keeps each alert in flash until the server acknowledges it, and sends them in order. */
export class AlertOutbox {
  private session: Session | null = null;
  private isAwaitingAck = false;
  private readonly stateRecord: StoredRecord<OutboxState>;
  private state: OutboxState;
  private readonly firstIndexOfBoot: number;

  constructor(
    private readonly system: System,
    private readonly wallClock: WallClock,
    private readonly terminal: Terminal,
  ) {
    this.stateRecord = new StoredRecord(system.keyValueStore, 'outbox');
    this.state = this.stateRecord.get() ?? { firstIndex: 0, endIndex: 0, droppedCount: 0 };
    this.firstIndexOfBoot = this.state.endIndex;
  }

  setSession(session: Session | null): void {
    this.session = session;
    this.isAwaitingAck = false;
    this.sendOldestAlert();
  }

  addAlert(alert: ScriptAlert): void {
    const { firstIndex, endIndex, droppedCount } = this.state;
    if (endIndex - firstIndex === MAX_ALERT_COUNT) {
      this.removeOldestAlert();
      this.updateState({ droppedCount: droppedCount + 1 });
    }
    // The random part keeps ids unique after the flash is erased and the index starts again.
    const id = `${endIndex}-${this.system.getRandom().toString(36).slice(2, 12)}`;
    this.getRecord(endIndex).set({
      alert: { ...alert, id },
      ts: this.wallClock.getTimestamp(),
      elapsedMs: this.wallClock.getElapsedMs(),
    });
    this.updateState({ endIndex: endIndex + 1 });
    this.sendOldestAlert();
  }

  private sendOldestAlert(): void {
    const { firstIndex, endIndex } = this.state;
    if (!this.session || this.isAwaitingAck || firstIndex === endIndex) return;
    this.reportDroppedAlerts();
    const stored = this.getRecord(firstIndex).get();
    // A power cut can fall between the two writes of removeOldestAlert.
    if (!stored) return this.acknowledgeAlert(firstIndex);
    const ts = stored.ts ?? this.estimateTimestamp(stored, firstIndex);
    this.isAwaitingAck = true;
    this.session.sendSequencedFrame(
      (sequenceNumber) => ({ type: 'alert', sequenceNumber, ...stored.alert, ts }),
      () => this.acknowledgeAlert(firstIndex),
    );
  }

  /** The uptime of an earlier boot cannot be converted. This boot's start is the closest bound. */
  private estimateTimestamp({ elapsedMs }: StoredAlert, index: number): number {
    return this.wallClock.convertToTimestamp(index < this.firstIndexOfBoot ? 0 : elapsedMs);
  }

  private acknowledgeAlert(index: number): void {
    if (index === this.state.firstIndex) this.removeOldestAlert();
    this.isAwaitingAck = false;
    this.sendOldestAlert();
  }

  private removeOldestAlert(): void {
    this.getRecord(this.state.firstIndex).remove();
    this.updateState({ firstIndex: this.state.firstIndex + 1 });
  }

  private reportDroppedAlerts(): void {
    if (this.state.droppedCount === 0) return;
    this.terminal.writeError(createMessage('alerts-dropped', { count: this.state.droppedCount }));
    this.updateState({ droppedCount: 0 });
  }

  private updateState(changes: Partial<OutboxState>): void {
    this.state = { ...this.state, ...changes };
    this.stateRecord.set(this.state);
  }

  private getRecord(index: number): StoredRecord<StoredAlert> {
    return new StoredRecord(this.system.keyValueStore, `alert.${index}`);
  }
}
