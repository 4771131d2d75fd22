import { checkScript } from '@tinwire/language';
import { expect, test } from 'vitest';
import { createTemplateContent, suggestFilename } from './templates';

const TEMPLATE = {
  id: 'fan',
  chip: 'S3',
  source: '# A fan, for an ESP32-S3.\nconfig\n  fan = relay(pin: 8)\nend\n',
};

test('a template gets pins that suit the chip', () => {
  expect(checkScript(createTemplateContent(TEMPLATE, 'CLASSIC'), 'CLASSIC')).toEqual([]);
});

test('a template names the chip that it was adapted to', () => {
  expect(createTemplateContent(TEMPLATE, 'C3')).toContain('for an ESP32-C3.');
});

test('the suggested name is not taken', () => {
  expect(suggestFilename(TEMPLATE, ['fan.tin'])).toBe('fan-2.tin');
});
