import type { VariableValue } from '@tinwire/protocol';

const POINTS_PER_BATCH = 32;
/** How far the timestamps of one key may run ahead of the clock in order to stay distinct. */
const MAX_TIMESTAMP_LEAD_MS = 1_000;

type BufferedPoint = [key: string, value: VariableValue, elapsedMs: number];

/** Points are kept as JSON, which on XS takes a third of the memory of objects and no heap slots. */
export interface Batch {
  json: string;
  pointCount: number;
}

export function readPoints(batch: Batch): BufferedPoint[] {
  return JSON.parse(batch.json) as BufferedPoint[];
}

/** Unacknowledged points, oldest first. When it is full, the oldest batch is dropped. */
export class TelemetryBuffer {
  private batches: Batch[] = [];
  private openPoints: BufferedPoint[] = [];
  private sizeBytes = 0;
  private droppedCount = 0;
  private readonly lastPointMsByKey = new Map<string, number>();

  constructor(private readonly capacityBytes: number) {}

  /** The server identifies a point by its key and time, so points of one key get distinct times. */
  addPoint(key: string, value: VariableValue, elapsedMs: number): void {
    const pointMs = Math.max(elapsedMs, (this.lastPointMsByKey.get(key) ?? -Infinity) + 1);
    if (pointMs > elapsedMs + MAX_TIMESTAMP_LEAD_MS && this.replaceOpenValue(key, value)) return;
    this.lastPointMsByKey.set(key, pointMs);
    this.openPoints.push([key, value, pointMs]);
    if (this.openPoints.length === POINTS_PER_BATCH) this.closeBatch();
  }

  getOldestBatches(count: number): Batch[] {
    if (this.batches.length < count) this.closeBatch();
    return this.batches.slice(0, count);
  }

  removeBatch(batch: Batch): void {
    const index = this.batches.indexOf(batch);
    if (index === -1) return;
    this.batches.splice(index, 1);
    this.sizeBytes -= batch.json.length;
  }

  /** Returns how many points were dropped since the previous call. */
  takeDroppedCount(): number {
    const { droppedCount } = this;
    this.droppedCount = 0;
    return droppedCount;
  }

  private replaceOpenValue(key: string, value: VariableValue): boolean {
    const point = this.openPoints.findLast(([pointKey]) => pointKey === key);
    if (!point) return false;
    point[1] = value;
    this.droppedCount += 1;
    return true;
  }

  private closeBatch(): void {
    if (this.openPoints.length === 0) return;
    const batch = { json: JSON.stringify(this.openPoints), pointCount: this.openPoints.length };
    this.openPoints = [];
    while (this.batches[0] && this.sizeBytes + batch.json.length > this.capacityBytes) {
      this.droppedCount += this.batches[0].pointCount;
      this.removeBatch(this.batches[0]);
    }
    this.batches.push(batch);
    this.sizeBytes += batch.json.length;
  }
}
