import type { CodedMessage, TerminalOutput } from '@tinwire/protocol';
import { MAX_TERMINAL_TEXT_LENGTH } from '@tinwire/protocol/limits';
import { DeferredCall } from '../../hardware/deferredCall';
import type { Clock } from '../../hardware/system';
import type { Session } from '../connection/session';
import { createMessage } from '../messages';
import { TokenBucket } from '../tokenBucket';
import type { WallClock } from '../wallClock';

const SCRIPT_LINE_BUDGET = { capacity: 100, tokensPerSecond: 20 };
/** A longer line counts as several, so that a burst always fits in memory. */
const CHARACTERS_PER_TOKEN = 100;
const DROP_REPORT_DELAY_MS = 1_000;
const MAX_OFFLINE_BYTES = 4 * 1024;

type OfflineLine = [line: TerminalOutput, elapsedMs: number];

/** The board's output. While offline it keeps the newest lines and counts the rest. */
export class Terminal {
  private session: Session | null = null;
  private offlineLines: string[] = [];
  private offlineBytes = 0;
  private droppedCount = 0;
  private readonly deferredDropReport: DeferredCall;
  private readonly printBudget: TokenBucket;
  /** Separate from `printBudget`, so that a flood of prints cannot hide an error. */
  private readonly errorBudget: TokenBucket;

  constructor(
    clock: Clock,
    private readonly wallClock: WallClock,
  ) {
    this.deferredDropReport = new DeferredCall(clock, () => this.reportDroppedLines());
    this.printBudget = new TokenBucket(clock, SCRIPT_LINE_BUDGET);
    this.errorBudget = new TokenBucket(clock, SCRIPT_LINE_BUDGET);
  }

  setSession(session: Session | null): void {
    this.session = session;
    if (!session) return;
    this.reportDroppedLines();
    for (const json of this.offlineLines) this.writeLine(...(JSON.parse(json) as OfflineLine));
    this.offlineLines = [];
    this.offlineBytes = 0;
  }

  writeScriptText(text: string): void {
    const length = Math.min(text.length, MAX_TERMINAL_TEXT_LENGTH);
    const tokenCount = 1 + Math.floor(length / CHARACTERS_PER_TOKEN);
    if (this.printBudget.takeTokens(tokenCount)) this.writeText(text);
    else this.countDroppedLine();
  }

  writeScriptError(error: CodedMessage): void {
    if (this.errorBudget.takeTokens(1)) this.writeError(error);
    else this.countDroppedLine();
  }

  writeScriptWarning(warning: CodedMessage): void {
    if (this.errorBudget.takeTokens(1)) this.writeNotice(warning);
    else this.countDroppedLine();
  }

  writeText(text: string): void {
    this.writeLine({ direction: 'out', text: text.slice(0, MAX_TERMINAL_TEXT_LENGTH) });
  }

  writeError(error: CodedMessage): void {
    this.writeLine({ direction: 'sys', message: error, isError: true });
  }

  writeNotice(message: CodedMessage): void {
    this.writeLine({ direction: 'sys', message });
  }

  private writeLine(line: TerminalOutput, elapsedMs = this.wallClock.getElapsedMs()): void {
    if (!this.session) return this.keepOfflineLine([line, elapsedMs]);
    const ts = this.wallClock.convertToTimestamp(elapsedMs);
    this.session.sendFrame({ type: 'terminal', line: { ...line, ts } });
  }

  private keepOfflineLine(offlineLine: OfflineLine): void {
    const json = JSON.stringify(offlineLine);
    this.offlineLines.push(json);
    this.offlineBytes += json.length;
    while (this.offlineBytes > MAX_OFFLINE_BYTES) {
      this.offlineBytes -= this.offlineLines.shift()?.length ?? 0;
      this.droppedCount += 1;
    }
  }

  private countDroppedLine(): void {
    this.droppedCount += 1;
    this.deferredDropReport.schedule(DROP_REPORT_DELAY_MS);
  }

  private reportDroppedLines(): void {
    if (!this.session || this.droppedCount === 0) return;
    this.writeNotice(createMessage('lines-dropped', { count: this.droppedCount }));
    this.droppedCount = 0;
  }
}
