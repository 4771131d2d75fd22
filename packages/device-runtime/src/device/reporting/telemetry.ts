import type { VariableDeclaration, VariableValue } from '@tinwire/protocol';
import { MAX_VARIABLE_COUNT } from '@tinwire/protocol/limits';
import { DeferredCall } from '../../hardware/deferredCall';
import type { System } from '../../hardware/system';
import type { Session } from '../connection/session';
import { createMessage } from '../messages';
import { TokenBucket } from '../tokenBucket';
import type { WallClock } from '../wallClock';
import { type Batch, readPoints, TelemetryBuffer } from './telemetryBuffer';
import type { Terminal } from './terminal';

const MAX_UNACKNOWLEDGED_BATCH_COUNT = 4;
/** The buffer takes this share of the memory that is free at boot, up to `MAX_BUFFER_BYTES`. */
const BUFFER_MEMORY_SHARE = 1 / 6;
/** A full buffer and the frame rate both stay within what the server accepts from one board. */
const MAX_BUFFER_BYTES = 256 * 1024;
const FRAME_BUDGET = { capacity: 200, tokensPerSecond: 200 };
const THROTTLE_DELAY_MS = 20;
const DROP_REPORT_DELAY_MS = 1_000;

/** Sends the script's variables and points, and resends points until the server has stored them. */
export class Telemetry {
  private session: Session | null = null;
  private readonly buffer: TelemetryBuffer;
  private readonly sentBatches = new Set<Batch>();
  /** Null until a script starts, so that a stopped board does not clear the server's declarations. */
  private declarations: VariableDeclaration[] | null = null;
  private hasUnsentDeclarations = false;
  private readonly frameBudget: TokenBucket;
  private readonly deferredSend: DeferredCall;
  private readonly deferredDropReport: DeferredCall;

  constructor(
    system: System,
    private readonly wallClock: WallClock,
    private readonly terminal: Terminal,
  ) {
    const memoryShareBytes = system.getFreeMemoryBytes() * BUFFER_MEMORY_SHARE;
    this.buffer = new TelemetryBuffer(Math.min(memoryShareBytes, MAX_BUFFER_BYTES));
    this.frameBudget = new TokenBucket(system.clock, FRAME_BUDGET);
    this.deferredSend = new DeferredCall(system.clock, () => this.sendPendingFrames());
    this.deferredDropReport = new DeferredCall(system.clock, () => this.reportDroppedPoints());
  }

  setSession(session: Session | null): void {
    this.session = session;
    this.sentBatches.clear();
    this.hasUnsentDeclarations = true;
    this.sendPendingFrames();
  }

  resetDeclarations(): void {
    this.declarations = [];
    this.hasUnsentDeclarations = true;
    this.deferredSend.schedule();
  }

  /** Declarations outlast a restart of the script, so past the limit the least recent is evicted. */
  declareVariable(declaration: VariableDeclaration): void {
    const others = this.declarations?.filter(({ key }) => key !== declaration.key) ?? [];
    this.declarations = [...others, declaration].slice(-MAX_VARIABLE_COUNT);
    this.hasUnsentDeclarations = true;
    this.deferredSend.schedule();
  }

  publishValue(key: string, value: VariableValue): void {
    this.buffer.addPoint(key, value, this.wallClock.getElapsedMs());
    if (this.session) this.deferredSend.schedule();
  }

  private sendPendingFrames(): void {
    const { session } = this;
    if (!session) return;
    if (this.declarations && this.hasUnsentDeclarations) {
      session.sendFrame({ type: 'declare_variables', variables: this.declarations });
      this.hasUnsentDeclarations = false;
    }
    for (const batch of this.buffer.getOldestBatches(MAX_UNACKNOWLEDGED_BATCH_COUNT)) {
      const hasWindow = this.sentBatches.size < MAX_UNACKNOWLEDGED_BATCH_COUNT;
      if (!hasWindow || this.sentBatches.has(batch)) continue;
      if (this.frameBudget.takeTokens(1)) this.sendBatch(session, batch);
      else this.deferredSend.schedule(THROTTLE_DELAY_MS);
    }
    this.deferredDropReport.schedule(DROP_REPORT_DELAY_MS);
  }

  private sendBatch(session: Session, batch: Batch): void {
    this.sentBatches.add(batch);
    session.sendSequencedFrame(
      (sequenceNumber) => ({
        type: 'telemetry',
        sequenceNumber,
        points: readPoints(batch).map(([key, value, elapsedMs]) => ({
          key,
          value,
          ts: this.wallClock.convertToTimestamp(elapsedMs),
        })),
      }),
      () => {
        this.sentBatches.delete(batch);
        this.buffer.removeBatch(batch);
        this.sendPendingFrames();
      },
    );
  }

  private reportDroppedPoints(): void {
    const count = this.buffer.takeDroppedCount();
    if (count > 0) this.terminal.writeNotice(createMessage('points-dropped', { count }));
  }
}
