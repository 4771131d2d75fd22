import { expect, test } from 'vitest';
import { formatAlert } from './formatAlert';

function createAlert(fields) {
  return {
    kind: 'limit',
    key: 'air_temp',
    value: null,
    limit: null,
    message: '',
    parameters: {},
    cause: null,
    ...fields,
  };
}

test("the script's message is the title", () => {
  expect(formatAlert(createAlert({ message: 'Too hot' }), 'de').title).toBe('Too hot');
});

test.each([
  [31.234, 'Air temp 31.23, above 30'],
  [-4, 'Air temp −4, below 30'],
  [30, 'Air temp reached 30'],
])('the value %d is set against its limit', (value, detail) => {
  expect(formatAlert(createAlert({ value, limit: 30 }), 'en')).toEqual({
    title: 'Limit crossed',
    detail,
  });
});

test('a value has its unit and the decimal separator of the language', () => {
  const alert = createAlert({ value: 31.2, limit: 30, parameters: { unit: '°C' } });

  expect(formatAlert(alert, 'de').detail).toContain('31,2\u00a0°C');
});

test('a cut-off names the output and its duration', () => {
  const alert = createAlert({
    kind: 'output_timeout',
    key: 'pump',
    parameters: { durationMs: 300_000 },
  });

  expect(formatAlert(alert, 'en').detail).toBe('Pump was turned off after 5\u00a0min');
});

test('a failing script is explained by its error and line', () => {
  const cause = { code: 'null-condition', parameters: {}, line: 12 };

  expect(formatAlert(createAlert({ kind: 'script_failing', cause }), 'en').detail).toMatch(
    /^Line 12: The condition has no value/,
  );
});
