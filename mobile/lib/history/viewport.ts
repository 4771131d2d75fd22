import type { Period, TimeRange } from './period';

const MIN_VIEWPORT_MS = 20_000;
/** A viewport that ends within this share of its length from the present follows new values. */
const LIVE_EDGE_RATIO = 0.02;
const MAX_DRIFT_RATIO = 0.3;

function clampViewport(startTs: number, durationMs: number, bounds: TimeRange): TimeRange {
  'worklet';
  const clampedTs = Math.min(Math.max(startTs, bounds.startTs), bounds.endTs - durationMs);
  return { startTs: clampedTs, endTs: clampedTs + durationMs };
}

/** Keeps the time under the fingers in place. `focus` runs from 0 at the left edge to 1. */
export function zoomViewport(viewport: TimeRange, scale: number, focus: number, bounds: TimeRange) {
  'worklet';
  const durationMs = viewport.endTs - viewport.startTs;
  const newDurationMs = Math.min(
    Math.max(durationMs / scale, MIN_VIEWPORT_MS),
    bounds.endTs - bounds.startTs,
  );
  const startTs = viewport.startTs + focus * (durationMs - newDurationMs);
  return clampViewport(startTs, newDurationMs, bounds);
}

/** `distance` is the finger's movement in widths of the plot. To the right reveals the past. */
export function panViewport(viewport: TimeRange, distance: number, bounds: TimeRange) {
  'worklet';
  const durationMs = viewport.endTs - viewport.startTs;
  return clampViewport(viewport.startTs - distance * durationMs, durationMs, bounds);
}

/** True when the axes and the data of `reference` no longer suit `viewport`. */
export function hasDrifted(viewport: TimeRange, reference: TimeRange): boolean {
  'worklet';
  const driftMs = Math.max(
    Math.abs(viewport.startTs - reference.startTs),
    Math.abs(viewport.endTs - reference.endTs),
  );
  return driftMs > MAX_DRIFT_RATIO * (reference.endTs - reference.startTs);
}

/** Null when `viewport` shows all of `bounds`. */
export function convertToZoom(viewport: TimeRange, bounds: TimeRange): Period | null {
  const durationMs = Math.round(viewport.endTs - viewport.startTs);
  if (durationMs >= bounds.endTs - bounds.startTs) return null;
  const isAtLiveEdge = bounds.endTs - viewport.endTs <= LIVE_EDGE_RATIO * durationMs;
  return { durationMs, endTs: isAtLiveEdge ? null : Math.round(viewport.endTs) };
}

/** Adds one viewport on each side, so that panning reveals data that is already there. */
export function addPanMargin({ durationMs, endTs }: Period): Period {
  return endTs === null
    ? { durationMs: 2 * durationMs, endTs }
    : { durationMs: 3 * durationMs, endTs: endTs + durationMs };
}
