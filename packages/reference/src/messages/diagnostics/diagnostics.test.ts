import { checkScript } from '@tinwire/language';
import { LOCALES } from '@tinwire/protocol';
import { describe, expect, test } from 'vitest';
import { diagnosticMessages } from '.';
import { formatMessage } from '../formatMessage';

function createConfig(...declarations) {
  return ['config', ...declarations, 'end\n'].join('\n');
}

const FAN_CONFIG = createConfig('fan = relay(4)');

/** For each message, a script that causes it on a classic ESP32 or on a C3. */
const SOURCES = {
  'syntax-error/invalid-character': '?',
  'syntax-error/invalid-number': '5x',
  'syntax-error/invalid-time': '25:00',
  'syntax-error/invalid-escape': '"\\d"',
  'syntax-error/unterminated-string': '"',
  'syntax-error/unexpected-token': '1 2',
  'syntax-error/wrong-spelling': 'print(1) // a',
  'syntax-error/expected-symbol': 'let a',
  'syntax-error/expected-value': 'let a =',
  'syntax-error/expected-name': 'let 1',
  'syntax-error/keyword-as-name': 'let if',
  'syntax-error/unclosed-bracket': 'print(',
  'syntax-error/missing-end': 'if true',
  'syntax-error/unexpected-end': 'end',
  'syntax-error/unexpected-else': 'else',
  'syntax-error/top-level-only': 'if true\n every 1s\n end\nend',
  'syntax-error/positional-after-named': 'f(a: 1, 2)',
  'syntax-error/chained-comparison': '1 < 2 < 3',
  'syntax-error/invalid-assignment': '1 = 2',
  'syntax-error/invalid-declaration': createConfig('a'),
  'syntax-error/invalid-control': 'control a',
  'syntax-error/invalid-trigger': 'on a',
  'syntax-error/invalid-loop': 'for',
  'syntax-error/invalid-alert': 'alert',
  'syntax-error/unused-value': '1',
  'syntax-error/outside-loop': 'break',
  'syntax-error/outside-function': 'return',

  'config-not-first': 'print(1)\nconfig\nend',
  'config-not-first/repeated': 'config\nend\nconfig\nend',
  'config-not-literal': createConfig('a = input(x)'),
  'unknown-peripheral': createConfig('a = toaster()'),
  'unsupported-peripheral': createConfig('a = camera()'),
  'duplicate-pin': createConfig('a = output(4)', 'b = output(4)'),
  'duplicate-address': createConfig('bus = i2c(21, 22)', 'a = aht20(bus)', 'b = aht20(bus)'),
  'invalid-pin': createConfig('a = output(99)'),
  'reserved-pin': createConfig('a = output(6)'),
  'input-only-pin': createConfig('a = output(34)'),
  'no-adc-pin': createConfig('a = analog(4)'),
  'strapping-pin': createConfig('a = output(0)'),
  'usb-pin': createConfig('a = output(18)'),
  'serial-pin': createConfig('a = output(1)'),
  'psram-pin': createConfig('a = output(16)'),
  'no-pull-pin': createConfig('a = button(35)'),

  'unknown-command': 'teleport()',
  'unknown-command/method': `${FAN_CONFIG}fan.spin()`,
  'unknown-command/not-a-peripheral': '[].a()',
  'unknown-command/without-peripheral': 'set_state()',
  'unknown-command/pin-function': 'pinMode()',
  'unknown-name': 'a',
  'unknown-name/assigned': 'a = 1',
  'unknown-name/declared-later': 'a\nlet a = 1',
  'unknown-name/out-of-scope': 'if true\nlet a = 1\nend\na',
  'unknown-name/not-called': 'get_hour',
  'unknown-name/field': '[].a',
  'unknown-name/peripheral': 'a.set_state(true)',
  'unknown-event': `${FAN_CONFIG}on fan.stall\nend`,
  'unknown-argument': 'abs(a: 1)',
  'unknown-argument/surplus': 'abs(1, 2)',
  'missing-argument': 'abs()',
  'missing-argument/bus': createConfig('a = bme280()'),
  'missing-argument/bus-pin': createConfig('bus = spi(4)', 'a = max31855(bus, 18)'),
  'missing-location': 'at sunset\nend',
  'duplicate-argument': 'abs(1, value: 1)',
  'duplicate-name': 'let a = 1\nlet a = 2',
  'shadowed-name': 'let a = 1\nevery 1s\nlet a = 3\nend',
  'misplaced-command/peripheral': 'relay(4)',
  'misplaced-command/control': 'create_switch()',
  'misplaced-command/not-a-control': 'control a = abs(1)',
  'uncalled-function': 'function loop()\nend',
  'blocked-handlers': 'while true\nend\nevery 1s\nend',

  'missing-duration-unit': 'sleep(1)',
  'xor-as-power': 'abs(4 ^ 2)',
  'type-mismatch': 'abs("a")',
  'type-mismatch/operands': '[] * 1',
  'type-mismatch/duration': 'sqrt(1s)',
  'type-mismatch/no-value': 'abs(print())',
  'type-mismatch/bus': createConfig('bus = i2c(21, 22)', 'a = max7219(bus, 4)'),
  'type-mismatch/control': 'let a = 1\non change a\nend',
  'type-mismatch/peripheral': 'let a = 1\non a.b\nend',
  'type-mismatch/peripheral-assigned': `${FAN_CONFIG}fan = 1`,
  'type-mismatch/peripheral-as-value': `${FAN_CONFIG}print(fan > 1)`,
  'invalid-value/too-small': 'round(1, -1)',
  'invalid-value/too-large': 'round(1, 99)',
  'invalid-value/not-integer': 'round(1, 0.5)',
  'invalid-value/not-color': `${createConfig('sign = led_matrix(4)')}sign.fill_color("mauve")`,
  'invalid-value/not-allowed': createConfig('a = input(4, "sideways")'),
  'invalid-value/length': 'publish_value("", 1)',
  'invalid-value/empty-range': 'publish_value("a", 1, min: 2, max: 1)',

  'limit-exceeded/size': '#'.repeat(300_000),
  'limit-exceeded/nesting': '('.repeat(99),
  'limit-exceeded/diagnostic-count': '?\n'.repeat(300),
  'limit-exceeded/variable-count': Array.from(
    { length: 300 },
    (_, index) => `publish_value("k${index}", 1)`,
  ).join('\n'),
  'limit-exceeded/resource': createConfig('a = spi(4)', 'b = spi(13)', 'c = spi(14)'),
  'limit-exceeded/pwm-frequencies': createConfig(
    ...[18, 19, 21, 22, 23].map((pin) => `a${pin} = buzzer(${pin})`),
  ),
  'limit-exceeded/spi-devices': createConfig(
    'bus = spi(sck: 18, miso: 19)',
    ...[4, 21, 22, 23].map((pin) => `a${pin} = max31855(bus, ${pin})`),
  ),
};

function findDiagnostic(key) {
  const [code, reason] = key.split('/');
  return ['CLASSIC', 'C3']
    .flatMap((chip) => checkScript(SOURCES[key], chip))
    .find((diagnostic) => diagnostic.code === code && diagnostic.parameters.reason === reason);
}

describe.each(Object.keys(diagnosticMessages))('%s', (key) => {
  test('can be produced by the checker', () => {
    expect(findDiagnostic(key)).toBeDefined();
  });

  test('gets a value for each placeholder in every locale', () => {
    const diagnostic = findDiagnostic(key);

    for (const locale of LOCALES) {
      expect(formatMessage(diagnostic, locale)).not.toMatch(/\{\w+\}|undefined/);
    }
  });
});
