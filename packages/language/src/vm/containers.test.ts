import { evaluateExpression, getFirstError, getOutput } from '@tinwire/simulator';
import { expect, test } from 'vitest';

test('lists count from index 0', async () => {
  expect(await evaluateExpression('[4, 8][0]')).toBe('4');
});

test.each(['2', '-1', '0.5'])('index %s of a list of two is an error', async (index) => {
  expect(await getFirstError(`print([4, 8][${index}])`)).toMatchObject({
    code: 'index-out-of-range',
    parameters: { index: Number(index), length: 2 },
  });
});

test('a map is read by field or by key', async () => {
  const source = 'let data = {main: {temp: 21}}\nprint(data.main.temp, data["main"]["temp"])';
  expect(await getOutput(source)).toEqual(['21 21']);
});

test('map keys are case-sensitive', async () => {
  expect(await getOutput('let data = {a: 1, A: 2}\nprint(data.a, data.A)')).toEqual(['1 2']);
});

test('a missing map key is null', async () => {
  expect(await evaluateExpression('{a: 1}.b')).toBe('null');
});

test('a field of null is null', async () => {
  expect(await getOutput('let data = null\nprint(data.main.temp[0])')).toEqual(['null']);
});

test('items and fields can be assigned', async () => {
  const source = 'let data = {items: [1]}\ndata.items[0] = 2\ndata.added = 3\nprint(data)';
  expect(await getOutput(source)).toEqual(['{items: [2], added: 3}']);
});

test.each(['constructor', '__proto__', 'toString'])('%s is missing from a new map', async (key) => {
  expect(await evaluateExpression(`{}.${key}`)).toBe('null');
});

test.each(['constructor', '__proto__'])('%s is an ordinary map key', async (key) => {
  const source = `let data = {}\ndata.${key} = {a: 1}\nprint(data, data.a)`;
  expect(await getOutput(source)).toEqual([`{${key}: {a: 1}} null`]);
});

test.each(['[1]', '"text"', 'true', '07:30'])('%s has no JavaScript properties', async (value) => {
  const error = await getFirstError(`let value = ${value}\nprint(value.constructor)`);
  expect(error).toMatchObject({ code: 'wrong-value-type' });
});

test('constructor is not a command', async () => {
  expect(await getFirstError('constructor()')).toMatchObject({ code: 'undefined-command' });
});
