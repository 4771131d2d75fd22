import { MAX_VARIABLE_COUNT } from '@tinwire/protocol/limits';
import { expect, test } from 'vitest';
import { checkScript } from './checkScript';
import { applyEdits } from './diagnostic';

const PREAMBLE = `config
  fan = relay(pin: 4)
  vent = servo(pin: 5)
end
control target = create_slider(20)
let minutes = 5
`;

function checkLines(lines) {
  return checkScript(PREAMBLE + lines, 'S3');
}

test.each([
  'sleep(minutes * 1min)',
  'sleep(1h / 4 + 30s)',
  'sleep(max(1s, get_uptime()))',
  'sleep(0)',
  'print(round(get_uptime() / 1s))',
  'print(get_timestamp() - 1h)',
  'print("Minutes: " + minutes)',
  'print(minutes == null)',
  'print(minutes ^ 0x02)',
  'print(07:30 < 08:00)',
  'print(fetch_json("https://example.com").list[0]["temp"] + 1)',
  'let since = 0\nevery 1s\nprint(get_uptime() - since)\nsince = get_uptime()\nend',
  'let last = null\nlast = 5\nprint(last + 1)',
])('accepts %j', (lines) => {
  expect(checkLines(lines)).toEqual([]);
});

test.each([
  ['missing-duration-unit', 'every 5\nend', 'every 5s\nend'],
  ['missing-duration-unit', 'sleep(500)', 'sleep(500ms)'],
  ['missing-duration-unit', 'print(get_uptime() > 1000)', 'print(get_uptime() > 1000ms)'],
  ['missing-duration-unit', 'alert minutes > 1 for 10', 'alert minutes > 1 for 10s'],
  ['type-mismatch', 'sleep("5s")', 'sleep(5s)'],
  ['type-mismatch', 'fan.set_state(1)', 'fan.set_state(true)'],
  ['type-mismatch', 'fan.set_state("off")', 'fan.set_state(false)'],
  ['type-mismatch', 'vent.set_angle("90")', 'vent.set_angle(90)'],
  ['type-mismatch', 'at "07:30"\nend', 'at 07:30\nend'],
  ['type-mismatch', 'at 7\nend', 'at 07:00\nend'],
])('%s: %j becomes %j', (code, mistake, correction) => {
  const diagnostics = checkLines(mistake);

  expect(diagnostics).toMatchObject([{ code }]);
  expect(applyEdits(PREAMBLE + mistake, diagnostics[0].fix.edits)).toBe(PREAMBLE + correction);
});

test.each([
  ['sleep(minutes)', 'missing-duration-unit', {}],
  ['vent.set_angle(5s)', 'type-mismatch', { reason: 'duration' }],
  ['print(1s * 1s)', 'type-mismatch', { reason: 'operands' }],
  ['print(("a" - 1) * 2 > 3)', 'type-mismatch', { operator: '-', leftType: 'string' }],
  ['print(minutes == "5")', 'type-mismatch', { operator: '==' }],
  ['print(not minutes)', 'type-mismatch', { expectedType: 'bool' }],
  ['if minutes\nend', 'type-mismatch', { expectedType: 'bool', actualType: 'number' }],
  ['if minutes == 1 or 2\nend', 'type-mismatch', { expectedType: 'bool' }],
  ['for item in 10\nend', 'type-mismatch', { expectedType: 'list' }],
  ['print([1]["a"])', 'type-mismatch', { expectedType: 'number' }],
  ['target = "warm"', 'type-mismatch', { expectedType: 'number' }],
  ['alert minutes', 'type-mismatch', { expectedType: 'bool' }],
  ['let a = sleep(1s)', 'type-mismatch', { reason: 'no-value' }],
  ['fan = true', 'type-mismatch', { reason: 'peripheral-assigned' }],
  ['fan.state = true', 'type-mismatch', { reason: 'peripheral-as-value', peripheral: 'relay' }],
  ['if vent > 30\nend', 'type-mismatch', { available: 'set_angle, turn_off' }],
  ['vent.set_angle(181)', 'invalid-value', { argument: 'angle', max: '180' }],
  ['every 0s\nend', 'invalid-value', { min: '1ms' }],
  ['print(round(1, decimals: 0.5))', 'invalid-value', { reason: 'not-integer' }],
  ['publish_value("", 1)', 'invalid-value', { reason: 'length' }],
  ['control a = create_slider(0, 100)', 'invalid-value', { reason: 'empty-range' }],
  ['control a = create_slider(5, min: 15)', 'invalid-value', { argument: 'value', min: '15' }],
])('%j is the one error %s', (mistake, code, parameters) => {
  expect(checkLines(mistake)).toMatchObject([{ severity: 'error', code, parameters }]);
});

test('a duration is not converted to the text of its milliseconds', () => {
  expect(checkLines('publish_value("a", 1, unit: 1h)')[0]).not.toHaveProperty('fix');
});

test.each(['minutes ^ 2', '10 ^ minutes'])('warns that %s is not a power', (expression) => {
  expect(checkLines(`print(${expression})`)).toMatchObject([
    { severity: 'warning', code: 'xor-as-power' },
  ]);
});

function createColorScript(color) {
  return `config\n  sign = led_matrix(pin: 4)\nend\nsign.fill_color("${color}")`;
}

test.each(['Red ', '#FF8000', '#f80', '{1}'])('the colour %j passes the check', (color) => {
  expect(checkScript(createColorScript(color), 'S3')).toEqual([]);
});

test('an unknown colour is an error', () => {
  expect(checkScript(createColorScript('mauve'), 'S3')).toMatchObject([
    { severity: 'error', code: 'invalid-value', parameters: { reason: 'not-color' } },
  ]);
});

test('the fix for a misspelled colour is the nearest name', () => {
  const source = createColorScript('ornage');
  const [{ fix }] = checkScript(source, 'S3');

  expect(applyEdits(source, fix.edits)).toBe(createColorScript('orange'));
});

test('too many dashboard keys are one error, at the first key past the limit', () => {
  const lines = Array.from(
    { length: MAX_VARIABLE_COUNT + 5 },
    (_, index) => `publish_value("k${index}", 1)`,
  );

  expect(checkScript(lines.join('\n'), 'S3')).toMatchObject([
    { code: 'limit-exceeded', line: MAX_VARIABLE_COUNT + 1 },
  ]);
});
