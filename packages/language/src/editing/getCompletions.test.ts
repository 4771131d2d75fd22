import { expect, test } from 'vitest';
import { getCompletions } from './getCompletions';

const PREAMBLE = `config
  fan = relay(pin: 4)
  air = dht22(pin: 5)
end
control target = create_slider(20)
`;

/** `|` in `text` marks the cursor. */
function completeAtCursor(text) {
  return getCompletions(text.replace('|', ''), text.indexOf('|'));
}

function listLabels(text) {
  return completeAtCursor(text).options.map(({ label }) => label);
}

function findOption(text, label) {
  return completeAtCursor(text).options.find((option) => option.label === label);
}

test.each([
  ['air.|', ['read_temperature', 'read_humidity']],
  ['print("{Air.re|', ['read_temperature', 'read_humidity']],
  ['on |', ['change', 'fan']],
  ['on change |', ['target']],
  ['on fan.|', ['timeout']],
  ['at |', ['sunrise', 'sunset']],
  ['control a = |', ['create_slider', 'create_switch', 'create_text_input']],
  ['for i |', ['in']],
  ['for i in 1 |', ['to']],
  ['if target > 1 |', ['and', 'or']],
  ['alert target > 1 |', ['for']],
  ['alert target > 1, |', ['hysteresis:']],
])('%s offers exactly %j', (line, expectedLabels) => {
  expect(listLabels(PREAMBLE + line)).toEqual(expectedLabels);
});

test.each([
  ['led = output(pin: 4, |', ['inverted:', 'safe_state:']],
  ['door = input(pin: 4, pull: |', ['"up"', '"down"', '"none"']],
  ['wires = i2c(8, 9)\nled = output(4)\nair = bme280(bus: |', ['wires']],
  ['air = bme280(address: |', ['0x76', '0x77']],
])('in the config block, %j offers exactly %j', (lines, expectedLabels) => {
  expect(listLabels(`config\n${lines}`)).toEqual(expectedLabels);
});

test.each([
  ['config', '# Title\ncon|', 'print(1)\ncon|'],
  ['every', '|', 'if true\n|'],
  ['else', 'if true\n|', 'every 1s\n|'],
  ['break', 'while true\nif true\n|', 'if true\n|'],
  ['relay', 'config\nfan = |', 'let fan = |'],
  ['sleep', '|', 'let a = |'],
  ['temp', 'every 1s\nlet temp = 1\nprint(|', 'every 1s\nlet temp = 1\nend\nprint(|'],
  ['unit:', 'publish_value("a", 1, |', 'publish_value("a", 1, unit: "V", |'],
])('offers %s only where it fits', (label, fittingText, otherText) => {
  expect(listLabels(fittingText)).toContain(label);
  expect(listLabels(otherText)).not.toContain(label);
});

test.each(['# pri|', 'print("pri|")', 'print("pri|', 'every 5|', 'let na|'])(
  'offers nothing at %s',
  (text) => {
    expect(completeAtCursor(text)).toBeNull();
  },
);

test('an option replaces the whole word at the cursor', () => {
  expect(completeAtCursor('  pub|lish')).toMatchObject({ from: 2, to: 9 });
});

test('a peripheral is inserted with a field for each required argument', () => {
  expect(findOption('config\nbus = |', 'i2c').snippet).toBe('i2c(sda: ${}, scl: ${})');
});

test('a block is inserted with its end', () => {
  expect(findOption('|', 'every').snippet).toBe('every ${5s}\n\t${}\nend');
});

test('offers a function that is defined further down, with its parameters', () => {
  expect(findOption('|\nfunction blink(count)\nend', 'blink')).toMatchObject({ detail: '(count)' });
});
