import { unwrapLongitudes, type Position, type TrackPoint } from '@tinwire/protocol';

/** The points between two kept ones, and the one among them that lies farthest off their line. */
interface Section {
  startIndex: number;
  endIndex: number;
  farthestIndex: number;
  deviation: number;
}

/** The initial sections have at most this many points, which bounds the cost of each split. */
const MAX_SECTION_LENGTH = 1000;

/** The squared distance from `point` to a line segment, in degrees of latitude. */
function computeDeviation(point: Position, start: Position, end: Position, lonScale: number) {
  const segmentX = (end.lon - start.lon) * lonScale;
  const segmentY = end.lat - start.lat;
  const pointX = (point.lon - start.lon) * lonScale;
  const pointY = point.lat - start.lat;
  const projection = (pointX * segmentX + pointY * segmentY) / (segmentX ** 2 + segmentY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return (pointX - fraction * segmentX) ** 2 + (pointY - fraction * segmentY) ** 2;
}

function measureSection(positions: Position[], startIndex: number, endIndex: number): Section {
  const section = { startIndex, endIndex, farthestIndex: startIndex, deviation: 0 };
  const start = positions[startIndex];
  const end = positions[endIndex];
  if (!start || !end) return section;
  const lonScale = Math.cos((start.lat * Math.PI) / 180);
  positions.slice(startIndex, endIndex).forEach((position, offset) => {
    const deviation = computeDeviation(position, start, end, lonScale);
    if (deviation <= section.deviation) return;
    section.deviation = deviation;
    section.farthestIndex = startIndex + offset;
  });
  return section;
}

/**
 * Keeps at most `maxCount` points, the ends among them. This is Douglas-Peucker with a budget: it
 * always adds the point farthest from the line so far, so corners outlast straight or parked parts.
 */
export function thinTrack(track: TrackPoint[], maxCount: number): TrackPoint[] {
  if (track.length <= maxCount) return track;
  const positions = unwrapLongitudes(track);
  const lastIndex = track.length - 1;
  const sectionLength = Math.max(MAX_SECTION_LENGTH, Math.ceil(lastIndex / (maxCount - 1)));
  const sections: Section[] = [];
  for (let index = 0; index < lastIndex; index += sectionLength) {
    sections.push(measureSection(positions, index, Math.min(index + sectionLength, lastIndex)));
  }

  while (sections.length < maxCount - 1) {
    const worst = sections.reduce((first, second) =>
      second.deviation > first.deviation ? second : first,
    );
    if (worst.deviation === 0) break;
    sections.splice(
      sections.indexOf(worst),
      1,
      measureSection(positions, worst.startIndex, worst.farthestIndex),
      measureSection(positions, worst.farthestIndex, worst.endIndex),
    );
  }
  const keptIndexes = new Set(sections.map(({ endIndex }) => endIndex)).add(0);
  return track.filter((_point, index) => keptIndexes.has(index));
}
