import type { TimeRange } from './period';

/** A point whose values are already converted to vertical positions. */
export interface PlottedPoint {
  ts: number;
  minY: number;
  meanY: number;
  maxY: number;
}

export function getPlotX(ts: number, viewport: TimeRange, width: number): number {
  'worklet';
  return ((ts - viewport.startTs) / (viewport.endTs - viewport.startTs)) * width;
}

/**
 * The SVG paths of the mean line and the min–max band. A gesture rebuilds them on the UI thread
 * for each frame, where d3-shape cannot run.
 */
export function buildChartPaths(
  segments: PlottedPoint[][],
  viewport: TimeRange,
  width: number,
  isStepped: boolean,
): { line: string; band: string } {
  'worklet';
  function listVertices(segment: PlottedPoint[], field: 'minY' | 'meanY' | 'maxY'): string[] {
    return segment.flatMap((point, index) => {
      const x = Math.round(getPlotX(point.ts, viewport, width) * 10) / 10;
      const previous = segment[index - 1];
      const vertex = `${x} ${point[field]}`;
      return isStepped && previous ? [`${x} ${previous[field]}`, vertex] : vertex;
    });
  }

  let line = '';
  let band = '';
  for (const segment of segments) {
    // With round caps, the empty stroke "h0" shows a lone point as a dot.
    line += `M${listVertices(segment, 'meanY').join('L')}h0`;
    const outline = listVertices(segment, 'maxY').concat(listVertices(segment, 'minY').reverse());
    band += `M${outline.join('L')}Z`;
  }
  return { line, band };
}
