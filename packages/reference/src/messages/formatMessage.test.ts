import { checkScript } from '@tinwire/language';
import { expect, test } from 'vitest';
import { deviceMessages } from './deviceMessages';
import { diagnosticMessages } from './diagnostics';
import { driverFaults } from './driverFaults';
import { formatMessage } from './formatMessage';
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

function listPlaceholders(template) {
  return [...new Set(template.match(/\{\w+\}/g))].sort();
}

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
