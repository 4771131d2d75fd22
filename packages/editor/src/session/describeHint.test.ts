import { expect, test } from 'vitest';
import { describeHint } from './describeHint';

const CALL = { name: 'mix', parameterNames: ['red', 'green', 'blue'] };

test.each([
  ['red', 'mix([red], green, blue)'],
  ['green', 'mix(red, [green], blue)'],
  ['blue', 'mix(…, [blue])'],
  [undefined, 'mix(red, green, blue)[]'],
])('the signature is split around the argument %s', (argumentName, expectedSignature) => {
  const { before, active, after } = describeHint({ ...CALL, argumentName }, 'en');

  expect(`${before}[${active}]${after}`).toBe(expectedSignature);
});
