import { convertToZoom, panViewport, zoomViewport } from './viewport';

const createRange = (startMinute, endMinute) => ({
  startTs: startMinute * 60_000,
  endTs: endMinute * 60_000,
});
const BOUNDS = createRange(0, 60);

test('a pinch keeps the time under the fingers in place', () => {
  expect(zoomViewport(BOUNDS, 3, 0.25, BOUNDS)).toEqual(createRange(10, 30));
});

test('zooming out stops at the chosen range', () => {
  expect(zoomViewport(createRange(10, 30), 0.1, 0.5, BOUNDS)).toEqual(BOUNDS);
});

test('zooming in stops at 20 s', () => {
  expect(zoomViewport(BOUNDS, 1e6, 0, BOUNDS)).toEqual({ startTs: 0, endTs: 20_000 });
});

test('a pan to the right reveals the past', () => {
  expect(panViewport(createRange(20, 40), 0.5, BOUNDS)).toEqual(createRange(10, 30));
});

test('a pan stops at the present', () => {
  expect(panViewport(createRange(20, 40), -5, BOUNDS)).toEqual(createRange(40, 60));
});

test('a viewport at the present follows new values', () => {
  expect(convertToZoom(createRange(50, 60), BOUNDS)).toEqual({ durationMs: 600_000, endTs: null });
});

test('the whole range is no zoom', () => {
  expect(convertToZoom(BOUNDS, BOUNDS)).toBeNull();
});
