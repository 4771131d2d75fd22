import { checkScript } from '@tinwire/language';
import { CHIP_NAMES, LOCALES } from '@tinwire/protocol';
import { findReferenceEntry } from '@tinwire/reference';
import { findPastedScript, verifyAnswer } from '@tinwire/reference/answers';
import { describe, expect, test } from 'vitest';
import { loadExamples } from '../../examples';
import { createQuestion } from '../testing/createQuestion';
import { TEXTS } from '../texts';
import { writeFromReference } from './write';

function writeScript(text, fields = {}) {
  return writeFromReference(createQuestion({ text, ...fields }));
}

const COVERED_QUESTIONS = [
  ['en', 'Tell me when my freezer gets warm', 'freezer'],
  ['en', 'Tell me when my freezer is above −12 for 10 minutes. DS18B20 on pin 4.', 'freezer'],
  ['en', 'Blink an LED', 'blink'],
  ['en', 'Switch a lamp on at sunset', 'at'],
  ['en', 'water my plants when the soil is dry', 'greenhouse'],
  ['en', 'dim an LED with a slider', 'pwm'],
  ['en', 'temprature sensor', 'ds18b20'],
  ['en', 'measure with an HC-SR04', 'hcsr04'],
  ['de', 'Sag mir, wenn mein Gefrierschrank warm wird', 'freezer'],
  ['de', 'Lass eine LED blinken', 'blink'],
  ['de', 'Schalte eine Lampe bei Sonnenuntergang ein', 'at'],
  ['de', 'Füllstand der Zisterne', 'water_tank'],
  ['es', 'Avísame si el congelador se calienta', 'freezer'],
  ['es', 'Haz parpadear un LED', 'blink'],
  ['es', 'Enciende una lámpara al atardecer', 'at'],
  ['es', 'controlar un rele desde el movil', 'relay'],
  ['fr', 'Préviens-moi si mon congélateur se réchauffe', 'freezer'],
  ['fr', 'Fais clignoter une LED', 'blink'],
  ['fr', 'Allume une lampe au coucher du soleil', 'at'],
  ['fr', 'Arrose mes plantes quand la terre est sèche', 'greenhouse'],
  ['pt', 'Avise quando o freezer esquentar', 'freezer'],
  ['pt', 'Pisque um LED', 'blink'],
  ['pt', 'Acenda uma lâmpada ao pôr do sol', 'at'],
  ['pt', 'nível da caixa d’água', 'water_tank'],
];

test.each(COVERED_QUESTIONS)('in %s, "%s" finds the example %s', (locale, text, expectedId) => {
  expect(writeScript(text, { locale }).filename).toBe(expectedId);
});

test.each(COVERED_QUESTIONS)('in %s, "%s" gets no warning', (locale, text) => {
  expect(writeScript(text, { locale }).text).not.toContain(TEXTS[locale].write.partialMatch);
});

test.each([
  ['en', 'stepper motor', 'stepper'],
  ['en', 'e-paper display', 'e-paper'],
  ['en', 'BME680 temperature', 'BME680'],
  ['de', 'Relais für die Markise', 'Markise'],
  ['es', 'motor paso a paso', 'paso'],
  ['fr', 'alarme de fumée', 'fumée'],
  ['pt', 'motor de passo', 'passo'],
])('in %s, the answer to "%s" first says that "%s" was not found', (locale, text, word) => {
  const [firstLine] = writeScript(text, { locale }).text.split('\n');

  expect(firstLine).toContain(TEXTS[locale].write.notFound(word));
});

describe('when unknown words outnumber the matched ones', () => {
  test('the answer has no script', () => {
    expect(writeScript('RFID door lock').text).not.toContain('```');
  });

  test('the answer says which words get the example', () => {
    expect(writeScript('brushless motor for a drone').text).toContain(
      'Ask for “motor” to get the example `motor`. A DC motor',
    );
  });

  test('a part number in the question still gets its example', () => {
    expect(writeScript('a DS18B20 in my grandmother’s cellar').filename).toBe('ds18b20');
  });
});

test.each([
  ['en', 'Write a poem about love'],
  ['en', 'control my TV with infrared'],
  ['en', '???'],
  ['de', 'Bestell mir eine Pizza'],
  ['es', 'Pídeme una pizza'],
  ['fr', 'Commande-moi une pizza'],
  ['pt', 'Peça uma pizza'],
])('in %s, says that nothing is close to "%s"', (locale, text) => {
  expect(writeScript(text, { locale }).text).toBe(TEXTS[locale].write.noMatch);
});

test('prefers an example with the part that the question names', () => {
  expect(writeScript('Watch my freezer door with a DHT22').filename).toBe('dht22');
});

test('names a part that the reference lacks instead of taking a similar one', () => {
  expect(writeScript('Read a BME680').text).toBe(
    `The reference has nothing on \`bme680\`.\n\n${TEXTS.en.write.noMatch}`,
  );
});

test('gives the example pins that suit the chip', () => {
  const script = findPastedScript(writeScript('greenhouse', { chip: 'CLASSIC' }).text);

  expect(checkScript(script, 'CLASSIC')).toEqual([]);
});

test('names the lines to adjust', () => {
  expect(writeScript('servo').text).toMatch(
    /Line 2: the pins that you wired\s+`vent = servo\(pin: 4\)`/,
  );
});

test('says why an example cannot run on the chip', () => {
  expect(writeScript('doorbell', { chip: 'C3' }).text).toMatch(
    /cannot run.*does not support camera/,
  );
});

test.each(Object.keys(CHIP_NAMES))('the answer for each project verifies on %s', (chip) => {
  const answers = loadExamples().flatMap(({ title }) =>
    LOCALES.map((locale) => writeScript(title[locale], { chip, locale })),
  );

  expect(answers.flatMap(({ text }) => verifyAnswer({ text, commands: [] }, chip).errors)).toEqual(
    [],
  );
});

test('each list of search terms belongs to an entry', () => {
  expect(Object.keys(TEXTS.en.entryTerms).filter((id) => !findReferenceEntry(id, 'en'))).toEqual(
    [],
  );
});
