import { evaluateExpression, getFirstError, getOutput, startSimulation } from '@tinwire/simulator';
import { expect, test } from 'vitest';

test.each([
  '0',
  'false',
  '"text"',
  '[1, {lat: 2}]',
  '{__proto__: 1}',
  '07:30',
  'create_position(1, 2)',
])('the saved value %s survives a restart', async (expression) => {
  const simulation = await startSimulation(`save_value("key", ${expression})`);
  simulation.runScript(`print(load_value("key", default: 9) == ${expression})`);
  expect(simulation.getPrintedTexts()).toEqual(['true']);
});

test('load_value gives its default for a key that was never saved', async () => {
  expect(await evaluateExpression('load_value("constructor", default: 9)')).toBe('9');
});

test('saving null removes a key', async () => {
  const source =
    'save_value("key", 1)\nsave_value("key", null)\nprint(load_value("key", default: 9))';
  expect(await getOutput(source)).toEqual(['9']);
});

test('saving into full storage is an error', async () => {
  const error = await getFirstError(
    `for i in 1 to 100\nsave_value("key{i}", "${'x'.repeat(200)}")\nend`,
  );
  expect(error).toMatchObject({ code: 'storage-full', line: 2 });
});

test('a list that contains itself cannot be saved', async () => {
  const error = await getFirstError(
    'let list = []\nappend_item(list, list)\nsave_value("key", list)',
  );
  expect(error).toMatchObject({ code: 'value-not-serializable', line: 3 });
});

test.each([
  ['write_file', '°C'],
  ['append_file', '21 °C'],
])('%s on an existing file leaves "%s"', async (command, expected) => {
  const source = `write_file("log.txt", "21 ")\n${command}("log.txt", "°C")\nprint(read_file("log.txt"))`;
  expect(await getOutput(source)).toEqual([expected]);
});

test('read_file gives null for a missing file', async () => {
  expect(await evaluateExpression('read_file("absent.txt")')).toBe('null');
});

test('a path outside the board’s directory is an error', async () => {
  expect(await getFirstError('write_file("../a", "")')).toMatchObject({
    code: 'invalid-path',
    line: 1,
  });
});
