import { expect, test } from 'vitest';
import { PERIPHERALS } from '../catalog/peripherals';
import { checkScript } from '../checker/checkScript';
import { adaptPins } from './adaptPins';

test('replaces only the pins that do not suit the chip', () => {
  const source = 'config\n  a = relay(pin: 8)\n  b = relay(pin: 21)\nend\nprint(8)';

  expect(adaptPins(source, 'CLASSIC')).toBe(source.replace('pin: 8', 'pin: 22'));
});

test('an analog input takes its pin before other parts', () => {
  const source = 'config\nled = output(4)\nknob = analog(10)\nend';

  expect(adaptPins(source, 'C3')).toBe('config\nled = output(5)\nknob = analog(4)\nend');
});

test('leaves a script without a config block unchanged', () => {
  expect(adaptPins('print(8)', 'C3')).toBe('print(8)');
});

test.each(['CLASSIC', 'C3', 'C6', 'P4'])(
  'the example of each common part adapts to the %s',
  (chip) => {
    const commonParts = Object.values(PERIPHERALS).filter(({ chips }) => !chips);

    expect(
      commonParts.flatMap(({ example }) => checkScript(adaptPins(example, chip), chip)),
    ).toEqual([]);
  },
);
