import { checkScript } from '@tinwire/language';
import { LOCALES } from '@tinwire/protocol';
import { expect, test } from 'vitest';
import { deviceMessages } from './deviceMessages';
import { diagnosticMessages } from './diagnostics';
import { driverFaults } from './driverFaults';
import { formatMessage } from './formatMessage';
import { formatQuickFix } from './formatQuickFix';
import { runtimeErrors } from './runtimeErrors';
import { serverRefusals } from './serverRefusals';

/** The type of each table demands an entry for every code of its sender. */
const MESSAGES = [
  diagnosticMessages,
  runtimeErrors,
  driverFaults,
  deviceMessages,
  serverRefusals,
].flatMap(Object.entries);

function createConfig(...declarations) {
  return ['config', ...declarations, 'end\n'].join('\n');
}

/** Between them, these scripts have every mistake that the checker knows on a classic ESP32. */
const FAULTY_SCRIPTS = [
  ...[
    '?',
    '5x',
    '25:00',
    '"\\d"',
    '"',
    '1 2',
    'print(1) // a',
    'let a',
    'let a =',
    'let 1',
    'let if',
  ],
  ...[
    'print(',
    'if true',
    'end',
    'else',
    'if true\n every 1s\n end\nend',
    'f(a: 1, 2)',
    '1 < 2 < 3',
  ],
  ...[
    '1 = 2',
    'control a',
    'on a',
    'for',
    'alert',
    '1',
    'break',
    'return',
    'print(1)\nconfig\nend\nconfig\nend',
  ],
  ...[
    'teleport()',
    '[].a()',
    'set_state()',
    'pinMode()',
    'a',
    'a = 1',
    'a\nlet a = 1',
    'get_hour',
    '[].a',
  ],
  ...[
    'if true\nlet a = 1\nend\na',
    'a.set_state(true)',
    'abs(a: 1)',
    'abs(1, 2)',
    'abs()',
    'abs(1, value: 1)',
  ],
  ...[
    'let a = 1\nlet a = 2',
    'while true\nend\nevery 1s\nend',
    'let a = 1\nevery 1s\nlet a = 3\nend\non change a\nend\non a.b\nend',
    'function loop()\nend',
  ],
  ...[
    'create_switch()',
    'control a = abs(1)',
    'relay(4)',
    'at sunset\nend',
    'sleep(1)',
    'abs("a")',
    '[] * 1',
  ],
  ...['sqrt(1s)', 'abs(print())', 'abs(4 ^ 2)', 'round(1, -1)', 'round(1, 99)', 'round(1, 0.5)'],
  ...[
    'publish_value("", 1, min: 2, max: 1)',
    '#'.repeat(300_000),
    '('.repeat(99),
    '?\n'.repeat(300),
  ],
  Array.from({ length: 300 }, (_, index) => `publish_value("k${index}", 1)`).join('\n'),
  createConfig(...[4, 4, 99, 6, 34, 0, 1, 16].map((pin, index) => `p${index} = output(${pin})`)),
  createConfig('a = analog(4)', 'b = button(35)', 'c = toaster()', 'd', 'e = input(x, "sideways")'),
  createConfig(
    'a = bme280()',
    'b = i2c(21, 22)',
    'c = aht20(b)',
    'd = aht20(b)',
    'e = max7219(b, 4)',
  ),
  createConfig('a = spi(4)', 'b = spi(13)', 'c = spi(14)', 'd = max31855(a, 18)'),
  `${createConfig('fan = relay(4)')}fan.spin()\nfan = 1\nprint(fan > 1)\non fan.stall\nend`,
  `${createConfig('sign = led_matrix(4)')}sign.fill_color("mauve")`,
];

const DIAGNOSTICS = [
  ...FAULTY_SCRIPTS.flatMap((source) => checkScript(source, 'CLASSIC')),
  ...checkScript(createConfig('a = camera()', 'b = output(18)'), 'C3'),
  ...checkScript(createConfig(...[4, 5, 6, 7, 8].map((pin) => `a${pin} = buzzer(${pin})`)), 'S3'),
];

function listPlaceholders(template) {
  return [...new Set(template.match(/\{\w+\}/g))].sort();
}

test('the checker can produce each of its messages', () => {
  const keys = DIAGNOSTICS.map(({ code, parameters }) =>
    [code, parameters.reason].filter(Boolean).join('/'),
  );

  expect(new Set(keys)).toEqual(new Set(Object.keys(diagnosticMessages)));
});

test.each(LOCALES)('in %s, the checker fills every placeholder', (locale) => {
  const messages = DIAGNOSTICS.map((diagnostic) => formatMessage(diagnostic, locale));

  expect(messages.filter((message) => /\{\w+\}|undefined/.test(message))).toEqual([]);
});

test('every code from the checker, a board or the server gets its own message', () => {
  for (const [key, templates] of MESSAGES) {
    const [code, reason] = key.split('/');

    expect(formatMessage({ code, parameters: reason ? { reason } : {} }, 'en')).toBe(templates.en);
  }
});

test.each(['de', 'es', 'fr', 'pt'])('each %s message has the placeholders of English', (locale) => {
  for (const [key, templates] of MESSAGES) {
    expect(listPlaceholders(templates[locale]), key).toEqual(listPlaceholders(templates.en));
  }
});

test.each([
  [
    createConfig('bus = i2c(8, 9)', 'fan = relay(9)'),
    'en',
    'Pin 9 is already used by bus on line 2.',
  ],
  [createConfig('fan = relay(22)'), 'en', 'The ESP32-S3 has no pin 22. Its pins are 0–21, 26–48.'],
  ['pritn(1)', 'en', 'Unknown command pritn. Did you mean print?'],
  ['print(abs(true))', 'de', 'eine Zahl oder eine Dauer'],
])('explains %j in %s', (source, locale, expectedText) => {
  expect(formatMessage(checkScript(source, 'S3')[0], locale)).toContain(expectedText);
});

test('a parameter that looks like a placeholder stays text', () => {
  const message = { code: 'unknown-name', parameters: { name: '{name} $&' } };

  expect(formatMessage(message, 'en')).toBe('Unknown name {name} $&.');
});

test.each(['overheated', 'constructor'])('names the unknown code %s of a newer board', (code) => {
  expect(formatMessage({ code, parameters: {} }, 'en')).toContain(`The board reported “${code}”`);
});

test.each([
  ['pritn(1)', 'Use print'],
  ['every 1s', 'Add end'],
  ['print(1);', 'Remove it'],
  ['print(1)\nconfig\nend', 'Move to the top'],
  [createConfig('fan = relay(22)'), 'Use pin 4'],
  ['teleport()', null],
])('the quick fix of %j is labelled %j', (source, expectedLabel) => {
  expect(formatQuickFix(checkScript(source, 'S3')[0], 'en')).toBe(expectedLabel);
});
