import { computeTrackMetres, getTrackRegion, projectTrack } from './trackGeometry';

const DATE_LINE_TRACK = [
  { lat: 0, lon: 179.9 },
  { lat: 0, lon: -179.7 },
];

test('the region of a track across the date line spans the short way', () => {
  const { longitude, longitudeDelta } = getTrackRegion(DATE_LINE_TRACK);
  expect(longitude).toBeCloseTo(-179.9);
  expect(longitudeDelta).toBeLessThan(1);
});

test('a track across the date line is drawn the short way', () => {
  const [west, east] = projectTrack(DATE_LINE_TRACK).points;
  expect(east.x - west.x).toBeCloseTo(44_478, 0);
});

test('the distance across the date line is that of the short way', () => {
  expect(computeTrackMetres(DATE_LINE_TRACK)).toBeCloseTo(44_478, 0);
});

test('a single position is shown with its surroundings', () => {
  expect(projectTrack([{ lat: 52.52, lon: 13.4 }]).height).toBeGreaterThan(200);
});
