import { getGaugeRange } from './gaugeRange';

const UNBOUNDED = { min: null, max: null, unit: null };

test('a gauge keeps the range of the script, even for a value outside it', () => {
  expect(getGaugeRange({ ...UNBOUNDED, min: 10, max: 30 }, 45)).toEqual({ min: 10, max: 30 });
});

test('a percentage runs from 0 to 100', () => {
  expect(getGaugeRange({ ...UNBOUNDED, unit: '%' }, 7)).toEqual({ min: 0, max: 100 });
});

test('a missing maximum is the next round number', () => {
  expect(getGaugeRange(UNBOUNDED, 23.4)).toEqual({ min: 0, max: 50 });
});

test('a negative value gets a range around zero', () => {
  expect(getGaugeRange(UNBOUNDED, -18.4)).toEqual({ min: -20, max: 20 });
});
